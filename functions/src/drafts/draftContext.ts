import type { Runtime } from "@functions/platform/runtime"
import type { Knowledge } from "./flags/sources"

/** What making or revising a project's drafts needs. */
export interface DraftContext extends Knowledge {
  runtime: Runtime
  uid: string
}

/** Refuses if the project is gone. */
export async function readDraftContext(
  runtime: Runtime,
  uid: string,
  projectId: string,
): Promise<DraftContext> {
  const [project, notes] = await Promise.all([
    runtime.store.require(uid, "projects", projectId),
    runtime.store.list(uid, "notes", { scope: projectId }),
  ])
  return { runtime, uid, project, notes }
}

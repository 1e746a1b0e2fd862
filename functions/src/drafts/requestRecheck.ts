import { requestJob } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import type { Writer } from "@functions/platform/store/store"

/** Has a project's open drafts checked again. Call it whenever its facts or notes change. */
export function requestRecheck(
  writer: Writer,
  { store, now }: Runtime,
  uid: string,
  projectId: string,
): void {
  requestJob(writer, store, { uid, kind: "recheck", targetId: projectId }, now())
}

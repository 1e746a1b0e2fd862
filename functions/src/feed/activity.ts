import type { AgentActivity } from "@domain/activity"
import type { Project } from "@domain/project"
import type { Translations } from "@domain/values"
import { stableId } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import type { Writer } from "@functions/platform/store/store"

interface NewActivity {
  /** Names the event within its project, so that repeated work reports it once. */
  event: string
  project: Pick<Project, "id" | "language">
  summary: Translations
}

/** Adds a line to the "Agent did" feed. */
export function addActivity(
  writer: Writer,
  { store, now }: Runtime,
  uid: string,
  { event, project, summary }: NewActivity,
): void {
  const activity: AgentActivity = {
    id: stableId(project.id, event),
    projectId: project.id,
    summary: summary[project.language],
    translations: summary,
    at: now().toISOString(),
  }
  writer.set(store.doc(uid, "activity", activity.id), activity, {})
}

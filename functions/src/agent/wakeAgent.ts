import { requestJob } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import type { Writer } from "@functions/platform/store/store"
import { wakeReplies } from "./replies/watchState"

/** Has the agent look at a project now. Its jobs then ask for their own next runs. */
export function wakeAgent(
  writer: Writer,
  { store, now }: Runtime,
  uid: string,
  projectId: string,
): void {
  requestJob(writer, store, { uid, kind: "plan", targetId: projectId, awaited: true }, now())
  wakeReplies(writer, { store, now }, uid, projectId)
}

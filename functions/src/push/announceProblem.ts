import type { DocumentSnapshot } from "firebase-admin/firestore"
import { isOutstanding } from "@domain/push"
import { problemAnnouncement, problemOf } from "@domain/pushContent"
import type { Runtime } from "@functions/platform/runtime"
import { rowOf } from "@functions/platform/store/store"
import { pushOnce } from "./pushOnce"

interface TaskWrite {
  before: DocumentSnapshot
  after: DocumentSnapshot
  params: Record<"uid", string>
}

/** Every problem becomes a task, so this follows the writes to tasks. */
export async function announceProblem(
  runtime: Runtime,
  { before, after, params: { uid } }: TaskWrite,
): Promise<void> {
  const task = rowOf("tasks", after)
  const problem = task && problemOf(task)
  if (!problem || before.get("createdAt") === task.createdAt) return

  const { id, projectId, draftId } = problem
  await pushOnce(runtime, uid, {
    id,
    projectId,
    async prepare() {
      const isSolved =
        draftId !== undefined &&
        !isOutstanding({ kind: "problem" }, await runtime.store.read(uid, "drafts", draftId))
      return isSolved ? undefined : (context) => problemAnnouncement(problem, context)
    },
  })
}

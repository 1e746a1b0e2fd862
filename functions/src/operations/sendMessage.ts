import type { AnswerProgress } from "@domain/message"
import { attachmentsOf } from "@domain/picture"
import { later, MINUTE_MS } from "@domain/utils/days"
import { ALL_PROJECTS } from "@domain/values"
import { nextSentAt, type OwnerMessage } from "@functions/agent/chat/thread"
import { completeTask } from "@functions/feed/tasks"
import { markPicturesUsed, requirePictures } from "@functions/pictures/attachPictures"
import { requestJob } from "@functions/platform/jobs/job"
import { requireRow, rowOf } from "@functions/platform/store/store"
import type { Handler } from "./handler"

export const ANSWER_DUE_MS = 2 * MINUTE_MS

/** Stores the message and asks for its answer. The same id again retries an answer that failed. */
export const sendMessage: Handler<"sendMessage"> = async (runtime, { uid }, input) => {
  const { store, now } = runtime
  const ref = store.doc(uid, "messages", input.id)
  const { pictureIds = [], ...content } = input
  const project =
    input.projectId === ALL_PROJECTS ? [] : [store.doc(uid, "projects", input.projectId)]

  await store.db.runTransaction(async (transaction) => {
    const [[storedMessage, storedProject], sentAt, pictures] = await Promise.all([
      transaction.getAll(ref, ...project),
      nextSentAt(runtime, uid, input.projectId),
      requirePictures(store, uid, input.projectId, pictureIds),
    ])
    if (storedProject) requireRow("projects", storedProject)
    const stored = storedMessage && rowOf("messages", storedMessage)
    if (stored && !mayRetry(stored.answer, now())) return

    const message: OwnerMessage = {
      ...content,
      ...(pictures.length > 0 && attachmentsOf(pictures)),
      role: "user",
      cards: [],
      state: "sent",
      sentAt,
      ...stored,
      locale: input.locale,
      answer: { state: "pending", dueBy: later(now(), ANSWER_DUE_MS).toISOString() },
    }
    transaction.set(ref, message)
    markPicturesUsed(transaction, runtime, uid, pictureIds)
    requestJob(transaction, store, { uid, kind: "answer", targetId: message.id }, now())
  })

  const question = input.questionId && (await store.read(uid, "tasks", input.questionId))
  if (question && question.question) await completeTask(runtime, uid, question.id)
  return {}
}

function mayRetry(answer: AnswerProgress | undefined, now: Date): boolean {
  return answer?.state === "pending" ? new Date(answer.dueBy) <= now : answer?.state === "failed"
}

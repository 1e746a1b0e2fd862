import type { DocumentSnapshot } from "firebase-admin/firestore"
import * as logger from "firebase-functions/logger"
import type { ChatMessage } from "@domain/message"
import type { Translations } from "@domain/values"
import { findDebris } from "@functions/drafts/text/debris"
import { repairText } from "@functions/drafts/text/repairText"
import { stableId } from "@functions/platform/hashing"
import type { Worker } from "@functions/platform/jobs/job"
import { askModel, FaultyAnswer } from "@functions/platform/model/askModel"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { rowOf } from "@functions/platform/store/store"
import { TEXTS } from "@functions/platform/texts"
import { agentFailureOf, CRASH } from "../run/agentFailure"
import { applyAnswer } from "./applyAnswer"
import { chosenCards } from "./cards"
import { chatPrompt } from "./chatPrompt"
import { checkAnswer } from "./checkAnswer"
import { readChatContext } from "./readChatContext"
import { nextSentAt, type OwnerMessage } from "./thread"
import { writeBriefing } from "./writeBriefing"

type Reply = Pick<ChatMessage, "text" | "cards" | "noted" | "offered" | "continues" | "pasted">

/** Answers one message. The owner is waiting, so a failure is shown at once, not waited out. */
export const worker: Worker = {
  async run(runtime, { uid, targetId }) {
    const stored = await runtime.store.doc(uid, "messages", targetId).get()
    const message = unanswered(stored)
    if (!message) return
    try {
      await storeAnswer(runtime, uid, message, await composeReply(runtime, uid, message))
    } catch (error) {
      const { cause, why } = agentFailureOf(error)
      if (cause === "crash") logger.error(`No answer to ${stored.ref.path}`, error)
      await failAnswer(stored, why)
    }
  },

  async giveUp({ store }, { uid, targetId }) {
    const stored = await store.doc(uid, "messages", targetId).get()
    if (unanswered(stored)) await failAnswer(stored, CRASH.why)
  },
}

function unanswered(stored: DocumentSnapshot): OwnerMessage | undefined {
  const message = rowOf("messages", stored)
  return message?.answer?.state === "pending" ? (message as OwnerMessage) : undefined
}

async function composeReply(runtime: Runtime, uid: string, message: OwnerMessage): Promise<Reply> {
  const context = await readChatContext(runtime, uid, message)
  const { question, briefing } = chatPrompt(writeBriefing(context, message), message)
  const answer = await askModel(runtime, uid, question)
  if (findDebris(repairText(answer.text), [question.prompt]))
    throw new FaultyAnswer("The chat answer held debris")

  const checked = checkAnswer(answer, message, context)
  const { cards, noted, offered, problems } = await applyAnswer(
    runtime,
    uid,
    message,
    checked,
    context.question,
  )
  // The model's words would promise what isn't there: nothing came of it, or a reply that it didn't see.
  const isEmptyPromise =
    (problems.length > 0 &&
      cards.length === 0 &&
      (noted.length === 0 || answer.stories.length > 0)) ||
    (checked.reply !== undefined && !answer.pasted)
  const { paused, noDraft } = TEXTS[message.locale].chat
  const { project } = checked
  const remarks =
    project && !project.active && !problems.includes(noDraft.paused)
      ? [...problems, paused(project.name)]
      : problems

  return {
    text: [...(isEmptyPromise ? [] : [answer.text]), ...new Set(remarks)].join("\n\n"),
    cards:
      cards.length > 0 || isEmptyPromise
        ? cards
        : chosenCards(answer.cards, briefing, context, message.locale),
    noted: noted.length > 0 ? noted : undefined,
    offered,
    continues: answer.continues || undefined,
    pasted: checked.holdsPasted || undefined,
  }
}

/** Writes nothing if the message has its answer already, or was deleted with its project. */
async function storeAnswer(
  runtime: Runtime,
  uid: string,
  { id, projectId }: OwnerMessage,
  { continues, pasted, ...reply }: Reply,
): Promise<void> {
  const { store } = runtime
  const answer: ChatMessage = {
    id: stableId("answer", id),
    projectId,
    role: "agent",
    state: "sent",
    sentAt: await nextSentAt(runtime, uid, projectId),
    ...reply,
  }
  const batch = store.db.batch()
  batch.create(store.doc(uid, "messages", answer.id), answer)
  batch.update(store.doc(uid, "messages", id), { "answer.state": "given", continues, pasted })
  await tryConditionalWrite(batch.commit())
}

/** Leaves the message pending if the owner has retried it meanwhile. */
async function failAnswer(stored: DocumentSnapshot, problem: Translations): Promise<void> {
  const failure = { "answer.state": "failed", "answer.problem": problem }
  await tryConditionalWrite(stored.ref.update(failure, { lastUpdateTime: stored.updateTime }))
}

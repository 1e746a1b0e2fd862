import { type Channel, CHANNEL_TYPES } from "@domain/channel"
import type { Draft } from "@domain/draft"
import type { Project } from "@domain/project"
import { Refusal } from "@domain/refusal"
import { addStory } from "@functions/drafts/createStory"
import { requestJob } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { TEXTS } from "@functions/platform/texts"
import { composeReplyDraft } from "./composeReplyDraft"

interface PastedPost {
  /** Becomes the draft's. */
  id: string
  project: Project
  channel: Channel
  text: string
  author?: string
  url?: string
}

/** Makes the draft for a reply to a pasted text at once, and has a job write it. Safe to repeat. */
export async function requestReply(
  runtime: Runtime,
  uid: string,
  { id, project, channel, text, author = "", url = "" }: PastedPost,
): Promise<Draft> {
  if (channel.projectId !== project.id || !CHANNEL_TYPES[channel.type].postedByHand) {
    const message = "A pasted text is answered on one of the project's by-hand channels"
    throw new Refusal(message, { reason: "invalid", field: "channelId" })
  }
  const { store, now } = runtime
  // Notes matter only to flags, and there is no text to flag yet.
  const context = { runtime, uid, project, notes: [] }
  const draft = composeReplyDraft(context, {
    id,
    channel,
    sourcePost: { author, text, url, postedAt: now().toISOString() },
    text: "",
    reason: TEXTS[project.language].replies.askedFor,
    askedFor: true,
    writing: true,
  })
  const batch = store.db.batch()
  addStory(batch, context, [draft])
  requestJob(batch, store, { uid, kind: "writeReply", targetId: id }, now())
  return (await tryConditionalWrite(batch.commit())) ? draft : store.require(uid, "drafts", id)
}

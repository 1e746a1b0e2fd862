import * as logger from "firebase-functions/logger"
import type { Channel } from "@domain/channel"
import { addStory } from "@functions/drafts/createStory"
import { stableId } from "@functions/platform/hashing"
import type { Writer } from "@functions/platform/store/store"
import { translate } from "@functions/platform/texts"
import { agentFailureOf } from "../run/agentFailure"
import type { AgentRun } from "../run/AgentRun"
import { askWithRetry, RunTimeExceeded } from "../run/askWithRetry"
import type { Knowledge } from "../writing/knowledge"
import { currentDraftContext } from "../writing/readKnowledge"
import { composeReplyDraft } from "./composeReplyDraft"
import type { Candidate } from "./findCandidates"
import { hasDraft } from "./replyLimits"
import { replyRequest } from "./replyRequest"
import type { ReplyWatch } from "./ReplyWatch"

type PostOnChannel = Candidate & { channel: Channel }

async function draftIfHelpful(
  run: AgentRun,
  knowledge: Knowledge,
  candidate: PostOnChannel,
  alongWith: (writer: Writer) => void,
): Promise<"drafted" | "noReply" | "failed"> {
  const { id, channel, post: sourcePost, foundBy } = candidate
  if (await hasDraft(run, candidate)) return "noReply"
  const order = {
    id,
    sourcePost,
    foundBy,
    lengthRule: channel.lengthRule,
    channelType: channel.type,
  }
  const { question, check } = replyRequest(knowledge, order, run.today)
  const decision = await askWithRetry(run, question, check)
  if (!decision || decision === "noReply") return decision ?? "failed"

  const context = await currentDraftContext(run)
  const draft = composeReplyDraft(context, {
    id,
    channel,
    sourcePost,
    text: decision.text,
    reason: decision.reason,
  })
  const stored = await run.commit((batch) => {
    addStory(batch, context, [draft])
    run.logActivity(
      batch,
      `drafted ${id}`,
      translate((t) => t.replies.drafted(sourcePost.author)),
    )
    alongWith(batch)
  })
  return stored ? "drafted" : "noReply"
}

/** Has the model evaluate a post once, and stores the reply if the business can help. */
export async function evaluateCandidate(
  run: AgentRun,
  watch: ReplyWatch,
  knowledge: Knowledge,
  candidate: PostOnChannel,
): Promise<void> {
  const { id, channel, post } = candidate
  const direct = candidate.foundBy === "mention"
  const evaluated = [
    ...watch.state.evaluated,
    { id, day: run.today, direct, author: stableId(post.author) },
  ]
  const record = (writer: Writer): void => watch.update(writer, { evaluated })

  const outcome = await draftIfHelpful(run, knowledge, candidate, record).catch(
    (error: unknown) => {
      if (error instanceof RunTimeExceeded || agentFailureOf(error).cause !== "crash") throw error
      // A post that crashes its evaluation would do so at every poll, ahead of all the others.
      logger.error(`Evaluating the post ${id} crashed`, error)
      return "failed"
    },
  )
  if (outcome === "drafted") return
  await run.commit((batch) => {
    record(batch)
    const summary = translate((t) => t.replies.failed(post.author, channel.name))
    if (outcome === "failed" && direct) run.logActivity(batch, `unanswered ${id}`, summary)
  })
}

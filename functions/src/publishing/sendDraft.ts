import { dueTime } from "@domain/approval"
import { CHANNEL_TYPES } from "@domain/channel"
import { DAY_MS, later, MINUTE_MS, SECOND_MS } from "@domain/utils/days"
import type { Receipt } from "@functions/channels/driver/driver"
import { catchChannelProblem, ChannelProblem } from "@functions/channels/driver/problem"
import type { Connection } from "@functions/channels/openChannel"
import { clearReconnectTask } from "@functions/channels/reconnectTask"
import { tryChangeDraft } from "@functions/drafts/moveDraft"
import type { Failure } from "./failures"
import { findOwnPost } from "./findOwnPost"
import { handOver } from "./handOver"
import { prepareSend } from "./prepareSend"
import { type NextStep, type PublishContext, recordAnswer, recordOutcome } from "./publishContext"
import { sendRecordRef } from "./sendRecords"

const SHORTEST_PAUSE_MS = 15 * SECOND_MS
const LONGEST_PAUSE_MS = 15 * MINUTE_MS
const SHORTEST_RESTORE_MS = 5 * MINUTE_MS
const TOO_LATE: Failure = { reason: "tooLate" }

/** One attempt to publish a draft that isn't being sent. */
export async function sendDraft(context: PublishContext): Promise<NextStep> {
  const { runtime, uid, draft, outcomes } = context
  if (runtime.now() < dueTime(draft)) return { runAt: dueTime(draft) }
  const sent = await findSentBeforeRestore(context)
  if (sent) return recordOutcome(context, outcomes.posted(sent), "post")
  // By hand, the owner sees how late it is, and decides.
  if (!CHANNEL_TYPES[draft.channelType].postedByHand && isOverdue(context)) {
    return recordOutcome(context, ...outcomes.failed(draft, TOO_LATE))
  }

  const prepared = await prepareSend(context)
  if (prepared.outcome === "byHand") return handOver(context)
  if (prepared.outcome === "problem") return handleProblemBeforeSend(context, prepared.problem)

  if ((await claimSend(context, prepared.connection)) === "lost") return "runAgain"

  const answer = await catchChannelProblem(prepared.send())
  if (answer instanceof ChannelProblem) return handleProblemInSend(context, answer)
  const next = await recordAnswer(context, outcomes.posted(answer), "post")
  await clearReconnectTask(runtime, uid, prepared.connection.channel)
  return next
}

/** A backup that was imported into an empty database doesn't know what went out after it was made. */
async function findSentBeforeRestore(context: PublishContext): Promise<Receipt | undefined> {
  const due = dueTime(context.draft)
  if (context.runtime.now() < later(due, SHORTEST_RESTORE_MS)) return undefined
  const found = await catchChannelProblem(findOwnPost(context, due.toISOString()))
  return found instanceof ChannelProblem ? undefined : found
}

/**
 * Of all runs of the job and the owner's Stop, only one wins this write, and only the winner sends.
 * It is lost too if the account or the channel was written meanwhile, or the project deleted.
 */
async function claimSend(
  context: PublishContext,
  { stored: channel }: Connection,
): Promise<"won" | "lost"> {
  const { runtime, uid, read, account, project } = context
  const won = await tryChangeDraft(runtime, read, (_draft, batch) => {
    for (const { ref, id, updateTime } of [account, channel])
      batch.update(ref, { id }, { lastUpdateTime: updateTime })
    batch.update(runtime.store.doc(uid, "projects", project.id), { id: project.id })
    const sendingSince = runtime.now().toISOString()
    batch.set(sendRecordRef(runtime.store, uid, read.id), { projectId: project.id, sendingSince })
    return { sendingSince }
  })
  return won ? "won" : "lost"
}

async function handleProblemBeforeSend(
  context: PublishContext,
  problem: ChannelProblem,
): Promise<NextStep> {
  const { draft, outcomes } = context
  const failure = failureFor(problem) ?? (isOverdue(context) ? TOO_LATE : undefined)
  if (failure) return recordOutcome(context, ...outcomes.failed(draft, failure))
  if (!draft.delayedSince) await recordOutcome(context, outcomes.delayed())
  return { runAt: nextTry(context, problem) }
}

async function handleProblemInSend(
  context: PublishContext,
  problem: ChannelProblem,
): Promise<NextStep> {
  const { draft, outcomes } = context
  // `sendingSince` stays, so the next run looks for the post instead of sending it.
  if (problem.kind === "unclear") return "runAgain"
  const failure = failureFor(problem)
  if (failure) return recordAnswer(context, ...outcomes.failed(draft, failure))
  await recordAnswer(context, outcomes.delayed())
  return { runAt: nextTry(context, problem) }
}

/** Undefined for a problem that can be waited out. */
function failureFor({ kind, details }: ChannelProblem): Failure | undefined {
  if (kind === "unavailable" || kind === "unclear") return undefined
  const words = kind === "rejected" ? details.words : undefined
  return { reason: kind, words, sourcePost: details.sourcePost }
}

function sendDeadline({ draft }: PublishContext): Date {
  return later(dueTime(draft), DAY_MS)
}

function isOverdue(context: PublishContext): boolean {
  return context.runtime.now() >= sendDeadline(context)
}

/** When the channel asked for, or else after a pause that grows with the delay so far. */
function nextTry(context: PublishContext, { details }: ChannelProblem): Date {
  const now = context.runtime.now()
  const delay = now.getTime() - new Date(context.draft.delayedSince ?? now).getTime()
  const next =
    details.retryAt ?? later(now, Math.min(SHORTEST_PAUSE_MS + delay / 2, LONGEST_PAUSE_MS))
  const last = sendDeadline(context)
  return next < last ? next : last
}

import { dueTime } from "@domain/approval"
import { DAY_MS, later, MINUTE_MS, SECOND_MS } from "@domain/utils/days"
import { catchChannelProblem, ChannelProblem } from "@functions/channels/driver/problem"
import type { Connection } from "@functions/channels/openChannel"
import { clearReconnectTask } from "@functions/channels/reconnectTask"
import { tryChangeDraft } from "@functions/drafts/moveDraft"
import type { Failure } from "./failures"
import { handOver } from "./handOver"
import { prepareSend } from "./prepareSend"
import { type NextStep, type PublishContext, recordAnswer, recordOutcome } from "./publishContext"
import { sendRecordRef } from "./sendRecords"

const SHORTEST_PAUSE_MS = 15 * SECOND_MS
const LONGEST_PAUSE_MS = 15 * MINUTE_MS

/** One attempt to publish a draft that isn't being sent. */
export async function sendDraft(context: PublishContext): Promise<NextStep> {
  const { runtime, uid, draft, outcomes } = context
  if (runtime.now() < dueTime(draft)) return { runAt: dueTime(draft) }
  if (runtime.now() >= sendDeadline(context)) {
    return recordOutcome(context, outcomes.failed({ reason: "tooLate" }), "fail")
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
  const failure = failureFor(problem)
  if (failure) return recordOutcome(context, outcomes.failed(failure), "fail")
  if (!draft.delayedSince) await recordOutcome(context, outcomes.delayed())
  return { runAt: nextTry(context, problem) }
}

async function handleProblemInSend(
  context: PublishContext,
  problem: ChannelProblem,
): Promise<NextStep> {
  const { outcomes } = context
  // `sendingSince` stays, so the next run looks for the post instead of sending it.
  if (problem.kind === "unclear") return "runAgain"
  const failure = failureFor(problem)
  if (failure) return recordAnswer(context, outcomes.failed(failure), "fail")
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

/** When the channel asked for, or else after a pause that grows with the delay so far. */
function nextTry(context: PublishContext, { details }: ChannelProblem): Date {
  const now = context.runtime.now()
  const delay = now.getTime() - new Date(context.draft.delayedSince ?? now).getTime()
  const next =
    details.retryAt ?? later(now, Math.min(SHORTEST_PAUSE_MS + delay / 2, LONGEST_PAUSE_MS))
  const last = sendDeadline(context)
  return next < last ? next : last
}

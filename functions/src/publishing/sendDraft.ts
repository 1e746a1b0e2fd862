import { dueTime } from "@domain/approval"
import { DAY_MS, later, MINUTE_MS, SECOND_MS } from "@domain/utils/days"
import { catchChannelProblem, ChannelProblem } from "@functions/channels/driver/problem"
import { clearReconnectTask } from "@functions/channels/reconnectTask"
import { tryChangeDraft } from "@functions/drafts/moveDraft"
import type { Failure } from "./failures"
import { prepareSend } from "./prepareSend"
import { type NextStep, type PublishContext, recordAnswer, recordOutcome } from "./publishContext"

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
  switch (prepared.outcome) {
    case "alreadyPosted":
      return recordOutcome(context, outcomes.posted(prepared.receipt), "post")
    case "byHand":
      return recordOutcome(context, outcomes.handedOver())
    case "problem":
      return handleProblemBeforeSend(context, prepared.problem)
  }

  if ((await claimSend(context)) === "lost") return "runAgain"

  const answer = await catchChannelProblem(prepared.send())
  if (answer instanceof ChannelProblem) return handleProblemInSend(context, answer)
  const next = await recordAnswer(context, outcomes.posted(answer), "post")
  await clearReconnectTask(runtime, uid, prepared.channel)
  return next
}

/** Of all runs of the job and the owner's Stop, only one wins this write. Only the winner sends. */
async function claimSend({ runtime, read }: PublishContext): Promise<"won" | "lost"> {
  const sendingSince = runtime.now().toISOString()
  return (await tryChangeDraft(runtime, read, () => ({ sendingSince }))) ? "won" : "lost"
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

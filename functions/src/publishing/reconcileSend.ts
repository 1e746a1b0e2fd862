import { HOUR_MS, later } from "@domain/utils/days"
import { catchChannelProblem, ChannelProblem } from "@functions/channels/driver/problem"
import { findOwnPost, TIME_TO_APPEAR_MS } from "./findOwnPost"
import { type NextStep, type PublishContext, recordOutcome } from "./publishContext"

/** How long a channel that can't be read is waited for. */
const TIME_TO_ANSWER_MS = HOUR_MS

/** Sending began and no clear answer was recorded: looks for the post, and never sends it again. */
export async function reconcileSend(
  context: PublishContext,
  sendingSince: string,
): Promise<NextStep> {
  const { runtime, outcomes } = context
  const found = await catchChannelProblem(findOwnPost(context, sendingSince))
  const unreadable = found instanceof ChannelProblem
  if (found && !unreadable) return recordOutcome(context, outcomes.posted(found), "post")

  const timeoutMs = unreadable ? TIME_TO_ANSWER_MS : TIME_TO_APPEAR_MS
  if (runtime.now() < later(sendingSince, timeoutMs))
    return { runAt: later(runtime.now(), TIME_TO_APPEAR_MS) }
  return recordOutcome(context, outcomes.unconfirmed())
}

import { HOUR_MS, later, MINUTE_MS } from "@domain/utils/days"
import { catchChannelProblem, ChannelProblem } from "@functions/channels/driver/problem"
import { type NextStep, type PublishContext, recordOutcome } from "./publishContext"

/** Longer than a request may take, and a server that timed out may still be storing the post. */
const TIME_TO_APPEAR_MS = MINUTE_MS
/** How long a channel that can't be read is waited for. */
const TIME_TO_ANSWER_MS = HOUR_MS

/** Sending began and no clear answer was recorded: looks for the post, and never sends it again. */
export async function reconcileSend(
  context: PublishContext,
  sendingSince: string,
): Promise<NextStep> {
  const { runtime, draft, connection, outcomes } = context
  const found =
    connection && (await catchChannelProblem(connection.client.findSent(draft, sendingSince)))
  const unreadable = found instanceof ChannelProblem
  if (found && !unreadable) return recordOutcome(context, outcomes.posted(found), "post")

  const timeoutMs = unreadable ? TIME_TO_ANSWER_MS : TIME_TO_APPEAR_MS
  if (runtime.now() < later(sendingSince, timeoutMs)) {
    return { runAt: later(runtime.now(), TIME_TO_APPEAR_MS) }
  }
  return failUnconfirmed(context)
}

export function failUnconfirmed(context: PublishContext): Promise<NextStep> {
  const { connection, outcomes } = context
  const failed = outcomes.failed({ reason: "unconfirmed", url: connection?.channel.url })
  return recordOutcome(context, failed, "fail")
}

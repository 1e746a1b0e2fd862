import { HOUR_MS, later, MINUTE_MS } from "@domain/utils/days"
import type { Receipt } from "@functions/channels/driver/driver"
import { catchChannelProblem, ChannelProblem } from "@functions/channels/driver/problem"
import { isSamePost } from "@functions/channels/driver/samePost"
import { isApprovedAccount } from "@functions/drafts/channelFields"
import { type NextStep, type PublishContext, recordOutcome } from "./publishContext"

/** Longer than a request may take, and a server that timed out may still be storing the post. */
const TIME_TO_APPEAR_MS = MINUTE_MS
/** How long a channel that can't be read is waited for. */
const TIME_TO_ANSWER_MS = HOUR_MS

const CLOCK_DRIFT_MS = 2 * MINUTE_MS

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

/** A post that is, or may be, another draft's is no match. */
async function findOwnPost(
  { runtime, uid, draft, connection }: PublishContext,
  sendingSince: string,
): Promise<Receipt | undefined> {
  if (!connection || !isApprovedAccount(draft, connection.channel)) return undefined
  const since = later(sendingSince, -CLOCK_DRIFT_MS)
  const candidates = await connection.client.findSent(draft, since.toISOString())
  if (candidates.length === 0) return undefined

  const earliest = later(since, -CLOCK_DRIFT_MS - TIME_TO_APPEAR_MS).toISOString()
  const sent = await runtime.store.find(uid, "drafts", {
    filters: [["sendingSince", ">=", earliest]],
  })
  const others = sent.filter(
    ({ id, status, channelAccount }) =>
      id !== draft.id && status !== "failed" && channelAccount === draft.channelAccount,
  )
  const unclaimed = candidates.filter(
    (post) => !others.some(({ remoteId }) => remoteId === post.remoteId),
  )
  const rivals = others.filter(({ remoteId, text }) => !remoteId && isSamePost(text, draft.text))
  return unclaimed[rivals.length]
}

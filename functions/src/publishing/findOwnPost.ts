import { later, MINUTE_MS } from "@domain/utils/days"
import type { Receipt } from "@functions/channels/driver/driver"
import { isSamePost } from "@functions/channels/driver/samePost"
import { isApprovedAccount } from "@functions/drafts/channelFields"
import type { PublishContext } from "./publishContext"

/** Longer than a request may take, and a server that timed out may still be storing the post. */
export const TIME_TO_APPEAR_MS = MINUTE_MS
const CLOCK_DRIFT_MS = 2 * MINUTE_MS

/** A post that is, or may be, another draft's is no match. */
export async function findOwnPost(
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

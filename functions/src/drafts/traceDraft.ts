import { HOUR_MS, later, MINUTE_MS } from "@domain/days"
import { ChannelProblem, orProblem } from "../channels/problem"
import { conclude, type Publication } from "./publication"

/** Longer than a request may take, and a server that timed out may still be storing the post. */
const TIME_TO_APPEAR_MS = MINUTE_MS
/** How long a channel that can't be read is waited for. */
const TIME_TO_ANSWER_MS = HOUR_MS

/** Sending began and no clear answer was recorded: looks for the post, and never sends it again. */
export async function traceDraft(
  publication: Publication,
  sendingSince: string,
): Promise<Date | undefined> {
  const { runtime, draft, connection, outcomes } = publication
  const found = connection && (await orProblem(connection.client.findSent(draft, sendingSince)))
  const unreadable = found instanceof ChannelProblem
  if (found && !unreadable) return conclude(publication, outcomes.posted(found), "post")

  const patience = unreadable ? TIME_TO_ANSWER_MS : TIME_TO_APPEAR_MS
  if (runtime.now() < later(sendingSince, patience)) return later(runtime.now(), TIME_TO_APPEAR_MS)
  return failUnconfirmed(publication)
}

export function failUnconfirmed(publication: Publication): Promise<Date | undefined> {
  const { connection, outcomes } = publication
  const failed = outcomes.failed({ reason: "unconfirmed", url: connection?.channel.url })
  return conclude(publication, failed, "fail")
}

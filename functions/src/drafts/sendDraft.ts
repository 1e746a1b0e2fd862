import { dueTime } from "@domain/approval"
import { DAY_MS, later, MINUTE_MS, SECOND_MS } from "@domain/days"
import type { Receipt } from "../channels/driver"
import type { Connection } from "../channels/openChannel"
import { ChannelProblem, orProblem } from "../channels/problem"
import { withdrawReconnect } from "../channels/reconnectTask"
import type { Failure } from "./failures"
import { loadApprovedPictures } from "./pictures"
import { conclude, recordAnswer, type Publication } from "./publication"

const SHORTEST_PAUSE_MS = 15 * SECOND_MS
const LONGEST_PAUSE_MS = 15 * MINUTE_MS

/** One try at a draft that isn't being sent. Answers with the time of the next run, if any. */
export async function sendDraft(publication: Publication): Promise<Date | undefined> {
  const { runtime, draft, outcomes } = publication
  if (runtime.now() < dueTime(draft)) return dueTime(draft)
  if (runtime.now() >= lastChance(publication)) {
    return conclude(publication, outcomes.failed({ reason: "tooLate" }), "fail")
  }

  const result = await orProblem(prepareAndSend(publication))
  if (!(result instanceof ChannelProblem)) return result
  const failure = failureFor(result)
  if (failure) return conclude(publication, outcomes.failed(failure), "fail")
  if (!draft.delayedSince) await conclude(publication, outcomes.delayed())
  return nextTry(publication, result)
}

async function prepareAndSend(publication: Publication): Promise<Date | undefined> {
  const { runtime, draft, project, connection, outcomes } = publication
  if (!connection) throw new ChannelProblem("channelRemoved")
  const { channel, client } = connection
  if (channel.account !== (draft.channelAccount ?? channel.account)) {
    throw new ChannelProblem("accountChanged")
  }

  // Some proxies answer 503 although the server behind them took the post.
  const earlier = draft.delayedSince && (await client.findSent(draft, draft.delayedSince))
  if (earlier) return conclude(publication, outcomes.posted(earlier), "post")

  const pictures = await loadApprovedPictures(runtime, draft)
  const send = await client.prepare({ ...draft, language: project.language, pictures })
  if (!send) return conclude(publication, outcomes.handedOver())

  // Of all runs and Stop, only the one that wins this write goes on.
  const rerun = await conclude(publication, () => ({ sendingSince: runtime.now().toISOString() }))
  return rerun ?? sendOnce(publication, connection, send)
}

async function sendOnce(
  publication: Publication,
  { channel }: Connection,
  send: () => Promise<Receipt>,
): Promise<Date | undefined> {
  const { runtime, uid, outcomes } = publication
  const answer = await orProblem(send())
  if (!(answer instanceof ChannelProblem)) {
    const rerun = await recordAnswer(publication, outcomes.posted(answer), "post")
    await withdrawReconnect(runtime, uid, channel)
    return rerun
  }
  // `sendingSince` stays, so the next run looks for the post instead of sending it.
  if (answer.kind === "unclear") return runtime.now()

  const failure = failureFor(answer)
  if (failure) return recordAnswer(publication, outcomes.failed(failure), "fail")
  await recordAnswer(publication, outcomes.delayed())
  return nextTry(publication, answer)
}

/** Nothing for a problem that can be waited out. */
function failureFor({ kind, details }: ChannelProblem): Failure | undefined {
  if (kind === "unavailable" || kind === "unclear") return undefined
  const words = kind === "rejected" ? details.words : undefined
  return { reason: kind, words, sourcePost: details.sourcePost }
}

function lastChance({ draft }: Publication): Date {
  return later(dueTime(draft), DAY_MS)
}

/** When the channel asked for, or else after a pause that grows with the delay so far. */
function nextTry(publication: Publication, { details }: ChannelProblem): Date {
  const now = publication.runtime.now()
  const delay = now.getTime() - new Date(publication.draft.delayedSince ?? now).getTime()
  const next =
    details.retryAt ?? later(now, Math.min(SHORTEST_PAUSE_MS + delay / 2, LONGEST_PAUSE_MS))
  const last = lastChance(publication)
  return next < last ? next : last
}

import { CHANNEL_TYPES } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { later, MINUTE_MS } from "@domain/utils/days"
import { readHistory } from "./learning/history"
import { hasTimeForReply, hasTooManyWaiting } from "./planning/workload"
import { recurringWorker } from "./recurringWorker"
import { evaluateCandidate } from "./replies/evaluateCandidate"
import { type Candidate, findCandidates } from "./replies/findCandidates"
import type { AgentRun } from "./run/AgentRun"

const INTERVAL_MS = 15 * MINUTE_MS
const MOST_UNSOLICITED = 3
/** Posts evaluated in a day, so that strangers can't use up the account's model calls. */
const MOST_EVALUATED = { mentions: 30, others: 10 }

/** Reads mentions and hashtags, and drafts a reply wherever the business can help. */
export const worker = recurringWorker(async (run) => {
  const readable = run.channels.filter(({ type }) => CHANNEL_TYPES[type].readsMentions)
  if (readable.length === 0) return undefined
  const candidates = await findCandidates(
    run,
    readable.filter(({ state }) => state === "connected"),
  )
  const affordable = candidates.filter((candidate) => isWithinDailyLimit(run, candidate))
  if (affordable.length > 0) await evaluateCandidates(run, affordable)
  return later(run.runtime.now(), INTERVAL_MS)
})

async function evaluateCandidates(run: AgentRun, candidates: Candidate[]): Promise<void> {
  const { drafts, preferences } = await readHistory(run)
  for (const candidate of candidates) {
    if (drafts.some(({ sourcePost }) => sourcePost?.url === candidate.post.url)) continue
    if (!isWithinDailyLimit(run, candidate)) continue
    if (!candidate.direct && !(await hasRoomForUnsolicited(run, drafts))) return
    if (!(await run.isStillActive())) return
    const draft = await evaluateCandidate(run, preferences, candidate)
    if (draft) drafts.unshift(draft)
  }
}

function evaluatedToday({ memory, today }: AgentRun, direct: boolean): string[] {
  return memory.weighed
    .filter((one) => one.day === today && one.direct === direct)
    .map(({ id }) => id)
}

function isWithinDailyLimit(run: AgentRun, { direct }: Candidate): boolean {
  return evaluatedToday(run, direct).length < MOST_EVALUATED[direct ? "mentions" : "others"]
}

async function hasRoomForUnsolicited(run: AgentRun, drafts: Draft[]): Promise<boolean> {
  const weighed = evaluatedToday(run, false)
  const unsolicited = drafts.filter(({ id }) => weighed.includes(id)).length
  return (
    unsolicited < MOST_UNSOLICITED &&
    hasTimeForReply(run, drafts, unsolicited) &&
    !(await hasTooManyWaiting(run))
  )
}

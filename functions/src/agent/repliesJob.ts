import { later, MINUTE_MS } from "@domain/days"
import type { Draft } from "@domain/draft"
import type { Assignment } from "./assignment"
import { readHistory } from "./history"
import { findCandidates, type Candidate } from "./replies/findCandidates"
import { weighPost } from "./replies/weighPost"
import { unattended } from "./unattended"
import { hasTimeForReply, isPileFull } from "./workload"

const INTERVAL_MS = 15 * MINUTE_MS
const MOST_UNSOLICITED = 3
/** Posts weighed in a day, so that strangers can't use up the account's model calls. */
const MOST_WEIGHED = { mentions: 30, others: 10 }

/** Reads mentions and hashtags, and drafts a reply wherever the business can help. */
export const worker = unattended(async (assignment) => {
  const readable = assignment.channels.filter(({ type }) => type === "mastodon")
  if (readable.length === 0) return undefined
  const candidates = await findCandidates(
    assignment,
    readable.filter(({ state }) => state === "connected"),
  )
  const affordable = candidates.filter((candidate) => mayWeigh(assignment, candidate))
  if (affordable.length > 0) await weighAll(assignment, affordable)
  return later(assignment.runtime.now(), INTERVAL_MS)
})

async function weighAll(assignment: Assignment, candidates: Candidate[]): Promise<void> {
  const { drafts, taste } = await readHistory(assignment)
  for (const candidate of candidates) {
    if (drafts.some(({ sourcePost }) => sourcePost?.url === candidate.post.url)) continue
    if (!mayWeigh(assignment, candidate)) continue
    if (!candidate.direct && !(await hasRoomForUnsolicited(assignment, drafts))) return
    if (!(await assignment.isStillUnderWay())) return
    const draft = await weighPost(assignment, taste, candidate)
    if (draft) drafts.unshift(draft)
  }
}

function weighedToday({ memory, today }: Assignment, direct: boolean): string[] {
  return memory.weighed
    .filter((one) => one.day === today && one.direct === direct)
    .map(({ id }) => id)
}

function mayWeigh(assignment: Assignment, { direct }: Candidate): boolean {
  return weighedToday(assignment, direct).length < MOST_WEIGHED[direct ? "mentions" : "others"]
}

async function hasRoomForUnsolicited(assignment: Assignment, drafts: Draft[]): Promise<boolean> {
  const weighed = weighedToday(assignment, false)
  const unsolicited = drafts.filter(({ id }) => weighed.includes(id)).length
  return (
    unsolicited < MOST_UNSOLICITED &&
    hasTimeForReply(assignment, drafts, unsolicited) &&
    !(await isPileFull(assignment))
  )
}

import type { Draft } from "@domain/draft"
import { UNDECIDED } from "@domain/draftStates"
import { dayStart, shiftDay } from "@domain/utils/days"
import type { Filter } from "@domain/utils/query"
import { stableId } from "@functions/platform/hashing"
import { hasTimeForReply, hasTooManyWaiting } from "../planning/workload"
import type { AgentRun } from "../run/AgentRun"
import type { Candidate } from "./findCandidates"
import type { ReplyWatch } from "./ReplyWatch"
import type { WatchState } from "./watchState"

/** Posts evaluated in a day, so that strangers can't use up the account's model calls. */
const MOST_EVALUATED = { mentions: 30, others: 10, byOneAuthor: 5 }
const MOST_WAITING_FOR_AUTHOR = 2
const MOST_UNSOLICITED = 3
const MOST_WAITING_REPLIES = 7
/** A post that the owner makes by hand today was written this many days ago at most. */
const DRAFTED_AHEAD_DAYS = 2

function evaluatedToday({ state, targets }: ReplyWatch): WatchState["evaluated"] {
  return state.evaluated.filter(({ day }) => day === targets.day)
}

function findDrafts(
  { runtime, uid, project }: AgentRun,
  limit: number,
  ...filters: Filter[]
): Promise<Draft[]> {
  return runtime.store.find(uid, "drafts", {
    filters: [["projectId", "==", project.id], ...filters],
    limit,
  })
}

async function hasWaiting(run: AgentRun, count: number, filter: Filter): Promise<boolean> {
  return (await findDrafts(run, count, ["status", "in", UNDECIDED], filter)).length === count
}

export async function hasDraft(run: AgentRun, { post }: Candidate): Promise<boolean> {
  return (await findDrafts(run, 1, ["sourcePost.url", "==", post.url])).length > 0
}

export function isDayUsedUp(watch: ReplyWatch, direct: boolean): boolean {
  const evaluated = evaluatedToday(watch).filter((one) => one.direct === direct)
  return evaluated.length >= MOST_EVALUATED[direct ? "mentions" : "others"]
}

/** Some feeds name no authors, and their posts are not all one person's. */
export async function isAuthorAtLimit(
  run: AgentRun,
  watch: ReplyWatch,
  author: string,
): Promise<boolean> {
  if (!author) return false
  const theirs = evaluatedToday(watch).filter((one) => one.author === stableId(author))
  return (
    theirs.length >= MOST_EVALUATED.byOneAuthor ||
    hasWaiting(run, MOST_WAITING_FOR_AUTHOR, ["sourcePost.author", "==", author])
  )
}

export async function hasRoomForUnsolicited(run: AgentRun, watch: ReplyWatch): Promise<boolean> {
  const { runtime, uid, project, today } = run
  if (
    isDayUsedUp(watch, false) ||
    (await hasWaiting(run, MOST_WAITING_REPLIES, ["kind", "==", "reply"]))
  )
    return false
  const since = dayStart(shiftDay(today, -DRAFTED_AHEAD_DAYS), project.timeZone).toISOString()
  const drafts = await runtime.store.find(uid, "drafts", {
    filters: [
      ["projectId", "==", project.id],
      ["createdAt", ">=", since],
    ],
    order: ["createdAt", "desc"],
  })
  const unsolicited = evaluatedToday(watch).filter(
    ({ id, direct }) => !direct && drafts.some((draft) => draft.id === id),
  ).length
  return (
    unsolicited < MOST_UNSOLICITED &&
    hasTimeForReply(run, drafts, unsolicited) &&
    !(await hasTooManyWaiting(run))
  )
}

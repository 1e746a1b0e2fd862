import { CHANNEL_TYPES } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { UNDECIDED } from "@domain/draftStates"
import { groupByStory } from "@domain/story"
import { TASK_MINUTES } from "@domain/task"
import { dayIn } from "@domain/utils/days"
import type { AgentRun } from "../run/AgentRun"

const MOST_WAITING = 7
const MINUTES_A_DAY = 10

/** While so many stories wait, the agent writes only what somebody asked for. Replies don't count. */
export async function hasTooManyWaiting({
  runtime,
  uid,
  project,
  channels,
}: AgentRun): Promise<boolean> {
  const waiting = await runtime.store.find(uid, "drafts", {
    filters: [
      ["projectId", "==", project.id],
      ["status", "in", UNDECIDED],
      ["kind", "in", ["post", "community"]],
    ],
    limit: MOST_WAITING * Math.max(channels.length, 1),
  })
  return groupByStory(waiting).length >= MOST_WAITING
}

/** Whether the owner's day has room for one more unsolicited reply, and for a customer's question. */
export function hasTimeForReply(
  { project, today }: AgentRun,
  drafts: Draft[],
  unsolicited: number,
): boolean {
  const isToday = (at?: string): boolean =>
    at !== undefined && dayIn(at, project.timeZone) === today
  const written = drafts.filter(({ createdAt }) => isToday(createdAt))
  const replies = written.filter(({ kind }) => kind === "reply").length
  const byHand = drafts.filter(
    ({ channelType, status, scheduledAt }) =>
      CHANNEL_TYPES[channelType].postedByHand && status !== "dropped" && isToday(scheduledAt),
  )
  const minutes =
    (groupByStory(written).length - replies) * TASK_MINUTES.reviewPost +
    byHand.length * TASK_MINUTES.postByHand +
    (unsolicited + 1 + Math.max(replies - unsolicited, 1)) * TASK_MINUTES.reviewReply
  return minutes <= MINUTES_A_DAY
}

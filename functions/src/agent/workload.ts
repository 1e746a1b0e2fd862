import { dayIn } from "@domain/days"
import type { Draft } from "@domain/draft"
import { TASK_MINUTES } from "@domain/task"
import type { Assignment } from "./assignment"

const MOST_WAITING = 7
const MINUTES_A_DAY = 10

/** While so many drafts wait, the agent writes only what somebody asked for. */
export async function isPileFull({ runtime, uid, project }: Assignment): Promise<boolean> {
  const waiting = await runtime.store.list(uid, "waiting", {
    scope: project.id,
    limit: MOST_WAITING,
  })
  return waiting.length >= MOST_WAITING
}

/** Whether the owner's day has room for one more reply, and for a customer's question after it. */
export function hasTimeForReply({ project, today }: Assignment, drafts: Draft[]): boolean {
  const isToday = (at?: string): boolean =>
    at !== undefined && dayIn(at, project.timeZone) === today
  let minutes = 2 * TASK_MINUTES.reviewReply
  for (const { kind, status, channelType, createdAt, scheduledAt } of drafts) {
    if (isToday(createdAt)) minutes += TASK_MINUTES[kind === "reply" ? "reviewReply" : "reviewPost"]
    if (channelType === "manual" && status !== "dropped" && isToday(scheduledAt)) {
      minutes += TASK_MINUTES.postByHand
    }
  }
  return minutes <= MINUTES_A_DAY
}

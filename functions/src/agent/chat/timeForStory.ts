import { DAY_MS, daysFrom, HOUR_MS, later } from "@domain/utils/days"
import { firstFreeTime, usualTimes } from "../planning/freeTime"
import { readPlan } from "../planning/readPlan"
import { NOTICE_MS } from "../planning/slots"
import type { AgentRun } from "../run/AgentRun"
import type { StoryWish } from "./checkStories"

/** A time of its own, or none if it goes out on approval. */
export async function timeForStory(
  run: AgentRun,
  { when, channels }: StoryWish,
): Promise<Date | undefined> {
  const { runtime, project, today } = run
  if (when.kind === "now") return undefined
  if (when.kind === "at") return when.at

  const now = runtime.now()
  const days =
    when.kind === "on"
      ? [when.day]
      : daysFrom(today, 2).filter((day) => !when.before || day < when.before)
  const offset = (Date.parse(days[0] ?? today) - Date.parse(today)) / DAY_MS
  const taken = await readPlan(run, offset, offset + 2)

  const usual = usualTimes(days, project.timeZone).filter((time) => time >= later(now, NOTICE_MS))
  // Where the usual hours would be too late, the posts follow each other from now on.
  const soonest =
    offset > 0 ? [] : Array.from({ length: 24 }, (_, hours) => later(now, hours * HOUR_MS))
  const time = firstFreeTime([...usual, ...soonest], taken, channels) ?? usual[0] ?? now
  return time > now ? time : undefined
}

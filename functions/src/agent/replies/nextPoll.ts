import { clockIn, dayIn, HOUR_MS, instantAt, later, MINUTE_MS } from "@domain/utils/days"
import type { Targets } from "./watchState"

const DAY = { from: "07:00", until: "22:00" }
const MENTIONS_MS = 15 * MINUTE_MS
const NIGHT_MS = 2 * HOUR_MS

/** Mentions are read every 15 minutes by day, and feeds hourly. The night has longer pauses. */
export function nextPoll({ timeZone, channelIds }: Targets, now: Date): Date {
  const isDay = (time: Date): boolean =>
    DAY.from <= clockIn(time, timeZone) && clockIn(time, timeZone) < DAY.until
  if (isDay(now)) return later(now, channelIds.length > 0 ? MENTIONS_MS : HOUR_MS)
  const next = later(now, NIGHT_MS)
  return isDay(next) ? instantAt(dayIn(next, timeZone), DAY.from, timeZone) : next
}

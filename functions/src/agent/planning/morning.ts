import type { Project } from "@domain/project"
import { dayIn, dayStart, HOUR_MS, instantAt, shiftDay } from "@domain/utils/days"
import { stableId } from "@functions/platform/hashing"

/** The work begins at least an hour before this, or before the day's first post if that is earlier. */
const DAY_BEGINS = "07:00"
const SPREAD_MS = 3 * HOUR_MS

/**
 * When the agent next tops up the project's plan: tomorrow morning, in the project's time zone. Its
 * id gives each project a time of its own. Without an id, this is the latest of those times.
 */
export function nextMorning(
  { id, timeZone, strategy }: Pick<Project, "timeZone"> & Partial<Pick<Project, "id" | "strategy">>,
  now: Date,
): Date {
  const day = shiftDay(dayIn(now, timeZone), 1)
  const posts = (strategy?.rhythms ?? []).filter(({ weekdays }) =>
    weekdays.includes(new Date(day).getUTCDay()),
  )
  const [first = DAY_BEGINS] = [DAY_BEGINS, ...posts.map(({ time }) => time)].sort()

  const midnight = dayStart(day, timeZone).getTime()
  const latest = Math.max(instantAt(day, first, timeZone).getTime() - HOUR_MS, midnight)
  const share = id ? parseInt(stableId(id).slice(0, 8), 16) / 2 ** 32 : 0
  return new Date(latest - share * Math.min(SPREAD_MS, latest - midnight))
}

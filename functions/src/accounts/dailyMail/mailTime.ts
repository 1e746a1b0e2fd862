import { dayIn, instantAt, shiftDay } from "@domain/utils/days"

/** After the agent's morning work, and before a usual day's first post. */
const MAIL_TIME = "08:00"

export function nextMailTime(now: Date, timeZone: string): Date {
  const today = dayIn(now, timeZone)
  const todays = instantAt(today, MAIL_TIME, timeZone)
  return todays > now ? todays : instantAt(shiftDay(today, 1), MAIL_TIME, timeZone)
}

import type { Project } from "@domain/project"
import { dayIn, instantAt, shiftDay } from "@domain/utils/days"

const MORNING = "06:00"

/** When the agent next tops up the project's plan: tomorrow morning, in the project's time zone. */
export function nextMorning({ timeZone }: Pick<Project, "timeZone">, now: Date): Date {
  return instantAt(shiftDay(dayIn(now, timeZone), 1), MORNING, timeZone)
}

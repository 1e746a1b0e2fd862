import { TZDateMini } from "@date-fns/tz/date/mini"
import { tzOffset } from "@date-fns/tz/tzOffset"
import { lightFormat } from "date-fns/lightFormat"

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export function later(instant: Date | string, milliseconds: number): Date {
  return new Date(new Date(instant).getTime() + milliseconds)
}

/** The calendar day that an instant falls on in a time zone. */
export function dayIn(instant: Date | string, timeZone: string): string {
  return lightFormat(new TZDateMini(new Date(instant), timeZone), "yyyy-MM-dd")
}

export function clockIn(instant: Date | string, timeZone: string): string {
  return lightFormat(new TZDateMini(new Date(instant), timeZone), "HH:mm")
}

/**
 * The instant at which a wall clock in that zone shows this day and time. Of a time that the clocks
 * repeat, it is the first. One that they skip moves on by the gap.
 */
export function instantAt(day: string, clock: string, timeZone: string): Date {
  const wall = `${day}T${clock}:00Z`
  const byOffsetAt = (shift: number): Date =>
    later(wall, -tzOffset(timeZone, later(wall, shift)) * MINUTE_MS)
  const [before, after] = [byOffsetAt(-DAY_MS), byOffsetAt(DAY_MS)]
  return [before, after].find((instant) => clockIn(instant, timeZone) === clock) ?? before
}

export function shiftDay(day: string, by: number): string {
  return later(day, by * DAY_MS)
    .toISOString()
    .slice(0, 10)
}

export function dayStart(day: string, timeZone: string): Date {
  return instantAt(day, "00:00", timeZone)
}

export function nextMidnight(instant: Date, timeZone: string): Date {
  return dayStart(shiftDay(dayIn(instant, timeZone), 1), timeZone)
}

export function daysFrom(firstDay: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => shiftDay(firstDay, index))
}

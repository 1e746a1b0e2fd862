import { shiftDay } from "@domain/utils/days"
import type { Language } from "@domain/values"

const LOCALES: Record<Language, string> = { de: "de", en: "en-GB" }
/** Making a format takes far longer than using one. */
const formats = new Map<string, Intl.DateTimeFormat>()

/** For people: "Friday 8 January". */
export function spokenDay(
  day: string,
  language: Language,
  parts: Intl.DateTimeFormatOptions = { weekday: "long", day: "numeric", month: "long" },
): string {
  const key = JSON.stringify([language, parts])
  const format =
    formats.get(key) ?? new Intl.DateTimeFormat(LOCALES[language], { ...parts, timeZone: "UTC" })
  formats.set(key, format)
  return format.format(new Date(day))
}

/** For the model: "Friday 2027-01-08". */
export function namedDay(day: string): string {
  return `${spokenDay(day, "en", { weekday: "long" })} ${day}`
}

/** Monday is 0. */
export function weekdayOf(day: string | number): number {
  return (new Date(day).getUTCDay() + 6) % 7
}

export function mondayOf(day: string): string {
  return shiftDay(day, -weekdayOf(day))
}

import { shiftDay } from "@domain/utils/days"
import type { Language } from "@domain/values"

const weekdays = new Intl.DateTimeFormat("en", { weekday: "long", timeZone: "UTC" })
const LOCALES: Record<Language, string> = { de: "de", en: "en-GB" }

/** For the model: "Friday 2027-01-08". */
export function namedDay(day: string): string {
  return `${weekdays.format(new Date(day))} ${day}`
}

/** For people: "Friday 8 January". */
export function spokenDay(
  day: string,
  language: Language,
  parts: Intl.DateTimeFormatOptions = { weekday: "long", day: "numeric", month: "long" },
): string {
  return new Date(day).toLocaleDateString(LOCALES[language], { ...parts, timeZone: "UTC" })
}

export function mondayOf(day: string): string {
  return shiftDay(day, -((new Date(day).getUTCDay() + 6) % 7))
}

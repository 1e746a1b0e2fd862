import { daysFrom, shiftDay } from "@domain/utils/days"
import { type Language, LANGUAGES } from "@domain/values"
import type { Briefing } from "@functions/agent/chat/briefing"
import { type Conversation, plain } from "./conversation"

const DAYS_AHEAD: [RegExp, number][] = [
  [/\b(day after tomorrow|ue?bermorgen)\b/, 2],
  [/\b((?<!after )tomorrow|(?<!guten |jeden |am |heute )morgen)\b/, 1],
  [/\b(today|tonight|heute)\b/, 0],
]

function namer(part: "weekday" | "month"): (day: string, language: Language) => string {
  const formatIn = (language: Language): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(language, { [part]: "long", timeZone: "UTC" })
  const formats = { de: formatIn("de"), en: formatIn("en") }
  return (day, language) => formats[language].format(new Date(day))
}
export const weekdayOf = namer("weekday")
export const monthOf = namer("month")

/** The day of a briefing's "Friday 2027-01-08 07:30". */
export function dayOf(time: string): string {
  return time.split(" ")[1] ?? ""
}

/** A briefing's time as people say it: "tomorrow at 07:30". */
export function spoken(time: string, { briefing, language }: Conversation): string {
  const [, day = "", clock] = time.split(" ")
  const near = { de: ["heute", "morgen"], en: ["today", "tomorrow"] }[language]
  const nearDay = near[daysFrom(dayOf(briefing.now), 2).indexOf(day)]
  const weekday = weekdayOf(day, language)
  return {
    de: `${nearDay ?? `am ${weekday}`} um ${clock}`,
    en: `${nearDay ?? `on ${weekday}`} at ${clock}`,
  }[language]
}

/** The coming days that a text names, in its order: "Monday", "morgen", "14.2.", "March 3rd". */
export function daysNamedIn(text: string, { now }: Briefing): string[] {
  const typed = plain(text)
  const year = daysFrom(dayOf(now), 365)
  const inOrder = (patterns: [RegExp, string?][]): string[] =>
    patterns
      .map(([pattern, day]) => ({ day, at: typed.search(pattern) }))
      .filter(({ at }) => at >= 0)
      .sort((a, b) => a.at - b.at)
      .flatMap(({ day }) => day ?? [])

  const dated = inOrder(year.map((day) => [datePattern(day), day]))
  if (dated.length > 0) return dated

  const monday = year.findIndex((day, index) => index > 0 && weekdayOf(day, "en") === "Monday")
  const isNextWeek = /\b(next|coming|nae?chste[rn]?|kommende[rn]?) (week|woche)\b/.test(typed)
  const week = year.slice(isNextWeek ? monday : 1).slice(0, 7)
  const named = inOrder([
    ...DAYS_AHEAD.map(([pattern, ahead]): [RegExp, string?] => [pattern, year[ahead]]),
    ...week.map((day): [RegExp, string] => [weekdayPattern(day), day]),
  ])
  return named.length === 0 && isNextWeek ? [...week.slice(0, 1), ...week.slice(-1)] : named
}

function weekdayPattern(day: string): RegExp {
  const names = LANGUAGES.map((language) => plain(weekdayOf(day, language)))
  const weekend = names.includes("saturday") ? ["weekend", "wochenende"] : []
  return new RegExp(`\\b(${[...names, ...weekend].join("|")})(?!s)`)
}

function datePattern(day: string): RegExp {
  const [, month, date] = day.split("-").map(Number)
  const names = LANGUAGES.map((language) => plain(monthOf(day, language)))
  const name = `(${[...names, ...names.map((whole) => whole.slice(0, 3))].join("|")})\\b`
  const ordinal = `(?<!\\d\\.)\\b0?${date}(st|nd|rd|th)?\\b`
  const to = "\\.? ?(-|–|to|and|bis|und) ?(zum )?"
  const ofMonth = `(\\.0?${month}(\\.|\\b(?<=(am|vom|ab|bis) [\\d.-]+))|\\.? (of )?${name})`
  const end = shiftDay(day, 1).endsWith("-01") ? `\\b(end of|ende) ${name}|` : ""
  return new RegExp(
    `${end}${day}|${ordinal}((${to}\\d+\\w*)?${ofMonth}|(?<=\\b${name} (\\d+\\w*${to})?\\w+))`,
  )
}

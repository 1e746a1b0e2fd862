import { DAY_MS } from "@domain/utils/days"
import { weekdayOf } from "../../text/dayNames"
import { MONTHS, WEEKDAYS } from "./calendarWords"
import { ORDINAL, rankOf } from "./numberWords"
import { patternsOf } from "./pattern"
import { HOURS, UNTIL } from "./times"
import { UNITS } from "./units"
import type { Reading, Value } from "./value"

const MONTH = `(${MONTHS.source})`
const DAY = "(3[01]|[12]\\d|0?[1-9])"
const NTH = `${DAY}(?:\\.|st|nd|rd|th)?`
const ENGLISH_NTH = `${DAY}(?:st|nd|rd|th)?(?![.:]\\d|${HOURS})`
const MONTH_NUMBER = "(1[0-2]|0?[1-9])"
/** People leave it out. "14.2" is then a date by the word before it, unless a unit follows. */
const LAST_DOT = `(?:\\.|(?<=\\b(?:am|vom|ab|bis|zum) [\\d. –-]{3,14})(?![.,]\\d|${HOURS}| ?${UNITS.source}(?!\\w)))`
const DOTTED_YEAR = "((?<=\\.)(?:\\d{4}|\\d\\d))?"
const TO_OR_AND = `(?:${UNTIL}| [au]nd )(?:the )?`
const YEAR = "(?:,? ((?:19|20)\\d\\d))?"
const ON_WEEKDAY = `(?:(?!(?:so|do) )(${WEEKDAYS.source})\\.?,? (?:the |de[mnr] )?)?`

const COMMON_YEAR = 2001

function date(day = "", month = "", year = "", weekday = ""): Reading {
  const monthIndex = /^\d/.test(month) ? Number(month) - 1 : MONTHS.keyOf(month)
  const fullYear = year ? Number(year.padStart(4, "20")) : undefined
  return ["date", Number(day), monthIndex, fullYear, WEEKDAYS.keyOf(weekday)]
}

function days(...dates: Reading[]): Value {
  const parts = dates.flatMap(([, , month, year, weekday]): Reading[] => [
    ["month", month],
    ["number", year, "year"],
    ["weekday", weekday],
  ])
  return {
    unit: "day",
    needs: dates.map((one) => [one]),
    implies: parts.filter(([, part]) => part !== undefined),
  }
}

export const DATES = patternsOf(
  "date",
  ["(\\d{4})-(\\d\\d)-(\\d\\d)", ({ groups: [year, month, day] }) => days(date(day, month, year))],
  // "24.–26.12.", "24.–26. Dezember", "October 9–11"
  [
    `(?<!\\d\\.)${NTH}${TO_OR_AND}${NTH}(?:(?<=\\.)${MONTH_NUMBER}${LAST_DOT}${DOTTED_YEAR}| ?(?:of )?${MONTH})`,
    ({ groups: [from, to, number, name] }) =>
      days(date(from, number || name), date(to, number || name)),
  ],
  [
    `${MONTH}\\.? ${ENGLISH_NTH}${UNTIL}${ENGLISH_NTH}`,
    ({ groups: [month, from, to] }) => days(date(from, month), date(to, month)),
  ],
  [
    `(?<!\\d\\.|version )${ON_WEEKDAY}${DAY}\\.${MONTH_NUMBER}${LAST_DOT}${DOTTED_YEAR}`,
    ({ groups: [weekday, day, month, year] }) => days(date(day, month, year, weekday)),
  ],
  [
    `${ON_WEEKDAY}${NTH} ?(?:of )?${MONTH}${YEAR}`,
    ({ groups: [weekday, day, month, year] }) => days(date(day, month, year, weekday)),
  ],
  [
    `${ON_WEEKDAY}${MONTH}\\.? ${ENGLISH_NTH}${YEAR}`,
    ({ groups: [weekday, month, day, year] }) => days(date(day, month, year, weekday)),
  ],
  [
    `(ersten?|first|${ORDINAL}) (?:of )?${MONTH}`,
    ({ groups: [day = "", month] }) => days(date(String(rankOf(day) || 1), month)),
  ],
  // "from the 11th to the 23rd", "vom 11. bis 23."
  [
    `(?<=\\b(?:(?:on|from) the|am|vom) )${NTH}(?<!\\d)${TO_OR_AND}${NTH}(?<!\\d)`,
    ({ groups: [from, to] }) => days(date(from), date(to)),
  ],
  // "on the 15th", "am 15."
  [
    `(?<=\\b(?:(?:on|from|until) the|am|vom|ab dem|bis zum) )${NTH}(?<!\\d)`,
    ({ groups: [day] }) => days(date(day)),
  ],
  // Whether "3/12" begins with the day is unknown, so only the same spelling matches.
  [`(?!24/7|[1-3]/[2-4](?![\\d/]))${DAY}/${DAY}(?:/\\d{2,4})?`, ({ text }) => days(["date", text])],
  [
    `(?<=\\b(?:until|till|through|end of|bis|ab|ende|mitte|anfang) )${MONTH}`,
    ({ text, before }) => {
      const month = MONTHS.keyOf(text) ?? 0
      const lastDay = new Date(Date.UTC(COMMON_YEAR, month + 1, 0)).getUTCDate()
      const implies = /(?:end of|ende) $/i.test(before) ? [date(String(lastDay), text)] : []
      return { unit: "day", needs: [[["month", month]]], implies }
    },
  ],
)

/** A date without a year lies at most this far in the past. */
const LONGEST_AGO_MS = 90 * DAY_MS

/** Whether a value gives a date another weekday than the calendar does. */
export function isMisdated({ needs }: Value, readOn: string): boolean {
  const earliest = new Date(Date.parse(readOn) - LONGEST_AGO_MS)
  return needs.flat().some(([kind, day, month, year, weekday]) => {
    if (kind !== "date" || weekday === undefined) return false
    const inYear = (one: number): number => Date.UTC(one, Number(month), Number(day))
    const first = earliest.getUTCFullYear()
    const meant = year ?? (inYear(first) < earliest.getTime() ? first + 1 : first)
    return weekdayOf(inYear(Number(meant))) !== weekday
  })
}

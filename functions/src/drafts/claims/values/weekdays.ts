import { CLOSED, HOLIDAYS, LONG_WEEKDAY, SHORT_WEEKDAY, WEEKDAYS } from "./calendarWords"
import { patternsOf } from "./pattern"
import { CLOCK, HOURS, UNTIL } from "./times"
import type { Reading, Value } from "./value"

const WEEKDAY = `(${WEEKDAYS.source})`
const AND = "\\.? ?(?:[,/&+]|,? ?[au]nd) ?"
const LEADS_TO_HOURS = new RegExp(
  `^(?:${AND}${SHORT_WEEKDAY})*[.:]*\\s(?:(?:von|ab|bis|um|from|at|until) )?(?:${CLOCK}(?:${UNTIL}\\d|${HOURS}|h\\b|(?<=:\\d\\d))|${CLOSED})`,
  "i",
)
const ENDS_A_LIST = new RegExp(
  `(?:\\b${SHORT_WEEKDAY}${AND}|(?:${CLOSED}):?(?: on)? |\\d${HOURS},?(?: on)? )$`,
  "i",
)
const STARTS_A_LIST = new RegExp(`^${AND}${SHORT_WEEKDAY}\\b`, "i")

function span(first: number, last: number): Reading[] {
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => [
    "weekday",
    (first + step) % 7,
  ])
}

function every(first = 0, last = first): Value {
  return { unit: "day", needs: span(first, last).map((day) => [day]) }
}

/** Before the dates, whose weekday would take half of "Easter Monday". */
export const NAMED_DAYS = patternsOf("date", [
  HOLIDAYS.source,
  ({ text }) => ({ unit: "day", needs: [[["holiday", HOLIDAYS.keyOf(text)]]], vague: true }),
])

export const DAYS_OF_THE_WEEK = patternsOf(
  "date",
  [
    `${WEEKDAY}\\.?${UNTIL}${WEEKDAY}(?:(?<=\\b\\w\\w)\\.(?=:? \\d))?`,
    ({ groups: [first = "", last = ""] }) => every(WEEKDAYS.keyOf(first), WEEKDAYS.keyOf(last)),
  ],
  [LONG_WEEKDAY, ({ text }) => every(WEEKDAYS.keyOf(text))],
  [
    `(${SHORT_WEEKDAY})(?:\\.(?=[,:]| [\\da-z]))?`,
    ({ groups: [name = ""], before, after }) => {
      const isListed =
        /^[A-Z]/.test(name) && (ENDS_A_LIST.test(before) || STARTS_A_LIST.test(after))
      const hasHours = !/^(?:so|do)$/.test(name) && LEADS_TO_HOURS.test(after)
      return isListed || hasHours ? every(WEEKDAYS.keyOf(name)) : undefined
    },
  ],
  ["(?:7|seven|sieben) (?:days a week|tage (?:die|pro|in der) woche)", () => every(0, 6)],
  ["daily|every day|täglich|jeden tag", () => ({ ...every(0, 6), vague: true })],
  ["weekdays?|werktags|wochentags|unter der woche", () => ({ ...every(0, 4), vague: true })],
  ["weekends?|wochenenden?", () => ({ unit: "day", needs: [span(5, 6)], vague: true })],
)

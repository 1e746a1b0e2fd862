import { anyOf, indexIn, patternsOf } from "./pattern"
import { CLOCK, HOURS, UNTIL } from "./times"

const MONTHS = [
  "jan(?:uary?)?|jänner",
  "feb(?:ruary?)?",
  "mar(?:ch)?|märz?",
  "apr(?:il)?",
  "ma[iy]",
  "jun[ie]?",
  "jul[iy]?",
  "aug(?:ust)?",
  "sep(?:t|tember)?",
  "o[ck]t(?:ober)?",
  "nov(?:ember)?",
  "de[cz](?:ember)?",
]
const WEEKDAYS = [
  "monday|montag",
  "tuesday|dienstag",
  "wednesday|mittwoch",
  "thursday|donnerstag",
  "friday|freitag",
  "saturday|samstag|sonnabend",
  "sunday|sonntag",
].map((names) => `(?:${names})(?:morgen|vormittag|mittag|nachmittag|abend)?s?`)
/** These are ordinary words too, so they count only in a range or before an hour. */
const SHORT_WEEKDAYS = ["mon?", "tues?|di", "wed|mi", "thu(?:rs)?|do", "fri?", "sat?", "sun|so"]
const ANY_WEEKDAYS = WEEKDAYS.map((names, day) => `${names}|${SHORT_WEEKDAYS[day]}`)

const MONTH = anyOf(MONTHS)
const WEEKDAY = anyOf(ANY_WEEKDAYS)
const DAY = "(3[01]|[12]\\d|0?[1-9])"
const NTH = `${DAY}(?:\\.|st|nd|rd|th)?`
/** "Morgen" is tomorrow, unless it is the morning. */
const MORGEN = "(?<!(?:guten|jeden|am|heute|früher?n?|de[mnr]|ein|zum|nächsten|für) )morgen(?! für)"

function date(day: string, month?: string, year?: string): string[] {
  const keys = [`day ${Number(day)}`]
  if (month) keys.push(`day ${Number(day)} of ${Number(month) || indexIn(MONTHS, month) + 1}`)
  if (year) keys.push(`year ${year.slice(-2)}`)
  return keys
}

function weekdays(first: string, last = first): string[] {
  const from = indexIn(ANY_WEEKDAYS, first)
  const length = ((indexIn(ANY_WEEKDAYS, last) - from + 7) % 7) + 1
  return Array.from({ length }, (_, step) => `weekday ${(from + step) % 7}`)
}

export const DATES = patternsOf(
  "date",
  ["(\\d{4})-(\\d\\d)-(\\d\\d)", (_, year, month, day) => date(day, month, year)],
  [`${DAY}\\.(1[0-2]|0?[1-9])\\.(\\d{4}|\\d\\d)?`, (_, day, month, year) => date(day, month, year)],
  // "24.–26. Dezember", "12th of March 2027", "March 12th, 2027"
  [
    `${NTH}${UNTIL}${NTH} ${MONTH}`,
    (_, from, to, month) => [...date(from, month), ...date(to, month)],
  ],
  [`${NTH} (?:of )?${MONTH}(?: (\\d{4}))?`, (_, day, month, year) => date(day, month, year)],
  [`${MONTH}\\.? ${NTH}(?<!\\.)(?:, (\\d{4}))?`, (_, month, day, year) => date(day, month, year)],
  // "on the 15th", "am 15."
  [`(?<=\\b(?:(?:on|from|until) the|am|vom|ab dem|bis zum) )${NTH}(?<!\\d)`, (_, day) => date(day)],
  // Whether "3/12" begins with the day is unknown, so only the same spelling matches.
  [`(?!24/7|[1-3]/[2-4](?![\\d/]))${DAY}/${DAY}(?:/\\d{2,4})?`, (whole) => [whole]],

  [`${WEEKDAY}\\.?${UNTIL}${WEEKDAY}`, (_, first, last) => weekdays(first, last)],
  [anyOf(WEEKDAYS), (day) => weekdays(day)],
  [`(?!so|do)${WEEKDAY}(?=[.:]? ${CLOCK}(?:${UNTIL}|${HOURS}))`, (day) => weekdays(day)],
  [`tomorrow|${MORGEN}`, () => ["tomorrow"]],
  ["übermorgen", () => ["the day after tomorrow"]],
)

import type { Flag } from "@domain/draft"
import { shiftDay } from "@domain/utils/days"
import type { Language } from "@domain/values"
import { spokenDay, weekdayOf } from "../text/dayNames"
import { replaceLinks } from "../text/links"
import { LONG_WEEKDAY, MONTHS, WEEKDAYS } from "./values/calendarWords"
import { namesOf, wholeWords } from "./values/pattern"
import type { FoundValue, Reading } from "./values/value"

type Span = [first: string, last: string]
/** The days that the words mean when they are said on `day`. */
type Meaning = (day: string, ...groups: string[]) => Span

interface RelativeDay {
  text: string
  at: number
  meansOn: (day: string) => Span
}

const spanOf = (day: string, first: number, last = first): Span => [
  shiftDay(day, first),
  shiftDay(day, last),
]
const weekSpan = (day: string, weeks: number, firstWeekday: number): Span =>
  spanOf(shiftDay(day, 7 * weeks - weekdayOf(day)), firstWeekday, 6)
const comingWeekday: Meaning = (day, name) =>
  spanOf(day, ((WEEKDAYS.keyOf(name) ?? 0) - weekdayOf(day) + 7) % 7)

const STEPS = namesOf([
  [-1, "last|(?:letzt|vergangen)e[mnrs]?"],
  [0, "this|diese[mnrs]?"],
  [1, "next|(?:nächst|kommend)e[mnrs]?"],
])
const STEP = `(?<!(?:the|our|im|zum) )(${STEPS.source})`
const stepOf = (word: string): number => STEPS.keyOf(word) ?? 0
/** Not "on Saturdays", which means every one. */
const WEEKDAY = `(${LONG_WEEKDAY})(?<!s)`
const UNDATED = `(?!,? (?:the |de[mn] )?(?:\\d\\d?(?:\\.(?!\\d\\d(?!\\.))|st|nd|rd|th| ${MONTHS.source})|${MONTHS.source} \\d))`

/** Where two overlap, the earlier row counts. */
const PHRASES = (
  [
    ["(?:the )?day after tomorrow|übermorgen", (day) => spanOf(day, 2)],
    ["(?:the )?day before yesterday|vorgestern", (day) => spanOf(day, -2)],
    ["tomorrow|morgen(?! für morgen)|morgige[mnrs]?", (day) => spanOf(day, 1)],
    ["yesterday|last night|gestern|gestrige[mnrs]?", (day) => spanOf(day, -1)],
    [
      "today|tonight|this (?:morning|afternoon|evening)|heute|heutige[mnrs]?(?! Zeit)",
      (day) => spanOf(day, 0),
    ],
    [`${STEP} (?:weekend|wochenende)`, (day, step) => weekSpan(day, stepOf(step), 5)],
    [`${STEP} (?:week|woche)`, (day, step) => weekSpan(day, stepOf(step), 0)],
    [`(?:this|diese[mnr]) (?:coming )?${WEEKDAY}${UNDATED}`, comingWeekday],
    [
      `(?:next|(?:nächst|kommend)e[mnr]) ${WEEKDAY}${UNDATED}`,
      (day, name) => comingWeekday(shiftDay(day, 1), name),
    ],
  ] satisfies [string, Meaning][]
).map(([source, meaning]): [RegExp, Meaning] => [wholeWords(source), meaning])

/** "On Saturday" names its day, but means another one once that Saturday has passed. */
const NAMED_WEEKDAY: [RegExp, Meaning] = [
  wholeWords(`(?:on|am) ${WEEKDAY}${UNDATED}`),
  comingWeekday,
]

const ALL_PHRASES = [...PHRASES, NAMED_WEEKDAY]

/** The same words where they name no day: "ein schöner Morgen", "book today", "bis heute". */
const IDIOMS = [
  /(?:^|\P{L})(?:guten|jeden|am|zum|frühe?n?|heute|gestern|schöne[nr]|\p{L}+tag) morgen$|morgen für morgen$/iu,
  /(?:^|\P{L})(?:[Dd]e[mnr]|(?:[Ff]rüh|[Jj]ed|[Gg]ut)er|(?:[DdKkMm]?[Ee]in|[Dd]ies|[Uu]nser|[Ee]ur)(?:e[mnr])?) (?:\p{Ll}+e[nr],? ){0,2}Morgen$/u,
  /(?:^|\P{L})(?:(?:bis|noch|auch) heute|(?:book|order|call|start|try|join)(?: \p{L}+){0,3} today)$/iu,
]
const LONGEST_IDIOM = 60

function relativeDaysIn(text: string, phrases = PHRASES): RelativeDay[] {
  const found: RelativeDay[] = []
  const blank = (words: string): string => " ".repeat(words.length)
  let rest = replaceLinks(text, blank).replace(/[#@][\p{L}\p{N}_]+/gu, blank)
  for (const [pattern, meaning] of phrases) {
    for (const match of rest.matchAll(pattern)) {
      const [words, ...groups] = match
      const end = match.index + words.length
      const leadUp = text.slice(Math.max(0, end - LONGEST_IDIOM), end)
      if (IDIOMS.some((idiom) => idiom.test(leadUp))) continue
      found.push({ text: words, at: match.index, meansOn: (day) => meaning(day, ...groups) })
    }
    rest = rest.replace(pattern, blank)
  }
  return found.sort((one, other) => one.at - other.at)
}

function distinct(days: RelativeDay[]): RelativeDay[] {
  return [...new Map(days.map((day) => [day.text, day])).values()]
}

/** The words that mean another day when read later: "today", "next week", and also "on Saturday". */
export function findRelativeDays(text: string): string[] {
  return distinct(relativeDaysIn(text, ALL_PHRASES)).map((day) => day.text)
}

/** The relative days other than "on Saturday". */
export function findUnnamedDays(text: string): string[] {
  return distinct(relativeDaysIn(text)).map((day) => day.text)
}

/** The unnamed days that point away from the day of reading, which "today" and "this week" don't. */
export function findOtherDays(text: string): string[] {
  return findUnnamedDays(text).filter((words) => !/^(?:today|tonight|this|heut|dies)/i.test(words))
}

/** The relative days that were counted from `relativeTo`, and mean other days on `goesOutOn`. */
export function findWrongDays(text: string, relativeTo: string, goesOutOn: string): Flag[] {
  if (relativeTo === goesOutOn) return []
  const wrong = distinct(relativeDaysIn(text, ALL_PHRASES)).filter(
    ({ meansOn }) => meansOn(relativeTo)[0] !== meansOn(goesOutOn)[0],
  )
  return wrong.map((day) => ({ type: "relativeDay", text: day.text }))
}

/** Any day will do to count how far off "tomorrow" is. */
const SOME_DAY = "2000-01-03"
const NAMES_A_WEEKDAY = new RegExp(`${LONG_WEEKDAY}|weekend|wochenende`, "i")

const LEADS_TO_ONE_DAY = /\b(?:on|this|am|diese[mn]) $/i

export function dateReading(day: string): Reading {
  const date = new Date(day)
  return ["date", date.getUTCDate(), date.getUTCMonth(), date.getUTCFullYear()]
}

/** "On Thursday" can also be read as the coming Thursday's date, which may be all that a source gives. */
export function withComingDate(value: FoundValue, text: string, readOn: string): FoundValue {
  const { text: name, at, needs } = value
  const isOneWeekday =
    value.unit === "day" && WEEKDAYS.keyOf(name) !== undefined && !/s$/i.test(name)
  if (!isOneWeekday || !LEADS_TO_ONE_DAY.test(text.slice(Math.max(0, at - LONGEST_IDIOM), at)))
    return value
  return { ...value, needs: [[...needs.flat(), dateReading(comingWeekday(readOn, name)[0])]] }
}

/** The relative days as values for the check of claims. They have a date only with `readOn`. */
export function relativeDayValues(text: string, readOn?: string): FoundValue[] {
  return relativeDaysIn(text)
    .filter((day) => !NAMES_A_WEEKDAY.test(day.text))
    .map(({ meansOn, ...found }) => {
      const [first, last] = meansOn(SOME_DAY)
      const readings: Reading[] = [["relative", first, last]]
      if (readOn) {
        const [day] = meansOn(readOn)
        readings.push(dateReading(day))
        if (first === last) readings.push(["weekday", weekdayOf(day)])
      }
      return { ...found, type: "date", unit: "day", needs: [readings], vague: first <= SOME_DAY }
    })
}

const SPAN_WORDS: Record<Language, string> = { de: " bis ", en: " to " }

/** Puts the weekday and the date in the place of each relative day. */
export function nameRelativeDays(text: string, saidOn: string, language: Language): string {
  let named = ""
  let end = 0
  for (const { text: words, at, meansOn } of relativeDaysIn(text)) {
    const names = [...new Set(meansOn(saidOn))].map((day) => spokenDay(day, language))
    named += text.slice(end, at) + names.join(SPAN_WORDS[language])
    end = at + words.length
  }
  return named + text.slice(end)
}

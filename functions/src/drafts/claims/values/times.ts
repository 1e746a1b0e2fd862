import { CLOSED, LONG_WEEKDAY, OPEN, SHORT_WEEKDAY } from "./calendarWords"
import { amountOf } from "./numberWords"
import { type Match, patternsOf, wholeWords } from "./pattern"
import type { Reading, Value } from "./value"

const HOUR_WORD =
  "one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|eins|zwei|drei|vier|fünf|sechs|sieben|acht|neun|zehn|elf|zwölf"
export const CLOCK = `(?:(?:halb |half past )?(?:2[0-4]|[01]?\\d|${HOUR_WORD})(?:[:.h][0-5]\\d)?)`
export const HOURS = " ?(?:uhr(?: abends| nachmittags)?|o['’]clock|[ap]m|[ap]\\.m\\.)"
export const UNTIL = " ?(?:[-–—]|to|until|till|through|bis zum|bis) ?"
const WITH_MINUTES = "[012]?\\d:[0-5]\\d"

const ON_24_HOUR_CLOCK = /^(?:0|1[3-9]|2\d)/
const STARTS = /\b(?:from|after|ab|von|opens? at|öffnen(?: wir)? um) $/i
const ENDS = /\b(?:until|till|to|by|before|bis|vor|closes? at|schlie(?:ß|ss)en(?: wir)? um) $/i
const ABOUT_HOURS = wholeWords(
  `${OPEN}|${CLOSED}|${LONG_WEEKDAY}|weekdays?|daily|täglich|werktags|da|${SHORT_WEEKDAY}[.:]* (?:von |from )?$`,
)

/** Every minute of the day that this can mean: one for "7pm" or "7 Uhr", and two for "7:30". */
function minutesOf(time: string, unit: string): number[] {
  const [, half = "", hours = "", minutes = "0"] =
    /^(hal\D+ )?(\d+|\D+)(?:\D(\d\d))?$/i.exec(time) ?? []
  const hour = Number(amountOf(hours))
  const past = Number(minutes) + (half ? (/past/i.test(half) ? 30 : -30) : 0)
  const at = (...candidates: number[]): number[] =>
    candidates.map((one) => (one * 60 + past + 1440) % 1440)
  const [morning, evening] = [hour % 12, (hour % 12) + 12]
  if (/^ ?a/i.test(unit)) return at(morning)
  if (/^ ?p|abends|nachmittags/i.test(unit)) return at(evening)
  const isExact = ON_24_HOUR_CLOCK.test(time) || (/h/i.test(unit) && /^\d/.test(time))
  return isExact ? at(hour) : at(morning, evening)
}

function readings(minutes: number[], role?: "start" | "end"): Reading[] {
  return minutes.map((minute) => ["time", minute, role])
}

function single({ groups: [time = "", unit = ""], before }: Match): Value {
  const role = STARTS.test(before) ? "start" : ENDS.test(before) ? "end" : undefined
  return { unit: "time", needs: [readings(minutesOf(time, unit), role)] }
}

/** The end tells how to read a start without a unit, as in "7–18" and "9 to 5pm". */
function range({ groups: [from = "", fromUnit = "", to = "", toUnit = ""] }: Match): Value {
  const ends = minutesOf(to, toUnit)
  const on24Hours = /(?:uhr|h)$/i.test(toUnit) || (!toUnit && ON_24_HOUR_CLOCK.test(to))
  const starts = minutesOf(from, fromUnit || (on24Hours ? "uhr" : ""))
  const earlier = starts.filter((start) => ends.some((end) => start <= end))
  return {
    unit: "time",
    needs: [readings(earlier.length > 0 ? earlier : starts, "start"), readings(ends, "end")],
  }
}

export const TIMES = patternsOf(
  "date",
  [`(${CLOCK})(${HOURS}| ?h)?${UNTIL}(${CLOCK})(${HOURS}| ?h)`, range],
  [`(?<=(?:between|zwischen) )(${CLOCK})(${HOURS})? [au]nd (${CLOCK})(${HOURS})`, range],
  [`(${CLOCK})(${HOURS})`, single],
  [`(${WITH_MINUTES})()${UNTIL}(${WITH_MINUTES})`, range],
  [`(${WITH_MINUTES})( ?h)?`, single],
  [`(?<=\\b(?:ab|um|bis) )(${CLOCK})(h)`, single],
  ["noon|midday", (match) => single({ ...match, groups: ["12", "pm"] })],
  ["midnight|mitternacht", (match) => single({ ...match, groups: ["12", "am"] })],
)

const besideHours = (read: (match: Match) => Value) => (match: Match) =>
  [match.before, match.after].some((words) => words.search(ABOUT_HOURS) >= 0)
    ? read(match)
    : undefined
const COUNTS_NOTHING = `(?![.,]\\d)(?= ?[^\\sa-zäöü]|\\n| ?$| (?:on|and|every|und|am|für|sind|haben|geöffnet|offen|da)\\b)`

/** Numbers that are times only by their company, as in "open 7–18". They come after those with units. */
export const BARE_TIMES = patternsOf(
  "date",
  [`(${CLOCK})()${UNTIL}(${CLOCK})${COUNTS_NOTHING}`, besideHours(range)],
  [`(?<=\\b(?:at|from|until|till|um|ab|bis) )(${CLOCK})${COUNTS_NOTHING}`, besideHours(single)],
)

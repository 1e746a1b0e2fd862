import { type Key, patternsOf } from "./pattern"

export const CLOCK = "([012]?\\d(?:[:.][0-5]\\d)?)"
export const HOURS = "\\s?(uhr(?: abends| nachmittags)?|o['’]clock|[ap]m|[ap]\\.m\\.)"
export const UNTIL = "\\s*(?:[-–]|to|until|till|through|bis zum|bis)\\s*"
const WITH_MINUTES = "([012]?\\d:[0-5]\\d)"

const ON_24_HOUR_CLOCK = /^(?:0|1[3-9]|2\d)/

/** Every time of day that this can mean: one for "7pm" or "7 Uhr", and two for "7:30". */
function readings(time: string, unit = ""): string[] {
  const [hour = 0, minute = 0] = time.split(/[:.]/).map(Number)
  const at = (...hours: number[]): string[] => hours.map((one) => `${one % 24}:${minute}`)
  const [morning, evening] = [hour % 12, (hour % 12) + 12]
  if (/^a/i.test(unit)) return at(morning)
  if (/^p|abends|nachmittags/i.test(unit)) return at(evening)
  return /uhr/i.test(unit) || ON_24_HOUR_CLOCK.test(time) ? at(hour) : at(morning, evening)
}

/** The end tells how to read a start without a unit, as in "7–18" and "9 to 5pm". */
function range(_whole: string, from: string, fromUnit: string, to: string, toUnit = ""): Key[] {
  const end = readings(to, toUnit)
  if (fromUnit) return [readings(from, fromUnit), end]
  if (/uhr$/i.test(toUnit) || (!toUnit && ON_24_HOUR_CLOCK.test(to)))
    return [readings(from, "uhr"), end]
  const earlier = readings(from).filter((start) =>
    end.some((one) => parseInt(start) <= parseInt(one)),
  )
  return [earlier.length > 0 ? earlier : readings(from), end]
}

const bareRange = (whole: string, from: string, to: string): Key[] => range(whole, from, "", to)

export const TIMES = patternsOf(
  "date",
  [`${CLOCK}(?:${HOURS})?${UNTIL}${CLOCK}${HOURS}`, range],
  [`${CLOCK}${HOURS}`, (_, time, unit) => [readings(time, unit)]],
  [`${WITH_MINUTES}${UNTIL}${WITH_MINUTES}`, bareRange],
  [WITH_MINUTES, (time) => [readings(time)]],
)

/** Too vague to flag a draft for, but enough to support a claim, as in "open 7–18". */
export const LOOSE_TIMES = patternsOf("date", [`${CLOCK}${UNTIL}${CLOCK}`, bareRange])

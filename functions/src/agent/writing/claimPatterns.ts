import type { Flag } from "@domain/draft"
import { MENTION } from "@domain/postLength"

/** Finds one kind of statement. `keys` are the same for every way of writing the same thing. */
export interface ClaimPattern {
  type: Flag["type"]
  pattern: RegExp
  keys: (whole: string, ...groups: string[]) => string[]
}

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
const CURRENCIES = [
  "€|euros?|eur",
  "\\$|dollars?|usd",
  "£|pounds?|gbp",
  "chf|franken",
  "cents?|ct|pence",
]

const anyOf = (names: string[]): string => `(${names.join("|")})`
const MONTH = anyOf(MONTHS)
const WEEKDAY = anyOf(ANY_WEEKDAYS)
const CURRENCY = anyOf(CURRENCIES)
const DAY = "(3[01]|[12]\\d|0?[1-9])"
const AMOUNT = "(\\d+(?:[.,]\\d+)*)(?:[.,][-–])?"
const CLOCK = "([012]?\\d(?:[:.][0-5]\\d)?)"
const HALF_DAY = "([ap]m|[ap]\\.m\\.)"
const UNTIL = "\\s*(?:[-–]|to|until|till|through|bis)\\s*"

function word(source: string): RegExp {
  return new RegExp(`(?<![\\p{L}\\p{N}])(?:${source})(?![\\p{L}\\p{N}])`, "giu")
}

function indexIn(names: string[], name: string): number {
  return names.findIndex((source) => word(source).test(name))
}

function price(amount: string, currency: string): string[] {
  const number = Number(amount.replace(/[.,](?=\d{3})/g, "").replace(",", "."))
  return [`${number} of currency ${indexIn(CURRENCIES, currency)}`]
}

function date(day: string, month: string, year = ""): string[] {
  const dayAndMonth = `${Number(day)}.${Number(month) || indexIn(MONTHS, month) + 1}.`
  return year ? [dayAndMonth, `year ${year.slice(-2)}`] : [dayAndMonth]
}

/** On a twelve-hour dial, since "9 to 5" and "9–17 Uhr" say the same. */
function clock(time: string): string {
  const [hour, minute = "00"] = time.split(/[:.]/)
  return `${Number(hour) % 12}:${minute}`
}

function weekdays(first: string, last = first): string[] {
  const from = indexIn(ANY_WEEKDAYS, first)
  const length = ((indexIn(ANY_WEEKDAYS, last) - from + 7) % 7) + 1
  return Array.from({ length }, (_, step) => `weekday ${(from + step) % 7}`)
}

function claim(type: Flag["type"], source: string, keys: ClaimPattern["keys"]): ClaimPattern {
  return { type, pattern: word(source), keys }
}

/** In order: what one has found, the later ones no longer see. */
export const CLAIM_PATTERNS: ClaimPattern[] = [
  { type: "mention", pattern: MENTION, keys: (mention) => [mention.toLowerCase()] },
  claim("link", "[\\w.+-]+@[\\w.-]+\\.[a-z]{2,}", (mail) => [mail.toLowerCase()]),

  claim("price", `${CURRENCY}\\s?${AMOUNT}(?<!\\d\\s?${CURRENCY}\\s[\\d.,]+)`, (_, unit, amount) =>
    price(amount, unit),
  ),
  claim("price", `${AMOUNT}[\\s-]?${CURRENCY}`, (_, amount, unit) => price(amount, unit)),
  claim(
    "price",
    "(\\d+)\\s?(?:%|percent|prozent) (?:off|discount|cheaper|rabatt|nachlass|günstiger|billiger|reduziert|sparen|auf)|(?:save|spare?|spart|minus|discount of|rabatt von) (\\d+)\\s?(?:%|percent|prozent)",
    (_, before, after) => [`${before || after}% off`],
  ),
  claim("price", "half[ -]price|halben preis", () => ["50% off"]),
  claim(
    "price",
    "gratis|kosten(?:los|frei)\\p{L}*|for free|free of charge|(?<=is |are )free|(?<!-)free (?:deliver|shipping|quote|estimate|trial|sample|consult|class|lesson|entry|call)\\p{L}*",
    () => ["free"],
  ),

  claim("date", "(\\d{4})-(\\d\\d)-(\\d\\d)", (_, year, month, day) => date(day, month, year)),
  claim("date", `${DAY}\\.(1[0-2]|0?[1-9])\\.(\\d{4}|\\d\\d)?`, (_, day, month, year) =>
    date(day, month, year),
  ),
  claim(
    "date",
    `${DAY}(?:\\.|st|nd|rd|th)?${UNTIL}(?:zum )?${DAY}(?:\\.|st|nd|rd|th)? ${MONTH}`,
    (_, first, last, month) => [...date(first, month), ...date(last, month)],
  ),
  claim(
    "date",
    `${DAY}(?:\\.|st|nd|rd|th)? (?:of )?${MONTH}(?: (\\d{4}))?`,
    (_, day, month, year) => date(day, month, year),
  ),
  claim("date", `${MONTH}\\.? ${DAY}(?:st|nd|rd|th)?(?:, (\\d{4}))?`, (_, month, day, year) =>
    date(day, month, year),
  ),
  // Whether the day or the month comes first is unknown, so only the same spelling vouches.
  claim("date", `(?!24/7|[1-3]/[2-4](?![\\d/]))${DAY}/${DAY}(?:/\\d{2,4})?`, (whole) => [whole]),
  claim(
    "link",
    "(?:\\+|\\(?0)\\d(?:[ ()/-]{0,3}\\d){6,13}|\\(?\\d{3}\\)?[ -]\\d{3}-\\d{4}",
    (phone) => [`phone ${phone.replace(/\D/g, "").slice(-7)}`],
  ),

  claim("date", `${WEEKDAY}\\.?${UNTIL}${WEEKDAY}`, (_, first, last) => weekdays(first, last)),
  claim("date", `${anyOf(WEEKDAYS)}|(?!so|do)${anyOf(SHORT_WEEKDAYS)}(?=[.:]? \\d)`, (day) =>
    weekdays(day),
  ),
  claim(
    "date",
    "tomorrow|übermorgen|(?<!(?:guten|jeden|am|heute|frühen|de[mnr]|ein|zum|nächsten|für) )morgen(?! für)",
    (day) => [day.toLowerCase().replace(/^morgen/, "tomorrow")],
  ),
  claim(
    "date",
    `${CLOCK}\\s?${HALF_DAY}?${UNTIL}${CLOCK}\\s?(?:uhr|${HALF_DAY})`,
    (_, from, _half, until) => [clock(from), clock(until)],
  ),
  claim(
    "date",
    `${CLOCK}\\s?(?:uhr|o['’]clock|${HALF_DAY})|([012]?\\d:[0-5]\\d)`,
    (_, named, bare) => [clock(named || bare)],
  ),
]

/** Too vague to flag a draft for, but enough to vouch: "open 7–18", "free parking". */
export const LOOSE_PATTERNS: ClaimPattern[] = [
  claim("date", `${CLOCK}${UNTIL}${CLOCK}`, (_, from, until) => [clock(from), clock(until)]),
  claim("price", "(?<!-|feel )free|umsonst", () => ["free"]),
]

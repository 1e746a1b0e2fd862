import { anyOf, indexIn, patternsOf } from "./pattern"

const CURRENCIES = [
  "€|euros?|eur",
  "\\$|dollars?|usd",
  "£|pounds?|gbp",
  "chf|franken",
  "cents?|ct|pence",
]
const CURRENCY = anyOf(CURRENCIES)
const AMOUNT = "(\\d+(?:[.,]\\d+){0,3})(?:[.,][-–])?"
const PERCENT = "(\\d+)\\s?(?:%|percent|prozent)"
const GIVEN_AWAY =
  "(?:deliver|shipping|quote|estimate|trial|sample|consult|class|lesson|entry|call)"

function price(amount: string, currency: string): string[] {
  const number = Number(amount.replace(/[.,](?=\d{3})/g, "").replace(",", "."))
  return [`${number} of currency ${indexIn(CURRENCIES, currency)}`]
}

const discount = (_whole: string, percent: string): string[] => [`${percent}% off`]
const free = (): string[] => ["free"]

export const PRICES = patternsOf(
  "price",
  // "€3.50", but not the middle of "3 € 2 Stück"
  [
    `${CURRENCY}\\s?${AMOUNT}(?<!\\d\\s?${CURRENCY}\\s[\\d.,]+)`,
    (_, unit, sum) => price(sum, unit),
  ],
  [`${AMOUNT}[\\s-]?${CURRENCY}`, (_, sum, unit) => price(sum, unit)],
  [`${PERCENT} (?:off|discount|cheaper|rabatt|nachlass|günstiger|reduziert|sparen|auf)`, discount],
  [`(?:save|spar[et]?|minus|discount of|rabatt von) ${PERCENT}`, discount],
  ["half[ -]price|halben preis", (whole) => discount(whole, "50")],
  ["gratis|kosten(?:los|frei)\\p{L}*|for free|free of charge|(?<=is |are )free", free],
  [`(?<!-)free ${GIVEN_AWAY}\\p{L}*`, free],
)

/** Too vague to flag a draft for, but enough to support a claim, as in "free parking". */
export const LOOSE_PRICES = patternsOf("price", ["(?<!-|feel )free|umsonst", free])

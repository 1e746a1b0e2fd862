import { amountOf, DIGITS, NUMBER, scaled } from "./numberWords"
import { namesOf, patternsOf } from "./pattern"
import { UNITS } from "./units"
import type { Value } from "./value"

/** Cents belong to several currencies. */
const CURRENCIES = namesOf<[currency: string | undefined, size: number]>([
  [["euro", 1], "€|euros?|eur"],
  [["dollar", 1], "\\$|dollars?|usd|bucks"],
  [["pound", 1], "£|pounds?|gbp|quid"],
  [["franc", 1], "chf|franken"],
  [["pound", 0.01], "pence|(?<=\\d)p(?!\\.m)"],
  [[undefined, 0.01], "cents?|ct|rappen"],
])
const CURRENCY = `(${CURRENCIES.source})`
const NO_CENTS = "(?:[.,][-–]{1,2})?"
const PER = new RegExp(
  `^ ?(?:/ ?|(?:per|an?|every|pro|je|im|am|die) )(${UNITS.source})(?!\\w)`,
  "i",
)

function price(amount = "", spelling = "", after: string): Value {
  const [currency, size = 1] = CURRENCIES.keyOf(spelling) ?? []
  const per = UNITS.keyOf(PER.exec(after)?.[1] ?? "")?.join()
  return {
    unit: "price",
    needs: [[["number", scaled(amountOf(amount), size), "price", currency, per]]],
  }
}

export const PRICES = patternsOf(
  "price",
  // A sign that touches its digits, as in "Menu 1 €9".
  [
    new RegExp(`(?<!\\d)([€$£])(${DIGITS}(?:k\\b)?)${NO_CENTS}`, "g"),
    ({ groups: [sign, amount], after }) => price(amount, sign, after),
  ],
  [
    `(${NUMBER}|eine[mn]|a(?= (?:pound|dollar|euro|quid)(?! of)))${NO_CENTS}[ -]?${CURRENCY}(?! ${DIGITS}(?<=[.,]\\d\\d)(?! ?[€$£\\d]))`,
    ({ groups: [amount, currency], after }) => price(amount, currency, after),
  ],
  [
    new RegExp(`([€$£]|\\b(?:eur|euro|usd|gbp|chf)) ?(${DIGITS})${NO_CENTS}`, "gi"),
    ({ groups: [sign, amount], after }) => price(amount, sign, after),
  ],
  ["(five|ten)(?:r|ner)", ({ groups: [amount], after }) => price(amount, "£", after)],
  // "Kostet nur 3,50". With a point, it could be a time of day.
  [
    `\\d{1,4}(?:,\\d\\d|[.,][-–]|\\.[6-9]\\d)(?![.,]?\\d| ?${UNITS.source}(?!\\w))`,
    ({ text, after }) => price(text.replace(/\D+$/, ""), "", after),
  ],
)

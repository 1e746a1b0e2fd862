import { amountOf, NUMBER, ORDINAL, rankOf, scaled } from "./numberWords"
import { LETTER, type Match, namesOf, patternsOf } from "./pattern"
import { UNITS } from "./units"
import { type Value, valueOf } from "./value"

const UNIT = `(?:(?:full|whole|business|working|ganze[mnrs]?|volle[mnrs]?) )?(${UNITS.source})`
const FRACTIONS = namesOf([
  [1 / 2, "half(?: an?)?|halbe[mnrs]?|hälfte|1/2|½"],
  [1 / 3, "third(?: of an?)?|drittel|1/3"],
  [1 / 4, "quarter(?: of an?)?|viertel|1/4|¼"],
  [3 / 4, "dreiviertel|3/4|¾"],
])

/** As a bare number, "24 hours" is 24. */
function quantity(amount: number | string = "", spelling = ""): Value {
  const [unit = "count", size = 1] = UNITS.keyOf(spelling) ?? []
  return {
    unit,
    needs: [[["number", scaled(amount, size), unit]]],
    implies: [["number", amount, `${unit} as written`]],
  }
}

const bare = (amount: number | string = ""): Value => ({
  unit: "count",
  needs: [[["number", amount]]],
})
const ranked = (ordinal: string): Value => valueOf("rank", rankOf(ordinal))

function countsNothing({ before, after }: Match): boolean {
  return (
    /\b(?:is|are|now|jetzt|(?:costs?|koste[nt])(?: \S+){0,3}) $/i.test(before) &&
    /^ ?(?:[.,;!\n]|$|(?:now|from|instead|ab|statt)\b)/i.test(after)
  )
}

export const QUANTITIES = patternsOf(
  "number",
  ["24/7|(?:a?round|rund um) (?:the clock|die uhr)|24 hours a day", () => valueOf("always")],
  [
    `(${FRACTIONS.source})[ -]?${UNIT}`,
    ({ groups: [part = "", unit] }) => quantity(FRACTIONS.keyOf(part), unit),
  ],
  // A one-letter unit follows only digits, or "tenth" and "einem" could be quantities.
  [
    `(?!einmal|einfach|one day|ein tag)(${NUMBER}|eine[mnrs]?(?= (?!tag|minute|sekunde)))\\+?(?:(?<=[\\d+])[ -]?|[ -]?(?=..|%)(?![a-z]\\b))${UNIT}`,
    ({ groups: [amount = "", unit] }) => quantity(amountOf(amount), unit),
  ],
  [
    `(?<=\\b(?:in|within|for|under|over|than|about|takes?|lasts?) )an? (?!(?:day|minute|second))${UNIT}`,
    ({ groups: [unit] }) => quantity(1, unit),
  ],
  ["twice|doppelt so", () => quantity(2, "times")],
)

/** Whatever number no other pattern has taken. */
export const NUMBERS = patternsOf(
  "number",
  [
    "(?:1[6-9]|20)\\d\\d(?![.,]\\d|\\+)",
    ({ text }) => ({ unit: "year", needs: [[["number", Number(text), "year"]]] }),
  ],
  [
    `(?<=\\b(?:an?|one|ein|die) )(?:${FRACTIONS.source})(?<!halbe.?)|[1-3]/[2-4]|[½¼¾]`,
    ({ text }) => bare(FRACTIONS.keyOf(text) ?? text),
  ],
  [
    ORDINAL,
    ({ text, before }) =>
      /^(?:second|zweite)/i.test(text) && !/\b(?:our|every|unser\w*|jede\w?|in) $/i.test(before)
        ? undefined
        : ranked(text),
  ],
  [
    "(?<=\\b(?:jede[mnrs]?|unser(?:e[mnrs]?)?|de[mnr]|die|das|zu[mr]|i[mn]) )\\d{1,3}\\.(?= )",
    ({ text }) => ranked(text.slice(0, -1)),
  ],
  [
    "(?:dozen|hundred|thousand|million)s|(?:dutzend|hundert|tausend)en?|decades|centuries|jahrzehnten?|jahrhunderten?",
    ({ text }) => bare(text.toLowerCase().replace(/n$/, "")),
  ],
  [`(?<=\\b(?:only|nur noch) )(?:one|ein(?:e[mnrs]?|s)?)`, () => bare(1)],
  // Otherwise, "one" and "ein" are a pronoun and an article.
  [
    NUMBER,
    (match) =>
      /^(?:one|ein)$/i.test(match.text)
        ? undefined
        : { ...bare(amountOf(match.text)), mayBePrice: countsNothing(match) },
  ],
  [
    `(\\d+)(${LETTER}*)`,
    ({ groups: [digits = "", about] }) => ({ ...bare(amountOf(digits)), about }),
  ],
  [/[^\P{Nd}0-9]+/gu, ({ text }) => bare(amountOf(text.normalize("NFKC")))],
)

import { phrasesIn, type PlacedValue } from "./scope"
import { type Statement, type Token, wordsBefore, wordsIn } from "./statements"
import { termsIn } from "./terms"

/** What a value is said about. */
export interface Subject {
  phrases: string[][]
  /** The first terms of the phrases. */
  terms: string[]
  /** The terms that must agree: "six engineers", "free parking", "4.9 on Google". */
  head: string[]
}

const REFERS_BACK =
  /(?:^| )(?:it|they|them|their|one(?= (?:for|at|is|costs) |$)|yours|that['’]s|er|(?<!gibt )es(?! gibt)|ihn|sie|eins|dafür|davon)(?:['’ ]|$)/
const GIVEN_BY = /(?:^| )(?:on|by|at|auf|beim?|vo[mn])(?: the| de[mnr])?$/
const STANDS_BEFORE_NOUN = /^(?:free|complimentary|gratis|kosten\S+e[mnrs]?)$/i
const NEIGHBOURS = 2
/** Each term of a claim is compared with each of another. */
const MOST_TERMS = 20

function headOf(
  tokens: Token[],
  { value: { unit, text, about }, at, scope }: PlacedValue,
): string[] {
  const named = about ? termsIn(about) : []
  if (named.length > 0) return named
  if (unit === "rating" || unit === "award") {
    return scope.flatMap(({ term }, index) =>
      term && GIVEN_BY.test(wordsBefore(scope, index)) ? term : [],
    )
  }
  if (!(unit === "free" ? STANDS_BEFORE_NOUN.test(text) : ["count", "rank"].includes(unit)))
    return []
  const nounAfter = (index: number): string[] =>
    (tokens[index + 1]?.term && phrasesIn(tokens.slice(index + 1))[0]) || []
  if (tokens[at + 1]?.term || unit !== "count") return nounAfter(at)
  // In "40 seats inside and 24 on the terrace", the second number counts what the first does.
  const earlier = tokens.slice(0, at).findLastIndex(({ value }) => value?.unit === unit)
  return earlier < 0 ? [] : nounAfter(earlier).slice(0, 1)
}

/** What "Only 4 €!" is about: the statements before it, back to one with a value of its unit. */
function borrowedPhrases(statements: Statement[], index: number, unit: string): string[][] {
  const before = statements.slice(Math.max(0, index - NEIGHBOURS), index)
  const taken = before.findLastIndex(({ tokens }) =>
    tokens.some(({ value }) => value?.unit === unit),
  )
  const lenders =
    index === 0 ? statements.slice(1, 2) : before.slice(Math.min(taken + 1, before.length - 1))
  return lenders.flatMap(({ tokens }) => phrasesIn(tokens, unit))
}

/** The subject of a value in the statement at `index`. */
export function subjectOf(placed: PlacedValue, statements: Statement[], index: number): Subject {
  const { value, scope } = placed
  const tokens = statements[index]?.tokens ?? []
  const head = headOf(tokens, placed)
  const phrases = phrasesIn(scope, value.unit)
  if (!head.every((term) => phrases.some((phrase) => phrase.includes(term)))) phrases.unshift(head)

  // An event is often named in one sentence and dated in the next.
  const isThin =
    value.type === "date"
      ? phrases.flat().length <= 1 ||
        tokens.some((token) => token.value?.needs[0]?.[0]?.[0] === "date")
      : phrases.length === 0
  if (isThin || REFERS_BACK.test(wordsIn(scope)))
    phrases.push(...borrowedPhrases(statements, index, value.unit))
  return { phrases, head, terms: phrases.flat().slice(0, MOST_TERMS) }
}

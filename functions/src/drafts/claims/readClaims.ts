import { isClosed, mayMeanOpening, saysOpenOrClosed, statesOpening } from "./openingHours"
import { relativeDayValues } from "./relativeDays"
import { clauseAround, phrasesIn, scopeOf } from "./scope"
import { splitStatements, type Statement, type Token, wordsIn } from "./statements"
import { termsIn } from "./terms"
import { findValues } from "./values/findValues"
import type { FoundValue } from "./values/value"

/** A value, and what a statement says it about. */
export interface Claim extends FoundValue {
  /** Phrases of terms. */
  subject: string[][]
  /** The part of the subject that must agree: "six engineers", "free parking", "4.9 on Google". */
  head: string[]
  /** The statement says that it does not hold: "closed on Sunday", "instead of 28 €". */
  denied: boolean
  /** For an hour: the days on which it holds. */
  days: FoundValue[]
  /** For a day or an hour: whether it is about when the business is open. */
  opening?: "stated" | "possible"
  /** It can support a claim, but needs no source itself. */
  incidental?: boolean
}

export interface ReadStatement {
  text: string
  terms: string[]
  claims: Claim[]
}

const DENIAL =
  /(?:^| )(?:not|no|\S+n['’]t|no longer|instead of|except(?: on)?|nicht|nicht mehr|kein\S*|(?:an)?statt|bisher|vorher|früher|außer(?: am)?)$/
const REFERS_BACK =
  /(?:^| )(?:it|they|them|their|one|yours|that['’]s|er|(?<!gibt )es(?! gibt)|ihn|sie|eins|dafür|davon)(?:['’ ]|$)/
const GIVEN_BY = /(?:^| )(?:on|by|at|auf|beim?|vo[mn])(?: the| de[mnr])?$/
const STANDS_BEFORE_NOUN = /^(?:free|complimentary|gratis|kosten\S+e[mnrs]?)$/i
const NEIGHBOURS = 2

const wordsBefore = (tokens: Token[], at: number): string =>
  wordsIn(tokens.slice(Math.max(0, at - 2), at))
const hasUnit = (tokens: Token[], unit: string): boolean =>
  tokens.some(({ value }) => value?.unit === unit)

function headOf(tokens: Token[], at: number, { unit, text }: FoundValue): string[] {
  if (unit === "rating" || unit === "award") {
    const scope = scopeOf(tokens, at, unit)
    return scope.flatMap(({ term }, index) =>
      term && GIVEN_BY.test(wordsBefore(scope, index)) ? term : [],
    )
  }
  if (!(unit === "free" ? STANDS_BEFORE_NOUN.test(text) : ["count", "rank"].includes(unit)))
    return []
  // In "40 seats inside and 24 on the terrace", the second number counts what the first does.
  const counter = tokens.findLastIndex(
    ({ value }, index) =>
      (index === at || (index < at && unit === "count" && value?.unit === unit)) &&
      tokens[index + 1]?.term,
  )
  const noun = counter < 0 ? [] : (phrasesIn(tokens.slice(counter + 1))[0] ?? [])
  return counter === at ? noun : noun.slice(0, 1)
}

/** What "Only 4 €!" is about: the statements before it, back to one with a value of its unit. */
function borrowedSubject(statements: Statement[], index: number, unit: string): string[][] {
  const before = statements.slice(Math.max(0, index - NEIGHBOURS), index)
  const taken = before.findLastIndex(({ tokens }) => hasUnit(tokens, unit))
  const lenders =
    index === 0 ? statements.slice(1, 2) : before.slice(Math.min(taken + 1, before.length - 1))
  return lenders.flatMap(({ tokens }) => phrasesIn(tokens, unit))
}

function isDenied(tokens: Token[], at: number, { type, unit }: FoundValue): boolean {
  if (DENIAL.test(wordsBefore(tokens, at))) return true
  if (unit === "price") return tokens[at - 1]?.word === "was"
  return type === "date" && isClosed(clauseAround(tokens, at), scopeOf(tokens, at, unit))
}

/** What only days and hours have. A day with hours is checked as a part of those. */
function timing(
  value: FoundValue,
  clause: Token[],
  scope: Token[],
  denied: Set<FoundValue>,
): Partial<Claim> {
  const partners = scope.flatMap(({ value: other }) =>
    other?.type === "date" && other.unit !== value.unit && denied.has(other) === denied.has(value)
      ? other
      : [],
  )
  const possible = denied.has(value) || mayMeanOpening(clause) ? "possible" : undefined
  const opening = statesOpening(scope) ? "stated" : possible
  if (value.unit === "time") return { opening, days: partners }
  return { opening, incidental: partners.length > 0 || (value.vague && !saysOpenOrClosed(scope)) }
}

function claimsOf(statements: Statement[], index: number, tokens: Token[]): Claim[] {
  const denied = new Set(
    tokens.flatMap(({ value }, at) => (value && isDenied(tokens, at, value) ? value : [])),
  )
  const hasDate = tokens.some(({ value }) => value?.needs[0]?.[0]?.[0] === "date")
  return tokens.flatMap(({ value }, at) => {
    if (!value) return []
    const scope = scopeOf(tokens, at, value.unit)
    const named = termsIn(value.about ?? "")
    const head = named.length > 0 ? named : headOf(tokens, at, value)
    const phrases = phrasesIn(scope, value.unit)
    const own = head.every((term) => phrases.flat().includes(term)) ? phrases : [head, ...phrases]
    const isTiming = value.type === "date"
    // An event is often named in one sentence and dated in the next.
    const borrows =
      own.flat().length <= (isTiming ? 1 : 0) ||
      (isTiming && hasDate) ||
      REFERS_BACK.test(wordsIn(scope))
    return {
      ...value,
      subject: borrows ? [...own, ...borrowedSubject(statements, index, value.unit)] : own,
      head,
      denied: denied.has(value),
      days: [],
      ...(isTiming && timing(value, clauseAround(tokens, at), scope, denied)),
    }
  })
}

/** A text's statements with their claims. "Tomorrow" is counted from `readOn`. */
export function readClaims(text: string, readOn?: string): ReadStatement[] {
  const { values, rest } = findValues(text, relativeDayValues(text, readOn))
  return splitStatements(text, rest, values).map(({ text: words, tokens }, index, statements) => ({
    text: words,
    terms: phrasesIn(tokens).flat(),
    claims: claimsOf(statements, index, tokens),
  }))
}

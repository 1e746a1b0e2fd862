import { isClosed, mayMeanOpening, saysOpenOrClosed, statesOpening } from "./openingHours"
import { relativeDayValues, withComingDate } from "./relativeDays"
import { type PlacedValue, placeValues } from "./scope"
import { splitStatements, type Statement, type Token, wordsBefore, wordsIn } from "./statements"
import { type Subject, subjectOf } from "./subject"
import { findValues } from "./values/findValues"
import { type FoundValue, type Reading, readingsOf, shareReading } from "./values/value"

/** A value, and what a statement says it about. */
export interface Claim extends FoundValue, Subject {
  /** All that it supports when it stands in a source. */
  gives: Reading[]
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

/** Without a word of change, "from 28 € to 45 €" is a range. */
const CHANGE =
  /(?:^| )(?:von … auf|(?:up|down|rose|(?:ra?is|increas|reduc|lower|dropp?|chang)(?:e?[ds]?|ing))(?: \S+){0,5} from … to)$/

/** Whether it is the first value of "up from 28 € to 32 €". */
function isReplaced(tokens: Token[], at: number): boolean {
  return tokens[at + 2]?.value !== undefined && CHANGE.test(wordsIn(tokens.slice(0, at + 2)))
}

function isDenied(tokens: Token[], { value, at, clause, scope }: PlacedValue): boolean {
  if (DENIAL.test(wordsBefore(tokens, at))) return true
  if (value.type !== "date" && isReplaced(tokens, at)) return true
  if (value.unit === "price") return tokens[at - 1]?.word === "was"
  return value.type === "date" && isClosed(clause, scope)
}

/** "Daily, except Monday" says nothing for Mondays. */
function dropExceptions(placed: PlacedValue[], denied: Set<FoundValue>): void {
  const exceptions = [...denied].flatMap(({ needs }) => needs.flat())
  for (const { value } of placed) {
    if (value.unit !== "day" || denied.has(value) || value.needs.length < 2) continue
    value.needs = value.needs.filter((day) => !shareReading(day, exceptions))
  }
}

/** What only days and hours have. A day with hours is checked as a part of those. */
function timingOf({ value, clause, scope }: PlacedValue, denied: Set<FoundValue>): Partial<Claim> {
  const partners = scope
    .map((token) => token.value)
    .filter((other) => other !== undefined)
    .filter(
      (other) =>
        other.type === "date" &&
        other.unit !== value.unit &&
        denied.has(other) === denied.has(value),
    )
  const possible = denied.has(value) || mayMeanOpening(clause) ? "possible" : undefined
  const opening = statesOpening(scope) ? "stated" : possible
  if (value.unit === "time") return { opening, days: partners }
  return { opening, incidental: partners.length > 0 || (value.vague && !saysOpenOrClosed(scope)) }
}

function readStatement(
  { text, tokens }: Statement,
  index: number,
  all: Statement[],
): ReadStatement {
  const values = placeValues(tokens)
  const denied = new Set(
    values.filter((placed) => isDenied(tokens, placed)).map(({ value }) => value),
  )
  dropExceptions(values, denied)
  const claims = values.map((placed) => ({
    ...placed.value,
    ...subjectOf(placed, all, index),
    gives: readingsOf(placed.value),
    denied: denied.has(placed.value),
    days: [],
    ...(placed.value.type === "date" && timingOf(placed, denied)),
  }))
  return { text, claims, terms: tokens.flatMap(({ term }) => term ?? []) }
}

/** A text's statements with their claims. "Tomorrow" is counted from `readOn`. */
export function readClaims(text: string, readOn?: string): ReadStatement[] {
  const { values, rest } = findValues(text, relativeDayValues(text, readOn))
  const dated = readOn ? values.map((value) => withComingDate(value, text, readOn)) : values
  return splitStatements(text, rest, dated).map(readStatement)
}

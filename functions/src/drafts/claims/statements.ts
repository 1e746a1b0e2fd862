import { ABBREVIATIONS } from "../text/sentences"
import { termOf, WHOLE_WORD } from "./terms"
import { CLOSED } from "./values/calendarWords"
import type { FoundValue } from "./values/value"

/** A word, a value, or a mark that ends a clause. */
export interface Token {
  /** In lower case. Empty for a value. */
  word: string
  term?: string
  value?: FoundValue
  endsClause?: boolean
  /** It has a capital inside a sentence: a German noun, or a name. */
  isNoun?: boolean
}

/** A sentence, or a line of a list. */
export interface Statement {
  text: string
  tokens: Token[]
}

/** The words with one space between them, and "…" for each value. */
export function wordsIn(tokens: Token[]): string {
  return tokens.map(({ word }) => word || "…").join(" ")
}

/** The two words before a token. */
export function wordsBefore(tokens: Token[], at: number): string {
  return wordsIn(tokens.slice(Math.max(0, at - 2), at))
}

const ABBREVIATION = String.raw`(?<!\p{L})(?:${ABBREVIATIONS}|max|mind?)`
/** What follows has a subject of its own: "…, and the cake costs 4 €". */
const BEFORE_MAIN_CLAUSE =
  ",(?= (?:and|but|und|aber) (?:the|our|every|all|der|die|das|unsere?|jede[rs]?|alle) )"
const FULL_STOP = String.raw`[!?…\n]|${BEFORE_MAIN_CLAUSE}|\.(?![\p{Ll}\0])(?<!${ABBREVIATION}\.)`
const PIECE = new RegExp(
  String.raw`(${FULL_STOP})|([,;|•·–—]|(?<= )[/+&-](?= )|\p{Extended_Pictographic})|${WHOLE_WORD.source}|[\0:()]`,
  "gu",
)
const CONJUNCTION = /^(?:and|but|or|plus|while|und|aber|oder|sowie|sondern)$/
const CLOSED_ALONE = new RegExp(`^(?:${CLOSED})$`)
/** No sentence is longer, and the work for each value grows with its statement. */
const MOST_TOKENS = 80
/** A longer list is cut between two entries, if one ends this near to the limit. */
const LONG_CLAUSE = 20

function givesHours(token?: Token): boolean {
  return token?.value?.unit === "time" || CLOSED_ALONE.test(token?.word ?? "")
}

/** In a table of opening hours, a day's hours stand on the lines below it. */
function continues(last: Token | undefined, next: Token): boolean {
  if (last?.value?.unit === "day") return givesHours(next)
  return last?.value?.unit === "time" && next.value?.unit === "time"
}

/** "Mo 9–18 Di geschlossen" has two clauses and no mark. */
function startsRow(tokens: Token[], next: Token): boolean {
  if (next.value?.unit !== "day") return false
  const clause = tokens.slice(tokens.findLastIndex(({ endsClause }) => endsClause) + 1)
  return givesHours(clause.at(-1)) && clause.some(({ value }) => value?.unit === "day")
}

/** Takes a text apart. `rest` is the text with its values covered up. */
export function splitStatements(text: string, rest: string, values: FoundValue[]): Statement[] {
  const valueAt = new Map(values.map((value) => [value.at, value]))
  const statements: Statement[] = []
  let tokens: Token[] = []
  let start = 0
  let lineEnd: number | undefined
  const finish = (end: number): void => {
    if (tokens.length > 0) statements.push({ text: text.slice(start, end).trim(), tokens })
    ;[tokens, start, lineEnd] = [[], end, undefined]
  }

  for (const { 0: piece, 1: stop, 2: mark, index } of rest.matchAll(PIECE)) {
    const value = valueAt.get(index)
    if (stop === "\n") lineEnd ??= index
    else if (stop) finish(index + 1)
    if (stop || (piece === "\0" && !value)) continue

    const word = value ? "" : piece.toLowerCase()
    const endsClause = Boolean(mark) || CONJUNCTION.test(word)
    const token = {
      word,
      value,
      endsClause,
      isNoun: tokens.length > 0 && lineEnd === undefined && /^\p{Lu}/u.test(piece),
      term: value ? value.term : endsClause ? undefined : termOf(word),
    }
    if (lineEnd !== undefined) {
      const last = tokens.findLast((one) => one.word !== ":")
      if (!continues(last, token)) finish(lineEnd)
      lineEnd = undefined
    }
    if (tokens.length >= (endsClause ? MOST_TOKENS - LONG_CLAUSE : MOST_TOKENS)) finish(index)
    if (startsRow(tokens, token)) tokens.push({ word: ",", endsClause: true })
    tokens.push(token)
  }
  finish(text.length)
  return statements
}

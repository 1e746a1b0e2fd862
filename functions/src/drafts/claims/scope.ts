import type { Token } from "./statements"
import { termsIn } from "./terms"
import type { FoundValue } from "./values/value"

function clauseAround(tokens: Token[], at: number): Token[] {
  const start = tokens.findLastIndex(({ endsClause }, index) => endsClause && index < at) + 1
  const end = tokens.findIndex(({ endsClause }, index) => endsClause && index > at)
  return tokens.slice(start, end < 0 ? undefined : end)
}

/** Hours are said about days, and days about hours. Any other value is said about words. */
function partnersIn(tokens: Token[], unit: string): (token: Token) => boolean {
  const partner = { day: "time", time: "day" }[unit]
  const isPartner = ({ value }: Token): boolean => value !== undefined && value.unit === partner
  return tokens.some(isPartner) ? isPartner : ({ term, value }) => Boolean(term) && !value
}

/**
 * Where the values of one unit divide a statement among them, as in "rye 4 €, spelt 5 €". A list,
 * such as "Monday and Friday", stays together.
 */
function cutsIn(tokens: Token[], unit: string): number[] {
  const peers = tokens.flatMap(({ value }, index) => (value?.unit === unit ? index : []))
  const valuesLead = tokens.findIndex(partnersIn(tokens, unit)) > (peers[0] ?? 0)
  return peers.slice(1).flatMap((next, index) => {
    const first = (peers[index] ?? 0) + 1
    const between = tokens.slice(first, next)
    if (!between.some(({ term, value }) => term ?? value)) return []
    const breaks = between.flatMap(({ endsClause }, step) => (endsClause ? first + step : []))
    return valuesLead ? (breaks.at(-1) ?? next) : (breaks[0] ?? first)
  })
}

export interface PlacedValue {
  value: FoundValue
  /** The index of its token. */
  at: number
  clause: Token[]
  /** The part of the statement that belongs to it. */
  scope: Token[]
}

export function placeValues(tokens: Token[]): PlacedValue[] {
  const cutsByUnit: Record<string, number[]> = {}
  return tokens.flatMap(({ value }, at) => {
    if (!value) return []
    const cuts = (cutsByUnit[value.unit] ??= cutsIn(tokens, value.unit))
    const scope = tokens.slice(
      cuts.findLast((cut) => cut <= at),
      cuts.find((cut) => cut > at),
    )
    return { value, at, scope, clause: clauseAround(tokens, at) }
  })
}

/** The runs of neighbouring terms, such as "annual boiler service". */
export function phrasesIn(tokens: Token[], exceptUnit?: string): string[][] {
  const phrases: string[][] = []
  let run: string[] | undefined
  for (const [at, { term, value, isNoun }] of tokens.entries()) {
    // "Since" says what a year means, and qualifies no word beside it.
    if (term && !value && term !== "since") {
      if (!run || (tokens[at - 1]?.isNoun && !isNoun)) phrases.push((run = []))
      run.push(term)
      continue
    }
    run = undefined
    if (term && value?.unit !== exceptUnit) phrases.push([term])
    const named = value?.about ? termsIn(value.about) : []
    if (named.length > 0) phrases.push(named)
  }
  return phrases
}

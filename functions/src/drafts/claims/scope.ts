import type { Token } from "./statements"
import { termsIn } from "./terms"

/** The clause around a token. */
export function clauseAround(tokens: Token[], at: number): Token[] {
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
 * The part of a statement that belongs to the value at `at`. Values of one unit divide the statement
 * among them, as in "rye 4 €, spelt 5 €", unless they form a list, as in "Monday and Friday".
 */
export function scopeOf(tokens: Token[], at: number, unit: string): Token[] {
  const peers = tokens.flatMap(({ value }, index) => (value?.unit === unit ? index : []))
  const valuesLead = tokens.findIndex(partnersIn(tokens, unit)) > (peers[0] ?? 0)
  const cuts = peers.slice(1).flatMap((next, index) => {
    const first = (peers[index] ?? 0) + 1
    const between = tokens.slice(first, next)
    if (!between.some(({ term, value }) => term ?? value)) return []
    const breaks = between.flatMap(({ endsClause }, step) => (endsClause ? first + step : []))
    return valuesLead ? (breaks.at(-1) ?? next) : (breaks[0] ?? first)
  })
  return tokens.slice(
    cuts.findLast((cut) => cut <= at),
    cuts.find((cut) => cut > at),
  )
}

/** The runs of neighbouring terms, such as "annual boiler service". */
export function phrasesIn(tokens: Token[], exceptUnit?: string): string[][] {
  const phrases: string[][] = [[]]
  for (const { term, value } of tokens) {
    // "Since" says what a year means, and qualifies no word beside it.
    if (term && !value && term !== "since") phrases.at(-1)?.push(term)
    else
      phrases.push(
        term && value?.unit !== exceptUnit ? [term] : [],
        termsIn(value?.about ?? ""),
        [],
      )
  }
  return phrases.filter((phrase) => phrase.length > 0)
}

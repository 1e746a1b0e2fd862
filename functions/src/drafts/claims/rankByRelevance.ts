import { sum } from "@domain/utils/sum"
import { readClaims, type ReadStatement } from "./readClaims"
import { readSource } from "./readSource"
import { refersTo } from "./terms"
import { CLOSED, OPEN } from "./values/calendarWords"
import { wholeWords } from "./values/pattern"

/** Questions that ask for a kind of value, in words that its statement need not have. */
const ASKS_FOR = Object.entries({
  price: "prices?|costs?|how much|preise?|koste[nt]|wie ?viel|teuer",
  time: `when|wann|${OPEN}|${CLOSED}`,
  day: `when|wann|${OPEN}|${CLOSED}`,
  address: "where|address|wo|adresse",
  phone: "phone|call|contact|telefon(?:nummer)?|anrufen|kontakt",
}).map(([unit, source]) => ({ unit, pattern: wholeWords(source) }))
/** So that naming the thing counts for more than having the right kind of value. */
const UNIT_WEIGHT = 0.5
const MOST_TERMS = 100

/** All the statements, those that share most with the subject first. Equals keep their order. */
export function rankByRelevance(subject: string, statements: string[]): string[] {
  const read = statements.map(readSource)
  // What few statements have tells more about them.
  const scoresFor = (weight: number, has: (statement: ReadStatement) => boolean): number[] => {
    const hits = read.map((parts) => Number(parts.some(has)))
    const rarity = Math.log(1 + hits.length / (sum(hits, (hit) => hit) || 1))
    return hits.map((hit) => hit * weight * rarity)
  }
  const wanted = [...new Set(readClaims(subject).flatMap(({ terms }) => terms))].slice(
    0,
    MOST_TERMS,
  )
  const columns = [
    ...wanted.map((term) =>
      scoresFor(1, ({ terms }) =>
        terms.some((other) => refersTo(term, other) || refersTo(other, term)),
      ),
    ),
    ...ASKS_FOR.filter(({ pattern }) => subject.search(pattern) >= 0).map(({ unit }) =>
      scoresFor(UNIT_WEIGHT, ({ claims }) => claims.some((claim) => claim.unit === unit)),
    ),
  ]
  return statements
    .map((text, index) => ({ text, score: sum(columns, (scores) => scores[index] ?? 0) }))
    .sort((one, other) => other.score - one.score)
    .map(({ text }) => text)
}

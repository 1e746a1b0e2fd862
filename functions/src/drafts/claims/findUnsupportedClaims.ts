import type { Flag } from "@domain/draft"
import { LONGEST_NOTE } from "@domain/note"
import { clip } from "@functions/platform/text"
import { isSupported } from "./isSupported"
import { quotationsIn, unsupportedQuotations } from "./quotations"
import { type Claim, readClaims, type ReadStatement } from "./readClaims"
import { readSource } from "./readSource"
import { refersTo } from "./terms"
import { isMisdated } from "./values/dates"
import { readingsOf, shareReading } from "./values/value"

/** Bounds the work and the flags. The first claim beyond these is flagged without a look. */
const MOST_CHECKED = 60

const ONE_OF_A_KIND = ["phone", "address", "rating"]

/** Shared words count most where the statement has a value of the claim's kind. */
function nearnessTo(claim: Claim): (statement: ReadStatement) => number {
  const days = claim.days.flatMap(readingsOf)
  const likenesses: ((peer: Claim) => boolean)[] = [
    ({ gives }) => shareReading(claim.gives, gives),
    ({ gives }) => shareReading(days, gives),
    ({ opening, unit }) =>
      ONE_OF_A_KIND.includes(unit) || (opening === "stated" && Boolean(claim.opening)),
  ]
  return ({ terms, claims }) => {
    const peers = claims.filter(
      ({ unit, type }) => unit === claim.unit || (type === "date" && claim.type === type),
    )
    const shared = claim.terms.filter((term) => terms.some((other) => refersTo(term, other)))
    return (
      shared.length * (peers.length > 0 ? 3 : 1) +
      2 * likenesses.filter((isAlike) => peers.some(isAlike)).length
    )
  }
}

function flagOf(claim: Claim, statements: ReadStatement[]): Flag {
  const scores = statements.map(nearnessTo(claim))
  const best = scores.reduce((most, score) => Math.max(most, score), 1)
  const nearest = statements[scores.indexOf(best)]
  return {
    type: claim.type,
    text: claim.text,
    ...(nearest && { nearest: clip(nearest.text, LONGEST_NOTE) }),
  }
}

/** The same words can mean something else after another sentence, so the subjects count too. */
function fingerprint({ text, claims }: ReadStatement): string {
  return `${text}\n${claims.map(({ terms }) => terms).join("\n")}`
}

/**
 * The numbers, days, offers, awards, ratings, quotations, addresses and links in a text that no
 * statement of a source supports. `goesOutOn` gives "today" and its like their day.
 */
export function findUnsupportedClaims(text: string, sources: string[], goesOutOn?: string): Flag[] {
  if (sources.includes(text)) return []
  const own = readClaims(text, goesOutOn).filter(({ claims }) => claims.length > 0)
  const statements = own.length > 0 ? sources.flatMap(readSource) : []
  const copied = new Set(statements.map(fingerprint))
  const known = statements.flatMap(({ claims }) => claims)

  const claims = own
    .filter((statement) => !copied.has(fingerprint(statement)))
    .flatMap((statement) => statement.claims)
    .filter((claim) => !claim.incidental && claim.text !== goesOutOn?.slice(0, 4))
  const unsupported = claims
    .slice(0, MOST_CHECKED + 1)
    .filter(
      (claim, index) =>
        index === MOST_CHECKED ||
        !isSupported(claim, known) ||
        (goesOutOn && isMisdated(claim, goesOutOn)),
    )
  const quotations = quotationsIn(text)
  const flags = [
    ...unsupported.map((claim) => flagOf(claim, statements)),
    ...unsupportedQuotations(quotations.slice(0, MOST_CHECKED), sources),
    ...quotations.slice(MOST_CHECKED, MOST_CHECKED + 1),
  ]
  return [...new Map(flags.map((flag) => [flag.text, flag])).values()]
}

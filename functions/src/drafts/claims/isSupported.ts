import type { Claim } from "./readClaims"
import { nameOtherVariants, overlap, sameSubject } from "./sameSubject"
import { type Reading, readingsOf, shareReading } from "./values/value"

/** As many as a project has facts and notes. Only a text that repeats one value has more. */
const MOST_COMPARED = 300

const isCount = ({ unit, head }: Claim): boolean => unit === "count" && head.length > 0

function givesValue(source: Claim, claim: Claim, needed: Reading[]): boolean {
  // A bare number may be of any unit, but "14 loaves" is no price.
  const counts = isCount(claim) || isCount(source)
  // "Instead of 28 €" may quote a price that a source still gives.
  const agrees = claim.denied === source.denied || (claim.denied && claim.type === "price")
  return (
    agrees &&
    (!counts || claim.unit === source.unit || source.unit === "year") &&
    shareReading(needed, source.gives)
  )
}

/** Whether another value fits the claim's subject better: "large loaf 6 €" beside "loaf 4 €". */
function isOutdone(claim: Claim, supporter: Claim, rivals: Claim[]): boolean {
  const supported = [...overlap(claim, supporter).ours]
  return (
    supported.length > 0 &&
    rivals.some((rival) => {
      const { ours } = overlap(claim, rival)
      return (
        ours.size > supported.length &&
        supported.every((term) => ours.has(term)) &&
        !nameOtherVariants(claim, rival)
      )
    })
  )
}

/** Whether, for each value of a claim and each of its days, one claim of a source says the same. */
export function isSupported(claim: Claim, sources: Claim[]): boolean {
  return claim.needs.every((needed) => {
    const supporters = sources
      .filter((source) => givesValue(source, claim, needed))
      .slice(0, MOST_COMPARED)
      .filter((source) => sameSubject(claim, source))
    if (claim.type === "date") {
      const days = supporters.flatMap((source) => source.days.flatMap(readingsOf))
      return (
        supporters.length > 0 &&
        claim.days.every(({ needs }) => needs.every((day) => shareReading(day, days)))
      )
    }
    const [best] = supporters
      .map((source) => ({ source, shared: overlap(claim, source).ours.size }))
      .sort((one, other) => other.shared - one.shared)
    if (!best || !["price", "number", "offer"].includes(claim.type)) return Boolean(best)
    const rivals = sources.filter(
      (source) =>
        source.unit === claim.unit && !source.denied && !givesValue(source, claim, needed),
    )
    return claim.denied || !isOutdone(claim, best.source, rivals)
  })
}

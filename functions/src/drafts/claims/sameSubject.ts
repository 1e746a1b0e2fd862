import type { Claim } from "./readClaims"
import { refersTo } from "./terms"

/** Values that say themselves what they are. */
const SELF_EXPLAINING = ["link", "phone", "address", "code", "rating", "rated", "voucher", "raffle"]

type Matcher = (term: string, sourceTerm: string) => boolean

/** Which terms of two subjects the other one has too. */
export function overlap(
  claim: Claim,
  source: Claim,
  matches: Matcher = refersTo,
): { ours: Set<string>; theirs: Set<string> } {
  const [ours, theirs] = [new Set<string>(), new Set<string>()]
  const sourceTerms = source.terms
  for (const term of claim.terms) {
    for (const sourceTerm of sourceTerms) {
      if (!matches(term, sourceTerm)) continue
      ours.add(term)
      theirs.add(sourceTerm)
    }
  }
  return { ours, theirs }
}

/** The shared terms that have an unshared one beside them, on the side that `step` points to. */
function qualified({ phrases }: Claim, shared: Set<string>, step: number): string[] {
  return phrases.flatMap((phrase) =>
    phrase.filter((term, at) => shared.has(term) && !shared.has(phrase[at + step] ?? term)),
  )
}

/**
 * "Large dogs" are not "small dogs", and "Pizza Diavola" is not "Pizza Margherita". What follows a
 * term counts only for prices and offers, since elsewhere it is often a verb.
 */
export function nameOtherVariants(claim: Claim, source: Claim): boolean {
  const { ours, theirs } = overlap(claim, source)
  return (isForSale(claim) ? [-1, 1] : [-1]).some((step) => {
    const sourceTerms = qualified(source, theirs, step)
    return qualified(claim, ours, step).some((term) =>
      sourceTerms.some((other) => refersTo(term, other)),
    )
  })
}

function isForSale({ type, unit }: Claim): boolean {
  return type === "price" || (type === "offer" && unit !== "guarantee")
}

/** Whether a source's claim is about the same thing as a draft's. */
export function sameSubject(claim: Claim, source: Claim): boolean {
  const { ours, theirs } = overlap(claim, source)
  const lacksHead = ({ head }: Claim, shared: Set<string>): boolean =>
    head.length > 0 && !head.some((term) => shared.has(term))
  if (lacksHead(claim, ours)) return false
  if (SELF_EXPLAINING.includes(claim.unit) && claim.unit === source.unit) return true
  if (lacksHead(source, theirs) && !["rating", "award"].includes(source.unit)) return false
  if (claim.opening && source.opening === "stated") return true

  // "Say that it's 4 €" is about whatever the draft is about. A mere "free" is too little for that.
  if (source.terms.length === 0 && claim.type !== "date") {
    return claim.terms.length === 0 || claim.type !== "offer" || /\d/.test(source.text)
  }
  if (ours.size === 0 || nameOtherVariants(claim, source)) return false
  const headsAgree = claim.head.length > 0 || (source.head.length > 0 && source.unit !== "award")
  if (headsAgree || !(isForSale(claim) || claim.unit === "award")) return true

  // One shared word is too little where both name something else too: "students save on labour".
  const isCovered = ({ phrases }: Claim, shared: Set<string>): boolean =>
    phrases.every((phrase) => phrase.some((term) => shared.has(term)))
  return Math.max(ours.size, theirs.size) > 1 || isCovered(claim, ours) || isCovered(source, theirs)
}

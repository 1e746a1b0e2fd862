import { isSupported } from "./isSupported"
import type { Claim } from "./readClaims"
import { readSource } from "./readSource"
import { nameOtherVariants, overlap } from "./sameSubject"
import { nameSameThing } from "./terms"
import { type Reading, shareReading } from "./values/value"

/** A business can have several of these at once. */
const NEVER_EXCLUSIVE = ["link", "code", "award"]

/** More than a fact or a note can hold in sentences. */
const MOST_CLAIMS = 30

const isPrice = ({ unit, mayBePrice = false }: Claim): boolean =>
  mayBePrice || unit === "price" || unit === "free"
const daysOf = ({ days }: Claim): Reading[] => days.flatMap(({ needs }) => needs.flat())

/** Stricter than for support: most of one subject must be in the other. */
function aboutOneThing(one: Claim, other: Claim): boolean {
  if (one.opening === "stated" && other.opening === "stated") return true
  if (one.unit === "address") return true
  const shareHead =
    one.head.length === 0 ||
    other.head.length === 0 ||
    one.head.some((term) => other.head.some((head) => nameSameThing(term, head)))
  if (!shareHead) return false
  const { ours, theirs } = overlap(one, other, nameSameThing)
  const sizes = [one, other].map(({ terms }) => new Set(terms).size)
  const isMost = [ours, theirs].some(({ size }, side) => 2 * size > (sizes[side] ?? 0))
  return (isMost || sizes.every((size) => size === 0)) && !nameOtherVariants(one, other)
}

/** Two days only clash where one is open and the other closed, and two hours only on the same day. */
function canClash(one: Claim, other: Claim): boolean {
  const isOneKind = one.unit === other.unit || (isPrice(one) && isPrice(other))
  if (!isOneKind || NEVER_EXCLUSIVE.includes(one.unit)) return false
  if (one.denied !== other.denied) return shareReading(one.needs.flat(), other.needs.flat())
  if (one.denied || one.unit === "day") return false
  return one.days.length + other.days.length === 0 || shareReading(daysOf(one), daysOf(other))
}

function claimsOf(text: string): Claim[] {
  return readSource(text)
    .flatMap(({ claims }) => claims)
    .slice(0, MOST_CLAIMS)
}

function clash(ours: Claim[], theirs: Claim[]): boolean {
  const isUnmatched = (claim: Claim, by: Claim[]): boolean =>
    claim.denied || !isSupported(claim, by)
  return ours.some(
    (claim) =>
      theirs.some(
        (rival) =>
          canClash(claim, rival) && aboutOneThing(claim, rival) && isUnmatched(rival, ours),
      ) && isUnmatched(claim, theirs),
  )
}

/** A test of whether any of these texts disagrees with another. Each is read only once. */
export function disagreesWithAny(texts: string[]): (other: string) => boolean {
  const all = texts.map(claimsOf).filter(({ length }) => length > 0)
  return (other) => {
    const theirs = all.length > 0 ? claimsOf(other) : []
    return theirs.length > 0 && all.some((ours) => clash(ours, theirs))
  }
}

/** Whether two statements give different values about the same thing. */
export function disagree(one: string, other: string): boolean {
  return disagreesWithAny([one])(other)
}

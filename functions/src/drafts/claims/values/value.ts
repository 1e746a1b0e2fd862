import type { Flag } from "@domain/draft"

/**
 * One way to understand some words, the same for every way of writing it, such as
 * `["number", 3.5, "euro"]`. A part that the words leave open is undefined.
 */
export type Reading = (string | number | undefined)[]

/** What a number, a day, an offer or the like says, without what it is said about. */
export interface Value {
  /** Such as "price", "day" or "minutes". Only values of one unit can contradict each other. */
  unit: string
  /** A source must give one reading of each entry. "Monday to Friday" has five entries. */
  needs: Reading[][]
  /** What else the words support when they stand in a source. */
  implies?: Reading[]
  /** Words inside it that name its subject, as in "no booking fee". */
  about?: string
  /** The term as which it belongs to the subject of its neighbours, as in "12 months' guarantee". */
  term?: string
  /** A day that is claimed only beside opening hours, such as "daily" or "Easter". */
  vague?: boolean
  /** A number that counts nothing, as in "a cut is 32 now". */
  mayBePrice?: boolean
}

export interface FoundValue extends Value {
  type: Flag["type"]
  text: string
  at: number
}

export function valueOf(unit: string, ...parts: Reading): Value {
  return { unit, needs: [[[unit, ...parts]]] }
}

export function readingsOf({ needs, implies = [] }: Value): Reading[] {
  return [...needs.flat(), ...implies]
}

export function shareReading(ours: Reading[], theirs: Reading[]): boolean {
  return ours.some((one) =>
    theirs.some((other) => one.every((part, at) => (part ?? other[at]) === (other[at] ?? part))),
  )
}

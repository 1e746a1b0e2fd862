import { wordsOf } from "../text/words"
import { findUnsupportedClaims } from "./findUnsupportedClaims"

/** Whether two statements give different values about the same thing. */
export function disagree(one: string, other: string): boolean {
  const types = findUnsupportedClaims(one, [other]).map(({ type }) => type)
  return (
    wordsOf(one).some((word) => word.length > 3 && wordsOf(other).includes(word)) &&
    findUnsupportedClaims(other, [one]).some(({ type }) => types.includes(type))
  )
}

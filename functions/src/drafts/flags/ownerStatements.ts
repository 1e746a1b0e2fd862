import type { Draft, Flag } from "@domain/draft"
import { findUnsupportedClaims } from "../claims/findUnsupportedClaims"
import { sentencesOf } from "./sources"

/**
 * What the owner has stated by editing a draft: each sentence with a claim that wasn't there before.
 * A flagged claim that they merely left standing is not theirs.
 */
export function statedByEdit({ text, flags }: Draft, edited: string): string[] {
  return sentencesOf(edited)
    .filter((sentence) => !text.includes(sentence))
    .map((sentence) => withoutFlagged(sentence, flags))
    .filter((sentence) => findUnsupportedClaims(sentence, [text]).length > 0)
}

function withoutFlagged(sentence: string, flags: Flag[]): string {
  return findUnsupportedClaims(sentence, [])
    .filter((claim) => flags.some(({ text }) => text === claim.text))
    .reduce((rest, claim) => rest.replaceAll(claim.text, "…"), sentence)
}

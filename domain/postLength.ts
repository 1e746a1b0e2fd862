import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme"
import type { LengthRule } from "./lengthRule"
import { sum } from "./utils/sum"

const WORD = String.raw`[\p{L}\p{M}\p{N}_]`
const LABEL = `(?:${WORD}|-)+`
const AUTHORITY = String.raw`(?:[\w.:%~-]+@)?${LABEL}(?:\.${LABEL})*(?::\d+)?`
const IN_PATH = String.raw`[^\s<>()?]`
const BRACKETED = String.raw`\((?:${IN_PATH}|\(${IN_PATH}+\))+\)`
const ENDS_PATH = String.raw`[^\s<>()?!*"'「」;:=,.$%[\]~&|@]`
const PATH = `/(?:(?:${IN_PATH}|${BRACKETED})*(?:${ENDS_PATH}|${BRACKETED}))?`
const ENDS_QUERY = String.raw`[\w&=#/-]|[^\s\0-\x9f]`
const QUERY = String.raw`\?(?:${ENDS_QUERY}|[!?*'();:+$%[\].,~|@^])*(?:${ENDS_QUERY})`

/** Finds http(s) links, and ends each where Mastodon does: before the sentence's punctuation. */
export const LINK = new RegExp(
  `(?<![a-z0-9@$#])https?://${AUTHORITY}(?:${PATH})?(?:${QUERY})?`,
  "giu",
)

/** Finds `@name` and `@name@domain`. The first group is the part without the domain. */
export const MENTION = new RegExp(
  String.raw`(?<![=/]|${WORD})(@\w+(?:[.-]+\w+)*)(?:@${WORD}+(?:[.-]+${WORD}+)*)?`,
  "gu",
)

/** Mastodon counts any other link in full: one to an IP address, say, or with a user name. */
const TO_A_DOMAIN = /^https?:\/\/[^/?@]+\.(?:\p{L}{2,}|xn--[\w-]+)(?::\d+)?(?:[/?]|$)/iu
const LONGEST_LINK = 4096
/** All but the four ranges to which twitter-text gives a single weight. */
const WIDE = /[^\0-\u10ff\u2000-\u200d\u2010-\u201f\u2032-\u2037]/

export function withoutMentionDomains(text: string): string {
  return text.replace(MENTION, "$1")
}

/** The length as the channel counts it. */
export function postLength(text: string, { linkLength, wideLength }: LengthRule): number {
  if (linkLength === undefined) return countGraphemes(text)
  const shortened = text.replace(LINK, (link) =>
    link.length <= LONGEST_LINK && TO_A_DOMAIN.test(link) ? "x".repeat(linkLength) : link,
  )
  if (wideLength === undefined) return countGraphemes(withoutMentionDomains(shortened))
  return sum([...splitGraphemes(shortened)], (character) => (WIDE.test(character) ? wideLength : 1))
}

export function textProblem(text: string, rule: LengthRule): "emptyText" | "tooLong" | undefined {
  // Zero-width characters survive `trim`, and show as little as spaces do.
  if (!/[^\s\p{Cf}]/u.test(text)) return "emptyText"
  return postLength(text, rule) > rule.limit ? "tooLong" : undefined
}

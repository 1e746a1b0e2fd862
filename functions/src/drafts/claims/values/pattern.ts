import type { Flag } from "@domain/draft"
import type { Value } from "./value"

/** Enough for German and English, and far quicker to compile than `\p{L}`. */
const LETTERS = "a-zß-öø-ÿ"
export const LETTER = `[${LETTERS}]`
export const WORD = `[${LETTERS}'’-]{1,30}`

export interface Match {
  text: string
  /** Empty where a group took no part. */
  groups: string[]
  /** A few words of the text on either side. */
  before: string
  after: string
}

/** Finds one kind of value. `read` may turn a match down. */
export interface ValuePattern {
  type: Flag["type"]
  pattern: RegExp
  read: (match: Match) => Value | undefined
}

export function wholeWords(source: string): RegExp {
  return new RegExp(`(?<![${LETTERS}\\d])(?:${source})(?![${LETTERS}\\d])`, "gi")
}

export function patternsOf(
  type: Flag["type"],
  ...rows: [source: string | RegExp, read: ValuePattern["read"]][]
): ValuePattern[] {
  return rows.map(([source, read]) => ({
    type,
    pattern: typeof source === "string" ? wholeWords(source) : source,
    read,
  }))
}

/** Things that each have several spellings. */
export interface Names<Key> {
  /** Matches any of them, and captures nothing. */
  source: string
  keyOf: (spelling: string) => Key | undefined
}

export function namesOf<Key>(entries: Iterable<readonly [Key, string]>): Names<Key> {
  const rows = [...entries].map(([key, source]) => ({
    key,
    source,
    pattern: new RegExp(`^(?:${source})$`, "i"),
  }))
  return {
    source: `(?:${rows.map(({ source }) => source).join("|")})`,
    keyOf: (spelling) => rows.find(({ pattern }) => pattern.test(spelling))?.key,
  }
}

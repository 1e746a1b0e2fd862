import type { Flag } from "@domain/draft"

/** The same for every way of writing the same thing. A list holds the readings of an unclear one. */
export type Key = string | string[]

/** Finds one kind of statement. */
export interface ClaimPattern {
  type: Flag["type"]
  pattern: RegExp
  keys: (whole: string, ...groups: string[]) => Key[]
}

export function wholeWords(source: string): RegExp {
  return new RegExp(`(?<![\\p{L}\\p{N}])(?:${source})(?![\\p{L}\\p{N}])`, "giu")
}

export function patternsOf(
  type: Flag["type"],
  ...rows: [source: string, keys: ClaimPattern["keys"]][]
): ClaimPattern[] {
  return rows.map(([source, keys]) => ({ type, pattern: wholeWords(source), keys }))
}

export function anyOf(names: string[]): string {
  return `(${names.join("|")})`
}

export function indexIn(names: string[], name: string): number {
  return names.findIndex((source) => wholeWords(source).test(name))
}

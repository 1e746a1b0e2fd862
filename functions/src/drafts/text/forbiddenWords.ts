const NOT_A_WORD = /[^\p{L}\p{M}\p{N}]+/u
/** So that "cheap" finds "cheapest", and "billig" finds "billigen". */
const ENDING = "(?:e?s|e?d|ing|ly|n|(?:er|e?st)?(?:e[mnrs]?)?)"
/** A shorter word plus an ending is too often another word, as with "ad" and "adder". */
const SHORTEST_WITH_ENDING = 3
/** A hashtag runs its words together. Shorter ones turn up by chance, as "deal" does in "#ideal". */
const SHORTEST_IN_HASHTAG = 5
const IN_HASHTAG = "(?<=#[\\p{L}\\p{N}_]{1,100})"

function patternOf(forbidden: string): RegExp | undefined {
  const typed = forbidden.normalize().trim()
  const words = typed.split(NOT_A_WORD).filter(Boolean)
  // An emoji or a sign, such as "%".
  if (words.length === 0 || !/[\p{L}\p{N}]/u.test(typed)) {
    return typed ? new RegExp(typed.replace(/[\\^$.*+?()[\]{}|/]/g, "\\$&"), "gu") : undefined
  }
  const phrase = words.join("[^\\p{L}\\p{N}]{0,3}").replace(/ß|ss/giu, "(?:ß|ss)")
  const ending = typed.length < SHORTEST_WITH_ENDING ? "" : ENDING
  const whole = `(?<![\\p{L}\\p{N}])${phrase}${ending}(?![\\p{L}\\p{N}])`
  const part = typed.length < SHORTEST_IN_HASHTAG ? "" : `|${phrase}${IN_HASHTAG}`
  return new RegExp(whole + part, "giu")
}

/** The forbidden words and phrases that a text uses, as it spells them, in any case and inflected. */
export function findForbiddenWords(text: string, forbidden: string[]): string[] {
  const patterns = forbidden.flatMap((word) => patternOf(word) ?? [])
  return [...new Set(patterns.flatMap((pattern) => text.match(pattern) ?? []))]
}

export function isForbiddenHashtag(hashtag: string, forbidden: string[] = []): boolean {
  return findForbiddenWords(`#${hashtag}`, forbidden).length > 0
}

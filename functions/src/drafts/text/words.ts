/** Two texts that share this much of their phrasing read as the same post. */
const SAME_FROM = 0.7

export const LONGEST_TITLE = 80
export const LONGEST_REASON = 300

export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []
}

export function sameWords(one: string, other: string): boolean {
  return wordsOf(one).join(" ") === wordsOf(other).join(" ")
}

function phrasesOf(text: string): Set<string> {
  const words = wordsOf(text)
  return new Set(words.map((_, at) => words.slice(at, at + 3).join(" ")))
}

export function isNearDuplicate(one: string, other: string): boolean {
  const [ours, theirs] = [phrasesOf(one), phrasesOf(other)]
  const shared = [...ours].filter((phrase) => theirs.has(phrase)).length
  return shared / (ours.size + theirs.size - shared) >= SAME_FROM
}

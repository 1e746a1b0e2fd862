/** Two texts that share this much of their phrasing read as the same post. */
const SAME_FROM = 0.7

export const LONGEST_TITLE = 80
export const LONGEST_REASON = 300

export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []
}

/** The words in lower case, each between two spaces, so that a search finds only whole ones. */
export function spacedWords(text: string): string {
  return ` ${wordsOf(text).join(" ")} `
}

export function sameWords(one: string, other: string): boolean {
  return spacedWords(one) === spacedWords(other)
}

/** Whether the text has these whole words in this order, in any case and punctuation. */
export function holdsWords(text: string, words: string): boolean {
  return wordsOf(words).length > 0 && spacedWords(text).includes(spacedWords(words))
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

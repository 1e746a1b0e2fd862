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

export function readsTheSame(one: string, other: string): boolean {
  const [ours, theirs] = [phrasesOf(one), phrasesOf(other)]
  const shared = [...ours].filter((phrase) => theirs.has(phrase)).length
  return shared / (ours.size + theirs.size - shared) >= SAME_FROM
}

/** One line of at most `limit` characters, for titles and reasons. A draft's text is never cut. */
export function clip(text: string, limit: number): string {
  const line = text.replace(/\s+/g, " ").trim()
  if (line.length <= limit) return line
  return `${line.slice(0, limit - 1).replace(/\s\S*$|\p{Surrogate}$/u, "")}…`
}

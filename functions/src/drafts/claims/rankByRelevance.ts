import { wordsOf } from "../text/words"

/** All the statements, those that share most with the subject first. Equals keep their order. */
export function rankByRelevance(subject: string, statements: string[]): string[] {
  const wanted = new Set(wordsOf(subject).filter((word) => word.length > 3))
  const score = (text: string): number => wordsOf(text).filter((word) => wanted.has(word)).length
  return [...statements].sort((one, other) => score(other) - score(one))
}

import type { Flag } from "@domain/draft"
import { spacedWords, wordsOf } from "../text/words"

const QUOTATION =
  /(?<![\p{L}\p{N}])(?:["„“»«]([^"„“”»«]{2,600})["“”»«]|[‘‚']((?:[^‘‚'’\n]|(?<=\p{L})['’](?=\p{L})){2,600})['‘’](?!\p{L}))/gu
/** A word or two in quotation marks are a name or an emphasis, and a question praises nothing. */
function isSaying(words: string): boolean {
  const fewest = /[.!]$/.test(words) ? 1 : /^\p{Lu}/u.test(words) ? 3 : 4
  return wordsOf(words).length >= fewest && !words.endsWith("?")
}

/** What a text gives as somebody's words. */
export function quotationsIn(text: string): Flag[] {
  return Array.from(text.matchAll(QUOTATION), ([, double, single]) =>
    (double ?? single ?? "").trim(),
  )
    .filter(isSaying)
    .map((words) => ({ type: "quote", text: words }))
}

/** The quotations that no source holds word for word. */
export function unsupportedQuotations(quotations: Flag[], sources: string[]): Flag[] {
  const known = quotations.length > 0 ? sources.map(spacedWords).join("\n") : ""
  return quotations.filter(({ text }) => !known.includes(spacedWords(text)))
}

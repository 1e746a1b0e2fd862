import { sameWords, wordsOf } from "@functions/drafts/text/words"

/** The words that a line gains when it is made a sentence. */
const FILLER = new Set(
  `the and are for our has have with from you your can all its also cost costs price offer offers
   der die das den dem des ein eine einen einem einer und ist sind wir uns unser unsere unserem für
   hat haben mit von bis bei auch gibt kostet kosten preis bieten bietet uhr euro eur`.split(/\s+/),
)

const isNumber = (term: string): boolean => /\d/.test(term)

/** The numbers and the stems of the telling words. */
export function termsOf(text: string): Set<string> {
  return new Set(
    wordsOf(text.replace(/(?<=\d)[.,:]00(?!\d)/g, ""))
      .filter((word) => isNumber(word) || word === "no" || (word.length > 2 && !FILLER.has(word)))
      .map((word) => (isNumber(word) ? word : word.replace(/(?<=.{3})(?:en|e?s|e)$/, ""))),
  )
}

export function sharedTerms(one: Set<string>, other: Set<string>): number {
  return [...one].filter((term) => other.has(term)).length
}

/** How much of a fact's wording a text holds, from 0 to 1. */
export function coverage(fact: string, text: string): number {
  const terms = termsOf(fact)
  return sharedTerms(terms, termsOf(text)) / Math.max(terms.size, 1)
}

/** Whether two facts say the same in slightly other words. */
export function saysTheSame(one: string, other: string): boolean {
  const [ours, theirs] = [termsOf(one), termsOf(other)]
  const differing = [...ours, ...theirs].filter((term) => !ours.has(term) || !theirs.has(term))
  const shared = sharedTerms(ours, theirs)
  return (
    shared === Math.min(ours.size, theirs.size) &&
    differing.length <= shared &&
    !differing.some((term) => isNumber(term) || /^(?:not?|nicht|kein)$/.test(term))
  )
}

export function distinct(phrases: string[]): string[] {
  return phrases.filter(
    (phrase, at) => phrase && phrases.findIndex((other) => sameWords(phrase, other)) === at,
  )
}

/** Whether a fact adds no telling word to an earlier one that says the same. */
export function isRepeat(fact: string, earlier: string): boolean {
  return fact === earlier || (coverage(fact, earlier) === 1 && saysTheSame(fact, earlier))
}

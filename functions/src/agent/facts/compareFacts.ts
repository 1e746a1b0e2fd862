import { sameWords, wordsOf } from "@functions/drafts/text/words"

/** The words that a line gains when it is made a sentence. */
const FILLER = new Set(
  `the and are for our has have with from you your can all its also cost costs price offer offers
   der die das den dem des ein eine einen einem einer und ist sind wir uns unser unsere unserem für
   hat haben mit von bis bei auch gibt kostet kosten preis bieten bietet uhr euro eur`.split(/\s+/),
)

const NEGATION = /^(?:not?|don|doesn|isn|aren|never|without|nicht|nie|kein|ohn)$/

const isNumber = (term: string): boolean => /\d/.test(term)

/** A text's numbers, and the stems of its telling words. */
type Terms = Set<string>

export function termsOf(text: string): Terms {
  return new Set(
    wordsOf(text.replace(/(?<=\d)[.,:]00(?!\d)/g, ""))
      .filter((word) => isNumber(word) || word === "no" || (word.length > 2 && !FILLER.has(word)))
      .map((word) => (isNumber(word) ? word : word.replace(/(?<=.{3})(?:en|e?s|e)$/, ""))),
  )
}

function missingFrom(others: Terms, terms: Terms): string[] {
  return [...terms].filter((term) => !others.has(term))
}

/** How much of a fact's wording a text holds, from 0 to 1. */
export function coverage(fact: string, text: string): number {
  const terms = termsOf(fact)
  return terms.size && 1 - missingFrom(termsOf(text), terms).length / terms.size
}

/** Whether a fact adds nothing to another, which has only a few more words and no other value. */
export function repeats(fact: Terms, other: Terms): boolean {
  if (missingFrom(other, fact).length > 0) return false
  const further = missingFrom(fact, other)
  return (
    further.length <= fact.size && !further.some((term) => isNumber(term) || NEGATION.test(term))
  )
}

export function distinct(phrases: string[]): string[] {
  return phrases.filter(
    (phrase, at) => phrase && phrases.findIndex((other) => sameWords(phrase, other)) === at,
  )
}

/** The facts of which none of the others says the same. */
export function withoutRepeatsOf(others: string[], facts: string[]): string[] {
  const theirs = others.map(termsOf)
  return facts.filter((fact) => {
    const ours = termsOf(fact)
    return !theirs.some((terms) => repeats(ours, terms) || repeats(terms, ours))
  })
}

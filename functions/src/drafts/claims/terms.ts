import { FUNCTION_WORDS } from "../text/functionWords"
import { FILLER_WORDS, SOLD_DESPITE_THEIR_STEM } from "./fillerWords"
import { namesOf } from "./values/pattern"

/** A word with its hyphens and apostrophes. "New customers" is one, as "Neukunden" is. */
export const WHOLE_WORD =
  /(?:[Nn]e(?:w|uen?) (?=customer|client|student|member|patient|guest|Kund))?\p{L}[\p{L}\p{M}\p{N}]*(?:['’*-]\p{L}[\p{L}\p{M}\p{N}]*){0,4}/gu

/** The few ideas that posts and facts regularly put into different words. */
const SYNONYMS = namesOf(
  Object.entries({
    since: "since|founded|established|opened|launched|started|seit|gegründet|gründung|eröffnet",
    deliver: "deliver(?:y|ies|s|ed)?|ship(?:s|ping)?|liefer(?:n|t|ung)|geliefert|versand|versenden",
    trial: "trials?|try|test(?:e|en)?|testphase",
    phone: "tel|(?:tele)?phone|call|telefon(?:nummer)?|ruf|anrufen",
    newcomer: "new \\w+|neu(?:en? )?kund(?:en?|in|innen)",
    annual: "annual(?:ly)?|yearly|jährliche?[mnrs]?",
    kind: "kids?|child(?:ren)?|kind(?:er|ern)?",
  }),
)
const ENDING =
  /(?<=...)(?:([bdgmnpt])(?<=\1\1)(?:ing|ed)|ungen|ung|innen|ing?|ied?|ern|est|e[dmnrst]|ly|st|[ey])$/
const SHORTEST_PART = 4

/** Twice, since "ordered" has one ending more than "order". */
function stem(word: string): string {
  const plain = word.normalize("NFD").replace(/\P{L}/gu, "").replaceAll("ß", "ss")
  return plain
    .replace(/(?<=..[^s])s$/, "")
    .replace(ENDING, "")
    .replace(ENDING, "")
    .replace(/(?<=..[^aeiou])t$/, "")
}

const FILLER_STEMS = new Set([...FILLER_WORDS].map(stem))

/** What a word in lower case adds to a subject: its stem, or nothing if it names no thing. */
export function termOf(word: string): string | undefined {
  const bare = word.replace(/['’].*|\*in(?:nen)?$/, "")
  const synonym = SYNONYMS.keyOf(bare)
  if (synonym) return synonym
  if (bare.length < 2 || /n['’]t$/.test(word)) return undefined
  if (FUNCTION_WORDS.de.has(bare) || FUNCTION_WORDS.en.has(bare)) return undefined
  const term = stem(bare)
  return FILLER_STEMS.has(term) && !SOLD_DESPITE_THEIR_STEM.has(bare) ? undefined : term
}

export function termsIn(text: string): string[] {
  return (text.toLowerCase().match(WHOLE_WORD) ?? []).flatMap((word) => termOf(word) ?? [])
}

/** "Roggenbrot" is a kind of "Brot", and "haircut" of "cut". */
function isKindOf(compound: string, head: string): boolean {
  return (
    compound.length >= head.length + 3 &&
    head.length >= 3 &&
    compound.length > 6 &&
    compound.endsWith(head)
  )
}

export function nameSameThing(one: string, other: string): boolean {
  return one === other || isKindOf(one, other) || isKindOf(other, one)
}

/** A post may also take a source's compound apart: "Herren" for "Herrenschnitt". */
export function refersTo(term: string, sourceTerm: string): boolean {
  return (
    nameSameThing(term, sourceTerm) || (term.length >= SHORTEST_PART && sourceTerm.startsWith(term))
  )
}

import { sentencesOf } from "./facts"
import { isGerman } from "./phrasing"

interface Grammar {
  /** What comes before a list of things on offer. */
  opens: RegExp
  /** What ends the name of one. */
  ends: RegExp
  /** The thing that a list's entry names, if it names one. */
  thingIn: (entry: string, opening: string) => string | undefined
}

const VERBS =
  "offer|sell|make|bake|serve|repair|fix|install|fit|service|build|design|teach|do|provide|roast|brew|grow|clean|cut|print|rent|restore|renovate|deliver|stock|run|handle|prepare|plan|create|shoot|treat|groom|unblock|replace|cook|tie"
const NOT_A_THING_EN =
  /\b(?:we|i|you|it|them|are|is|have|open|closed|based|since|days?|weeks?|years?|people|customers|clients|more|all|family|business|company|shop|store|studio|team|leaks|problems|faults|pain|\w+ly)\b/
const NOT_A_THING_DE =
  /^(?:Wir|Ich|Sie|Uhr|Euro|Jahren?|Tage?|Woche|Morgen|Kund\p{L}+|Team|Hand|Geöffnet|Öffnungszeiten|Umgebung|\p{L}+tags?|Mittwochs?)$/u

const DATIVE_PLURAL = /(?<!unge|che|blume|torte|ione|stunde|ure)n$/i

const ENGLISH: Grammar = {
  opens: new RegExp(
    `\\b(?:(?:we|i|and|that|who) (?:also )?(?:${VERBS})s?|(?:offer|sell|serv|mak|provid)ing|speciali[sz]\\w+ in|known for|help with|^[^,]*? with)\\b|:(?= )`,
    "i",
  ),
  ends: / (?:in|for|from|to|at|on|by|with|every|each|across|around|that|which|since|within|while|made|daily|all)\b.*/,
  thingIn(entry) {
    const thing = entry.replace(
      new RegExp(`^(?:also )?(?:(?:${VERBS})s? )?(?:(?:an?|the|our|your) )?(?:own )?`),
      "",
    )
    return /^[a-z][a-z-]+(?: [a-z-]+){0,2}$/.test(thing) && !NOT_A_THING_EN.test(thing)
      ? thing
      : undefined
  },
}

const GERMAN: Grammar = {
  opens:
    /\b(?:(?:wir|ich) (?!sind|bin|haben|habe)\p{Ll}+|gibt es|es gibt|spezialisiert auf|bekannt für|mit)(?= )|:(?= )/iu,
  ends: / (?:in|im|für|aus|mit|von|vom|zu[mr]?|am|an|auf|bei|seit|nach|ab|bis|ohne|innerhalb|aller)(?= ).*/,
  thingIn(entry, opening) {
    const noun = entry.match(/(?:^| )(\p{Lu}[\p{L}-]{3,})(?: \p{Ll}+)?$/u)?.[1]
    if (!noun || NOT_A_THING_DE.test(noun)) return undefined
    return opening === "mit" && DATIVE_PLURAL.test(noun) ? undefined : noun
  },
}

const NAME = String.raw`\p{Lu}[\p{L}-]+`
const PLACE = new RegExp(
  `\\b(?:in|around|across) ((?:(?:Bad|New|San|St\\.?|Los|East|West|North|South) )?${NAME})`,
  "u",
)

export function placeIn(description: string): string | undefined {
  return description.match(PLACE)?.[1]
}

function listedIn(sentence: string, { opens, ends, thingIn }: Grammar): string[] {
  const opening = opens.exec(sentence)
  if (!opening) return []
  const list = sentence.slice(opening.index + opening[0].length).replace(/[.!?]$/, "")
  const entries = list.split(/,| (?:and|und|sowie|&)(?= )/)
  // After "for families", an "and" continues the families rather than the offer.
  const count = entries.findIndex((entry) => ends.test(entry)) + 1 || entries.length
  return entries
    .slice(0, count)
    .flatMap((entry) => thingIn(entry.replace(ends, "").trim(), opening[0]) ?? [])
}

/** The things that a description says the business makes, sells or does. */
export function offeringsIn(description: string, language: string): string[] {
  const grammar = isGerman(language) ? GERMAN : ENGLISH
  return [...new Set(sentencesOf(description).flatMap((sentence) => listedIn(sentence, grammar)))]
}

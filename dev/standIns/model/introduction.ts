import { isGerman } from "./phrasing"

const HAS_SUBJECT =
  /\b(?:we|i|our|my|is|are|costs?|wir|ich|unser\w*|mein\w*|ist|sind|gibt|koste[nt])\b/i
const AFTER_HEAD =
  /(?: (?:in|for|with|from|near|on|that|serving|offering|selling|based|speciali\w+|im|für|mit|aus|bei|am|seit) |, (?:der|die|das) |[.!:]).*/

/** How a sentence begins, by the words that name the business. The last rule takes all the rest. */
const ENGLISH: [head: RegExp, opening: string][] = [
  [/^(?:an?|the|your) |(?:er|ist|ian|ant|or)s$/i, "We're"],
  [
    /(?:ery|shop|store|studio|caf[eé]|salon|bar|school|practice|firm|farm|company|business|agency|garage|gym|er|ist|ian|ant|or)$/i,
    "We're a",
  ],
  [/^/, "We offer"],
]
const GERMAN: typeof ENGLISH = [
  [/^(?:eine?|der|die|das|deine?) /i, "Wir sind"],
  [
    /(?:ei|praxis|schule|werkstatt|agentur|handlung|manufaktur|firma|bar|boutique|pizzeria)$/i,
    "Wir sind eine",
  ],
  [
    /(?:laden|salon|betrieb|studio|caf[eé]|geschäft|büro|restaurant|hof|haus|unternehmen|atelier|friseur)$/i,
    "Wir sind ein",
  ],
  [/^/, "Unser Angebot:"],
]

export function speaksForItself(sentence: string): boolean {
  return HAS_SUBJECT.test(sentence)
}

/** Owners open with a label such as "Family bakery in Leipzig.", and a post needs a sentence. */
export function asIntroduction(label: string, business: string, language: string): string {
  if (speaksForItself(label) || label.includes(business)) return label
  const head = label.replace(AFTER_HEAD, "")
  const opening = (isGerman(language) ? GERMAN : ENGLISH).find(([pattern]) =>
    pattern.test(head),
  )?.[1]
  const opensWithNoun =
    isGerman(language) && !/^(?:Ein|Das|Dein|\p{L}+e[rs]?),? (?!und )/u.test(head)
  const rest = opensWithNoun
    ? label
    : label.replace(/^\p{Lu}(?!\p{Lu})/u, (first) => first.toLowerCase())
  return `${opening} ${rest}`.replace(/^We're a(?= [aeiou])/, "We're an")
}

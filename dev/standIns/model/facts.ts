import type { Voice } from "@functions/agent/prompts/voice"
import { asSentence } from "./phrasing"
import { lowerCaseWords } from "./reading"

const ABBREVIATION = String.raw`(?:^|[\s.])(?:\p{L}|Dr|St|Str|Nr|ca|bzw|inkl|Mrs?|[\d.-]+\.(?:0?[1-9]|1[0-2])|(?:[AaIi]m|de[mnr]|[Vv]om|zum|[Aa]b|bis|\w+tag,|Mittwoch,) \d\d?)\.`
const SENTENCE_END = new RegExp(
  String.raw`(?<=[.!?][“”]?)(?<!${ABBREVIATION})\s+(?=[\p{Lu}\p{N}„“]|(?<=[\p{L}€%][.!] ))|\s*\n\s*`,
  "u",
)
const GOAL =
  /\b(?:want|would like|goal|target|posts?|marketing|möchten?|wollen|will mehr|ziel\w*|beiträge)\b/i
const FILLER = new Set(
  `about also anyone been best days does every from good have here just know like looking make near need only open small team that them there they this very what when where which will with would your
   aber alle auch dass eine einem einen einer euch eure gibt gute guten habe haben habt hier jede jeden jemand kann kennt kleine nach nicht noch oder sich sind suche tage über unser unsere wenn`.split(
    /\s+/,
  ),
)

/** What a question may be after, and how a fact that tells it looks. */
const PRACTICAL: [asked: RegExp, told: RegExp][] = [
  [
    /\bopen|\bclos|hours|what time|öffn|\boffen|geschlossen|\bauf\?/i,
    /\bopen\b|geöffnet|öffnungszeit|\d\s?(?:uhr|[ap]m)\b|\d:\d\d/i,
  ],
  [/\bcost|price|how much|charge|kost|preis|teuer/i, /[€$£]|\beuro\b/i],
  [
    /where are|address|find you|\bwo (?:seid|ist|finde ich euch)|adresse/i,
    /street|road|lane|straße|str\.|platz|gasse/i,
  ],
]

export function sentencesOf(text: string): string[] {
  return text
    .split(SENTENCE_END)
    .map((sentence) => sentence.trim())
    .filter(Boolean)
}

/** The description's sentences, without those that speak to the agent rather than to customers. */
export function statementsIn(description: string): string[] {
  return sentencesOf(description)
    .filter((sentence) => !GOAL.test(sentence))
    .map(asSentence)
}

export function factsOf({ facts, description }: Pick<Voice, "facts" | "description">): string[] {
  return facts.length > 0 ? facts.map(asSentence) : statementsIn(description)
}

/** Whether it gives hours, a price or an address. */
export function isPractical(fact: string): boolean {
  return PRACTICAL.some(([, told]) => told.test(fact))
}

/** How many of the text's keywords the fact holds, also inside German compounds. */
export function relevance(fact: string, text: string): number {
  const stems = lowerCaseWords(text)
    .filter((word) => word.length > 3 && !FILLER.has(word))
    .map((word) => word.replace(/(?<=.{4})(?:ing|e[nrsd]|[esty])$/, ""))
  return [...new Set(stems)].filter((stem) => fact.toLowerCase().includes(stem)).length
}

export function factThatAnswers(question: string, facts: string[]): string | undefined {
  const told = PRACTICAL.find(([asked]) => asked.test(question))?.[1]
  const [best] = facts
    .filter((fact) => (told ? told.test(fact) : relevance(fact, question) > 0))
    .sort((a, b) => relevance(b, question) - relevance(a, question))
  return best
}

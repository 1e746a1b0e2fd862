import { MENTION } from "@domain/postLength"
import { sum } from "@domain/utils/sum"
import { type Language, LANGUAGES } from "@domain/values"
import { FUNCTION_WORDS, wordSet } from "./functionWords"
import { withoutHashtags } from "./hashtags"
import { replaceLinks } from "./links"

export const LANGUAGE_NAMES: Record<Language, string> = { de: "German", en: "English" }

const SPELLING: Record<Language, RegExp> = {
  de: /[äöüß]|sch|cht|tz|pf|ei|(?:en|ung|lich|ig|ige[mnrs]?)$/,
  en: /th|sh|wh|ou|ea|oo|ow|(?:ed|ing|y)$/,
}
/** The commonest words of French, Spanish, Italian and Dutch, so that those pass for neither. */
const OTHER_WORDS = wordSet(`
  les est une notre nous vous tous avec pour dans sont los las una nuestro nuestra todos para por que muy
  gli della nostro nostra sono che tutti ogni het een onze zijn voor niet wij`)
const FUNCTION_WORD_WEIGHT = 2
/** Loanwords and names sway anything shorter or less clear. */
const LEAST_EVIDENCE = 3
const LEAST_LEAD = 3

/** The sentences of a post, without its links, mentions and hashtags. */
export function proseOf(text: string): string {
  return withoutHashtags(replaceLinks(text, () => "").replace(MENTION, ""))
}

/** A capital inside a sentence marks a name or a German noun, and either may be borrowed. */
function tellingWords(text: string): string[] {
  const words = proseOf(text).match(
    /(?<![\p{L}-])(?:\p{Ll}|(?<=^\P{L}{0,9}|[.!?\n]\P{L}{0,9})\p{Lu}|\p{Lu}{2})\p{L}*/gu,
  )
  return [...new Set(words?.map((word) => word.toLowerCase()))]
}

function evidenceFor(language: Language, word: string): number {
  const listedIn = LANGUAGES.filter((one) => FUNCTION_WORDS[one].has(word))
  if (listedIn.length === 0) return Number(SPELLING[language].test(word) && !OTHER_WORDS.has(word))
  return listedIn.join() === language ? FUNCTION_WORD_WEIGHT : 0
}

/** The text's language, if that is beyond doubt. */
export function certainLanguage(text: string): Language | "other" | undefined {
  const words = tellingWords(text)
  const evidence = {
    de: sum(words, (word) => evidenceFor("de", word)),
    en: sum(words, (word) => evidenceFor("en", word)),
    other: sum(words, (word) => (OTHER_WORDS.has(word) ? FUNCTION_WORD_WEIGHT : 0)),
  }
  const all = evidence.de + evidence.en + evidence.other
  return ([...LANGUAGES, "other"] as const).find(
    (language) =>
      evidence[language] >= Math.max(LEAST_EVIDENCE, LEAST_LEAD * (all - evidence[language])),
  )
}

/** The language to carry on in after this text. */
export function languageOrDefault(text: string, usual: Language): Language {
  const found = certainLanguage(text)
  return LANGUAGES.find((language) => language === found) ?? usual
}

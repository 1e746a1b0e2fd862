import { detectAll } from "tinyld"
import { MENTION } from "@domain/postLength"
import { type Language, LANGUAGES } from "@domain/values"
import { withoutHashtags } from "./hashtags"
import { replaceLinks } from "./links"

/** Loanwords sway the detector on anything shorter or less clear. */
const FEWEST_LETTERS = 13
const CERTAIN_FROM = 0.5

export const LANGUAGE_NAMES: Record<Language, string> = { de: "German", en: "English" }

/** The sentences of a post, without its links, mentions and hashtags. */
export function proseOf(text: string): string {
  return withoutHashtags(replaceLinks(text, () => "").replace(MENTION, ""))
}

/** The ISO code of the text's language, if that is beyond doubt. */
export function certainLanguage(text: string): string | undefined {
  const prose = proseOf(text)
  if (prose.replace(/\P{L}/gu, "").length < FEWEST_LETTERS) return undefined
  const [likeliest] = detectAll(prose)
  return likeliest && likeliest.accuracy >= CERTAIN_FROM ? likeliest.lang : undefined
}

/** The language to carry on in after this text. */
export function languageOrDefault(text: string, usual: Language): Language {
  const found = certainLanguage(text)
  return LANGUAGES.find((language) => language === found) ?? usual
}

import type { Language, Translations } from "@domain/values"
import { de } from "./de"
import { en, type Texts } from "./en"

/** All that the server says to owners, by language and area. */
export const TEXTS: Record<Language, Texts> = { de, en }

/** For a text that is stored, since the server can't know which language the app will show. */
export function translate(pick: (texts: Texts, language: Language) => string): Translations {
  return { de: pick(de, "de"), en: pick(en, "en") }
}

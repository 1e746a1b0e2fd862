// Hermes has no plural rules of its own.
import "intl-pluralrules"
import { getLocales } from "expo-localization"
import i18next from "i18next"
import { initReactI18next } from "react-i18next"
import { type Language, languageSchema, type Translations } from "@domain/values"
import type { Locale } from "@/models/LanguageStore"
import { de } from "./de"
import { en } from "./en"

/** The set-up site adds its own. */
export interface Namespaces {
  app: typeof en
}

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "app"
    resources: Namespaces
  }
}

void i18next.use(initReactI18next).init({
  resources: { de: { app: de }, en: { app: en } },
  lng: languageFor("system"),
  defaultNS: "app",
  initAsync: false,
  // React shows text as text; escaping here would turn "Brot & Butter" into "Brot &amp; Butter".
  interpolation: { escapeValue: false },
})

export function languageFor(locale: Locale): Language {
  if (locale !== "system") return locale
  const spoken = getLocales().map(({ languageCode }) => languageSchema.safeParse(languageCode).data)
  return spoken.find(Boolean) ?? "en"
}

export function currentLanguage(): Language {
  return i18next.language as Language
}

export function setLanguage(locale: Locale): void {
  const language = languageFor(locale)
  if (language !== currentLanguage()) void i18next.changeLanguage(language)
}

/** Words that the server wrote in both languages. */
export function translated(translations: Translations | undefined, otherwise = ""): string {
  return translations?.[currentLanguage()] ?? otherwise
}

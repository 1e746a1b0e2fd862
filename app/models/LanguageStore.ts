import { types } from "mobx-state-tree"

export const LOCALES = ["system", "de", "en"] as const
export type Locale = (typeof LOCALES)[number]

export const LanguageStore = types
  .model("Language", { locale: types.optional(types.enumeration(LOCALES), "system") })
  .actions((self) => ({
    choose(locale: Locale): void {
      self.locale = locale
    },
  }))

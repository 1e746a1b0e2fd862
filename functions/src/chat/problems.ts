import { Refusal } from "@domain/refusal"
import type { Translations } from "@domain/values"
import { FaultyAnswer, ModelDown } from "../model/askModel"

export const NO_ANSWER: Translations = {
  de: "Dein Agent konnte nicht antworten.",
  en: "Your agent could not answer.",
}

/** Why no answer came, in the owner's words; undefined for an error that is a crash. */
export function problemOf(error: unknown): Translations | undefined {
  if (error instanceof FaultyAnswer) return NO_ANSWER
  if (error instanceof ModelDown) {
    return {
      de: "Das Sprachmodell antwortet gerade nicht.",
      en: "The language model isn't answering right now.",
    }
  }
  if (!(error instanceof Refusal)) return undefined
  const { reason, limit, setting } = error.details
  if (reason === "allowance") {
    return {
      de: `Dein Tageskontingent an Modellaufrufen (${limit}) ist aufgebraucht. Morgen geht es weiter.`,
      en: `Your daily allowance of model calls (${limit}) is used up. It renews tomorrow.`,
    }
  }
  if (reason !== "notConfigured") return undefined
  return {
    de: `Auf dem Server fehlt die Einstellung ${setting}.`,
    en: `The server lacks the setting ${setting}.`,
  }
}

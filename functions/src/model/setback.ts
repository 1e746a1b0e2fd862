import * as logger from "firebase-functions/logger"
import { Refusal } from "@domain/refusal"
import type { Translations } from "@domain/values"
import { FaultyAnswer, ModelDown } from "./askModel"

/** Why the agent can't go on for now. */
export interface Setback {
  cause: "down" | "faulty" | "allowance" | "notConfigured" | "crash"
  why: Translations
}

export const FAULTY: Setback = {
  cause: "faulty",
  why: {
    de: "Das Sprachmodell hat nichts Brauchbares geliefert.",
    en: "The language model gave nothing usable.",
  },
}

export const CRASH: Setback = {
  cause: "crash",
  why: {
    de: "Auf dem Server ist etwas schiefgegangen.",
    en: "Something went wrong on the server.",
  },
}

/** Words a failure for the owner. Whatever is not expected is a `CRASH`. */
export function setbackOf(error: unknown): Setback {
  if (error instanceof FaultyAnswer) return FAULTY
  if (error instanceof ModelDown) {
    logger.warn(error.message)
    const status = error.status ? ` (HTTP ${error.status})` : ""
    const why = {
      de: `Das Sprachmodell ist nicht erreichbar${status}.`,
      en: `The language model can't be reached${status}.`,
    }
    return { cause: "down", why }
  }
  if (error instanceof Refusal && error.details.reason === "allowance") {
    const why = {
      de: `Dein Tageskontingent an Modellaufrufen (${error.details.limit}) ist aufgebraucht.`,
      en: `Your daily allowance of model calls (${error.details.limit}) is used up.`,
    }
    return { cause: "allowance", why }
  }
  if (error instanceof Refusal && error.details.reason === "notConfigured") {
    const why = {
      de: `Auf dem Server fehlt die Einstellung ${error.details.setting}.`,
      en: `The server lacks the setting ${error.details.setting}.`,
    }
    return { cause: "notConfigured", why }
  }
  return CRASH
}

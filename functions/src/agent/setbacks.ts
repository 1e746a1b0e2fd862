import * as logger from "firebase-functions/logger"
import { HOUR_MS, later, SECOND_MS } from "@domain/days"
import { Refusal } from "@domain/refusal"
import type { Translations } from "@domain/values"
import { FaultyAnswer, ModelDown } from "../model/askModel"
import type { Assignment } from "./assignment"

const SHORTEST_PAUSE_MS = 30 * SECOND_MS
const LONGEST_PAUSE_MS = HOUR_MS

/** Why the agent can't go on for now. */
interface Setback {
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

/** Words an expected failure for the owner. Anything else is a crash, and is thrown on. */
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
  throw error
}

/** Tells the owner once, and answers with the time to try again. The pauses double. */
export async function postpone(assignment: Assignment, { cause, why }: Setback): Promise<Date> {
  const now = assignment.runtime.now()
  const known = assignment.memory.setback
  const since = known?.cause === cause ? known.since : now.toISOString()
  const problem = {
    de: `${why.de} Ich versuche es später wieder.`,
    en: `${why.en} I'll try again later.`,
  }
  await assignment.show("delayed", problem)
  if (known?.cause !== cause) {
    await assignment.commit((batch) => {
      assignment.remember(batch, { setback: { cause, since } })
      assignment.tell(batch, `setback ${cause} ${assignment.today}`, problem)
    })
  }
  const lasted = now.getTime() - Date.parse(since)
  return later(now, Math.min(Math.max(lasted, SHORTEST_PAUSE_MS), LONGEST_PAUSE_MS))
}

export async function endSetback(assignment: Assignment): Promise<void> {
  if (!assignment.memory.setback) return
  await assignment.commit((batch) => assignment.remember(batch, { setback: null }))
  if (assignment.project.agent.step === "delayed") await assignment.show("idle")
}

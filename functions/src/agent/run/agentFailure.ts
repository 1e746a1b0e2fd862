import { Refusal } from "@domain/refusal"
import type { Translations } from "@domain/values"
import { FaultyAnswer, ModelDown } from "@functions/platform/model/askModel"
import { translate } from "@functions/platform/texts"

/** Why the agent can't go on for now. */
export interface AgentFailure {
  cause: "down" | "faulty" | "allowance" | "notConfigured" | "crash"
  why: Translations
}

export const FAULTY: AgentFailure = { cause: "faulty", why: translate((t) => t.model.faulty) }
export const CRASH: AgentFailure = { cause: "crash", why: translate((t) => t.model.crash) }

/** Describes an error for the owner. Any unexpected one is a `CRASH`. */
export function agentFailureOf(error: unknown): AgentFailure {
  if (error instanceof FaultyAnswer) return FAULTY
  if (error instanceof ModelDown) {
    return {
      cause: "down",
      why: translate((t) => (error.kind === "refused" ? t.model.refused : t.model.down)),
    }
  }
  if (!(error instanceof Refusal)) return CRASH
  const { reason, limit = 0, setting = "" } = error.details
  if (reason === "allowance")
    return { cause: reason, why: translate((t) => t.model.allowance(limit)) }
  if (reason === "notConfigured") {
    return { cause: reason, why: translate((t) => t.model.notConfigured(setting)) }
  }
  return CRASH
}

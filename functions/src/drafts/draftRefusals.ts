import type { Draft } from "@domain/draft"
import type { LengthRule } from "@domain/lengthRule"
import { textProblem } from "@domain/postLength"
import { Refusal } from "@domain/refusal"

/** Nobody decides on a revision that they haven't seen. */
export function requireWaitingAsSeen(draft: Draft, seenRevision: number): void {
  const { revision, status } = draft
  if (status !== "waiting") throw alreadyHandled(draft)
  if (seenRevision !== revision) {
    throw new Refusal("The draft has changed", { reason: "changed", status })
  }
}

export function alreadyHandled({ status }: Draft): Refusal {
  return new Refusal(`The draft is ${status}`, { reason: "handled", status })
}

export function refuseOnceSending({ sendingSince, status }: Draft): void {
  if (sendingSince) throw new Refusal("Sending has begun", { reason: "sending", status })
}

/** Without a rule, any length will do. */
export function requireUsableText(text: string, rule: LengthRule = { limit: Infinity }): void {
  const reason = textProblem(text, rule)
  if (reason === "emptyText") throw new Refusal("The text is empty", { reason, field: "text" })
  if (reason === "tooLong") {
    const { limit } = rule
    throw new Refusal(`The channel takes ${limit} characters`, { reason, field: "text", limit })
  }
}

import { standingFlags, type Draft } from "@domain/draft"
import { textProblem } from "@domain/postLength"
import { Refusal } from "@domain/refusal"
import type { DraftChanges } from "./moveDraft"

interface AsSeen {
  revision: number
  text?: string
}

/** Checks that the owner saw this revision and left a usable text, and takes their edit over. */
export function ownerEdit(
  draft: Draft,
  { revision, text = draft.text }: AsSeen,
  lengthRule = draft.lengthRule,
): DraftChanges {
  if (revision !== draft.revision) {
    throw new Refusal("The draft has changed", { reason: "changed", status: draft.status })
  }
  const reason = textProblem(text, lengthRule)
  if (reason === "emptyText") throw new Refusal("The text is empty", { reason, field: "text" })
  if (reason === "tooLong") {
    const { limit } = lengthRule
    throw new Refusal(`The channel takes ${limit} characters`, { reason, field: "text", limit })
  }

  if (text === draft.text) return {}
  return {
    text,
    revision: revision + 1,
    agentText: draft.agentText ?? draft.text,
    flags: standingFlags({ ...draft, text }),
  }
}

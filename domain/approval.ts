import { countGraphemes } from "unicode-segmenter/grapheme"
import type { Draft } from "./draft"
import { textProblem } from "./postLength"
import { HOUR_MS, later } from "./utils/days"

/** How much of a text a card or a notification shows. */
export const PREVIEW_LENGTH = 300

export function isLate(draft: Pick<Draft, "scheduledAt">, now: Date): boolean {
  return draft.scheduledAt !== undefined && later(draft.scheduledAt, HOUR_MS) < now
}

/** When an approved draft is to go out: at its time or on its approval, whichever is later. */
export function dueTime({
  scheduledAt,
  approvedAt,
}: Pick<Draft, "scheduledAt" | "approvedAt">): Date {
  const times = [scheduledAt, approvedAt].map((time) => new Date(time ?? 0).getTime())
  return new Date(Math.max(...times))
}

/**
 * Whether a preview may carry an Approve button: it must show all that would go out, and nothing
 * about the draft may call for a closer look. Pass the draft with the owner's unsent edit in it.
 */
export function approvableAtAGlance(draft: Draft, now: Date): boolean {
  return (
    draft.status === "waiting" &&
    draft.kind !== "reply" &&
    draft.flags.length === 0 &&
    !isLate(draft, now) &&
    countGraphemes(draft.text) <= PREVIEW_LENGTH &&
    !textProblem(draft.text, draft.lengthRule)
  )
}

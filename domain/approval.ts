import { countGraphemes } from "unicode-segmenter/grapheme"
import type { Draft } from "./draft"
import { placeRules } from "./place"
import { textProblem } from "./postLength"
import { DAY_MS, HOUR_MS, later } from "./utils/days"

/** How much of a text a card or a notification shows. */
export const PREVIEW_LENGTH = 300

type Timing = Pick<Draft, "scheduledAt"> & Partial<Pick<Draft, "kind" | "onApproval">>

/** A reply, like any draft that goes out on approval, has a day. Others have an hour. */
export function isLate({ scheduledAt, kind, onApproval }: Timing, now: Date): boolean {
  const grace = kind === "reply" || onApproval ? DAY_MS : HOUR_MS
  return scheduledAt !== undefined && later(scheduledAt, grace) < now
}

export function lacksPicture(draft: Pick<Draft, "kind" | "place" | "mediaUrls">): boolean {
  return (
    draft.kind !== "reply" &&
    draft.mediaUrls.length === 0 &&
    placeRules(draft).needsPicture === true
  )
}

/** Why the draft can't be approved as it stands. */
export function approvalProblem(
  draft: Draft,
): "emptyText" | "tooLong" | "pictureNeeded" | undefined {
  return (
    textProblem(draft.text, draft.lengthRule) ?? (lacksPicture(draft) ? "pictureNeeded" : undefined)
  )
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
    !approvalProblem(draft)
  )
}

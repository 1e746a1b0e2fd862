import type { DocumentSnapshot } from "firebase-admin/firestore"
import { dueTime, isLate, lacksPicture } from "@domain/approval"
import type { Draft, Flag } from "@domain/draft"
import type { CheckedInput } from "@domain/operations"
import { Refusal, type RefusalDetails } from "@domain/refusal"
import { HOUR_MS, later } from "@domain/utils/days"
import { type DraftContext, readDraftContext } from "@functions/drafts/draftContext"
import { requireUsableText, requireWaitingAsSeen } from "@functions/drafts/draftRefusals"
import { type Change, tryChangeDraft, withDraft } from "@functions/drafts/moveDraft"
import {
  type ContentChange,
  flagRaisedByApproval,
  reviseContent,
} from "@functions/drafts/reviseContent"
import { requestJob } from "@functions/platform/jobs/job"
import type { Handler } from "./handler"

type Input = CheckedInput<"approveDraft">

const CAUSES: Partial<Record<Flag["type"], RefusalDetails["cause"]>> = {
  relativeDay: "wrongDay",
  poster: "wrongPoster",
}

export const approveDraft: Handler<"approveDraft"> = (runtime, owner, input) =>
  withDraft(runtime, owner, input.draftId, async (draft, read) => {
    const { uid } = owner
    const now = runtime.now()
    requireApprovable(draft, input, now)

    const approvedAt = now.toISOString()
    const dueAt = input.now ? now : dueTime({ ...draft, approvedAt })
    const goesOutAt = dueAt.toISOString()
    const { text: editedText = draft.text } = input
    const isMoved = goesOutAt !== draft.scheduledAt
    const isEarly = later(dueAt, HOUR_MS) < dueTime(draft)
    // An ordinary approval can outdate nothing, and so needs no further read.
    const needsCheck = editedText !== draft.text || isEarly || (isMoved && draft.relativeTo)
    const context = needsCheck ? await readDraftContext(runtime, uid, draft.projectId) : undefined

    const time = isMoved ? { scheduledAt: goesOutAt, onApproval: true } : undefined
    const flag = context && flagRaisedByApproval(context, draft, { editedText, time })
    if (flag) return reviseAndRefuse(context, read, { editedText, time }, flag)

    const approve: Change = (_, batch) => {
      const route = { projectId: draft.projectId, channelId: draft.channelId }
      requestJob(batch, runtime.store, { uid, kind: "publish", targetId: draft.id, route }, dueAt)
      const timing = { approvedAt, scheduledAt: goesOutAt }
      const edit = context && reviseContent(batch, context, { ...draft, ...timing }, { editedText })
      return { ...edit, ...timing }
    }
    return (await tryChangeDraft(runtime, read, approve, "approve")) && { goesOutAt }
  })

function requireApprovable(draft: Draft, input: Input, now: Date): void {
  requireWaitingAsSeen(draft, input.revision)
  requireUsableText(input.text ?? draft.text, draft.lengthRule)
  if (lacksPicture(draft)) {
    throw new Refusal("The channel takes no post without a picture", { reason: "pictureNeeded" })
  }
  if (!input.now && isLate(draft, now)) {
    throw new Refusal('Its time has passed. Approve it with "now"', { reason: "late" })
  }
}

/** Saves the change as a revision for the owner to read. False if the draft was written meanwhile. */
async function reviseAndRefuse(
  context: DraftContext,
  read: DocumentSnapshot,
  change: ContentChange,
  { type }: Flag,
): Promise<false> {
  const revise: Change = (draft, batch) => reviseContent(batch, context, draft, change)
  if (!(await tryChangeDraft(context.runtime, read, revise))) return false
  throw new Refusal("Something in it would be wrong", {
    reason: "changed",
    status: "waiting",
    cause: CAUSES[type],
  })
}

import { dueTime, isLate, lacksPicture } from "@domain/approval"
import type { Draft } from "@domain/draft"
import type { CheckedInput } from "@domain/operations"
import { Refusal } from "@domain/refusal"
import { readDraftContext } from "@functions/drafts/draftContext"
import { requireRevision, requireUsableText } from "@functions/drafts/draftRefusals"
import { alreadyHandled, type Change, readDraft, tryChangeDraft } from "@functions/drafts/moveDraft"
import { reviseContent, turnsDayWrong } from "@functions/drafts/reviseContent"
import { requestJob } from "@functions/platform/jobs/job"
import { retryOnConflict } from "@functions/platform/store/conditionalWrite"
import { requireRow } from "@functions/platform/store/store"
import type { Handler } from "./handler"

type Input = CheckedInput<"approveDraft">

export const approveDraft: Handler<"approveDraft"> = (runtime, owner, input) =>
  retryOnConflict(async (isFirst) => {
    const { uid } = owner
    const now = runtime.now()
    const read = await readDraft(runtime, isFirst ? owner : { uid }, input.draftId)
    const draft = requireRow("drafts", read)
    requireApprovable(draft, input, now)

    const approvedAt = now.toISOString()
    const goesOutAt = input.now ? approvedAt : dueTime({ ...draft, approvedAt }).toISOString()
    const { text: editedText = draft.text } = input
    // An ordinary approval changes no content, and so needs no further read.
    const needsCheck =
      editedText !== draft.text || (draft.relativeTo && goesOutAt !== draft.scheduledAt)
    const context = needsCheck ? await readDraftContext(runtime, uid, draft.projectId) : undefined

    const moved = { editedText, time: { scheduledAt: goesOutAt, onApproval: true } }
    if (context && goesOutAt !== draft.scheduledAt && turnsDayWrong(context, draft, moved)) {
      if (
        !(await tryChangeDraft(runtime, read, (_, batch) =>
          reviseContent(batch, context, draft, moved),
        ))
      )
        return false
      throw new Refusal("A day that the text names would be wrong", {
        reason: "changed",
        status: draft.status,
      })
    }

    const approve: Change = (_, batch) => {
      requestJob(
        batch,
        runtime.store,
        { uid, kind: "publish", targetId: draft.id },
        new Date(goesOutAt),
      )
      const edit = context && reviseContent(batch, context, draft, { editedText })
      return { ...edit, approvedAt, scheduledAt: goesOutAt }
    }
    return (await tryChangeDraft(runtime, read, approve, "approve")) && { goesOutAt }
  })

function requireApprovable(draft: Draft, input: Input, now: Date): void {
  if (draft.status !== "waiting") throw alreadyHandled(draft)
  requireRevision(draft, input.revision)
  requireUsableText(input.text ?? draft.text, draft.lengthRule)
  if (lacksPicture(draft))
    throw new Refusal("The channel takes no post without a picture", { reason: "pictureNeeded" })
  if (!input.now && isLate(draft, now))
    throw new Refusal('Its time has passed. Approve it with "now"', { reason: "late" })
}

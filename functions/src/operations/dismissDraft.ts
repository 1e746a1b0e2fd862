import { alreadyHandled } from "@functions/drafts/draftRefusals"
import { completeDraftTasks } from "@functions/drafts/mirrors/draftTasks"
import { tryChangeDraft, withDraft } from "@functions/drafts/moveDraft"
import type { Handler } from "./handler"

export const dismissDraft: Handler<"dismissDraft"> = async (runtime, owner, { draftId }) => {
  await withDraft(runtime, owner, draftId, async (draft, read) => {
    if (draft.status !== "failed") throw alreadyHandled(draft)
    await completeDraftTasks(runtime, owner.uid, draft)
    return draft.dismissed || tryChangeDraft(runtime, read, () => ({ dismissed: true }))
  })
  return {}
}

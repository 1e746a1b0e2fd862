import { completeDraftTasks } from "@functions/drafts/mirrors/draftTasks"
import { alreadyHandled, readDraft } from "@functions/drafts/moveDraft"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { requireRow } from "@functions/platform/store/store"
import type { Handler } from "./handler"

export const dismissDraft: Handler<"dismissDraft"> = async (runtime, owner, { draftId }) => {
  const read = await readDraft(runtime, owner, draftId)
  const draft = requireRow("drafts", read)
  if (draft.status !== "failed") throw alreadyHandled(draft)
  await tryConditionalWrite(read.ref.update({ dismissed: true }))
  await completeDraftTasks(runtime, owner.uid, draft)
  return {}
}

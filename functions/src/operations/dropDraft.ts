import { requireWaitingAsSeen } from "@functions/drafts/draftRefusals"
import { moveDraft } from "@functions/drafts/moveDraft"
import type { Handler } from "./handler"

export const dropDraft: Handler<"dropDraft"> = async (runtime, owner, input) => {
  await moveDraft(runtime, owner, input.draftId, "drop", (draft) => {
    requireWaitingAsSeen(draft, input.revision ?? draft.revision)
    return { dropReason: input.reason }
  })
  return {}
}

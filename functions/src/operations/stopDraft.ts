import { moveDraft } from "@functions/drafts/moveDraft"
import { stopPublishing } from "@functions/publishing/stopPublishing"
import type { Handler } from "./handler"

export const stopDraft: Handler<"stopDraft"> = async (runtime, owner, { draftId }) => {
  await moveDraft(runtime, owner, draftId, "fail", stopPublishing(runtime, owner.uid))
  return {}
}

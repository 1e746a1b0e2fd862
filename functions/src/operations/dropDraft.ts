import { moveDraft } from "@functions/drafts/moveDraft"
import type { Handler } from "./handler"

export const dropDraft: Handler<"dropDraft"> = async (runtime, owner, { draftId }) => {
  await moveDraft(runtime, owner, draftId, "drop")
  return {}
}

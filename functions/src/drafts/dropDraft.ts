import type { Handler } from "../operations/handler"
import { moveDraft } from "./moveDraft"

export const dropDraft: Handler<"dropDraft"> = async (runtime, owner, { draftId }) => {
  await moveDraft(runtime, owner, draftId, "drop")
  return {}
}

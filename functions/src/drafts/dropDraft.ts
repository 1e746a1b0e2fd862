import type { Handler } from "../operations/handler"
import { moveDraft } from "./moveDraft"

export const dropDraft: Handler<"dropDraft"> = async (runtime, { uid }, { draftId }) => {
  await moveDraft(runtime, uid, draftId, "drop")
  return {}
}

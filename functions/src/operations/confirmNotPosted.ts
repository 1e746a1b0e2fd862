import { Refusal } from "@domain/refusal"
import { moveDraft } from "@functions/drafts/moveDraft"
import { failureFields } from "@functions/publishing/failures"
import type { Handler } from "./handler"

export const confirmNotPosted: Handler<"confirmNotPosted"> = async (runtime, owner, input) => {
  await moveDraft(runtime, owner, input.draftId, "fail", (draft) => {
    if (draft.unconfirmedAt) return failureFields(draft, { reason: "didNotArrive" })
    throw new Refusal("The post is not unconfirmed", { reason: "invalid", field: "draftId" })
  })
  return {}
}

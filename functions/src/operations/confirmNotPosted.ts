import { Refusal } from "@domain/refusal"
import { moveDraft } from "@functions/drafts/moveDraft"
import { describeFailure } from "@functions/publishing/failures"
import type { Handler } from "./handler"

export const confirmNotPosted: Handler<"confirmNotPosted"> = async (runtime, owner, input) => {
  await moveDraft(runtime, owner, input.draftId, "fail", (draft) => {
    if (!draft.unconfirmedAt) {
      throw new Refusal("The post is not unconfirmed", { reason: "invalid", field: "draftId" })
    }
    const { failure = describeFailure(draft, { reason: "didNotArrive" }) } = draft
    return { failure, dismissed: false }
  })
  return {}
}

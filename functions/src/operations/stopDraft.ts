import { moveDraft, refuseOnceSending } from "@functions/drafts/moveDraft"
import { jobRef } from "@functions/platform/jobs/job"
import { describeFailure } from "@functions/publishing/failures"
import type { Handler } from "./handler"

export const stopDraft: Handler<"stopDraft"> = async (runtime, owner, { draftId }) => {
  const { uid } = owner
  await moveDraft(runtime, owner, draftId, "fail", (draft, batch) => {
    refuseOnceSending(draft)
    batch.delete(jobRef(runtime.store, { uid, kind: "publish", targetId: draftId }))
    return { failure: describeFailure(draft, { reason: "stopped" }) }
  })
  return {}
}

import { jobRef } from "../jobs/job"
import type { Handler } from "../operations/handler"
import { describeFailure } from "./failures"
import { moveDraft, refuseOnceSending } from "./moveDraft"

export const stopDraft: Handler<"stopDraft"> = async (runtime, owner, { draftId }) => {
  const { uid } = owner
  await moveDraft(runtime, owner, draftId, "fail", (draft, batch) => {
    refuseOnceSending(draft)
    batch.delete(jobRef(runtime.store, { uid, kind: "publish", targetId: draftId }))
    return { failure: describeFailure(draft, { reason: "stopped" }) }
  })
  return {}
}

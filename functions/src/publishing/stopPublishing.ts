import { type Change, refuseOnceSending } from "@functions/drafts/moveDraft"
import { jobRef } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import { failureFields } from "./failures"

/** The owner's Stop, for the move `fail`. It is refused once sending has begun. */
export function stopPublishing({ store }: Runtime, uid: string): Change {
  return (draft, batch) => {
    refuseOnceSending(draft)
    batch.delete(jobRef(store, { uid, kind: "publish", targetId: draft.id }))
    return failureFields(draft, { reason: "stopped" })
  }
}

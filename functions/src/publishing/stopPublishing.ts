import { refuseOnceSending } from "@functions/drafts/draftRefusals"
import type { Change } from "@functions/drafts/moveDraft"
import { jobRef } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import { failureFields } from "./failures"
import { sendRecordRef } from "./sendRecords"

/** The owner's Stop, for the move `fail`. It is refused once sending has begun. */
export function stopPublishing({ store, now }: Runtime, uid: string): Change {
  return (draft, batch) => {
    refuseOnceSending(draft)
    batch.delete(jobRef(store, { uid, kind: "publish", targetId: draft.id }))
    const record = { projectId: draft.projectId, stoppedAt: now().toISOString() }
    batch.set(sendRecordRef(store, uid, draft.id), record, { merge: true })
    return failureFields(draft, { reason: "stopped" })
  }
}

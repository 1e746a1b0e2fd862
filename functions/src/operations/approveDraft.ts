import { dueTime } from "@domain/approval"
import { moveDraft } from "@functions/drafts/moveDraft"
import { ownerEdit } from "@functions/drafts/ownerEdit"
import { requestJob } from "@functions/platform/jobs/job"
import type { Handler } from "./handler"

export const approveDraft: Handler<"approveDraft"> = async (runtime, owner, input) => {
  const { uid } = owner
  const approvedAt = runtime.now().toISOString()
  let goesOutAt = approvedAt
  await moveDraft(runtime, owner, input.draftId, "approve", (draft, batch) => {
    const edit = ownerEdit(draft, input)
    if (!input.now) goesOutAt = dueTime({ ...draft, approvedAt }).toISOString()
    const job = { uid, kind: "publish", targetId: draft.id } as const
    requestJob(batch, runtime.store, job, new Date(goesOutAt))
    return { ...edit, approvedAt, scheduledAt: goesOutAt }
  })
  return { goesOutAt }
}

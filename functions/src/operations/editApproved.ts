import { type Change, readDraft, tryChangeDraft } from "@functions/drafts/moveDraft"
import { redraft, successorId } from "@functions/drafts/redraft"
import { retryOnConflict } from "@functions/platform/store/conditionalWrite"
import { requireRow } from "@functions/platform/store/store"
import { stopPublishing } from "@functions/publishing/stopPublishing"
import type { Handler } from "./handler"

export const editApproved: Handler<"editApproved"> = async (runtime, owner, { draftId }) => {
  const { uid } = owner
  const replace: Change = async (draft, batch) => ({
    ...(await stopPublishing(runtime, uid)(draft, batch)),
    ...(await redraft(runtime, uid)(draft, batch)),
  })
  await retryOnConflict(async (isFirst) => {
    const read = await readDraft(runtime, isFirst ? owner : { uid }, draftId)
    return requireRow("drafts", read).redraftedAs ?? tryChangeDraft(runtime, read, replace, "fail")
  })
  return { draftId: successorId(draftId) }
}

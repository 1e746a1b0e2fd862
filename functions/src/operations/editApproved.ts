import { type Change, tryChangeDraft, withDraft } from "@functions/drafts/moveDraft"
import { redraft, successorId } from "@functions/drafts/redraft"
import { stopPublishing } from "@functions/publishing/stopPublishing"
import type { Handler } from "./handler"

export const editApproved: Handler<"editApproved"> = async (runtime, owner, { draftId }) => {
  const { uid } = owner
  const replace: Change = async (draft, batch) => ({
    ...(await stopPublishing(runtime, uid)(draft, batch)),
    ...(await redraft(runtime, uid)(draft, batch)),
  })
  await withDraft(runtime, owner, draftId, async ({ redraftedAs }, read) =>
    redraftedAs ? true : tryChangeDraft(runtime, read, replace, "fail"),
  )
  return { draftId: successorId(draftId) }
}

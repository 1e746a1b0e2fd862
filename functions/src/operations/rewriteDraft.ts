import { FieldValue } from "firebase-admin/firestore"
import { moveDraft } from "@functions/drafts/moveDraft"
import { ownerEdit } from "@functions/drafts/ownerEdit"
import { addRewriteRequest } from "@functions/drafts/rewriteRequests"
import { requestJob } from "@functions/platform/jobs/job"
import type { Handler } from "./handler"

/** An edit that has grown too long is a good reason to ask for a rewrite. */
const ANY_LENGTH = { limit: Infinity }

export const rewriteDraft: Handler<"rewriteDraft"> = async (runtime, owner, input) => {
  const { uid } = owner
  const { store } = runtime
  const { draftId, wish } = input
  const now = runtime.now()
  await moveDraft(runtime, owner, draftId, "rewrite", (draft, batch) => {
    const edit = ownerEdit(draft, input, ANY_LENGTH)
    const { projectId } = draft
    addRewriteRequest(batch, store, uid, { draftId, projectId, wish, createdAt: now.toISOString() })
    requestJob(batch, store, { uid, kind: "rewrite", targetId: draftId }, now)
    return { ...edit, rewriteFailure: FieldValue.delete() }
  })
  return {}
}

import { FieldValue, type WriteBatch } from "firebase-admin/firestore"
import { changeStory, type WaitingStory } from "@functions/drafts/changeStory"
import { requireUsableText } from "@functions/drafts/draftRefusals"
import type { Change } from "@functions/drafts/moveDraft"
import { reviseContent } from "@functions/drafts/reviseContent"
import { addRewriteRequest } from "@functions/drafts/rewriteRequests"
import { requestJob } from "@functions/platform/jobs/job"
import type { Handler } from "./handler"

export const rewriteDraft: Handler<"rewriteDraft"> = (runtime, owner, input) => {
  const { uid } = owner
  const { store } = runtime
  const { draftId, wish, text } = input

  function changeFor({ context, named, siblings }: WaitingStory, batch: WriteBatch): Change {
    // An edit that has grown too long is a good reason to ask for a rewrite.
    if (text !== undefined) requireUsableText(text)
    const now = runtime.now()
    addRewriteRequest(batch, store, uid, {
      draftId,
      projectId: named.projectId,
      wish,
      siblingIds: siblings.length > 0 ? siblings.map(({ id }) => id) : undefined,
      createdAt: now.toISOString(),
    })
    requestJob(batch, store, { uid, kind: "rewrite", targetId: draftId }, now)
    return (draft) => ({
      ...(draft.id === draftId &&
        text !== undefined &&
        reviseContent(batch, context, draft, { editedText: text })),
      wish,
      rewriteFailure: FieldValue.delete(),
    })
  }
  return changeStory(runtime, owner, input, changeFor, "rewrite")
}

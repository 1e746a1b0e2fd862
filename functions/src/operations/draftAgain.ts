import { completeDraftTasks } from "@functions/drafts/mirrors/draftTasks"
import { alreadyHandled, readDraft, tryChangeDraft } from "@functions/drafts/moveDraft"
import { redraft, successorId } from "@functions/drafts/redraft"
import { retryOnConflict } from "@functions/platform/store/conditionalWrite"
import { requireRow } from "@functions/platform/store/store"
import type { Handler } from "./handler"

export const draftAgain: Handler<"draftAgain"> = async (runtime, owner, { draftId }) => {
  const { uid } = owner
  const replaced = await retryOnConflict(async (isFirst) => {
    const read = await readDraft(runtime, isFirst ? owner : { uid }, draftId)
    const failed = requireRow("drafts", read)
    if (failed.status !== "failed") throw alreadyHandled(failed)
    if (failed.redraftedAs) return failed
    return (await tryChangeDraft(runtime, read, redraft(runtime, uid))) && failed
  })
  await completeDraftTasks(runtime, uid, replaced)
  return { draftId: successorId(draftId) }
}

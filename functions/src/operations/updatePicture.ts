import { declinedPicture } from "@functions/pictures/declinedPictures"
import { requestExpiry } from "@functions/pictures/expirePicturesJob"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { requireRow } from "@functions/platform/store/store"
import type { Handler } from "./handler"

export const updatePicture: Handler<"updatePicture"> = async (runtime, owner, input) => {
  const { store } = runtime
  const { uid } = owner
  const { pictureId, ...changes } = input
  const stored = await store.doc(uid, "pictures", pictureId).get()
  const before = requireRow("pictures", stored)
  const {
    alt = before.alt,
    inLibrary = before.inLibrary,
    agentMayUse = before.agentMayUse,
  } = changes

  const batch = store.db.batch()
  batch.update(stored.ref, { alt, inLibrary, agentMayUse }, { lastUpdateTime: stored.updateTime })
  const leavesLibrary = before.inLibrary && !inLibrary
  if (leavesLibrary) requestExpiry(batch, runtime, uid, pictureId)
  if (before.sourceUrl) {
    const declined = declinedPicture(store, uid, before.projectId, before.sourceUrl)
    if (leavesLibrary || !agentMayUse) batch.set(declined, { projectId: before.projectId })
    else if (inLibrary) batch.delete(declined)
  }
  return (await tryConditionalWrite(batch.commit())) ? {} : updatePicture(runtime, owner, input)
}

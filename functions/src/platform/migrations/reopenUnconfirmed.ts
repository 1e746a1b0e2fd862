import { FieldValue } from "firebase-admin/firestore"
import { requestJob } from "../jobs/job"
import { tryConditionalWrite } from "../store/conditionalWrite"
import { migrateDocument, type Migration } from "./migration"

/**
 * Format 1 failed a post that it could not confirm, although it may be out. Unless the owner has
 * dealt with it, it is approved again. Its job then looks for it or asks them, and never sends it.
 */
export const reopenUnconfirmed: Migration = async ({ store, now }, uid) => {
  const { docs } = await store
    .collection(uid, "drafts")
    .where("failure.reason", "==", "unconfirmed")
    .get()
  for (const draft of docs.filter((each) => !each.get("dismissed"))) {
    const oldTask = await store.doc(uid, "tasks", `seeFailure-${draft.id}`).get()
    await migrateDocument(oldTask, ({ done }) =>
      done ? undefined : { done: true, doneAt: draft.get("updatedAt") },
    )

    const reopened = {
      status: "approved",
      sendingSince: draft.get("sendingSince") ?? draft.get("updatedAt"),
      failure: FieldValue.delete(),
      dismissed: FieldValue.delete(),
    }
    const batch = store.db.batch()
    batch.update(draft.ref, reopened, { lastUpdateTime: draft.updateTime })
    requestJob(batch, store, { uid, kind: "publish", targetId: draft.id }, now())
    // It loses only against a racing upgrade, which does the same.
    await tryConditionalWrite(batch.commit())
  }
}

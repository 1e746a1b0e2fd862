import type { DocumentSnapshot } from "firebase-admin/firestore"
import type { Runtime } from "@functions/platform/runtime"
import { rowOf } from "@functions/platform/store/store"
import { removeToken } from "./removeToken"

/**
 * Leaves a token with whoever registered it last, so that a phone that changed hands gets no
 * drafts of its earlier user. The stored documents decide, since events come in any order.
 */
export async function claimDeviceToken(
  { store }: Runtime,
  { after }: { after: DocumentSnapshot },
): Promise<void> {
  const token = rowOf("devices", after)?.deviceToken
  if (!token) return

  // eslint-disable-next-line no-restricted-properties -- across accounts; see `fieldOverrides`
  const holders = await store.db.collectionGroup("devices").where("deviceToken", "==", token).get()
  const newestFirst = holders.docs.sort((a, b) => (a.updateTime > b.updateTime ? -1 : 1))
  await Promise.all(newestFirst.slice(1).map(removeToken))
}

import type { CollectionReference } from "firebase-admin/firestore"
import type { Store } from "../runtime/store"

/** Holds a deleted project's `siteKey` until its visits are erased. */
export function removedProjects(store: Store, uid: string): CollectionReference {
  return store.account(uid).collection("removedProjects")
}

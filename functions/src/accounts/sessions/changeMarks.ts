import type { DocumentReference } from "firebase-admin/firestore"
import * as z from "zod"
import { idSchema } from "@domain/values"
import { privateCollection } from "@functions/platform/store/privateCollection"
import type { Store } from "@functions/platform/store/store"

/** A mark for each collection, and the sessions that may read them without a look at the account. */
const changeMarksSchema = z.looseObject({ sessionIds: z.array(idSchema).default([]) })

/** Made by a session's first check for changes. Whatever ends a session must delete it. */
export function changeMarksRef(
  store: Store,
  uid: string,
): DocumentReference<z.infer<typeof changeMarksSchema>> {
  return privateCollection(store.db, "changes", changeMarksSchema).doc(uid)
}

import type { DocumentReference } from "firebase-admin/firestore"
import * as z from "zod"
import { idSchema } from "@domain/values"
import { stableId } from "@functions/platform/hashing"
import { privateCollection } from "@functions/platform/store/privateCollection"
import type { Store } from "@functions/platform/store/store"

const declinedSchema = z.object({ projectId: idSchema })

/**
 * Exists where the owner doesn't want the picture at this address of their website used. It
 * outlasts the stored picture, so that reading the website again doesn't bring that back.
 */
export function declinedPicture(
  store: Store,
  uid: string,
  projectId: string,
  sourceUrl: string,
): DocumentReference<z.infer<typeof declinedSchema>> {
  const declined = privateCollection(store.account(uid), "declinedPictures", declinedSchema)
  return declined.doc(stableId(projectId, sourceUrl))
}

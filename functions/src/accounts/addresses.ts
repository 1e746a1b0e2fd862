import type { DocumentReference } from "firebase-admin/firestore"
import * as z from "zod"
import { idSchema } from "@domain/values"
import { stableId } from "@functions/platform/hashing"
import { privateCollection } from "@functions/platform/store/privateCollection"
import type { Store } from "@functions/platform/store/store"

const addressSchema = z.object({ uid: idSchema })

/** The server's own record of whose address this is. A client can change the one in Auth. */
export function addressRef(
  store: Store,
  email: string,
): DocumentReference<z.infer<typeof addressSchema>> {
  return privateCollection(store.db, "addresses", addressSchema).doc(stableId(email))
}

export async function findUid(store: Store, email: string): Promise<string | undefined> {
  return (await addressRef(store, email).get()).data()?.uid
}

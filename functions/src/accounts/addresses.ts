import type { DocumentReference } from "firebase-admin/firestore"
import { stableId } from "../runtime/keys"
import type { Store } from "../runtime/store"

/** The server's own record of whose address this is. A client can change the one in Auth. */
export function addressRef(store: Store, email: string): DocumentReference {
  return store.db.collection("addresses").doc(stableId(email))
}

export async function findUid(store: Store, email: string): Promise<string | undefined> {
  return (await addressRef(store, email).get()).get("uid")
}

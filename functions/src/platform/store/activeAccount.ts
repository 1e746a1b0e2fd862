import type { DocumentSnapshot } from "firebase-admin/firestore"
import { type Account, accountSchema } from "@domain/account"
import type { Store } from "./store"

export function activeAccount(stored: DocumentSnapshot | undefined): Account | undefined {
  if (stored?.get("status") !== "active") return undefined
  return accountSchema.parse({ ...stored.data(), id: stored.id })
}

export async function readActiveAccount(store: Store, uid: string): Promise<Account | undefined> {
  return activeAccount(await store.account(uid).get())
}

import type { DocumentSnapshot } from "firebase-admin/firestore"
import { accountSchema, type Account } from "@domain/account"
import { Refusal } from "@domain/refusal"
import type { Store } from "../runtime/store"
import type { Caller, Owner } from "./handler"

function activeAccount(stored: DocumentSnapshot | undefined): Account | undefined {
  if (stored?.get("status") !== "active") return undefined
  return accountSchema.parse({ ...stored.data(), id: stored.id })
}

export async function readActiveAccount(store: Store, uid: string): Promise<Account | undefined> {
  return activeAccount(await store.account(uid).get())
}

/** Anyone can make an Auth user; only an account that the server wrote counts. */
export async function requireOwner(
  store: Store,
  { uid, address }: Caller,
  draftId?: string,
): Promise<Owner> {
  if (!uid) throw new Refusal("Sign in first", { reason: "signedOut" })
  const alongside = draftId ? [store.doc(uid, "drafts", draftId)] : []
  const [stored, namedDraft] = await store.db.getAll(store.account(uid), ...alongside)
  const account = activeAccount(stored)
  if (!account) throw new Refusal("This user has no account", { reason: "noAccount" })
  return { uid, address, account, namedDraft }
}

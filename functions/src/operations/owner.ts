import { accountSchema, type Account } from "@domain/account"
import { Refusal } from "@domain/refusal"
import type { Store } from "../runtime/store"
import type { Caller, Owner } from "./handler"

export async function readActiveAccount(store: Store, uid: string): Promise<Account | undefined> {
  const stored = await store.account(uid).get()
  if (stored.get("status") !== "active") return undefined
  return accountSchema.parse({ ...stored.data(), id: uid })
}

/** Anyone can make an Auth user; only an account that the server wrote counts. */
export async function requireOwner(store: Store, { uid, address }: Caller): Promise<Owner> {
  if (!uid) throw new Refusal("Sign in first", { reason: "signedOut" })
  const account = await readActiveAccount(store, uid)
  if (!account) throw new Refusal("This user has no account", { reason: "noAccount" })
  return { uid, address, account }
}

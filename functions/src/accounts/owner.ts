import type { DocumentSnapshot } from "firebase-admin/firestore"
import type { Account } from "@domain/account"
import { Refusal } from "@domain/refusal"
import type { MigrationContext } from "@functions/platform/migrations/migration"
import { upgradeAccount } from "@functions/platform/migrations/upgradeAccount"
import { activeAccount } from "@functions/platform/store/activeAccount"

export interface Caller {
  /** The IP address, for limiting tries. */
  address: string
  uid?: string
}

/** A signed-in caller whose account is active. */
export interface Owner extends Caller {
  uid: string
  account: Account
  /** The draft that the input names, read along with the account to save a round trip. */
  namedDraft?: DocumentSnapshot
}

/**
 * Admits a caller and upgrades their account. Anyone can make an Auth user, so only an account that
 * the server wrote counts.
 */
export async function requireOwner(
  context: MigrationContext,
  { uid, address }: Caller,
  draftId?: string,
): Promise<Owner> {
  const { store } = context
  if (!uid) throw new Refusal("Sign in first", { reason: "signedOut" })
  const alongside = draftId ? [store.doc(uid, "drafts", draftId)] : []
  const [stored, namedDraft] = await store.db.getAll(store.account(uid), ...alongside)
  const account = activeAccount(stored)
  if (!account) throw new Refusal("This user has no account", { reason: "noAccount" })
  if (await upgradeAccount(context, account))
    return requireOwner(context, { uid, address }, draftId)
  return { uid, address, account, namedDraft }
}

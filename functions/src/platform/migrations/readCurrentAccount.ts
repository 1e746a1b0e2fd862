import type { DocumentReference, DocumentSnapshot, Timestamp } from "firebase-admin/firestore"
import type { Account } from "@domain/account"
import { Refusal } from "@domain/refusal"
import { activeAccount } from "../store/activeAccount"
import type { MigrationContext } from "./migration"
import { upgradeAccount } from "./upgradeAccount"

interface CurrentAccount {
  account: Account
  updateTime?: Timestamp
  alongside: DocumentSnapshot[]
}

/**
 * The account in the current format, and other documents read in the same round trip. Anyone can
 * make an Auth user, so only an account that the server wrote counts.
 */
export async function readCurrentAccount(
  context: MigrationContext,
  uid: string,
  others: DocumentReference[] = [],
): Promise<CurrentAccount> {
  const { store } = context
  const [stored, ...alongside] = await store.db.getAll(store.account(uid), ...others)
  const account = activeAccount(stored)
  if (!account) throw new Refusal("This user has no account", { reason: "noAccount" })
  if (await upgradeAccount(context, account)) return readCurrentAccount(context, uid, others)
  return { account, updateTime: stored?.updateTime, alongside }
}

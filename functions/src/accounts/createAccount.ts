import { randomUUID } from "node:crypto"
import type { Account } from "@domain/account"
import { emailSchema } from "@domain/values"
import { STARTING_ALLOWANCES } from "@functions/platform/limits/allowances"
import { CURRENT_FORMAT } from "@functions/platform/migrations/upgradeAccount"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { addressRef, findUid } from "./addresses"

/**
 * Returns the user id of the address's account, which is made unless there is one.
 * Auth makes its own user at the first sign-in.
 */
export async function createAccount(
  { store, now }: Runtime,
  email: string,
  uid: string = randomUUID(),
): Promise<string> {
  const account: Account = {
    id: uid,
    email: emailSchema.parse(email),
    status: "active",
    format: CURRENT_FORMAT,
    allowances: STARTING_ALLOWANCES,
    sessions: {},
    createdAt: now().toISOString(),
  }
  const batch = store.db.batch()
  batch.create(addressRef(store, account.email), { uid })
  batch.create(store.account(uid), account)
  if (await tryConditionalWrite(batch.commit())) return uid

  const existing = await findUid(store, account.email)
  if (!existing) throw new Error(`The user id ${uid} belongs to another address`)
  return existing
}

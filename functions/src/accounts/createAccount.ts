import { randomUUID } from "node:crypto"
import type { Account } from "@domain/account"
import { emailSchema } from "@domain/values"
import { wins } from "../runtime/races"
import type { Runtime } from "../runtime/runtime"
import { addressRef, findUid } from "./addresses"
import { STARTING_ALLOWANCES } from "./allowances"

/**
 * Answers with the user id of the address's account, which is made unless there is one.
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
    allowances: STARTING_ALLOWANCES,
    createdAt: now().toISOString(),
  }
  const batch = store.db.batch()
  batch.create(addressRef(store, account.email), { uid })
  batch.create(store.account(uid), account)
  if (await wins(batch.commit())) return uid

  const existing = await findUid(store, account.email)
  if (!existing) throw new Error(`The user id ${uid} belongs to another address`)
  return existing
}

import { addressRef } from "@functions/accounts/addresses"
import { changesRef } from "@functions/accounts/changeVersions"
import { redeemCode } from "@functions/accounts/codes"
import { requestJob } from "@functions/platform/jobs/job"
import type { Handler } from "./handler"

/** Shuts the account in one write. Its job then removes everything. */
export const deleteAccount: Handler<"deleteAccount"> = async (runtime, owner, { code }) => {
  const { store, now } = runtime
  const { uid, account } = owner
  await redeemCode(runtime, account.email, code)

  const batch = store.db.batch()
  batch.update(store.account(uid), { status: "closing" })
  batch.delete(addressRef(store, account.email))
  batch.delete(changesRef(store, uid))
  requestJob(batch, store, { uid, kind: "closeAccount", targetId: uid }, now())
  await batch.commit()
  return {}
}

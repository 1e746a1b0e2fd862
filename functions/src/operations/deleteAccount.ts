import { addressRef } from "@functions/accounts/addresses"
import { changeMarksRef } from "@functions/accounts/sessions/changeMarks"
import { redeemCode } from "@functions/accounts/signIn/codes"
import { requestJob } from "@functions/platform/jobs/job"
import type { Handler } from "./handler"

/** Shuts the account in one write. Its job then removes everything. */
export const deleteAccount: Handler<"deleteAccount"> = async (runtime, owner, { code }) => {
  const { store, now } = runtime
  const { uid, account } = owner
  await redeemCode(runtime, { email: account.email, callerAddress: owner.address }, code)

  const batch = store.db.batch()
  batch.update(store.account(uid), { status: "closing" })
  batch.delete(addressRef(store, account.email))
  batch.delete(changeMarksRef(store, uid))
  requestJob(batch, store, { uid, kind: "closeAccount", targetId: uid }, now())
  await batch.commit()
  return {}
}

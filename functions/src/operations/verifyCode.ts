import { getAuth } from "firebase-admin/auth"
import { findUid } from "@functions/accounts/addresses"
import { redeemCode, wrongCode } from "@functions/accounts/codes"
import { createAccount } from "@functions/accounts/createAccount"
import { maySignUp } from "@functions/accounts/signUp"
import type { Handler } from "./handler"

export const verifyCode: Handler<"verifyCode"> = async (runtime, _caller, { email, code }) => {
  const { signUp } = await redeemCode(runtime, email, code)
  const uid =
    signUp && maySignUp(runtime.settings, email)
      ? await createAccount(runtime, email)
      : await findUid(runtime.store, email)
  if (!uid) throw wrongCode()
  return { token: await getAuth(runtime.app).createCustomToken(uid) }
}

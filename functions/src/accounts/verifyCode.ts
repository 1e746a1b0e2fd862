import { getAuth } from "firebase-admin/auth"
import type { Handler } from "../operations/handler"
import { findUid } from "./addresses"
import { redeemCode, wrongCode } from "./codes"
import { createAccount } from "./createAccount"
import { maySignUp } from "./signUp"

export const verifyCode: Handler<"verifyCode"> = async (runtime, _caller, { email, code }) => {
  const { signUp } = await redeemCode(runtime, email, code)
  const uid =
    signUp && maySignUp(runtime.settings, email)
      ? await createAccount(runtime, email)
      : await findUid(runtime.store, email)
  if (!uid) throw wrongCode()
  return { token: await getAuth(runtime.app).createCustomToken(uid) }
}

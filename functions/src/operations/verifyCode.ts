import { randomUUID } from "node:crypto"
import { getAuth } from "firebase-admin/auth"
import { findUid } from "@functions/accounts/addresses"
import { createAccount } from "@functions/accounts/createAccount"
import { openSession } from "@functions/accounts/sessions/sessions"
import { redeemCode, wrongCode } from "@functions/accounts/signIn/codes"
import { maySignUp } from "@functions/accounts/signUp"
import type { Handler } from "./handler"

export const verifyCode: Handler<"verifyCode"> = async (runtime, caller, { email, code }) => {
  const attempt = { email, callerAddress: caller.address }
  const { signUp, forDeletion } = await redeemCode(runtime, attempt, code)
  if (forDeletion) throw wrongCode()
  const uid =
    signUp && maySignUp(runtime.settings, email)
      ? await createAccount(runtime, email)
      : await findUid(runtime.store, email)
  if (!uid) throw wrongCode()

  // Auth copies the claim into each ID token of this sign-in, where rules and callables find it.
  const sessionId = randomUUID()
  const [token] = await Promise.all([
    getAuth(runtime.app).createCustomToken(uid, { sessionId }),
    openSession(runtime, { uid, sessionId }, "code"),
  ])
  return { token, sessionId }
}

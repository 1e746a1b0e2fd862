import { randomUUID } from "node:crypto"
import type { PasswordGrant, Tokens } from "@domain/ownServer"
import { Refusal } from "@domain/refusal"
import { countAttempt, networkOf, refundAttempt } from "@functions/platform/limits/rateLimits"
import type { Runtime } from "@functions/platform/runtime"
import { readActiveAccount } from "@functions/platform/store/activeAccount"
import { findUid } from "../addresses"
import { signAccessToken } from "./accessTokens"
import { matches, readPassword } from "./passwords"
import { continueSession, openSession, sessionOf, signedOut } from "./sessions"

export async function grantForPassword(
  runtime: Runtime,
  callerAddress: string,
  { email, password }: PasswordGrant,
): Promise<Tokens> {
  // A try counts as wrong until it has proved right, so that racing tries gain nothing.
  const network = networkOf(callerAddress)
  await countAttempt(runtime, "passwordsByCaller", network)
  await countAttempt(runtime, "passwordsForAddress", email)

  // An unknown address takes the same steps as a user who has no password.
  const uid = (await findUid(runtime.store, email)) ?? randomUUID()
  const stored = await readPassword(runtime.store, uid)
  if (!(await matches(password, stored))) {
    throw new Refusal("The e-mail or the password is wrong", { reason: "wrongPassword" })
  }

  const [refreshToken] = await Promise.all([
    openSession(runtime, uid, stored),
    refundAttempt(runtime, "passwordsByCaller", network),
    refundAttempt(runtime, "passwordsForAddress", email),
  ])
  return grantForRefreshToken(runtime, refreshToken)
}

/** The refresh token stays the same, so that an answer lost on the way signs nobody out. */
export async function grantForRefreshToken(
  runtime: Runtime,
  refreshToken: string,
): Promise<Tokens> {
  const session = sessionOf(runtime, refreshToken)
  const account = await readActiveAccount(runtime.store, session.uid)
  if (!account) throw signedOut()
  await continueSession(runtime, session)
  const accessToken = await signAccessToken(runtime, session)
  return { userId: account.id, email: account.email, accessToken, refreshToken }
}

import { randomUUID } from "node:crypto"
import type { Account } from "@domain/account"
import type { PasswordGrant, Tokens } from "@domain/ownServer"
import { Refusal } from "@domain/refusal"
import { countAttempt, networkOf, refundAttempt } from "@functions/platform/limits/rateLimits"
import type { Runtime } from "@functions/platform/runtime"
import { findUid } from "./addresses"
import { signAccessToken } from "./sessions/accessTokens"
import { endPasswordSessions } from "./sessions/endSessions"
import { matches, readPassword } from "./sessions/passwords"
import { newRefreshToken, sessionOf } from "./sessions/refreshTokens"
import { openSession, renewSession } from "./sessions/sessions"
import { countPasswordGuess } from "./signIn/guesses"

function wrongPassword(): Refusal {
  return new Refusal("The e-mail or the password is wrong", { reason: "wrongPassword" })
}

async function tokensFor(
  runtime: Runtime,
  account: Account,
  refreshToken: string,
): Promise<Tokens> {
  const accessToken = await signAccessToken(runtime, sessionOf(runtime, refreshToken))
  return { userId: account.id, email: account.email, accessToken, refreshToken }
}

export async function grantForPassword(
  runtime: Runtime,
  callerAddress: string,
  { email, password }: PasswordGrant,
): Promise<Tokens> {
  const { store } = runtime
  // A try counts as wrong until it has proved right, so that racing tries gain nothing.
  const network = networkOf(callerAddress)
  await countAttempt(runtime, "passwordsByCaller", network)
  await countAttempt(runtime, "passwordsByCallerForAddress", network, email)
  const refundGuess = await countPasswordGuess(runtime, { email, callerAddress })

  // An unknown address takes the same steps as a user who has no password.
  const uid = (await findUid(store, email)) ?? randomUUID()
  const stored = await readPassword(store, uid)
  if (!(await matches(password, stored))) throw wrongPassword()

  const refreshToken = newRefreshToken(uid)
  const session = sessionOf(runtime, refreshToken)
  const [{ account }] = await Promise.all([
    openSession(runtime, session, "password"),
    refundAttempt(runtime, "passwordsByCaller", network),
    refundAttempt(runtime, "passwordsByCallerForAddress", network, email),
    refundGuess(),
  ])
  // A password that was set meanwhile has ended only the sessions that it found.
  if ((await readPassword(store, uid)).salt !== stored.salt) {
    await endPasswordSessions(runtime, uid, session.sessionId)
    throw wrongPassword()
  }
  return tokensFor(runtime, account, refreshToken)
}

/** The refresh token stays the same, so that an answer lost on the way signs nobody out. */
export async function grantForRefreshToken(
  runtime: Runtime,
  refreshToken: string,
): Promise<Tokens> {
  const { account } = await renewSession(runtime, sessionOf(runtime, refreshToken))
  return tokensFor(runtime, account, refreshToken)
}

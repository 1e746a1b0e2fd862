import { errors, jwtVerify, SignJWT } from "jose"
import { later, MINUTE_MS } from "@domain/utils/days"
import { keyFor } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import { type Session, signedOut } from "./sessions"

const LIFETIME_MS = 15 * MINUTE_MS
const ALGORITHM = "HS256"
const KEY_PURPOSE = "access token"

export function signAccessToken({ settings, now }: Runtime, session: Session): Promise<string> {
  return new SignJWT({ sub: session.uid, sid: session.sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(later(now(), LIFETIME_MS))
    .sign(keyFor(settings, KEY_PURPOSE))
}

/** Whether the session is still live shows in the account, which each route reads anyway. */
export async function readAccessToken({ settings, now }: Runtime, token: string): Promise<Session> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      token,
      keyFor(settings, KEY_PURPOSE),
      { algorithms: [ALGORITHM], currentDate: now() },
    )
    return { uid: payload.sub, sessionId: payload.sid }
  } catch (error) {
    throw error instanceof errors.JOSEError ? signedOut() : error
  }
}

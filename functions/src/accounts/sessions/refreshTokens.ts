import { randomBytes } from "node:crypto"
import { idSchema } from "@domain/values"
import { keyedHash } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import { type Session, signedOut } from "./sessions"

export function newRefreshToken(uid: string): string {
  return `${uid}.${randomBytes(32).toString("base64url")}`
}

/** The session that a refresh token names, live or not. Only this hash of the token is stored. */
export function sessionOf({ settings }: Runtime, refreshToken: string): Session {
  const uid = idSchema.safeParse(/^(.+)\.[\w-]{43}$/.exec(refreshToken)?.[1]).data
  if (!uid) throw signedOut()
  return { uid, sessionId: keyedHash(settings, "refresh token", refreshToken) }
}

import { timingSafeEqual } from "node:crypto"
import { idSchema } from "@domain/values"
import { keyedHash } from "@functions/platform/hashing"
import type { Settings } from "@functions/platform/settings"

/** Lets whoever holds a daily mail end it, and do nothing else. */
export function stopToken(settings: Settings, uid: string): string {
  return `${uid}.${keyedHash(settings, "daily mail", uid).slice(0, 32)}`
}

export function uidOfStopToken(settings: Settings, token: string): string | undefined {
  const uid = idSchema.safeParse(token.split(".")[0]).data
  if (!uid) return undefined
  const [given, right] = [Buffer.from(token), Buffer.from(stopToken(settings, uid))]
  return given.length === right.length && timingSafeEqual(given, right) ? uid : undefined
}

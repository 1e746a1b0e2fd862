import ipaddr from "ipaddr.js"
import { DAY_MS, HOUR_MS, later, MINUTE_MS } from "@domain/utils/days"
import { keyedHash } from "../hashing"
import type { Runtime } from "../runtime"
import { countUse, refundUse } from "./counters"

/**
 * They count the same whether or not an address has an account. An address's limit is more than
 * twice one caller's share of it, since two of the caller's spans can fall into one of its own.
 */
export const RATE_LIMITS = {
  mailsByCaller: { most: 100, span: HOUR_MS },
  mailsByCallerToAddress: { most: 20, span: HOUR_MS },
  dailyMailsByCallerToAddress: { most: 40, span: DAY_MS },
  mailsToAddress: { most: 50, span: HOUR_MS },
  dailyMailsToAddress: { most: 100, span: DAY_MS },
  passwordsByCaller: { most: 100, span: HOUR_MS },
  passwordsByCallerForAddress: { most: 10, span: 15 * MINUTE_MS },
}
type LimitName = keyof typeof RATE_LIMITS

/** One IPv6 subscriber has a whole /64 of addresses to call from. */
export function networkOf(callerAddress: string): string {
  if (!ipaddr.isValid(callerAddress)) return callerAddress
  return ipaddr.process(callerAddress).toByteArray().slice(0, 8).join(".")
}

export function countAttempt(
  runtime: Runtime,
  limit: LimitName,
  ...subject: string[]
): Promise<void> {
  const { most, span } = RATE_LIMITS[limit]
  const id = keyedHash(runtime.settings, limit, subject.join(" "))
  return countUse(runtime, id, { most, until: later(runtime.now(), span) })
}

export function refundAttempt(
  runtime: Runtime,
  limit: LimitName,
  ...subject: string[]
): Promise<void> {
  return refundUse(runtime, keyedHash(runtime.settings, limit, subject.join(" ")))
}

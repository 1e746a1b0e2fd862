import { createHmac } from "node:crypto"
import { keyFor } from "../runtime/keys"
import type { Settings } from "../runtime/settings"

/** For values that are few enough to try them all, such as codes and IP addresses. */
export function keyedHash(settings: Settings, purpose: string, value: string): string {
  return createHmac("sha256", keyFor(settings, purpose)).update(value).digest("hex")
}

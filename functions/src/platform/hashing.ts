import { createHash, createHmac } from "node:crypto"
import type { Settings } from "./settings"

/** A 32-byte key for one purpose, so that no two uses of the server's secret share a key. */
export function keyFor(settings: Settings, purpose: string): Buffer {
  return createHmac("sha256", settings.required("SERVER_SECRET")).update(purpose).digest()
}

/** The same parts always give the same document id, which makes repeated work harmless. */
export function stableId(...parts: string[]): string {
  return createHash("sha256").update(JSON.stringify(parts)).digest("hex").slice(0, 24)
}

/** For values that are few enough to try them all, such as codes and IP addresses. */
export function keyedHash(settings: Settings, purpose: string, value: string): string {
  return createHmac("sha256", keyFor(settings, purpose)).update(value).digest("hex")
}

const LINK_TAG_LENGTH = 8

/** The tag for a draft's links, or for a channel's profile link. */
export function linkTagFor(id: string): string {
  return stableId(id).slice(0, LINK_TAG_LENGTH)
}

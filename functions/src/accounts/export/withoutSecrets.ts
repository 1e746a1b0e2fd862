import { type Channel, CHANNEL_TYPES } from "@domain/channel"
import type { CollectionName, Row } from "@domain/collections"

const SECRET_FIELDS = ["deviceToken", "sessionId", "sha256"]
const LINK_FIELDS = ["address", "url", "channelUrl", "postUrl"]

/** A webhook's path is often a secret, and its `account` holds a hash of that. */
function hasSecretAddress(type: Channel["type"]): boolean {
  return CHANNEL_TYPES[type].tokenFrom === "nodpost"
}

/** A receiver may name pages below its own address, so every link is checked. */
function withoutHookPath(link: string, channels: Channel[]): string {
  for (const { type, address } of channels) {
    if (!address || !hasSecretAddress(type)) continue
    const { origin, pathname, search } = new URL(address)
    const secrets = [pathname.replace(/\/$/, ""), search.slice(1)].filter(Boolean)
    const rest = link.startsWith(origin) ? link.slice(origin.length) : ""
    if (secrets.some((secret) => rest.includes(secret))) return origin
  }
  return link
}

/** A row as it may be passed around: with no credential and no hash. */
export function withoutSecrets(
  row: Row<CollectionName>,
  channels: Channel[],
): Record<string, unknown> {
  const leftOut = [...SECRET_FIELDS]
  if ("account" in row && hasSecretAddress(row.type)) leftOut.push("account")
  // Its channel may be gone, or have another address by now.
  if ("revision" in row && hasSecretAddress(row.channelType))
    leftOut.push("channelAccount", "channelUrl")

  const json = JSON.stringify(row, (field, value: unknown) => {
    if (leftOut.includes(field)) return undefined
    return typeof value === "string" && LINK_FIELDS.includes(field)
      ? withoutHookPath(value, channels)
      : value
  })
  return JSON.parse(json)
}

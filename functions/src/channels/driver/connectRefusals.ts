import { type ChannelCause, Refusal } from "@domain/refusal"
import type { Access } from "./driver"
import type { ChannelProblem } from "./problem"

const CAUSES: Record<ChannelCause, { field: string; message: string }> = {
  blocked: { field: "address", message: "The address is not a public https address" },
  unreachable: { field: "address", message: "The address doesn't answer, or with an error" },
  notMastodon: { field: "address", message: "The server doesn't speak Mastodon's API" },
  noFeed: { field: "feed", message: "No RSS or Atom feed was found at this address" },
  token: { field: "token", message: "The channel refused the token" },
  scope: { field: "token", message: "The token lacks the right to read or to write" },
}

export function channelRefused(cause: ChannelCause): Refusal {
  const { field, message } = CAUSES[cause]
  return new Refusal(message, { reason: "channelRefused", field, cause })
}

export function causeOf({ kind }: ChannelProblem): ChannelCause {
  return kind === "blocked" || kind === "token" ? kind : "unreachable"
}

export function requireAccess({ address, token }: Access): Required<Access> {
  if (address && token) return { address, token }
  const field = address ? "token" : "address"
  throw new Refusal(`${field}: This type of channel needs one`, { reason: "invalid", field })
}

import { webAddressSchema } from "@domain/webAddress"

type ServerAddress = { url: string } | { problem: "notAnAddress" | "httpsRequired" }

/** An own server's address in one spelling, however it was typed. */
export function readServerAddress(typed: string): ServerAddress {
  const { data: address } = webAddressSchema.safeParse(typed)
  if (!address) return { problem: "notAnAddress" }
  const { protocol, origin, pathname } = new URL(address)
  if (protocol !== "https:") return { problem: "httpsRequired" }
  // People paste the health page, which they have just opened to see that the server runs.
  return { url: origin + pathname.replace(/(\/health)?\/*$/, "") }
}

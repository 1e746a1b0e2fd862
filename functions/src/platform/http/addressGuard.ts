import { isIP, type LookupFunction } from "node:net"
import ipaddr from "ipaddr.js"
import { buildConnector } from "undici"
import type { AddressPolicy } from "../runtime"

const GLOBAL_IPV6 = ipaddr.parseCIDR("2000::/3")

export class BlockedAddress extends Error {}

export function mayConnect(
  { permits }: Pick<AddressPolicy, "permits">,
  protocol: string,
  address: string,
): boolean {
  const parsed = ipaddr.process(address)
  const range = parsed.range()
  // ipaddr.js says "unicast" of whatever it has no name for, such as ::7f00:1.
  const unassigned = range === "unicast" && parsed.kind() === "ipv6" && !parsed.match(GLOBAL_IPV6)
  return permits({ protocol, range: unassigned ? "reserved" : range })
}

/**
 * Judges the very address that a socket is about to use, so that neither a redirect nor a name
 * that resolves differently the second time gets around the policy.
 */
export function guardedConnector(policy: AddressPolicy): buildConnector.connector {
  return (target, done) => {
    // Node looks up names only, so a literal would never meet the check below.
    if (isIP(target.hostname) && !mayConnect(policy, target.protocol, target.hostname)) {
      return done(new BlockedAddress(), null)
    }
    buildConnector({ lookup: guardedLookup(policy, target.protocol) })(target, done)
  }
}

function guardedLookup(policy: AddressPolicy, protocol: string): LookupFunction {
  return (hostname, options, answer) =>
    policy.lookup(hostname, options, (error, found, family) => {
      if (error) return answer(error, "")
      const addresses = typeof found === "string" ? [found] : found.map(({ address }) => address)
      const permitted = addresses.every((address) => mayConnect(policy, protocol, address))
      return permitted ? answer(null, found, family) : answer(new BlockedAddress(), "")
    })
}

const LONGEST_ADDRESS = 1000

/** Where a link in a page or a feed leads, if that is a web address. */
export function resolveLink(href: string | undefined, base: string): URL | undefined {
  if (!href?.trim() || href.length > LONGEST_ADDRESS) return undefined
  const url = URL.parse(href, base)
  if (!url || url.username || url.password || url.href.length > LONGEST_ADDRESS) return undefined
  // Older sites still write their own address with http://, which the server never fetches.
  if (base.startsWith(`https://${url.host}/`) && url.protocol === "http:") url.protocol = "https:"
  return /^https?:$/.test(url.protocol) ? url : undefined
}

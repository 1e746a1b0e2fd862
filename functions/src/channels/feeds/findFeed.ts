import { isOnWebsite } from "@domain/linkTag"
import { Refusal } from "@domain/refusal"
import { elementsNamed } from "@functions/platform/html/elements"
import { type HtmlPage, parsePage } from "@functions/platform/html/htmlPage"
import { fetchText } from "@functions/platform/http/fetchText"
import { FetchFailure } from "@functions/platform/http/guardedFetch"
import { resolveLink } from "@functions/platform/http/resolveLink"
import type { Runtime } from "@functions/platform/runtime"
import { parseFeed } from "./parseFeed"
import { readFeed } from "./readFeed"

const MOST_TRIED = 3
const FEED_TYPE = /^application\/(?:rss\+xml|atom\+xml|feed\+json)/i
const FEED_PATH = /[/.](?:rss|atom|feed)(?:\.xml|\.php|\/)?$/i
/** Blogs name the feed of their comments beside that of their articles. */
const COMMENTS = /\/comments\/|comments feed|kommentar-?feed/i

/** The feeds that a page declares, and then those on its own site that it links to. */
function feedsNamedBy({ document, base, url }: HtmlPage): string[] {
  const declared = elementsNamed(document, "link")
    .filter(({ attribs }) => FEED_TYPE.test(attribs.type ?? ""))
    .filter(({ attribs }) => !COMMENTS.test(attribs.title ?? ""))
    .flatMap(({ attribs }) => resolveLink(attribs.href, base) ?? [])
  const linked = elementsNamed(document, "a")
    .flatMap(({ attribs }) => resolveLink(attribs.href, base) ?? [])
    .filter((link) => FEED_PATH.test(link.pathname) && isOnWebsite(link, url))
  const addresses = [...declared, ...linked].map(({ href }) => href)
  return [...new Set(addresses)].filter((address) => !COMMENTS.test(address))
}

/** The first feed of a page that can be read. */
export async function findFeedOnPage(
  runtime: Pick<Runtime, "addresses">,
  page: HtmlPage,
): Promise<string | undefined> {
  const named = feedsNamedBy(page).slice(0, MOST_TRIED)
  const readings = await Promise.all(named.map((address) => readFeed(runtime, address)))
  return named.find((_, index) => readings[index]?.status === "read")
}

/** The feed at an address, or the one that the page there names. Refuses one that gives no answer. */
export async function findFeed(
  runtime: Pick<Runtime, "addresses">,
  address: string,
): Promise<string | undefined> {
  const fetched = await fetchText(runtime, address, { accept: "text/html, */*;q=0.8" })
  if (fetched instanceof FetchFailure) {
    const cause = fetched.kind === "blocked" ? "blocked" : "unreachable"
    throw new Refusal(`The feed's address is ${cause}`, {
      reason: "channelRefused",
      field: "feed",
      cause,
    })
  }
  if (!fetched.ok) return undefined
  if (parseFeed(fetched.text, fetched.url)) return address
  const page = parsePage(fetched)
  return page && findFeedOnPage(runtime, page)
}

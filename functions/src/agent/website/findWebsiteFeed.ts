import { findFeedOnPage } from "@functions/channels/feeds/findFeed"
import { elementsNamed } from "@functions/platform/html/elements"
import type { HtmlPage } from "@functions/platform/html/htmlPage"
import { resolveLink } from "@functions/platform/http/resolveLink"
import type { Runtime } from "@functions/platform/runtime"
import { fetchPage, isPage } from "./fetchPage"
import { linksOn } from "./pageLinks"

const NEWS_PAGE = /blog|news(?!letter)|aktuell|neuigkeit|journal|magazin|changelog/i

/** A page of the website, or else a host below it, such as blog.example.com. */
function blogLinkOn(home: HtmlPage): URL | undefined {
  const domain = new URL(home.url).hostname.replace(/^(?:www\.)?/, ".")
  const isBlogHost = ({ hostname }: URL): boolean =>
    hostname.endsWith(domain) && NEWS_PAGE.test(hostname.slice(0, -domain.length))
  return (
    linksOn(home).find(({ label }) => NEWS_PAGE.test(label))?.url ??
    elementsNamed(home.document, "a")
      .flatMap(({ attribs }) => resolveLink(attribs.href, home.base) ?? [])
      .find(isBlogHost)
  )
}

/** The feed that the home page names, or else the one of its blog. */
export async function findWebsiteFeed(
  runtime: Pick<Runtime, "addresses">,
  website: string,
): Promise<string | undefined> {
  const home = await fetchPage(runtime, website)
  if (!isPage(home)) return undefined
  const feed = await findFeedOnPage(runtime, home)
  const blogLink = blogLinkOn(home)
  if (feed || !blogLink) return feed
  const blog = await fetchPage(runtime, blogLink.href)
  return isPage(blog) ? findFeedOnPage(runtime, blog) : undefined
}

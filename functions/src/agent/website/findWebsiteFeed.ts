import { findFeedOnPage } from "@functions/channels/feeds/findFeed"
import type { Runtime } from "@functions/platform/runtime"
import { fetchPage, isPage } from "./fetchPage"
import { linksOn } from "./pageLinks"

const NEWS_PAGE = /blog|news(?!letter)|aktuell|neuigkeit|journal|magazin|changelog/i

/** The feed that the home page names, or else the one of its blog. */
export async function findWebsiteFeed(
  runtime: Pick<Runtime, "addresses">,
  website: string,
): Promise<string | undefined> {
  const home = await fetchPage(runtime, website)
  if (!isPage(home)) return undefined
  const feed = await findFeedOnPage(runtime, home)
  const blogLink = linksOn(home).find(({ label }) => NEWS_PAGE.test(label))
  if (feed || !blogLink) return feed
  const blog = await fetchPage(runtime, blogLink.url.href)
  return isPage(blog) ? findFeedOnPage(runtime, blog) : undefined
}

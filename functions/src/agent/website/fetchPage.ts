import { elementsNamed } from "@functions/platform/html/elements"
import { type HtmlPage, parsePage } from "@functions/platform/html/htmlPage"
import { fetchText } from "@functions/platform/http/fetchText"
import { FetchFailure } from "@functions/platform/http/guardedFetch"
import { resolveLink } from "@functions/platform/http/resolveLink"
import type { Runtime } from "@functions/platform/runtime"
import { clip } from "@functions/platform/text"

const MOST_REFRESHES = 2
/** After a longer wait it is a page in its own right, which reloads or times out. */
const REFRESH = /^(?:\d|1[0-5])(?:\.\d*)?\s*[;,]\s*(?:url\s*=\s*)?["']?([^"']+)/i

/** A page is `unavailable` for now, while one that is `unusable` is gone or no HTML that we take. */
export type PageResult = HtmlPage | "unavailable" | "unusable"

export function isPage(result: PageResult): result is HtmlPage {
  return typeof result === "object"
}

/** One inside `<noscript>` only leads to a plea for JavaScript. */
function refreshTarget({ document, base }: HtmlPage): string | undefined {
  const refresh = elementsNamed(document, "meta", "noscript").find(
    ({ attribs }) => attribs["http-equiv"]?.toLowerCase() === "refresh",
  )
  const content = clip(refresh?.attribs.content ?? "", 1000)
  return resolveLink(REFRESH.exec(content)?.[1], base)?.href
}

/** Follows redirects, also those that a page makes with a meta refresh. */
export async function fetchPage(
  runtime: Pick<Runtime, "addresses">,
  address: string,
  refreshesLeft = MOST_REFRESHES,
): Promise<PageResult> {
  const fetched = await fetchText(runtime, address, { accept: "text/html" })
  if (fetched instanceof FetchFailure) return "unavailable"
  if (!fetched.ok) return [404, 410].includes(fetched.status) ? "unusable" : "unavailable"
  const isHtml = /html/i.test(fetched.headers.get("content-type") ?? "html")
  const page = isHtml ? parsePage(fetched) : undefined
  if (!page) return "unusable"

  const target = refreshTarget(page)
  if (!target || target === page.url || refreshesLeft === 0) return page
  return fetchPage(runtime, target, refreshesLeft - 1)
}

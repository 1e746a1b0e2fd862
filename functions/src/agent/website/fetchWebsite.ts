import { pageKey } from "@functions/drafts/text/links"
import type { HtmlPage } from "@functions/platform/html/htmlPage"
import type { Runtime } from "@functions/platform/runtime"
import { fetchPage, isPage } from "./fetchPage"
import { linksOn, type PageLink } from "./pageLinks"

const MOST_PAGES = 8
/** A frameset, the menu in its frame, and a page in that menu. */
const MOST_STEPS = 3

/** The kinds of page on which a business states its facts, the most telling first. */
const KINDS = [
  /pric|preis|tarif|kosten|\b(?:rates|fees)\b/i,
  /hours|opening|zeiten|contact|kontakt|anfahrt|find.us|location|standort|visit/i,
  /men[uü]|karte|speise|getränk|drinks|food|lunch|mittag/i,
  /service|leistung|angebot|offer|treatment|behandlung|produ[ck]t|sortiment|kurse|classes|shop/i,
  /about|(?:ü|ue?)ber|team|story|geschichte|faq/i,
]
/** What an old article says may no longer be true. */
const DATED = /blog|news|archiv|\/(?:19|20)\d\d\/|\/(?:tag|category|author)\//i
const TRANSLATION = /^\/(?:de|en|fr|es|it|nl|pl|tr|ru)[/ ]|[?&]lang=/i

/** Frames first, then the kinds in turn, so that ten product pages leave room for the hours. */
function bestFirst(links: PageLink[]): PageLink[] {
  const turns = KINDS.map(() => 0)
  const rankOf = ({ label, isFramed }: PageLink): number => {
    if (isFramed) return -1
    const kind = KINDS.findIndex((pattern) => pattern.test(label))
    if (kind < 0) return Number.MAX_SAFE_INTEGER
    const turn = turns[kind] ?? 0
    turns[kind] = turn + 1
    return (turn + (TRANSLATION.test(label) ? MOST_PAGES : 0)) * KINDS.length + kind
  }
  return links
    .map((link) => ({ link, rank: rankOf(link) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ link }) => link)
}

function keyOf(address: URL | string): string {
  const url = new URL(address)
  url.pathname = url.pathname.replace(/\/index\.\w+$/, "/")
  return pageKey(url)
}

/** One link for each page, with all that the links to it say. */
function merged(links: PageLink[]): PageLink[] {
  const byPage = new Map<string, PageLink>()
  for (const link of links) {
    const known = byPage.get(keyOf(link.url))
    byPage.set(keyOf(link.url), known ? { ...known, label: `${known.label} ${link.label}` } : link)
  }
  return [...byPage.values()]
}

export interface FetchedWebsite {
  /** The home page first. */
  pages: HtmlPage[]
  /** The page gave no answer, so it may still be there. */
  isUnavailable: (url: string) => boolean
}

export async function fetchWebsite(
  runtime: Pick<Runtime, "addresses">,
  website: string,
  follows: (link: PageLink) => boolean = ({ label, isFramed }) => isFramed || !DATED.test(label),
): Promise<FetchedWebsite> {
  const pages = new Map<string, HtmlPage>()
  const tried = new Set<string>()
  const unavailable: string[] = []
  let addresses = [website]
  for (let step = 0; step < MOST_STEPS && addresses.length > 0; step++) {
    for (const address of addresses) tried.add(keyOf(address))
    const results = await Promise.all(addresses.map((address) => fetchPage(runtime, address)))
    unavailable.push(...addresses.filter((_, index) => results[index] === "unavailable").map(keyOf))
    for (const page of results.filter(isPage)) pages.set(keyOf(page.url), page)

    const links = merged([...pages.values()].flatMap(linksOn).filter(follows))
    addresses = bestFirst(links)
      .filter(({ url }) => !tried.has(keyOf(url)) && !pages.has(keyOf(url)))
      .slice(0, MOST_PAGES - pages.size)
      .map(({ url }) => url.href)
  }
  return { pages: [...pages.values()], isUnavailable: (url) => unavailable.includes(keyOf(url)) }
}

import { isOnWebsite } from "@domain/linkTag"
import { SECOND_MS } from "@domain/utils/days"
import { FetchFailure, guardedFetch } from "@functions/platform/http/guardedFetch"
import type { Runtime } from "@functions/platform/runtime"
import { translate } from "@functions/platform/texts"
import type { AgentRun } from "../run/AgentRun"
import { type Page, readPage } from "./readPage"

const PAGE_TIMEOUT_MS = 6 * SECOND_MS
const MOST_SUBPAGES = 3
const MOST_PICTURES = 30
const LONGEST_TEXT = 6000
const INFORMATIVE_PATH =
  /about|service|product|menu|pric|hours|contact|u(?:e)?ber|leistung|angebot|produkt|sortiment|karte|preis|zeiten|kontakt/i

async function fetchPage(runtime: Runtime, address: string): Promise<Page | undefined> {
  try {
    const { ok, url, headers, body } = await guardedFetch(runtime, address, {
      timeoutMs: PAGE_TIMEOUT_MS,
      headers: { accept: "text/html" },
    })
    if (!ok || !headers.get("content-type")?.includes("html")) return undefined
    const page = readPage(body.toString(), url)
    return { ...page, links: page.links.filter((link) => isOnWebsite(link, url)) }
  } catch (error) {
    if (error instanceof FetchFailure) return undefined
    throw error
  }
}

/** The home page, and the few behind it on which a business states its facts. */
async function fetchPages(runtime: Runtime, website: string): Promise<Page[]> {
  const home = await fetchPage(runtime, website)
  if (!home) return []
  const addresses = home.links
    .filter(({ pathname }) => INFORMATIVE_PATH.test(pathname))
    .map(({ origin, pathname }) => origin + pathname)
  const subpages = await Promise.all(
    [...new Set(addresses)].slice(0, MOST_SUBPAGES).map((address) => fetchPage(runtime, address)),
  )
  return [home, ...subpages.filter((page) => page !== undefined)]
}

/** Every page gets its share of the room, and the menus that they all repeat are said once. */
function textOf(pages: Page[]): string {
  const taken = new Set<string>()
  let room = 0
  for (const { lines } of pages) {
    room += LONGEST_TEXT / pages.length
    for (const line of lines) {
      if (taken.has(line) || line.length > room) continue
      taken.add(line)
      room -= line.length
    }
  }
  return [...taken].join("\n")
}

/** Remembers the website's pictures and returns its text. One that can't be read is reported. */
export async function readWebsite(run: AgentRun): Promise<string> {
  const { website, agent } = run.project
  if (website) await run.reportProgress("readingWebsite")
  const pages = website ? await fetchPages(run.runtime, website) : []
  const text = textOf(pages)
  const pictures = new Map(pages.flatMap((page) => page.pictures).map((one) => [one.url, one]))
  const unreadable = website !== undefined && text === ""

  await run.commit((batch) => {
    batch.update(run.projectRef, { "agent.websiteUnreadable": unreadable })
    run.updateMemory(batch, {
      pictures: [...pictures.values()].slice(0, MOST_PICTURES),
      websiteReadOn: run.today,
    })
    if (text && agent.websiteUnreadable) run.updateMemory(batch, { needsStrategy: true })
    if (!unreadable || agent.websiteUnreadable) return
    run.logActivity(
      batch,
      `unreadable ${run.today}`,
      translate((t) => t.strategy.websiteUnreadable),
    )
  })
  return text
}

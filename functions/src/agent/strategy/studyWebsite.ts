import { SECOND_MS } from "@domain/days"
import { isOnWebsite } from "@domain/linkTag"
import type { Runtime } from "../../runtime/runtime"
import { FetchFailure, guardedFetch } from "../../web/guardedFetch"
import type { Assignment } from "../assignment"
import { readPage, type Page } from "./readPage"

const PAGE_TIMEOUT_MS = 6 * SECOND_MS
const MOST_SUBPAGES = 3
const MOST_PICTURES = 30
const LONGEST_TEXT = 6000
const TELLING_PATH =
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
    .filter(({ pathname }) => TELLING_PATH.test(pathname))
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

/** Remembers the website's pictures and answers with its text. One that can't be read is reported. */
export async function studyWebsite(assignment: Assignment): Promise<string> {
  const { website, agent } = assignment.project
  if (website) await assignment.show("readingWebsite")
  const pages = website ? await fetchPages(assignment.runtime, website) : []
  const text = textOf(pages)
  const pictures = new Map(pages.flatMap((page) => page.pictures).map((one) => [one.url, one]))
  const unreadable = website !== undefined && text === ""

  await assignment.commit((batch) => {
    batch.update(assignment.projectRef, { "agent.websiteUnreadable": unreadable })
    assignment.remember(batch, {
      pictures: [...pictures.values()].slice(0, MOST_PICTURES),
      websiteReadOn: assignment.today,
    })
    if (text && agent.websiteUnreadable) assignment.remember(batch, { needsStrategy: true })
    if (!unreadable || agent.websiteUnreadable) return
    assignment.tell(batch, `unreadable ${assignment.today}`, {
      de: "Ich konnte deine Website nicht lesen und arbeite mit deiner Beschreibung.",
      en: "I couldn't read your website, so I'm working from your description.",
    })
  })
  return text
}

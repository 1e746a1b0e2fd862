import { setImmediate } from "node:timers/promises"
import type { HtmlPage } from "@functions/platform/html/htmlPage"
import { translate } from "@functions/platform/texts"
import type { AgentRun } from "../run/AgentRun"
import { fetchWebsite } from "./fetchWebsite"
import { findColor } from "./pageColor"
import { type PagePicture, sharedPicture, shownPictures } from "./pagePictures"
import { pageText } from "./pageText"
import { type Passage, passagesOf } from "./text/passages"

const MOST_PICTURES = 30

export interface WebsiteReading {
  passages: Passage[]
  /** Whether the reading tells what this page says now, or that it is gone. */
  covers: (url: string | undefined) => boolean
}

/** Lets other owners' jobs go on between two large pages. */
async function mapInTurns<Result>(
  pages: HtmlPage[],
  read: (page: HtmlPage) => Result,
): Promise<Result[]> {
  const results: Result[] = []
  for (const page of pages) results.push(await setImmediate(read(page)))
  return results
}

/** The pages take turns, so that one gallery doesn't fill the list. */
function bestPictures(pages: PagePicture[][]): PagePicture[] {
  return pages
    .flatMap((pictures) => [...pictures.entries()])
    .sort(([one], [other]) => one - other)
    .map(([, picture]) => picture)
    .filter(({ url }, index, all) => all.findIndex((other) => other.url === url) === index)
    .slice(0, MOST_PICTURES)
}

/** Unless the owner has chosen one, even meanwhile. */
async function adoptColor(run: AgentRun, home: HtmlPage): Promise<void> {
  const color = run.project.color ? undefined : await findColor(run.runtime, home)
  if (!color) return
  await run.runtime.store.db.runTransaction(async (transaction) => {
    const stored = await transaction.get(run.projectRef)
    if (stored.exists && !stored.get("color")) transaction.update(stored.ref, { color })
  })
}

/** Remembers the website's pictures and colour, and returns its text. A failure is reported. */
export async function readWebsite(run: AgentRun): Promise<WebsiteReading> {
  const { runtime, memory } = run
  const { website, agent } = run.project
  if (!website) return { passages: [], covers: () => true }
  if (!memory.websiteReadOn) await run.reportProgress("readingWebsite")

  const { pages, hasGaps } = await fetchWebsite(runtime, website)
  const passages = passagesOf(await mapInTurns(pages, pageText))
  const unreadable = passages.length === 0
  const [home] = unreadable ? [] : pages
  if (home) await adoptColor(run, home)
  const found = home && {
    pictures: bestPictures(
      await mapInTurns(pages, (page) => [...shownPictures(page), ...sharedPicture(page)]),
    ),
    ...(agent.websiteUnreadable && { needsStrategy: true }),
  }

  await run.commit((batch) => {
    if (found) run.updateMemory(batch, found)
    if (unreadable === agent.websiteUnreadable) return
    batch.update(run.projectRef, { "agent.websiteUnreadable": unreadable })
    const summary = translate((t) => t.strategy.websiteUnreadable)
    if (unreadable) run.logActivity(batch, `unreadable ${run.today}`, summary)
  })
  const covers: WebsiteReading["covers"] = (url) =>
    !unreadable && (!hasGaps || pages.some((page) => page.url === url))
  return { passages, covers }
}

import { setImmediate } from "node:timers/promises"
import type { HtmlPage } from "@functions/platform/html/htmlPage"
import { translate } from "@functions/platform/texts"
import type { AgentRun } from "../run/AgentRun"
import { choosePictures } from "./choosePictures"
import { fetchWebsite } from "./fetchWebsite"
import { findColor } from "./pageColor"
import { sharedPicture, shownPictures } from "./pagePictures"
import { pageText } from "./pageText"
import { type Passage, passagesOf } from "./text/passages"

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

  const { pages, isUnavailable } = await fetchWebsite(runtime, website)
  const passages = passagesOf(await mapInTurns(pages, pageText))
  const unreadable = passages.length === 0
  const [home] = unreadable ? [] : pages
  if (home) await adoptColor(run, home)
  const found = home && {
    ...(await choosePictures(
      run,
      await mapInTurns(pages, (page) => [...shownPictures(page), ...sharedPicture(page)]),
    )),
    ...(agent.websiteUnreadable && { needsStrategy: true }),
  }

  await run.commit((batch) => {
    if (found) run.updateMemory(batch, found)
    if (unreadable === agent.websiteUnreadable) return
    batch.update(run.projectRef, { "agent.websiteUnreadable": unreadable })
    const summary = translate((t) => t.strategy.websiteUnreadable)
    if (unreadable) run.logActivity(batch, `unreadable ${run.today}`, summary)
  })
  return { passages, covers: (url) => !unreadable && !(url && isUnavailable(url)) }
}

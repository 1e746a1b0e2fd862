import { dayIn, shiftDay } from "@domain/utils/days"
import { readFeed } from "@functions/channels/feeds/readFeed"
import type { AgentRun } from "../run/AgentRun"
import { findWebsiteFeed } from "../website/findWebsiteFeed"
import type { Knowledge } from "../writing/knowledge"
import { draftArticle } from "./draftArticle"
import { type Articles, asSeen, wasSeen } from "./newEntries"

/** Twice as many as are read of a feed. */
const MOST_REMEMBERED = 200

/** Reads the website's feed once a day, and makes one story of each new entry. */
export async function draftArticles(run: AgentRun, knowledge: Knowledge): Promise<void> {
  const { runtime, project, memory, today } = run
  const { website } = project
  const known = memory.articles?.website === website ? memory.articles : undefined
  if (
    !website ||
    known?.readOn === today ||
    run.channels.every(({ audience }) => audience !== "social")
  )
    return

  const feed = known?.feed ?? (await findWebsiteFeed(runtime, website))
  const read = feed ? await readFeed(runtime, feed) : undefined
  const save = (articles: Articles): Promise<boolean> =>
    run.commit((batch) => run.updateMemory(batch, { articles: { ...articles, readOn: today } }))
  if (read?.status !== "read") {
    // The next morning looks for the feed again, since it may have moved.
    await save({ website, firstReadAt: null, seen: [], ...known, feed: null })
    return
  }

  const { entries } = read
  const inFeed = entries.map(asSeen)
  const { firstReadAt, seen = [] } = known ?? {}
  const fresh = entries.filter(
    (entry) =>
      firstReadAt &&
      dayIn(entry.publishedAt ?? runtime.now(), "UTC") >= shiftDay(dayIn(firstReadAt, "UTC"), -1) &&
      !wasSeen(asSeen(entry), seen, inFeed),
  )
  const remembered = (): Articles => {
    const dealtWith = entries.filter((entry) => !fresh.includes(entry)).map(asSeen)
    const gone = seen.filter(({ link }) => !inFeed.some((entry) => entry.link === link))
    return {
      website,
      feed,
      firstReadAt: firstReadAt ?? run.startedAt.toISOString(),
      // Those that have left the feed keep only their link, so that a later entry may take their id.
      seen: [...dealtWith, ...gone.map(({ link }) => ({ link, id: "", title: "" }))].slice(
        0,
        MOST_REMEMBERED,
      ),
    }
  }
  for (const entry of [...fresh].reverse()) {
    if (await draftArticle(run, knowledge, remembered(), entry))
      fresh.splice(fresh.indexOf(entry), 1)
  }
  await save(remembered())
}

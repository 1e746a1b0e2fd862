import type { WriteBatch } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import { dayIn, daysFrom, HOUR_MS, later, shiftDay } from "@domain/utils/days"
import type { FeedEntry } from "@functions/channels/feeds/parseFeed"
import { readFeed } from "@functions/channels/feeds/readFeed"
import { draftIdFor } from "@functions/drafts/createStory"
import { pageKey } from "@functions/drafts/text/links"
import { LONGEST_TITLE, wordsOf } from "@functions/drafts/text/words"
import { stableId } from "@functions/platform/hashing"
import { clip } from "@functions/platform/text"
import { TEXTS, translate } from "@functions/platform/texts"
import { firstFreeTime, usualTimes } from "../planning/freeTime"
import { readPlan } from "../planning/readPlan"
import { DRAFTED_DAYS, isQuietDay, NOTICE_MS, PLANNED_DAYS } from "../planning/slots"
import { hasTooManyWaiting } from "../planning/workload"
import type { AgentRun } from "../run/AgentRun"
import type { Memory } from "../run/memory"
import { findWebsiteFeed } from "../website/findWebsiteFeed"
import { readArticle } from "../website/readArticle"
import { draftStory } from "../writing/draftStory"
import type { Knowledge } from "../writing/knowledge"
import { type SeenEntry, wasSeen } from "./newEntries"

const MOST_A_DAY = 2
/** Of a feed, only this many entries count, and twice as many are remembered. */
const MOST_ENTRIES = 100
/** A day with no other post on the story's channels has none within this distance of some hour. */
const OWN_DAY_MS = 12 * HOUR_MS

type Articles = NonNullable<Memory["articles"]>

function asSeen({ id, url, title }: FeedEntry): SeenEntry {
  const hash = (text: string): string => stableId(text).slice(0, 12)
  return {
    id: hash(id),
    link: hash(pageKey(new URL(url)) + new URL(url).hash),
    title: hash(wordsOf(title).join(" ") || url),
  }
}

/** The next usual hour, if possible on a day that has no post yet, and never on a quiet one. */
async function timeForArticle(
  run: AgentRun,
  knowledge: Knowledge,
  channels: Channel[],
): Promise<Date | undefined> {
  const { runtime, project, today } = run
  const items = await readPlan(run, 0, PLANNED_DAYS)
  const times = usualTimes(
    daysFrom(today, DRAFTED_DAYS).filter((day) => !isQuietDay(knowledge, day)),
    project.timeZone,
  ).filter((time) => time >= later(runtime.now(), NOTICE_MS))
  return firstFreeTime(times, items, channels, OWN_DAY_MS) ?? firstFreeTime(times, items, channels)
}

/** Whether the entry is dealt with. If not, the next morning meets it again. */
async function draftArticle(
  run: AgentRun,
  knowledge: Knowledge,
  articles: Articles,
  entry: FeedEntry,
): Promise<boolean> {
  const { runtime, project, today } = run
  const channels = run.channels.filter(({ audience }) => audience === "social")
  const writtenToday = run.memory.articleDays.filter((day) => day === today)
  if (writtenToday.length >= MOST_A_DAY || (await hasTooManyWaiting(run))) return false
  const scheduledAt = (await timeForArticle(run, knowledge, channels))?.toISOString()
  if (!scheduledAt || !(await run.isStillActive())) return false

  const article = (await readArticle(runtime, entry.url)) ?? entry
  const id = stableId("article", project.id, entry.url)
  const title = clip(entry.title || article.title, LONGEST_TITLE)
  const remember = (batch: WriteBatch): void =>
    run.updateMemory(batch, {
      articles: { ...articles, seen: [asSeen(entry), ...articles.seen] },
      articleDays: [...writtenToday, today],
    })

  const order = {
    id,
    title,
    article,
    reason: TEXTS[project.language].planning.article(title),
    targets: channels.map((channel) => ({ id: draftIdFor(id, channel.id), channel, scheduledAt })),
  }
  // If the model fails, the headline and the link still make a post.
  for (const proposed of [undefined, { text: title, poster: title }]) {
    const outcome = await draftStory(
      run,
      knowledge,
      { ...order, proposed },
      { alongWith: remember },
    )
    if (outcome !== "unwritten") return true
  }
  return run.commit((batch) => {
    remember(batch)
    run.logActivity(
      batch,
      `unwritten ${id}`,
      translate((t) => t.writing.failed(title)),
    )
  })
}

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

  const entries = read.entries.slice(0, MOST_ENTRIES)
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
        2 * MOST_ENTRIES,
      ),
    }
  }
  for (const entry of [...fresh].reverse()) {
    if (await draftArticle(run, knowledge, remembered(), entry))
      fresh.splice(fresh.indexOf(entry), 1)
  }
  await save(remembered())
}

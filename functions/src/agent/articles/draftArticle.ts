import type { WriteBatch } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import { daysFrom, HOUR_MS, later } from "@domain/utils/days"
import type { FeedEntry } from "@functions/channels/feeds/parseFeed"
import { draftIdFor } from "@functions/drafts/createStory"
import { LONGEST_TITLE } from "@functions/drafts/text/words"
import { stableId } from "@functions/platform/hashing"
import { clip } from "@functions/platform/text"
import { TEXTS, translate } from "@functions/platform/texts"
import { firstFreeTime, usualTimes } from "../planning/freeTime"
import { readPlan } from "../planning/readPlan"
import { DRAFTED_DAYS, isQuietDay, NOTICE_MS, PLANNED_DAYS } from "../planning/slots"
import { hasTooManyWaiting } from "../planning/workload"
import type { AgentRun } from "../run/AgentRun"
import { readArticle } from "../website/readArticle"
import { draftStory } from "../writing/draftStory"
import type { Knowledge } from "../writing/knowledge"
import { type Articles, asSeen } from "./newEntries"

const MOST_A_DAY = 2
/** A post that is this far from all others has its day to itself. */
const OWN_DAY_MS = 12 * HOUR_MS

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
export async function draftArticle(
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

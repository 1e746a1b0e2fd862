import type { WriteBatch } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import { dayIn, daysFrom, HOUR_MS, later } from "@domain/utils/days"
import type { FeedEntry } from "@functions/channels/feeds/parseFeed"
import { findRelativeDays, nameRelativeDays } from "@functions/drafts/claims/relativeDays"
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
const LEAD_LENGTH = 500
/** How far a story would like to be from all other posts: on a day of its own, or else some hours. */
const DISTANCES_MS = [12 * HOUR_MS, 3 * HOUR_MS, HOUR_MS]

/** The next usual hour that keeps its distance, and never on a quiet day. */
async function timeForArticle(
  run: AgentRun,
  knowledge: Knowledge,
  channels: Channel[],
  { title, text }: FeedEntry,
): Promise<Date | undefined> {
  const { runtime, project, today } = run
  const items = await readPlan(run, 0, PLANNED_DAYS)
  const times = usualTimes(
    daysFrom(today, DRAFTED_DAYS).filter((day) => !isQuietDay(knowledge, day)),
    project.timeZone,
  ).filter((time) => time >= later(runtime.now(), NOTICE_MS))
  // What happens "tomorrow" or "on Friday" can't wait for a day of its own.
  const isPressing = findRelativeDays(`${title}\n${clip(text, LEAD_LENGTH)}`).length > 0
  return DISTANCES_MS.slice(isPressing ? 1 : 0)
    .map((distance) => firstFreeTime(times, items, channels, distance))
    .find(Boolean)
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
  const scheduledAt = (await timeForArticle(run, knowledge, channels, entry))?.toISOString()
  if (!scheduledAt || !(await run.isStillActive())) return false

  const publishedOn = dayIn(entry.publishedAt ?? runtime.now(), project.timeZone)
  const article = { ...((await readArticle(runtime, entry.url)) ?? entry), publishedOn }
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
  const headline = nameRelativeDays(title, publishedOn, project.language)
  for (const proposed of [undefined, { text: headline, poster: headline }]) {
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
      translate((t) => t.planning.articleFailed(title)),
    )
  })
}

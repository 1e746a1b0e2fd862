import { type Channel, CHANNEL_TYPES } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { type PlanItem, plannedFor } from "@domain/planItem"
import { daysFrom, instantAt, later } from "@domain/utils/days"
import { repairText } from "@functions/drafts/text/repairText"
import { LONGEST_TITLE } from "@functions/drafts/text/words"
import type { Runtime } from "@functions/platform/runtime"
import { clip } from "@functions/platform/text"
import { TEXTS } from "@functions/platform/texts"
import { readHistory } from "../learning/history"
import { NOTICE_MS } from "../planning/slots"
import { newsQuestion } from "../prompts/news"
import { targetLength, voiceOf } from "../prompts/voice"
import { AgentRun } from "../run/AgentRun"
import { askWithRetry } from "../run/askWithRetry"
import { type CheckedText, checkText } from "../writing/checkText"
import { rulesFor } from "../writing/rulesFor"
import { storeDraft } from "../writing/storeDraft"

const NEWS_TIMES = ["09:00", "12:00", "15:00", "18:00", "20:00"]

export interface News {
  /** Of the draft. A second call with the same id returns the first one's draft. */
  id: string
  projectId: string
  /** They count as a source for the claims check. */
  ownerWords: string
  title: string
  /** A text that the model has proposed already. If it passes the checks, no call is made. */
  text?: string
  /** The day that the news is about, which the post must come before. */
  beforeDay?: string
}

type NewsOutcome =
  { draft: Draft } | { problem: "noProject" | "paused" | "noChannel" | "unwritable" }

/** Turns what the owner wants people to know into a waiting draft, however many others wait. */
export async function draftNews(runtime: Runtime, uid: string, news: News): Promise<NewsOutcome> {
  const { store } = runtime
  const earlier = await store.read(uid, "drafts", news.id)
  if (earlier) return { draft: earlier }

  const run = await AgentRun.open(runtime, uid, news.projectId)
  if (!run) return { problem: "noProject" }
  if (!run.project.active) return { problem: "paused" }
  const [channel] = [...run.channels].sort((a, b) => newsChannelScore(b) - newsChannelScore(a))
  if (!channel) return { problem: "noChannel" }

  const written = await writeNews(run, news, channel)
  const stored = written && (await storeNews(run, news, channel, written))
  const draft = stored ?? (await store.read(uid, "drafts", news.id))
  return draft ? { draft } : { problem: "unwritable" }
}

/** News belongs on the business's own feed, best on one that publishes by itself. */
function newsChannelScore({ audience, state, type }: Channel): number {
  return (
    4 * Number(audience === "social") +
    2 * Number(state === "connected") +
    Number(!CHANNEL_TYPES[type].postedByHand)
  )
}

async function writeNews(
  run: AgentRun,
  { id, ownerWords, text }: News,
  { lengthRule }: Channel,
): Promise<CheckedText | undefined> {
  const { project } = run
  const { preferences } = await readHistory(run)
  const rules = rulesFor(project, preferences, { id, lengthRule }, [ownerWords])
  const question = newsQuestion({
    ...voiceOf(project, preferences, project.language),
    maxCharacters: targetLength("post", lengthRule, preferences),
    news: ownerWords,
  })
  const firstAnswer = text ? { text } : undefined
  return askWithRetry(run, question, (answer) => checkText(answer.text, rules), { firstAnswer })
}

/** The next good time of day; or at once, if that would be too late. */
function dueTime({ runtime, project, today }: AgentRun, beforeDay?: string): Date {
  const now = runtime.now()
  const times = daysFrom(today, 2)
    .filter((day) => !beforeDay || day < beforeDay)
    .flatMap((day) => NEWS_TIMES.map((time) => instantAt(day, time, project.timeZone)))
  return times.find((time) => time >= later(now, NOTICE_MS)) ?? now
}

function storeNews(
  run: AgentRun,
  news: News,
  channel: Channel,
  written: CheckedText,
): Promise<Draft | undefined> {
  const { runtime, uid, project } = run
  const { id } = news
  const at = dueTime(run, news.beforeDay).toISOString()
  const title = clip(repairText(news.title) || news.ownerWords, LONGEST_TITLE)
  const words = clip(news.ownerWords, 200)
  const reason = TEXTS[project.language].chat.askedFor(words)
  const item: PlanItem = {
    id,
    projectId: project.id,
    ...plannedFor(at, project.timeZone),
    channel: channel.name,
    channelId: channel.id,
    title,
    reason,
    status: "waiting",
    draftId: id,
    draftStatus: "waiting",
  }
  const content = { ...written, id, planItemId: id, channel, title, reason, scheduledAt: at }
  return storeDraft(run, content, (batch) =>
    batch.set(runtime.store.doc(uid, "planItems", id), item),
  )
}

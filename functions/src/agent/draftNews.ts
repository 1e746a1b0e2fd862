import type { Channel } from "@domain/channel"
import { daysFrom, instantAt, later } from "@domain/days"
import type { Draft } from "@domain/draft"
import { plannedFor, type PlanItem } from "@domain/planItem"
import type { Runtime } from "../runtime/runtime"
import { clip } from "../runtime/text"
import { askTwice } from "./askTwice"
import { Assignment } from "./assignment"
import { readHistory } from "./history"
import { NOTICE_MS } from "./planning/slots"
import { newsQuestion } from "./prompts/news"
import { targetLength, voiceOf } from "./prompts/voice"
import { checkText, type CheckedText } from "./writing/checkText"
import { repairText } from "./writing/repairText"
import { rulesFor } from "./writing/rulesFor"
import { storeDraft } from "./writing/storeDraft"
import { LONGEST_TITLE } from "./writing/words"

const NEWS_TIMES = ["09:00", "12:00", "15:00", "18:00", "20:00"]

export interface News {
  /** Of the draft. A second call with the same id answers with the first one's draft. */
  id: string
  projectId: string
  /** They vouch for what they state. */
  ownerWords: string
  title: string
  /** A text that the model has proposed already. If it is sound, no call is made. */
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

  const assignment = await Assignment.open(runtime, uid, news.projectId)
  if (!assignment) return { problem: "noProject" }
  if (!assignment.project.active) return { problem: "paused" }
  const [channel] = [...assignment.channels].sort((a, b) => fitness(b) - fitness(a))
  if (!channel) return { problem: "noChannel" }

  const written = await writeNews(assignment, news, channel)
  const stored = written && (await storeNews(assignment, news, channel, written))
  const draft = stored ?? (await store.read(uid, "drafts", news.id))
  return draft ? { draft } : { problem: "unwritable" }
}

/** News belongs on the business's own feed, best on one that publishes by itself. */
function fitness({ audience, state, type }: Channel): number {
  return (
    4 * Number(audience === "social") +
    2 * Number(state === "connected") +
    Number(type !== "manual")
  )
}

async function writeNews(
  assignment: Assignment,
  { id, ownerWords, text }: News,
  { lengthRule }: Channel,
): Promise<CheckedText | undefined> {
  const { project } = assignment
  const { taste } = await readHistory(assignment)
  const rules = rulesFor(project, taste, { id, lengthRule }, [ownerWords])
  const question = newsQuestion({
    ...voiceOf(project, taste, project.language),
    maxCharacters: targetLength("post", lengthRule, taste),
    news: ownerWords,
  })
  const firstAnswer = text ? { text } : undefined
  return askTwice(assignment, question, (answer) => checkText(answer.text, rules), { firstAnswer })
}

/** The next good time of day; or at once, if that would be too late. */
function dueTime({ runtime, project, today }: Assignment, beforeDay?: string): Date {
  const now = runtime.now()
  const times = daysFrom(today, 2)
    .filter((day) => !beforeDay || day < beforeDay)
    .flatMap((day) => NEWS_TIMES.map((time) => instantAt(day, time, project.timeZone)))
  return times.find((time) => time >= later(now, NOTICE_MS)) ?? now
}

function storeNews(
  assignment: Assignment,
  news: News,
  channel: Channel,
  written: CheckedText,
): Promise<Draft | undefined> {
  const { runtime, uid, project } = assignment
  const { id } = news
  const at = dueTime(assignment, news.beforeDay).toISOString()
  const title = clip(repairText(news.title) || news.ownerWords, LONGEST_TITLE)
  const words = clip(news.ownerWords, 200)
  const reason = { de: `Du hast darum gebeten: „${words}“`, en: `You asked for it: “${words}”` }[
    project.language
  ]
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
  return storeDraft(assignment, content, (batch) =>
    batch.set(runtime.store.doc(uid, "planItems", id), item),
  )
}

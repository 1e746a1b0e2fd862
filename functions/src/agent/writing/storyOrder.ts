import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"
import type { Attachments } from "@domain/picture"
import type { PlanItem } from "@domain/planItem"
import type { Project } from "@domain/project"
import { storyIdOf } from "@domain/story"
import { dayIn, daysFrom, shiftDay } from "@domain/utils/days"
import { type Language, LANGUAGES } from "@domain/values"
import { nameRelativeDays } from "@functions/drafts/claims/relativeDays"
import { outgoingDay } from "@functions/drafts/flags/findFlags"
import { spokenDay } from "@functions/drafts/text/dayNames"
import { clip } from "@functions/platform/text"
import { TEXTS } from "@functions/platform/texts"
import type { PostAnswer } from "../prompts/post"
import type { Article } from "../website/readArticle"

/** One channel of a story. */
export interface StoryTarget extends Pick<Draft, "id" | "scheduledAt" | "timeSetByOwner"> {
  channel: Channel
}

/** What a story is to say, and where and when it goes out. */
export interface StoryOrder extends Pick<Draft, "id" | "title" | "reason" | "topic" | "askedFor"> {
  targets: StoryTarget[]
  occasion?: string
  /** What the owner asked to be posted, and on which day they said it. */
  news?: { words: string; saidOn: string }
  /** What the news means, where it only answers a question of the agent's. */
  statement?: string
  /** The page of the owner's website that it leads to. */
  article?: Article
  /** Pictures that are chosen already. */
  attachments?: Attachments
  /** A text that exists already. If it passes the checks, the model isn't asked. */
  proposed?: Pick<PostAnswer, "text" | "poster">
}

/** The first day on which the story goes out. */
export function dayOfStory({ targets }: StoryOrder, project: Project, now: Date): string {
  return (
    targets.map((target) => outgoingDay(target, project, now)).sort()[0] ??
    dayIn(now, project.timeZone)
  )
}

/** The owner's news with each "tomorrow" named, so that it supports a post that names the day. */
export function namedNews(
  { news, statement = "" }: StoryOrder,
  { language }: Project,
): string | undefined {
  return news && `${statement}\n${nameRelativeDays(news.words, news.saidOn, language)}`.trim()
}

/** The owner's news as sources. Their "Monday" also supports the date of the coming Monday. */
export function newsSources(order: StoryOrder, project: Project): string[] {
  const named = namedNews(order, project)
  if (!order.news || !named) return []

  const dated = daysFrom(shiftDay(order.news.saidOn, 1), 7).reduce((text, day) => {
    const names = LANGUAGES.map((language) => spokenDay(day, language, { weekday: "long" }))
    const undated = new RegExp(
      String.raw`\b(?:${names.join("|")})\b(?!,? (?:the |de[mn] )?\d)`,
      "gi",
    )
    return text.replace(undated, spokenDay(day, project.language))
  }, named)
  return [...new Set([named, dated])]
}

/** The order for those of a planned story's items whose channel still exists. */
export function orderForItems(items: PlanItem[], channels: Channel[]): StoryOrder | undefined {
  const targets = channels.flatMap((channel) =>
    items
      .filter(({ channelId }) => channelId === channel.id)
      .map(({ id, at }) => ({ id, channel, scheduledAt: at })),
  )
  const [item] = items
  if (!item || targets.length === 0) return undefined
  const { title, topic, reason, occasion } = item
  return { id: storyIdOf(item), title, topic, reason, occasion, targets }
}

export function askedForReason(words: string, language: Language): string {
  return TEXTS[language].chat.askedFor(clip(words, 200))
}

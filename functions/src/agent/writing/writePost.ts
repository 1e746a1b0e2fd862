import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { LINK_TAG_PARAMETER } from "@domain/linkTag"
import type { PlanItem } from "@domain/planItem"
import { channelFields } from "@functions/drafts/createDraft"
import { proseOf } from "@functions/drafts/text/language"
import type { PictureLink } from "@functions/pictures/loadPictures"
import { clip } from "@functions/platform/text"
import type { History } from "../learning/history"
import { isRejected } from "../learning/signals"
import { kindsOfWish } from "../learning/wishes"
import { type PostBrief, postQuestion } from "../prompts/post"
import { targetLength, voiceOf } from "../prompts/voice"
import type { AgentRun } from "../run/AgentRun"
import { askWithRetry } from "../run/askWithRetry"
import { type CheckedText, checkText, type TextRules } from "./checkText"
import { rulesFor } from "./rulesFor"

/** A used picture is not offered again for this many posts. */
const PICTURE_COOLDOWN_POSTS = 10

const COMMUNITY_RULES: Partial<TextRules> = {
  isUnwantedHashtag: () => true,
  findFault: (text) =>
    new RegExp(`[?&]${LINK_TAG_PARAMETER}=`).test(text)
      ? "The text advertised the website. Only help the readers, with no link."
      : undefined,
}

type Examples = Pick<PostBrief, "editedByOwner" | "earlierWishes" | "rejectedPosts" | "recentPosts">

function examplesFrom(posts: Draft[], wishes: string[]): Examples {
  const excerpts = (drafts: Draft[], count: number, length: number): string[] =>
    drafts.slice(0, count).map(({ text }) => clip(proseOf(text), length))
  return {
    editedByOwner: excerpts(
      posts.filter(({ agentText }) => agentText),
      2,
      300,
    ),
    earlierWishes: wishes.filter((wish) => kindsOfWish(wish).length === 0).slice(0, 3),
    rejectedPosts: excerpts(posts.filter(isRejected), 2, 120),
    recentPosts: excerpts(posts, 8, 240),
  }
}

/** The text for a plan item, and the website's picture that fits it, if one does. */
export function writePost(
  run: AgentRun,
  { drafts, wishes, preferences }: History,
  { id, topic, title }: PlanItem,
  channel: Channel,
): Promise<(CheckedText & { pictures: PictureLink[] }) | undefined> {
  const { project, memory } = run
  const { kind, lengthRule } = channelFields(channel, {})
  const posts = drafts.filter((draft) => draft.kind !== "reply")
  const resting = posts.slice(0, PICTURE_COOLDOWN_POSTS).flatMap(({ mediaUrls }) => mediaUrls)
  const offered = kind === "post" ? memory.pictures.filter(({ url }) => !resting.includes(url)) : []
  const rules: TextRules = {
    ...rulesFor(project, preferences, { id, lengthRule }),
    ...(kind === "community" && COMMUNITY_RULES),
    earlierTexts: posts.flatMap(({ text, agentText }) => (agentText ? [text, agentText] : text)),
  }
  const question = postQuestion({
    ...voiceOf(project, preferences, project.language),
    readers: project.strategy?.audience,
    hashtags:
      project.strategy?.hashtags.filter((tag) => !rules.isUnwantedHashtag(tag.toLowerCase())) ?? [],
    ...examplesFrom(posts, wishes),
    pictures: offered.map(({ alt }, index) => ({ number: index + 1, shows: clip(alt, 80) })),
    channel: channel.name,
    place: channel.audience,
    maxCharacters: targetLength(kind, lengthRule, preferences),
    topic,
    title,
  })
  return askWithRetry(run, question, ({ text, picture }) => {
    const result = checkText(text, rules)
    if ("fault" in result) return result
    const pictures = offered.filter((_, index) => index + 1 === picture)
    return { accepted: { ...result.accepted, pictures } }
  })
}

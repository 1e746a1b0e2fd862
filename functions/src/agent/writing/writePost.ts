import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"
import type { PlanItem } from "@domain/planItem"
import { LINK_TAG_PARAMETER } from "@domain/linkTag"
import { channelFields } from "../../drafts/createDraft"
import type { PictureLink } from "../../drafts/pictures"
import { clip } from "../../runtime/text"
import { askTwice } from "../askTwice"
import type { Assignment } from "../assignment"
import type { History } from "../history"
import { isRejected } from "../learning/signals"
import { kindsOfWish } from "../learning/wishes"
import { postQuestion, type PostBrief } from "../prompts/post"
import { targetLength, voiceOf } from "../prompts/voice"
import { checkText, type CheckedText, type TextRules } from "./checkText"
import { proseOf } from "./language"
import { rulesFor } from "./rulesFor"

/** A picture rests for this many posts after it was used. */
const PICTURE_REST = 10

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
  assignment: Assignment,
  { drafts, wishes, taste }: History,
  { id, topic, title }: PlanItem,
  channel: Channel,
): Promise<(CheckedText & { pictures: PictureLink[] }) | undefined> {
  const { project, memory } = assignment
  const { kind, lengthRule } = channelFields(channel, {})
  const posts = drafts.filter((draft) => draft.kind !== "reply")
  const resting = posts.slice(0, PICTURE_REST).flatMap(({ mediaUrls }) => mediaUrls)
  const offered = kind === "post" ? memory.pictures.filter(({ url }) => !resting.includes(url)) : []
  const rules: TextRules = {
    ...rulesFor(project, taste, { id, lengthRule }),
    ...(kind === "community" && COMMUNITY_RULES),
    earlierTexts: posts.flatMap(({ text, agentText }) => (agentText ? [text, agentText] : text)),
  }
  const question = postQuestion({
    ...voiceOf(project, taste, project.language),
    readers: project.strategy?.audience,
    hashtags:
      project.strategy?.hashtags.filter((tag) => !rules.isUnwantedHashtag(tag.toLowerCase())) ?? [],
    ...examplesFrom(posts, wishes),
    pictures: offered.map(({ alt }, index) => ({ number: index + 1, shows: clip(alt, 80) })),
    channel: channel.name,
    place: channel.audience,
    maxCharacters: targetLength(kind, lengthRule, taste),
    topic,
    title,
  })
  return askTwice(assignment, question, ({ text, picture }) => {
    const verdict = checkText(text, rules)
    if ("fault" in verdict) return verdict
    const pictures = offered.filter((_, index) => index + 1 === picture)
    return { accepted: { ...verdict.accepted, pictures } }
  })
}

import type { Draft } from "@domain/draft"
import { fitText, splitText } from "@domain/fitText"
import { PLAIN_LENGTH } from "@domain/lengthRule"
import { LINK_TAG_PARAMETER, withLinkTag } from "@domain/linkTag"
import { namedDay } from "@functions/drafts/text/dayNames"
import { proseOf } from "@functions/drafts/text/language"
import { linkTagFor } from "@functions/platform/hashing"
import type { Question } from "@functions/platform/model/askModel"
import { clip } from "@functions/platform/text"
import type { History } from "../learning/history"
import { isRejected } from "../learning/signals"
import { kindsOfWish } from "../learning/wishes"
import { type PostAnswer, type PostBrief, postQuestion } from "../prompts/post"
import { targetLength } from "../prompts/voice"
import type { CheckResult } from "../run/askWithRetry"
import { checkText, type TextRules } from "./checkText"
import { type Knowledge, voiceOn } from "./knowledge"
import { dayOfStory, namedNews, type StoryOrder, type StoryTarget } from "./storyOrder"
import { textRulesOn } from "./textRules"

const LONGEST_ARTICLE = 2500
const ADVERTISES = new RegExp(`[?&]${LINK_TAG_PARAMETER}=`)

/** A question for the model, and the judgement of its answer. */
export interface ModelRequest<Answer, Result> {
  question: Question<Answer>
  check: (answer: Answer) => CheckResult<Result>
}

export interface StoryMaterial extends History {
  /** What each picture on offer shows. */
  pictures: string[]
  now: Date
}

function examplesFrom(
  posts: Draft[],
  wishes: string[],
): Pick<PostBrief, "editedByOwner" | "earlierWishes" | "rejectedPosts" | "recentPosts"> {
  const excerpts = (drafts: Draft[], count: number, length: number): string[] =>
    [...new Set(drafts.map(({ text }) => clip(proseOf(text), length)))].slice(0, count)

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

/** The story's text as one channel gets it. */
export function textFor(text: string, { id, channel }: StoryTarget): string {
  const parts = splitText(withLinkTag(text, linkTagFor(id)))
  return fitText(channel.audience === "community" ? { ...parts, hashtags: [] } : parts, channel)
}

/** An article's story leads to the article, whichever link the model has put below it. */
function withLinkTo(url: string, text: string): string {
  const { body, hashtags } = splitText(text)
  return [body, body.includes(url) ? "" : url, hashtags.join(" ")].filter(Boolean).join("\n\n")
}

/** The one call that writes a story for all its channels. */
export function storyRequest(
  knowledge: Knowledge,
  order: StoryOrder,
  { drafts, wishes, texts = [], pictures, now }: StoryMaterial,
): ModelRequest<PostAnswer, PostAnswer> {
  const { project, preferences } = knowledge
  const { id, title, topic, occasion, article, targets } = order
  const day = dayOfStory(order, project, now)
  const news = namedNews(order, project)
  const isAdvice =
    !news && !article && targets.every(({ channel }) => channel.audience === "community")
  const posts = drafts.filter((draft) => draft.kind !== "reply")
  const byLimit = targets.map(({ channel }) => channel.lengthRule).sort((a, b) => a.limit - b.limit)

  // A text that is too long for only some channels is kept, and shortened for those.
  const usual = textRulesOn(
    knowledge,
    day,
    { id, lengthRule: byLimit.at(-1) ?? PLAIN_LENGTH },
    news ? [news] : [],
  )
  const relativeTo = order.news?.saidOn ?? article?.publishedOn
  const rules: TextRules = {
    ...usual,
    days: relativeTo ? { relativeTo, goesOutOn: day } : undefined,
    earlierTexts:
      news || order.proposed
        ? []
        : [
            ...new Set([
              ...texts,
              ...posts.flatMap(({ text, agentText = text }) => [text, agentText]),
            ]),
          ],
    isUnwantedHashtag: (hashtag) => isAdvice || usual.isUnwantedHashtag(hashtag),
    findFault: (text) =>
      isAdvice && ADVERTISES.test(text)
        ? "The text advertised the website. Only help the readers, with no link."
        : usual.findFault?.(text),
  }
  const question = postQuestion({
    ...voiceOn(knowledge, day, [title, topic, news].join(" ")),
    readers: project.strategy?.audience,
    hashtags:
      project.strategy?.hashtags.filter((tag) => !rules.isUnwantedHashtag(tag.toLowerCase())) ?? [],
    ...examplesFrom(posts, wishes),
    pictures: pictures.map((shows, index) => ({ number: index + 1, shows: clip(shows, 80) })),
    place: isAdvice ? "community" : "social",
    maxCharacters: targetLength(
      isAdvice ? "community" : "post",
      byLimit[0] ?? PLAIN_LENGTH,
      preferences,
    ),
    topic,
    title,
    occasion,
    article: article && (article.text || article.title).slice(0, LONGEST_ARTICLE).toWellFormed(),
    articleDay: article?.publishedOn && namedDay(article.publishedOn),
    news,
  })

  function check(answer: PostAnswer): CheckResult<PostAnswer> {
    const result = checkText(article ? withLinkTo(article.url, answer.text) : answer.text, rules)
    return "fault" in result ? result : { accepted: { ...answer, text: result.accepted.text } }
  }
  return { question, check }
}

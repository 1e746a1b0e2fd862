import type { Draft } from "@domain/draft"
import { isUndecided } from "@domain/draftStates"
import { storyIdOf } from "@domain/story"
import type { Task } from "@domain/task"
import { dayIn, HOUR_MS, later } from "@domain/utils/days"
import { nameRelativeDays } from "@functions/drafts/claims/relativeDays"
import { draftIdFor } from "@functions/drafts/createStory"
import { proseOf } from "@functions/drafts/text/language"
import { sameWords } from "@functions/drafts/text/words"
import { stableId } from "@functions/platform/hashing"
import { TEXTS } from "@functions/platform/texts"
import { recentDrafts } from "../learning/history"
import { closedHolidayStatement } from "../planning/weeklyQuestion"
import type { AgentRun } from "../run/AgentRun"
import { draftStory } from "../writing/draftStory"
import { readKnowledge } from "../writing/readKnowledge"
import { askedForReason } from "../writing/storyOrder"
import { describedBy } from "../writing/storyPictures"
import { storyCards } from "./cards"
import { MOST_STORIES } from "./chatPrompt"
import type { CheckedAnswer } from "./checkAnswer"
import type { StoryWish } from "./checkStories"
import type { Outcome } from "./outcome"
import type { OwnerMessage } from "./thread"
import { timeForStory } from "./timeForStory"

/** Enough for the six stories of one message on four channels. */
const RECENT_DRAFTS = 24

function storyIdsOf(messageId: string): string[] {
  return Array.from({ length: MOST_STORIES }, (_, index) =>
    stableId("news", messageId, String(index)),
  )
}

/** The drafts that already tell this news on its channels, at the time asked for. */
function repeatsOf(
  { text, channels, when }: StoryWish,
  words: string,
  recent: Draft[],
  run: AgentRun,
): Draft[] {
  const isSameTime = ({ scheduledAt = "", onApproval = false }: Draft): boolean => {
    if (when.kind === "at") return scheduledAt === when.at.toISOString()
    if (when.kind === "on") return dayIn(scheduledAt, run.project.timeZone) === when.day
    return when.kind === "soon" || onApproval
  }
  return recent.filter(
    (draft) =>
      (isUndecided(draft.status) ||
        draft.status === "approved" ||
        later(draft.postedAt ?? new Date(0), HOUR_MS) > run.startedAt) &&
      channels.some(({ id }) => id === draft.channelId) &&
      isSameTime(draft) &&
      (sameWords(proseOf(draft.text), proseOf(text)) ||
        draft.sources.some((source) => words && sameWords(source, words))),
  )
}

/** Makes waiting drafts of the stories that the owner asked for, however many others wait. */
export async function draftStories(
  run: AgentRun,
  message: OwnerMessage,
  { stories, words, attachments, continued }: CheckedAnswer,
  question?: Task,
): Promise<Pick<Outcome, "cards" | "problems">> {
  const { runtime, uid, project } = run
  const { problem } = TEXTS[message.locale].chat
  const [knowledge, recent] = await Promise.all([
    readKnowledge(run),
    recentDrafts(run, RECENT_DRAFTS),
  ])
  const news = { words, saidOn: dayIn(message.sentAt, message.timeZone) }
  const ids = storyIdsOf(message.id)
  // With a new photo, the same words are a new post.
  const before =
    attachments.media.length > 0 ? [] : recent.filter((draft) => !ids.includes(storyIdOf(draft)))
  const shown: Draft[] = []
  const problems: string[] = []

  for (const [index, wish] of stories.entries()) {
    const id = ids[index] ?? ""
    const earlierTry = await runtime.store.list(uid, "story", { id })
    const repeats = [
      ...repeatsOf(wish, nameRelativeDays(words, news.saidOn, project.language), before, run),
      ...repeatsOf(wish, "", shown, run),
    ]
    const channels = wish.channels.filter(
      (channel) => !repeats.some(({ channelId }) => channelId === channel.id),
    )
    shown.push(...earlierTry, ...repeats)
    if (repeats.some((draft) => before.includes(draft))) problems.push(problem.repeated)
    if (earlierTry.length > 0 || channels.length === 0) continue

    const time = {
      scheduledAt: (await timeForStory(run, wish))?.toISOString(),
      timeSetByOwner: wish.when.kind !== "soon",
    }
    const drafts = await draftStory(run, knowledge, {
      id,
      title: wish.title,
      reason: askedForReason(words || wish.title, project.language),
      askedFor: true,
      news,
      statement: closedHolidayStatement(knowledge, question),
      attachments: describedBy(words, attachments),
      proposed: { text: wish.text, poster: wish.title },
      targets: channels.map((channel) => ({ id: draftIdFor(id, channel.id), channel, ...time })),
    })
    if (Array.isArray(drafts)) shown.push(...drafts)
    else problems.push(problem.unwritten(wish.title))
  }

  // The agent drops and moves nothing, so "only on Friday" leaves the first story as it is.
  const continuedIds = continued.flatMap(storyIdsOf)
  const leftOver = recent.filter(
    (draft) =>
      continuedIds.includes(storyIdOf(draft)) &&
      isUndecided(draft.status) &&
      !shown.includes(draft),
  )
  if (shown.length === 0 || leftOver.length === 0) return { cards: storyCards(shown), problems }
  return {
    cards: storyCards([...shown, ...leftOver]),
    problems: [...problems, problem.earlierWaits],
  }
}

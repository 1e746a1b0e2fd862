import type { Draft } from "@domain/draft"
import type { Task } from "@domain/task"
import { stableId } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import { readHistory } from "../learning/history"
import { draftPlannedStory } from "../planning/draftDueItems"
import { requestReply } from "../replies/requestReply"
import { AgentRun } from "../run/AgentRun"
import { readKnowledge } from "../writing/readKnowledge"
import { describedBy } from "../writing/storyPictures"
import { draftCard, storyCards } from "./cards"
import type { CheckedAnswer } from "./checkAnswer"
import { draftStories } from "./draftStories"
import type { Outcome } from "./outcome"
import { offerChatNotes, storeChatNotes } from "./storeChatNotes"
import type { OwnerMessage } from "./thread"

/** A photo that the agent asked for goes into the planned story that it was for. */
async function draftWithAskedPhoto(
  run: AgentRun,
  { words, attachments }: CheckedAnswer,
  question?: Task,
): Promise<Draft[]> {
  if (!question?.question || !question.targetId || attachments.media.length === 0) return []
  const item = await run.runtime.store.read(run.uid, "planItems", question.targetId)
  if (item?.projectId !== run.project.id) return []

  return draftPlannedStory(run, await readKnowledge(run), item, await readHistory(run), {
    askedFor: true,
    news: words ? { words, saidOn: run.today } : undefined,
    attachments: describedBy(words || item.title, attachments),
  })
}

/** Stores the notes, and then the drafts, which must already follow them. Safe to repeat. */
export async function applyAnswer(
  runtime: Runtime,
  uid: string,
  message: OwnerMessage,
  checked: CheckedAnswer,
  question?: Task,
): Promise<Outcome> {
  const { project, notes, stories, reply, attachments } = checked
  const outcome: Outcome = { cards: [], noted: [], problems: checked.problems }
  const add = (part: Partial<Outcome>): Outcome =>
    Object.assign(outcome, part, { problems: [...outcome.problems, ...(part.problems ?? [])] })
  if (!project) return outcome

  if (notes.length > 0) {
    add(
      checked.isPlainlyOwners
        ? await storeChatNotes(runtime, uid, message, project.id, notes, question)
        : offerChatNotes(message, project.id, notes),
    )
  }
  if (reply) {
    const draft = await requestReply(runtime, uid, {
      ...reply,
      id: stableId("reply", message.id),
      project,
    })
    return add({ cards: [draftCard(draft)] })
  }

  const run =
    stories.length + attachments.media.length > 0 && (await AgentRun.open(runtime, uid, project.id))
  if (!run) return outcome
  const made = await draftWithAskedPhoto(run, checked, question)
  return add(
    made.length > 0 || stories.length === 0
      ? { cards: storyCards(made) }
      : await draftStories(run, message, checked, question),
  )
}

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
import { draftStories } from "./draftStories"
import type { Outcome } from "./outcome"
import { takeNotes } from "./takeNotes"
import type { OwnerMessage } from "./thread"
import type { Understood } from "./understandAnswer"

/** A photo that the agent asked for goes into the planned story that it was for. */
async function draftWithAskedPhoto(
  run: AgentRun,
  { words, attachments }: Understood,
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
export async function carryOut(
  runtime: Runtime,
  uid: string,
  message: OwnerMessage,
  understood: Understood,
  question?: Task,
): Promise<Outcome> {
  const { project, notes, stories, reply, attachments } = understood
  const outcome: Outcome = { cards: [], noted: [], problems: understood.problems }
  const add = (part: Partial<Outcome>): Outcome =>
    Object.assign(outcome, part, { problems: [...outcome.problems, ...(part.problems ?? [])] })
  if (!project) return outcome

  if (notes.length > 0) add(await takeNotes(runtime, uid, message, project.id, notes))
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
  const made = await draftWithAskedPhoto(run, understood, question)
  return add(
    made.length > 0 || stories.length === 0
      ? { cards: storyCards(made) }
      : await draftStories(run, message, understood),
  )
}

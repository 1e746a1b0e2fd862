import type { WriteBatch } from "firebase-admin/firestore"
import { dueTime } from "@domain/approval"
import type { Draft } from "@domain/draft"
import { storyIdOf } from "@domain/story"
import type { Runtime } from "@functions/platform/runtime"
import { currentAttachments } from "./attachments"
import { sourcePostOn } from "./channelFields"
import { addStory, composeStory, type StoryPart } from "./createStory"
import { readDraftContext } from "./draftContext"

/** Adds one more waiting draft to this one's story, at its time if that is still ahead. */
export async function addCopy(
  batch: WriteBatch,
  runtime: Runtime,
  uid: string,
  draft: Draft,
  part: StoryPart,
): Promise<void> {
  const [context, attachments] = await Promise.all([
    readDraftContext(runtime, uid, draft.projectId),
    currentAttachments(runtime, uid, draft),
  ])
  const { title, reason, topic, sources, timeSetByOwner, relativeTo } = draft
  const scheduledAt = dueTime(draft) > runtime.now() ? draft.scheduledAt : undefined
  // A reply to a post that is gone comes back as a post of its own.
  const isSourceGone = draft.failure?.reason === "sourceGone"
  const copy = composeStory(context, {
    id: storyIdOf(draft),
    title,
    topic,
    sources,
    attachments,
    askedFor: true,
    firstDraftedAt: draft.firstDraftedAt ?? draft.createdAt,
    ...(!isSourceGone && { reason, sourcePost: sourcePostOn(part.channel, draft) }),
    parts: [{ ...part, scheduledAt, timeSetByOwner, relativeTo }],
  })
  addStory(batch, context, copy)
}

/** The story's draft on a channel that is neither dropped nor replaced. It has at most one. */
export function currentDraftOn(story: Draft[], channelId: string): Draft | undefined {
  return story.find(
    (draft) => draft.channelId === channelId && draft.status !== "dropped" && !draft.redraftedAs,
  )
}

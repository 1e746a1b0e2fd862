import type { WriteBatch } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import { type Draft, draftSchema } from "@domain/draft"
import { withLinkTag } from "@domain/linkTag"
import type { Attachments } from "@domain/picture"
import { markPicturesUsed } from "@functions/pictures/attachPictures"
import { linkTagFor, stableId } from "@functions/platform/hashing"
import { channelFields } from "./channelFields"
import type { DraftContext } from "./draftContext"
import { findFlags, relativeToFor } from "./flags/findFlags"
import { setPlanItem } from "./mirrors/mirrorToPlan"
import { REVIEW_TASK } from "./mirrors/storyTaskKinds"
import { addStoryTask } from "./mirrors/storyTasks"
import { requestRecheck } from "./requestRecheck"

export interface StoryPart extends Pick<
  Draft,
  "text" | "timeSetByOwner" | "planItemId" | "linkTag" | "relativeTo"
> {
  /** `draftIdFor` unless given. */
  id?: string
  channel: Channel
  /** Without one, it goes out on approval. */
  scheduledAt?: Date | string
}

export interface NewStory extends Pick<
  Draft,
  "id" | "title" | "reason" | "topic" | "sourcePost" | "askedFor" | "writing" | "firstDraftedAt"
> {
  /** One for each channel. */
  parts: StoryPart[]
  sources?: string[]
  attachments?: Attachments
  /** The owner typed the text: it stays as it is, and needs no other source. */
  ownWords?: boolean
}

export function draftIdFor(storyId: string, channelId: string): string {
  return stableId(storyId, channelId)
}

/** A story's drafts with their flags, not yet stored. Each tagged link gets its own draft's tag. */
export function composeStory(context: DraftContext, story: NewStory): Draft[] {
  const { project } = context
  const { id: storyId, parts, attachments, ownWords, sources = [], ...shared } = story
  const now = context.runtime.now()
  return parts.map(({ channel, scheduledAt, ...part }) => {
    const { id = draftIdFor(storyId, channel.id), linkTag = linkTagFor(id) } = part
    const draft = draftSchema.parse({
      ...shared,
      ...attachments,
      ...part,
      ...channelFields(channel, shared),
      id,
      storyId,
      linkTag,
      projectId: project.id,
      planItemId: part.planItemId ?? (shared.sourcePost ? undefined : id),
      status: shared.writing ? "rewriting" : "waiting",
      revision: 1,
      text: ownWords ? part.text : withLinkTag(part.text, linkTag),
      sources: ownWords ? [...sources, part.text] : sources,
      scheduledAt: new Date(scheduledAt ?? now).toISOString(),
      onApproval: scheduledAt ? undefined : true,
      createdAt: now.toISOString(),
      updatedAt: now.toISOString(),
    })
    const dated = { ...draft, relativeTo: relativeToFor(draft, draft, project, now) }
    return { ...dated, flags: draft.writing ? [] : findFlags(dated, context, now) }
  })
}

/**
 * Adds a story's drafts, their plan items and one review task. The whole batch fails if a draft
 * exists already, or if a channel or a picture is gone.
 */
export function addStory(batch: WriteBatch, context: DraftContext, drafts: Draft[]): void {
  const { runtime, uid, project } = context
  const { store } = runtime
  for (const draft of drafts) {
    batch.create(store.doc(uid, "drafts", draft.id), draft)
    batch.update(store.doc(uid, "channels", draft.channelId), { id: draft.channelId })
    setPlanItem(batch, store, uid, project, draft)
  }
  const pictureIds = drafts.flatMap(({ media }) =>
    media.flatMap(({ pictureId }) => pictureId ?? []),
  )
  markPicturesUsed(batch, runtime, uid, pictureIds)
  addStoryTask(batch, context, REVIEW_TASK, drafts)
  if (drafts.some(({ relativeTo }) => relativeTo)) requestRecheck(batch, runtime, uid, project.id)
}

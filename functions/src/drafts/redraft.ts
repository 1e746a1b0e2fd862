import { FieldValue } from "firebase-admin/firestore"
import { dueTime } from "@domain/approval"
import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { Refusal } from "@domain/refusal"
import { storyIdOf } from "@domain/story"
import { stableId } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import type { Store } from "@functions/platform/store/store"
import { currentAttachments } from "./attachments"
import { sourcePostOn } from "./channelFields"
import { addStory, composeStory, type NewStory, type StoryPart } from "./createStory"
import { readDraftContext } from "./draftContext"
import type { Change } from "./moveDraft"

/** A draft has one successor, however often it is asked for. */
export function successorId(draftId: string): string {
  return stableId(draftId, "again")
}

/** Adds a waiting copy of a draft that won't go out, and marks that one as replaced. */
export function redraft(runtime: Runtime, uid: string): Change {
  return async (draft, batch) => {
    const [context, channel, attachments] = await Promise.all([
      readDraftContext(runtime, uid, draft.projectId),
      channelFor(runtime.store, uid, draft),
      currentAttachments(runtime, uid, draft),
    ])
    const id = successorId(draft.id)
    const { text, planItemId, linkTag } = draft
    const story = storyLike(draft, { id, channel, text, planItemId, linkTag }, runtime.now())
    addStory(
      batch,
      context,
      composeStory(context, { ...story, ...replyContextOf(draft, channel), attachments }),
    )
    // The tag moves with the text, so that a visit is credited to one draft only.
    return { redraftedAs: id, linkTag: FieldValue.delete(), dismissed: true }
  }
}

/** One more draft for this one's story, at its time if that is still ahead. */
export function storyLike(draft: Draft, part: StoryPart, now: Date): NewStory {
  const { title, reason, topic, sources, timeSetByOwner, relativeTo } = draft
  const scheduledAt = dueTime(draft) > now ? draft.scheduledAt : undefined
  const parts = [{ ...part, scheduledAt, timeSetByOwner, relativeTo }]
  return { id: storyIdOf(draft), title, reason, topic, sources, askedFor: true, parts }
}

/** The draft's own channel or, if that was removed, the project's most similar one. */
async function channelFor(store: Store, uid: string, draft: Draft): Promise<Channel> {
  const channels = await store.list(uid, "channels", { scope: draft.projectId })
  const sameType = channels.filter(({ type }) => type === draft.channelType)
  const channel =
    channels.find(({ id }) => id === draft.channelId) ??
    sameType.find(({ place }) => place === draft.place) ??
    sameType[0] ??
    channels[0]
  if (channel) return channel
  throw new Refusal("The project has no channel", { reason: "notFound", field: "channelId" })
}

/** A reply to a post that is gone comes back as a post of its own. */
function replyContextOf(draft: Draft, channel: Channel): Pick<Draft, "sourcePost" | "reason"> {
  if (draft.failure?.reason === "sourceGone") return { reason: undefined }
  return { reason: draft.reason, sourcePost: sourcePostOn(channel, draft) }
}

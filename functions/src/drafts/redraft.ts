import { FieldValue } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { Refusal } from "@domain/refusal"
import { storyIdOf } from "@domain/story"
import { stableId } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import { addCopy, currentDraftOn } from "./copyDraft"
import { alreadyHandled } from "./draftRefusals"
import { completeDraftTasks } from "./mirrors/draftTasks"
import { type Change, type Reader, tryChangeDraft, withDraft } from "./moveDraft"

/** A draft has one successor, however often it is asked for. */
export function successorId(draftId: string): string {
  return stableId(draftId, "again")
}

/** Adds a waiting copy of a draft that won't go out, and marks that one as replaced. */
export function redraft(runtime: Runtime, uid: string): Change {
  const { store } = runtime
  return async (draft, batch) => {
    const [story, channels] = await Promise.all([
      store.list(uid, "story", { id: storyIdOf(draft) }),
      store.list(uid, "channels", { scope: draft.projectId }),
    ])
    const id = successorId(draft.id)
    const { text, planItemId, linkTag } = draft
    // A draft that was restored from a backup may have its successor already.
    if (!story.some((other) => other.id === id)) {
      const channel = channelFor(draft, story, channels)
      await addCopy(batch, runtime, uid, draft, { id, channel, text, planItemId, linkTag })
    }
    // The tag moves with the text, so that a visit is credited to one draft only.
    return { redraftedAs: id, linkTag: FieldValue.delete(), dismissed: true }
  }
}

/** Replaces a failed draft, and returns its successor's id. */
export async function redraftFailed(
  runtime: Runtime,
  reader: Reader,
  draftId: string,
): Promise<string> {
  const { uid } = reader
  const failed = await withDraft(runtime, reader, draftId, async (draft, read) => {
    if (draft.status !== "failed") throw alreadyHandled(draft)
    if (draft.redraftedAs) return draft
    return (await tryChangeDraft(runtime, read, redraft(runtime, uid))) && draft
  })
  await completeDraftTasks(runtime, uid, failed)
  return successorId(draftId)
}

/** The draft's own channel or, if that was removed, the most similar one that lacks its story. */
function channelFor(draft: Draft, story: Draft[], channels: Channel[]): Channel {
  const free = channels.filter(({ id }) => !currentDraftOn(story, id))
  const sameType = free.filter(({ type }) => type === draft.channelType)
  const channel =
    channels.find(({ id }) => id === draft.channelId) ??
    sameType.find(({ place }) => place === draft.place) ??
    sameType[0] ??
    free[0]
  if (channel) return channel
  throw new Refusal("No channel is left for this story", {
    reason: "notFound",
    field: "channelId",
    cause: "noChannelLeft",
  })
}

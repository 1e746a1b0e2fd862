import { FieldValue } from "firebase-admin/firestore"
import { dueTime } from "@domain/approval"
import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { Refusal } from "@domain/refusal"
import { addDraft, composeDraft, sourcePostOn } from "@functions/drafts/createDraft"
import { completeDraftTasks } from "@functions/drafts/mirrors/draftTasks"
import { alreadyHandled, readDraft } from "@functions/drafts/moveDraft"
import { pictureLinks } from "@functions/pictures/loadPictures"
import { stableId } from "@functions/platform/hashing"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { requireRow, type Store } from "@functions/platform/store/store"
import type { FailureReason } from "@functions/publishing/failures"
import type { Handler } from "./handler"

/** A failed draft has one successor, however often this is called. */
export const draftAgain: Handler<"draftAgain"> = async (runtime, owner, { draftId }) => {
  const { uid } = owner
  const { store, now } = runtime
  const failed = requireRow("drafts", await readDraft(runtime, owner, draftId))
  if (failed.status !== "failed") throw alreadyHandled(failed)

  const id = stableId(draftId, "again")
  if (!failed.redraftedAs) {
    const project = await store.require(uid, "projects", failed.projectId)
    const channel = await channelFor(store, uid, failed)
    const { title, text, flags, topic, planItemId, linkTag } = failed
    const draft = await composeDraft(runtime, {
      id,
      project,
      channel,
      title,
      text,
      flags,
      topic,
      planItemId,
      linkTag,
      ...replyContextOf(failed, channel),
      pictures: pictureLinks(failed),
      scheduledAt: dueTime({ ...failed, approvedAt: now().toISOString() }),
    })
    const batch = store.db.batch()
    addDraft(batch, runtime, uid, project, draft)
    // The tag moves with the text, so that a visit is credited to one draft only.
    batch.update(store.doc(uid, "drafts", draftId), {
      redraftedAs: id,
      linkTag: FieldValue.delete(),
    })
    await tryConditionalWrite(batch.commit())
  }
  await completeDraftTasks(runtime, uid, draftId)
  return { draftId: id }
}

/** The draft's own channel or, if that was removed, the project's most similar one. */
async function channelFor(store: Store, uid: string, failed: Draft): Promise<Channel> {
  const channels = await store.list(uid, "channels", { scope: failed.projectId })
  const channel =
    channels.find(({ id }) => id === failed.channelId) ??
    channels.find(({ type }) => type === failed.channelType) ??
    channels[0]
  if (channel) return channel
  throw new Refusal("The project has no channel", { reason: "notFound", field: "channelId" })
}

/** A reply to a post that is gone comes back as a post of its own. */
function replyContextOf(failed: Draft, channel: Channel): Pick<Draft, "sourcePost" | "reason"> {
  if (failed.failure?.reason === ("sourceGone" satisfies FailureReason)) return {}
  return { reason: failed.reason, sourcePost: sourcePostOn(channel, failed) }
}

import { linkTagFor } from "../hashing"
import { requestJob } from "../jobs/job"
import { migrateDocuments, type Migration } from "./migration"

/** Each open or failed draft becomes a story of its own, and each channel gets a tag for its profile link. */
export const addStories: Migration = async ({ store, now }, uid) => {
  const channels = store.collection(uid, "channels")
  await migrateDocuments(channels, ({ id, linkTag }) =>
    linkTag ? undefined : { linkTag: linkTagFor(id) },
  )

  const urls = new Map(
    (await channels.get()).docs.map((channel) => [channel.id, channel.get("url")]),
  )
  const drafts = store
    .collection(uid, "drafts")
    .where("status", "in", ["waiting", "rewriting", "approved", "failed"])
  // A post that was handed over had no job left, and now gets asked about after three days.
  const batch = store.db.batch()
  for (const draft of (await drafts.get()).docs) {
    if (draft.get("status") === "approved" && draft.get("handedOverAt")) {
      requestJob(batch, store, { uid, kind: "publish", targetId: draft.id }, now())
    }
  }
  await batch.commit()

  await migrateDocuments(drafts, (draft) => {
    if (draft.storyId) return undefined
    return {
      storyId: draft.id,
      channelUrl: urls.get(draft.channelId),
      ...(draft.status === "failed" && { dismissed: draft.redraftedAs !== undefined }),
      // Format 1 took a 503 for a delay, although the post may be out. It is looked for, not sent.
      ...(draft.status === "approved" &&
        draft.channelType !== "manual" && {
          sendingSince: draft.sendingSince ?? draft.delayedSince,
        }),
    }
  })
}

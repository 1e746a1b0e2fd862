import { CHANNEL_TYPES } from "@domain/channel"
import { Refusal } from "@domain/refusal"
import { moveDraft, readDraft } from "@functions/drafts/moveDraft"
import { jobRef } from "@functions/platform/jobs/job"
import { requireRow } from "@functions/platform/store/store"
import type { Handler } from "./handler"

/** The owner may also post ahead of the time, and is then no longer reminded. */
export const confirmPosted: Handler<"confirmPosted"> = async (runtime, owner, { draftId }) => {
  const { uid } = owner
  const { store, now } = runtime
  const { channelId, channelType } = requireRow("drafts", await readDraft(runtime, owner, draftId))
  if (!CHANNEL_TYPES[channelType].postedByHand) {
    throw new Refusal("Only a manual channel's post is confirmed by hand", {
      reason: "invalid",
      field: "draftId",
    })
  }
  const channel = await store.read(uid, "channels", channelId)
  await moveDraft(runtime, owner, draftId, "post", (_draft, batch) => {
    batch.delete(jobRef(store, { uid, kind: "publish", targetId: draftId }))
    return { postedAt: now().toISOString(), postUrl: channel?.url }
  })
  return {}
}

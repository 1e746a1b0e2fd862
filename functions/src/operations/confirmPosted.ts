import { FieldValue } from "firebase-admin/firestore"
import { CHANNEL_TYPES } from "@domain/channel"
import { Refusal } from "@domain/refusal"
import { isApprovedAccount } from "@functions/drafts/channelFields"
import { moveDraft } from "@functions/drafts/moveDraft"
import { jobRef } from "@functions/platform/jobs/job"
import type { Handler } from "./handler"

/** By hand, the owner may also post ahead of the time, and is then no longer reminded. */
export const confirmPosted: Handler<"confirmPosted"> = async (runtime, owner, { draftId }) => {
  const { uid } = owner
  const { store, now } = runtime
  await moveDraft(runtime, owner, draftId, "post", async (draft, batch) => {
    if (!CHANNEL_TYPES[draft.channelType].postedByHand && !draft.unconfirmedAt) {
      throw new Refusal("Only a post by hand or an unconfirmed one takes the owner's word", {
        reason: "invalid",
        field: "draftId",
      })
    }
    batch.delete(jobRef(store, { uid, kind: "publish", targetId: draftId }))
    const channel = await store.read(uid, "channels", draft.channelId)
    const postUrl = channel && isApprovedAccount(draft, channel) ? channel.url : draft.channelUrl
    return {
      postedAt: draft.sendingSince ?? now().toISOString(),
      postUrl,
      failure: FieldValue.delete(),
    }
  })
  return {}
}

import { FieldValue } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import { UNDECIDED } from "@domain/draftStates"
import type { Project } from "@domain/project"
import { draftsOn } from "@functions/drafts/channelDrafts"
import { alreadyHandled } from "@functions/drafts/draftRefusals"
import { type Change, tryMoveDraft } from "@functions/drafts/moveDraft"
import type { Runtime } from "@functions/platform/runtime"
import { Outcomes } from "./outcomes"

/**
 * For a channel that is being removed: drops the unapproved drafts and fails the approved ones.
 * One that is being sent or was handed over may be out, so it is left to its job or to the owner.
 */
export async function endOpenDrafts(
  runtime: Runtime,
  uid: string,
  project: Project,
  channel: Channel,
): Promise<void> {
  const failed = new Outcomes(runtime, uid, project).failed({ reason: "channelRemoved" })
  const shape = draftsOn(channel, [...UNDECIDED, "approved"])
  const drafts = await runtime.store.find(uid, "drafts", shape)
  const failUnlessOut: Change = (draft, batch) => {
    if (draft.sendingSince || draft.handedOverAt) throw alreadyHandled(draft)
    return failed(draft, batch)
  }
  await Promise.all(
    drafts.map(async ({ id }) => {
      await tryMoveDraft(runtime, { uid }, id, "endRewrite", () => ({
        writing: FieldValue.delete(),
      }))
      // Without its topic, the agent doesn't take this drop for the owner's dislike.
      await tryMoveDraft(runtime, { uid }, id, "drop", () => ({ topic: FieldValue.delete() }))
      await tryMoveDraft(runtime, { uid }, id, "fail", failUnlessOut)
    }),
  )
}

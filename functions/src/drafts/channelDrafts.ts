import { FieldValue, type Transaction } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import type { DraftStatus } from "@domain/draft"
import { UNDECIDED } from "@domain/draftStates"
import type { Project } from "@domain/project"
import type { QueryShape } from "@domain/query"
import type { Runtime } from "../runtime/runtime"
import { rowOf } from "../runtime/store"
import { channelFields, sourcePostOn } from "./createDraft"
import { moveDraftIfAble, refuseOnceSending } from "./moveDraft"
import { Outcomes } from "./outcomes"

function draftsOn({ id }: Channel, statuses: DraftStatus[]): QueryShape {
  return {
    filters: [
      ["channelId", "==", id],
      ["status", "in", statuses],
    ],
  }
}

/** They follow the channel. Under another account they are a new revision, to be read again. */
export async function updateUnapprovedDrafts(
  transaction: Transaction,
  { store, now }: Runtime,
  uid: string,
  channel: Channel,
): Promise<void> {
  const shape = draftsOn(channel, UNDECIDED)
  const { docs } = await transaction.get(store.query(store.collection(uid, "drafts"), shape))
  for (const stored of docs) {
    const draft = rowOf("drafts", stored)
    if (!draft) continue
    transaction.update(stored.ref, {
      ...channelFields(channel, draft),
      sourcePost: sourcePostOn(channel, draft),
      revision: draft.revision + (draft.channelAccount === channel.account ? 0 : 1),
      updatedAt: now().toISOString(),
    })
  }
}

/**
 * For a channel that is being removed: drops the unapproved drafts and fails the approved ones.
 * One that is being sent is left to its job, which alone can tell whether it went out.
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
  await Promise.all(
    drafts.map(async ({ id }) => {
      await moveDraftIfAble(runtime, { uid }, id, "endRewrite")
      // Without its topic, the agent doesn't take this drop for the owner's dislike.
      await moveDraftIfAble(runtime, { uid }, id, "drop", () => ({ topic: FieldValue.delete() }))
      await moveDraftIfAble(runtime, { uid }, id, "fail", (draft, batch) => {
        refuseOnceSending(draft)
        return failed(draft, batch)
      })
    }),
  )
}

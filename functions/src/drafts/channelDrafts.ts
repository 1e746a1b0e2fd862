import type { Transaction } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import type { DraftStatus } from "@domain/draft"
import { UNDECIDED } from "@domain/draftStates"
import type { QueryShape } from "@domain/utils/query"
import type { Runtime } from "@functions/platform/runtime"
import { rowOf } from "@functions/platform/store/store"
import { channelFields, sourcePostOn } from "./createDraft"

export function draftsOn({ id }: Channel, statuses: DraftStatus[]): QueryShape {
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

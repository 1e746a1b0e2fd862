import type { Transaction } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import type { DraftStatus } from "@domain/draft"
import { UNDECIDED } from "@domain/draftStates"
import type { QueryShape } from "@domain/utils/query"
import { rowOf } from "@functions/platform/store/store"
import type { DraftContext } from "./draftContext"
import { reviseContent } from "./reviseContent"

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
  context: DraftContext,
  channel: Channel,
): Promise<void> {
  const {
    uid,
    runtime: { store, now },
  } = context
  const shape = draftsOn(channel, UNDECIDED)
  const { docs } = await transaction.get(store.query(store.collection(uid, "drafts"), shape))
  for (const stored of docs) {
    const draft = rowOf("drafts", stored)
    if (!draft) continue
    transaction.update(stored.ref, {
      ...reviseContent(transaction, context, draft, { channel }),
      updatedAt: now().toISOString(),
    })
  }
}

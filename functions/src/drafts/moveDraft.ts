import type { DocumentSnapshot, FieldValue, WriteBatch } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import { type DraftMove, statusAfter } from "@domain/draftStates"
import type { Runtime } from "@functions/platform/runtime"
import { retryOnConflict, tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { requireRow } from "@functions/platform/store/store"
import { alreadyHandled } from "./draftRefusals"

export type DraftChanges = { [Field in Exclude<keyof Draft, "status">]?: Draft[Field] | FieldValue }

/** Says what changes in the draft. It may add writes that must land with it, or throw a Refusal. */
export type Change = (draft: Draft, batch: WriteBatch) => DraftChanges | Promise<DraftChanges>

/** A change, and the move that goes with it. */
export type DraftStep = [change: Change, move?: DraftMove]

/** Adds a draft's change, and with `move` its new status. The batch fails if it was written since it was read. */
export async function addDraftChange(
  batch: WriteBatch,
  { now }: Runtime,
  read: DocumentSnapshot,
  change: Change,
  move?: DraftMove,
): Promise<void> {
  const draft = requireRow("drafts", read)
  const status = move ? statusAfter(draft.status, move) : draft.status
  if (!status) throw alreadyHandled(draft)
  const changes = { ...(await change(draft, batch)), status, updatedAt: now().toISOString() }
  batch.update(read.ref, changes, { lastUpdateTime: read.updateTime })
}

/** False if the draft was written since it was read, or another condition of the change failed. */
export async function tryChangeDraft(
  runtime: Runtime,
  read: DocumentSnapshot,
  change: Change,
  move?: DraftMove,
): Promise<boolean> {
  const batch = runtime.store.db.batch()
  await addDraftChange(batch, runtime, read, change, move)
  return tryConditionalWrite(batch.commit())
}

/** An operation's owner, or just the user id where the server moves a draft itself. */
export interface Reader {
  uid: string
  namedDraft?: DocumentSnapshot
}

/**
 * Reads a draft for an attempt at a conditional write, and again for as long as that returns false.
 * The first read is saved where the draft came along with the owner's account.
 */
export function withDraft<Result>(
  { store }: Runtime,
  { uid, namedDraft }: Reader,
  draftId: string,
  attempt: (draft: Draft, read: DocumentSnapshot) => Promise<Result | false>,
): Promise<Result> {
  return retryOnConflict(async (isFirst) => {
    const isRead = isFirst && namedDraft?.id === draftId
    const read = isRead ? namedDraft : await store.doc(uid, "drafts", draftId).get()
    return attempt(requireRow("drafts", read), read)
  })
}

/** One read and one write. Whoever loses a race reads again, and is told what became of the draft. */
export async function moveDraft(
  runtime: Runtime,
  reader: Reader,
  draftId: string,
  move: DraftMove,
  change: Change = () => ({}),
): Promise<void> {
  await withDraft(runtime, reader, draftId, (_, read) =>
    tryChangeDraft(runtime, read, change, move),
  )
}

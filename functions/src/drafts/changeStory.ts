import type { WriteBatch } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import type { DraftMove } from "@domain/draftStates"
import type { SeenRevision } from "@domain/operations/drafts"
import { storyIdOf } from "@domain/story"
import type { Runtime } from "@functions/platform/runtime"
import { retryOnConflict, tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { requireRow, rowOf } from "@functions/platform/store/store"
import { type DraftContext, readDraftContext } from "./draftContext"
import { requireRevision } from "./draftRefusals"
import { addDraftChange, alreadyHandled, type Change, readDraft, type Reader } from "./moveDraft"

interface SeenStory extends SeenRevision {
  siblings?: SeenRevision[]
}

/** The draft that the owner acted on, and those of its siblings that are still as they saw them. */
export interface WaitingStory {
  context: DraftContext
  named: Draft
  siblings: Draft[]
}

/**
 * Changes a waiting draft and its siblings in one write. A sibling that has changed meanwhile is left
 * alone; the result lists the ids of those.
 */
export function changeStory(
  runtime: Runtime,
  reader: Reader,
  seen: SeenStory,
  changeFor: (story: WaitingStory, batch: WriteBatch) => Change | Promise<Change>,
  move?: DraftMove,
): Promise<{ skipped?: string[] }> {
  const { uid } = reader
  const revisions = new Map(seen.siblings?.map(({ draftId, revision }) => [draftId, revision]))
  revisions.delete(seen.draftId)

  return retryOnConflict(async (isFirst) => {
    const [read, ...others] = await Promise.all([
      readDraft(runtime, isFirst ? reader : { uid }, seen.draftId),
      ...[...revisions.keys()].map((id) => readDraft(runtime, { uid }, id)),
    ])
    const named = requireRow("drafts", read)
    if (named.status !== "waiting") throw alreadyHandled(named)
    requireRevision(named, seen.revision)
    const siblings = others
      .flatMap((other) => rowOf("drafts", other) ?? [])
      .filter((other) => storyIdOf(other) === storyIdOf(named))
      .filter(({ id, status, revision }) => status === "waiting" && revision === revisions.get(id))
    const isSibling = (id: string): boolean => siblings.some((sibling) => sibling.id === id)

    const batch = runtime.store.db.batch()
    const context = await readDraftContext(runtime, uid, named.projectId)
    const change = await changeFor({ context, named, siblings }, batch)
    for (const each of [read, ...others.filter(({ id }) => isSibling(id))]) {
      await addDraftChange(batch, runtime, each, change, move)
    }
    const skipped = [...revisions.keys()].filter((id) => !isSibling(id))
    return (await tryConditionalWrite(batch.commit())) && (skipped.length > 0 ? { skipped } : {})
  })
}

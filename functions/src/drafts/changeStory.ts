import type { WriteBatch } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import type { DraftMove } from "@domain/draftStates"
import type { SeenRevision } from "@domain/operations/drafts"
import { storyIdOf } from "@domain/story"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { rowOf } from "@functions/platform/store/store"
import { type DraftContext, readDraftContext } from "./draftContext"
import { requireWaitingAsSeen } from "./draftRefusals"
import { addDraftChange, type Change, type Reader, withDraft } from "./moveDraft"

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

  return withDraft(runtime, reader, seen.draftId, async (named, read) => {
    requireWaitingAsSeen(named, seen.revision)
    const [context, others] = await Promise.all([
      readDraftContext(runtime, uid, named.projectId),
      Promise.all([...revisions.keys()].map((id) => runtime.store.doc(uid, "drafts", id).get())),
    ])
    const siblings = others
      .flatMap((other) => rowOf("drafts", other) ?? [])
      .filter((other) => storyIdOf(other) === storyIdOf(named))
      .filter(({ id, status, revision }) => status === "waiting" && revision === revisions.get(id))
    const isSibling = (id: string): boolean => siblings.some((sibling) => sibling.id === id)

    const batch = runtime.store.db.batch()
    const change = await changeFor({ context, named, siblings }, batch)
    for (const each of [read, ...others.filter(({ id }) => isSibling(id))]) {
      await addDraftChange(batch, runtime, each, change, move)
    }
    const skipped = [...revisions.keys()].filter((id) => !isSibling(id))
    return (await tryConditionalWrite(batch.commit())) && (skipped.length > 0 ? { skipped } : {})
  })
}

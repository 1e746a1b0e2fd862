import { FieldValue } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { UNDECIDED } from "@domain/draftStates"
import type { Project } from "@domain/project"
import { draftsOn } from "@functions/drafts/channelDrafts"
import { addDraftChange, type DraftStep } from "@functions/drafts/moveDraft"
import type { Runtime } from "@functions/platform/runtime"
import { retryOnConflict, tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { rowOf } from "@functions/platform/store/store"
import { Outcomes } from "./outcomes"

/** One that is being sent or was handed over may be out, so it is left to its job or to the owner. */
function nextStep(draft: Draft, outcomes: Outcomes): DraftStep | undefined {
  if (draft.status === "rewriting") return [() => ({ writing: FieldValue.delete() }), "endRewrite"]
  // Without its topic, the agent doesn't take this drop for the owner's dislike.
  if (draft.status === "waiting") return [() => ({ topic: FieldValue.delete() }), "drop"]
  const mayBeOut = draft.sendingSince ?? draft.handedOverAt ?? draft.unconfirmedAt
  return mayBeOut ? undefined : outcomes.failed(draft, { reason: "channelRemoved" })
}

/** For a channel that is being removed: drops the unapproved drafts and fails the approved ones. */
export async function endOpenDrafts(
  runtime: Runtime,
  uid: string,
  project: Project,
  channel: Channel,
): Promise<void> {
  const { store } = runtime
  const outcomes = new Outcomes(runtime, uid, project)
  const open = store.query(
    store.collection(uid, "drafts"),
    draftsOn(channel, [...UNDECIDED, "approved"]),
  )
  await retryOnConflict(async () => {
    const steps = (await open.get()).docs.flatMap((read) => {
      const draft = rowOf("drafts", read)
      const step = draft && nextStep(draft, outcomes)
      return step ? { read, step } : []
    })
    if (steps.length === 0) return true

    const batch = store.db.batch()
    for (const { read, step } of steps) await addDraftChange(batch, runtime, read, ...step)
    // A draft whose rewrite ends here is dropped in the next round.
    const isLastRound = steps.every(({ step: [, move] }) => move !== "endRewrite")
    return (await tryConditionalWrite(batch.commit())) && isLastRound
  })
}

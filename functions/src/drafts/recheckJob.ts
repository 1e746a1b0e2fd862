import type { DocumentSnapshot } from "firebase-admin/firestore"
import { isUndecided, UNDECIDED } from "@domain/draftStates"
import { dayIn, HOUR_MS, later, nextMidnight, shiftDay } from "@domain/utils/days"
import type { Worker } from "@functions/platform/jobs/job"
import { retryOnConflict } from "@functions/platform/store/conditionalWrite"
import { rowOf } from "@functions/platform/store/store"
import type { DraftContext } from "./draftContext"
import { findFlags, newFlags } from "./flags/findFlags"
import { describeDraftEvent } from "./mirrors/describeDraft"
import { addDraftTask } from "./mirrors/draftTasks"
import { tryChangeDraft } from "./moveDraft"
import { reviseContent } from "./reviseContent"

/** After this, every word such as "on Saturday" or "next week" has turned wrong. */
const LONGEST_RELATIVE_DAYS = 31

/**
 * Checks a project's open drafts against today's facts and notes. It runs again at midnight for as
 * long as waiting can make a draft's "tomorrow" wrong.
 */
export const worker: Worker = {
  async run(runtime, { uid, targetId: projectId }) {
    const { store } = runtime
    const project = await store.readIntact(uid, "projects", projectId)
    if (!project) return undefined
    const open = {
      filters: [
        ["projectId", "==", projectId],
        ["status", "in", [...UNDECIDED, "approved"]],
      ],
    } as const
    const [notes, { docs }] = await Promise.all([
      store.list(uid, "notes", { scope: projectId }),
      store.query(store.collection(uid, "drafts"), open).get(),
    ])
    for (const read of docs) await recheck({ runtime, uid, project, notes }, read)

    const mayTurnWrong = docs
      .flatMap((read) => rowOf("drafts", read) ?? [])
      .some(
        ({ relativeTo }) =>
          relativeTo &&
          dayIn(runtime.now(), project.timeZone) <= shiftDay(relativeTo, LONGEST_RELATIVE_DAYS),
      )
    return mayTurnWrong ? nextMidnight(runtime.now(), project.timeZone) : undefined
  },

  giveUp: async ({ now }) => later(now(), HOUR_MS),
}

async function recheck(context: DraftContext, first: DocumentSnapshot): Promise<void> {
  const { runtime, uid, project } = context
  await retryOnConflict(async (isFirst) => {
    const read = isFirst ? first : await first.ref.get()
    const draft = rowOf("drafts", read)
    if (!draft || draft.sendingSince || draft.writing) return true
    const flags = findFlags(draft, context, runtime.now())
    if (isUndecided(draft.status)) {
      const isSame = newFlags(flags, draft.flags).length + newFlags(draft.flags, flags).length === 0
      return (
        isSame || tryChangeDraft(runtime, read, (_, batch) => reviseContent(batch, context, draft))
      )
    }
    if (draft.status !== "approved" || newFlags(flags, draft.flags).length === 0) return true

    // An approval stands until the owner takes it back, so they are asked to look.
    const title = describeDraftEvent(draft, "inDoubt")
    return tryChangeDraft(runtime, read, (_, batch) => {
      addDraftTask(batch, runtime, uid, draft, { kind: "checkApproved", project, title })
      return { flags }
    })
  })
}

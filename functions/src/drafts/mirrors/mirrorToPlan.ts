import { isDeepStrictEqual } from "node:util"
import type { Draft, DraftStatus } from "@domain/draft"
import { type PlanItem, plannedFor } from "@domain/planItem"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"

const PLAN_STATUS: Record<DraftStatus, PlanItem["status"]> = {
  waiting: "waiting",
  rewriting: "waiting",
  approved: "planned",
  dropped: "planned",
  failed: "planned",
  posted: "posted",
}

/** Makes the draft's plan item show its status, and its time, which "Post now" moves. */
export async function mirrorToPlan(runtime: Runtime, uid: string, draft: Draft): Promise<void> {
  const { store } = runtime
  const { planItemId, scheduledAt: at, status } = draft
  if (!planItemId) return
  const project = await store.read(uid, "projects", draft.projectId)
  if (!project) return

  const mirrored: Partial<PlanItem> = {
    draftId: draft.id,
    channel: draft.channel,
    channelId: draft.channelId,
    draftStatus: status,
    status: PLAN_STATUS[status],
    ...(at && plannedFor(at, project.timeZone)),
  }
  if (!draft.redraftedAs)
    await tryConditionalWrite(store.doc(uid, "planItems", planItemId).update(mirrored))

  // This write may have overtaken a newer one. If every writer looks again, the last one is right.
  const current = await store.read(uid, "drafts", draft.redraftedAs ?? draft.id)
  if (current && !isDeepStrictEqual(current, draft)) await mirrorToPlan(runtime, uid, current)
}

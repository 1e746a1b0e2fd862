import { isDeepStrictEqual } from "node:util"
import type { Draft, DraftStatus } from "@domain/draft"
import { type PlanItem, plannedFor } from "@domain/planItem"
import type { Project } from "@domain/project"
import type { Runtime } from "@functions/platform/runtime"
import type { Store, Writer } from "@functions/platform/store/store"

const PLAN_STATUS: Record<DraftStatus, PlanItem["status"]> = {
  waiting: "waiting",
  rewriting: "waiting",
  approved: "planned",
  dropped: "planned",
  failed: "planned",
  posted: "posted",
}

/** Makes or updates the draft's plan item. */
export function setPlanItem(
  writer: Writer,
  store: Store,
  uid: string,
  project: Project,
  draft: Draft,
): void {
  const { planItemId: id, storyId, channel, channelId, title, topic, reason, status } = draft
  if (!id) return
  const item: PlanItem = {
    id,
    projectId: project.id,
    draftId: draft.id,
    storyId,
    channel,
    channelId,
    title,
    topic,
    reason,
    draftStatus: status,
    status: PLAN_STATUS[status],
    ...plannedFor(draft.scheduledAt ?? draft.updatedAt, project.timeZone),
  }
  writer.set(store.doc(uid, "planItems", id), item, { merge: true })
}

/** After a move: makes the plan item show the draft's status, and its time, which "Post now" changes. */
export async function mirrorToPlan(runtime: Runtime, uid: string, draft: Draft): Promise<void> {
  const { store } = runtime
  if (!draft.planItemId) return
  const project = await store.read(uid, "projects", draft.projectId)
  if (!project) return
  if (!draft.redraftedAs) {
    // Not an update, since a draft that waits for long outlives its item.
    const batch = store.db.batch()
    setPlanItem(batch, store, uid, project, draft)
    await batch.commit()
  }

  // This write may have overtaken a newer one. If every writer looks again, the last one is right.
  const current = await store.read(uid, "drafts", draft.redraftedAs ?? draft.id)
  if (current && !isDeepStrictEqual(current, draft)) await mirrorToPlan(runtime, uid, current)
}

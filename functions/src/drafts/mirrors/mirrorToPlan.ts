import { isDeepStrictEqual } from "node:util"
import type { Draft, DraftStatus } from "@domain/draft"
import { type PlanItem, plannedFor } from "@domain/planItem"
import type { Project } from "@domain/project"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import type { Store, Writer } from "@functions/platform/store/store"

const PLAN_STATUS: Record<DraftStatus, PlanItem["status"]> = {
  waiting: "waiting",
  rewriting: "waiting",
  approved: "planned",
  dropped: "planned",
  failed: "planned",
  posted: "posted",
}

function mirroredFields(draft: Draft, { timeZone }: Project): Partial<PlanItem> {
  const { id, channel, channelId, status, scheduledAt } = draft
  return {
    draftId: id,
    storyId: draft.storyId,
    channel,
    channelId,
    draftStatus: status,
    status: PLAN_STATUS[status],
    ...(draft.title && { title: draft.title }),
    ...(scheduledAt && plannedFor(scheduledAt, timeZone)),
  }
}

/** Makes or updates the draft's plan item, along with a write of the draft. */
export function setPlanItem(
  writer: Writer,
  store: Store,
  uid: string,
  project: Project,
  draft: Draft,
): void {
  const { planItemId: id, projectId, title, topic, reason } = draft
  if (!id) return
  const item = { id, projectId, title, topic, reason, ...mirroredFields(draft, project) }
  writer.set(store.doc(uid, "planItems", id), item, { merge: true })
}

/** After a move: makes the plan item show the draft's status, and its time, which "Post now" changes. */
export async function mirrorToPlan(runtime: Runtime, uid: string, draft: Draft): Promise<void> {
  const { store } = runtime
  if (!draft.planItemId) return
  const project = await store.read(uid, "projects", draft.projectId)
  if (!project) return
  const item = store.doc(uid, "planItems", draft.planItemId)
  if (!draft.redraftedAs) await tryConditionalWrite(item.update(mirroredFields(draft, project)))

  // This write may have overtaken a newer one. If every writer looks again, the last one is right.
  const current = await store.read(uid, "drafts", draft.redraftedAs ?? draft.id)
  if (current && !isDeepStrictEqual(current, draft)) await mirrorToPlan(runtime, uid, current)
}

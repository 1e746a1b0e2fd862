import type { DocumentSnapshot, Query } from "firebase-admin/firestore"
import { LONGEST_LIST } from "@domain/lists"
import type { PlanItem } from "@domain/planItem"
import { dayStart, shiftDay } from "@domain/utils/days"
import type { Filter } from "@domain/utils/query"
import { rowOf, type Store } from "@functions/platform/store/store"
import type { AgentRun } from "../run/AgentRun"

/** The items from the start of one day to the start of another, both counted from today. */
export function readPlan(run: AgentRun, from: number, until: number): Promise<PlanItem[]> {
  const { runtime, uid, project, today } = run
  const startOf = (day: number): string =>
    dayStart(shiftDay(today, day), project.timeZone).toISOString()
  return runtime.store.list(uid, "plan", {
    limit: LONGEST_LIST,
    scope: project.id,
    from: startOf(from),
    until: startOf(until),
  })
}

/** Whether it is still to be written. A skipped item counts as dropped. */
export function lacksDraft({ status, draftId, draftStatus }: PlanItem): boolean {
  return status === "planned" && draftId === undefined && draftStatus !== "dropped"
}

/** All items of this item's story. */
export function storyItemsQuery(store: Store, uid: string, { id, storyId }: PlanItem): Query {
  const filter: Filter = storyId ? ["storyId", "==", storyId] : ["id", "==", id]
  return store.query(store.collection(uid, "planItems"), { filters: [filter] })
}

export function itemsIn(stored: DocumentSnapshot[]): PlanItem[] {
  return stored.flatMap((item) => rowOf("planItems", item) ?? [])
}

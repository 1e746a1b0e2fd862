import { LONGEST_LIST } from "@domain/lists"
import type { PlanItem } from "@domain/planItem"
import { dayStart, shiftDay } from "@domain/utils/days"
import type { Store } from "@functions/platform/store/store"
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
export async function readStoryItems(
  store: Store,
  uid: string,
  item: PlanItem,
): Promise<PlanItem[]> {
  return item.storyId
    ? store.find(uid, "planItems", { filters: [["storyId", "==", item.storyId]] })
    : [item]
}

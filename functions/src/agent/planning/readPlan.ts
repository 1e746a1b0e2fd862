import { LONGEST_LIST } from "@domain/lists"
import type { PlanItem } from "@domain/planItem"
import { dayStart, shiftDay } from "@domain/utils/days"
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

export function lacksDraft({ status, draftId }: PlanItem): boolean {
  return status === "planned" && draftId === undefined
}

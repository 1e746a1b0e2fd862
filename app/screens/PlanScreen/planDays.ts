import type { PlanItem } from "@domain/planItem"
import { daysFrom, shiftDay } from "@domain/utils/days"
import type { Paged } from "@/hooks/useList"
import { deviceDay, deviceMidnight } from "@/utils/deviceDays"

const PLAN_DAYS = 7

export interface PlanDay {
  day: string
  data: PlanItem[]
}

/** From the device's midnight today to the end of the seventh day. */
export function planRange(today: string): { from: string; until: string } {
  return { from: deviceMidnight(today), until: deviceMidnight(shiftDay(today, PLAN_DAYS)) }
}

/** The last day that the list is known to cover: it may be cut short, or saved on an earlier day. */
export function lastKnownDay({ rows, loadedAt = 0, mayHaveMore }: Paged<PlanItem>): string {
  const last = rows?.at(-1)
  return mayHaveMore && last
    ? deviceDay(last.at)
    : shiftDay(deviceDay(new Date(loadedAt)), PLAN_DAYS - 1)
}

/** Sorts items into the device's days, which need not be their project's. */
export function planDays(items: PlanItem[], today: string): PlanDay[] {
  const days = new Map(daysFrom(today, PLAN_DAYS).map((day): [string, PlanItem[]] => [day, []]))
  for (const item of items) {
    if (item.draftStatus !== "dropped") days.get(deviceDay(item.at))?.push(item)
  }
  return [...days].map(([day, data]) => ({ day, data }))
}

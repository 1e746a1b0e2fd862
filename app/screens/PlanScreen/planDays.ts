import { daysFrom, shiftDay } from "@domain/days"
import type { PlanItem } from "@domain/planItem"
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

/** Sorts items into the device's days, which need not be their project's. */
export function planDays(items: PlanItem[], today: string): PlanDay[] {
  const days = new Map(daysFrom(today, PLAN_DAYS).map((day): [string, PlanItem[]] => [day, []]))
  for (const item of items) {
    if (item.draftStatus !== "dropped") days.get(deviceDay(item.at))?.push(item)
  }
  return [...days].map(([day, data]) => ({ day, data }))
}

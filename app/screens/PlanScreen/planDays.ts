import { holdsOn, type Note } from "@domain/note"
import type { PlanItem } from "@domain/planItem"
import { daysFrom, shiftDay } from "@domain/utils/days"
import { useToday } from "@/hooks/useClock"
import { type Paged, usePagedList } from "@/hooks/useList"
import { useScope } from "@/hooks/useProjects"
import { deviceDay, deviceMidnight } from "@/utils/deviceDays"
import { storiesOf, type Story } from "@/utils/stories"

const PLAN_DAYS = 7

/** A day's heading, one of its notes or stories, or the word that it has no story. */
export type PlanLine = { key: string; day: string } & (
  | { kind: "heading" | "empty" }
  | { kind: "note"; note: Note }
  | { kind: "story"; items: Story<PlanItem> }
)

/** From the device's midnight today to the end of the seventh day. */
export function usePlan(): Paged<PlanItem> {
  const today = useToday()
  return usePagedList("plan", {
    scope: useScope(),
    from: deviceMidnight(today),
    until: deviceMidnight(shiftDay(today, PLAN_DAYS)),
  })
}

/** News that outlasts the plan would fill it, so it shows on its first day there and on its last. */
function notesOn(day: string, notes: Note[], today: string): Note[] {
  return notes.filter((note) => {
    const { kind, from = today, until } = note
    if (!until) return note.from === day
    const isLasting = kind !== "closed" && until >= shiftDay(from, PLAN_DAYS)
    return holdsOn(note, day) && (!isLasting || [today, from, until].includes(day))
  })
}

/** The last day that the list is known to cover: it may be cut short, or saved on an earlier day. */
export function lastKnownDay({ rows, loadedAt = 0, mayHaveMore }: Paged<PlanItem>): string {
  const last = rows?.at(-1)
  return mayHaveMore && last
    ? deviceDay(last.at)
    : shiftDay(deviceDay(new Date(loadedAt)), PLAN_DAYS - 1)
}

/** Sorts items into the device's days, which need not be their project's. */
export function planDays(items: PlanItem[], notes: Note[], today: string): PlanLine[] {
  const days = new Map(daysFrom(today, PLAN_DAYS).map((day): [string, PlanItem[]] => [day, []]))
  for (const item of items) {
    if (item.draftStatus !== "dropped") days.get(deviceDay(item.at))?.push(item)
  }
  return [...days].flatMap(([day, ofDay]) => {
    const lines: PlanLine[] = [{ kind: "heading", key: day, day }]
    for (const note of notesOn(day, notes, today))
      lines.push({ kind: "note", key: `${day} ${note.id}`, day, note })
    for (const items of storiesOf(ofDay))
      lines.push({ kind: "story", key: `story ${items[0].id}`, day, items })
    if (ofDay.length === 0) lines.push({ kind: "empty", key: `empty ${day}`, day })
    return lines
  })
}

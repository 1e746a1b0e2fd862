import { isDeepStrictEqual } from "node:util"
import { isUndecided } from "@domain/draftStates"
import { type PlanItem, plannedFor } from "@domain/planItem"
import type { Rhythm } from "@domain/strategy"
import { daysFrom, instantAt } from "@domain/utils/days"
import { type Change, tryChangeDraft } from "@functions/drafts/moveDraft"
import { reviseContent } from "@functions/drafts/reviseContent"
import { retryOnConflict } from "@functions/platform/store/conditionalWrite"
import { rowOf } from "@functions/platform/store/store"
import type { AgentRun } from "../run/AgentRun"
import type { Knowledge } from "../writing/knowledge"
import { isOnRhythm, isQuietDay, PLANNED_DAYS, rhythmOf } from "./slots"

/** The item's rhythm, if it is another than the one that the plan was made by. */
export function changedRhythm(
  { project, memory }: AgentRun,
  { channelId }: PlanItem,
): Rhythm | undefined {
  const rhythm = rhythmOf(project.strategy?.rhythms, channelId)
  const earlier = rhythmOf(memory.plannedRhythms, channelId)
  return earlier && !isDeepStrictEqual(earlier, rhythm) ? rhythm : undefined
}

/** Under a new rhythm, the nearest of its days that is free. Otherwise the same time on the clock. */
function timeFor(
  run: AgentRun,
  knowledge: Knowledge,
  item: PlanItem,
  items: PlanItem[],
): Date | undefined {
  const { runtime, project, memory } = run
  const rhythm = item.topic ? changedRhythm(run, item) : undefined
  if (!rhythm) return instantAt(item.date, item.time, project.timeZone)

  const keepsDay =
    item.occasion !== undefined ||
    isDeepStrictEqual(rhythm.weekdays, rhythmOf(memory.plannedRhythms, item.channelId)?.weekdays)
  const isFree = (day: string): boolean =>
    isOnRhythm({ date: day, time: rhythm.time }, rhythm) &&
    !isQuietDay(knowledge, day) &&
    !items.some(
      (other) =>
        other !== item && other.draftId && other.channelId === item.channelId && other.date === day,
    )
  const days = keepsDay ? [item.date] : daysFrom(item.date, 3 * PLANNED_DAYS).filter(isFree)
  return days
    .map((day) => instantAt(day, rhythm.time, project.timeZone))
    .find((time) => time > runtime.now())
}

async function moveWaitingDraft(
  run: AgentRun,
  { notes }: Knowledge,
  draftId: string,
  scheduledAt: string,
): Promise<boolean> {
  const { runtime, uid, project } = run
  const outcome = await retryOnConflict(async () => {
    const stored = await runtime.store.doc(uid, "drafts", draftId).get()
    const draft = rowOf("drafts", stored)
    if (!draft || !isUndecided(draft.status) || draft.timeSetByOwner || draft.onApproval)
      return "kept"

    const change: Change = (_, batch) =>
      reviseContent(batch, { runtime, uid, project, notes }, draft, { time: { scheduledAt } })
    return (await tryChangeDraft(runtime, stored, change)) && "moved"
  })
  return outcome === "moved"
}

/** After a new rhythm or time zone, moves the waiting drafts whose time the owner didn't choose. */
export async function followRhythms(
  run: AgentRun,
  knowledge: Knowledge,
  plan: PlanItem[],
): Promise<PlanItem[]> {
  const items = [...plan]
  const now = run.runtime.now()
  for (const [index, item] of plan.entries()) {
    if (!item.draftId || !isUndecided(item.draftStatus) || new Date(item.at) <= now) continue
    const time = timeFor(run, knowledge, item, items)
    const at = time && time > now ? time.toISOString() : item.at
    if (at !== item.at && (await moveWaitingDraft(run, knowledge, item.draftId, at))) {
      items[index] = { ...item, ...plannedFor(at, run.project.timeZone) }
    }
  }
  return items
}

import type { Draft } from "@domain/draft"
import type { PlanItem } from "@domain/planItem"
import { clockIn, dayIn, daysFrom, instantAt, shiftDay } from "@domain/utils/days"
import { setPlanItem } from "@functions/drafts/mirrors/mirrorToPlan"
import { words } from "./business"
import { type Channels, put, type SeedContext } from "./seedContext"

const NOT_COVERED_YET = words(
  "You have not written about this in the last four weeks.",
  "Darüber hast du in den letzten vier Wochen nicht geschrieben.",
)

function plan(seed: SeedContext, item: Omit<PlanItem, "projectId" | "date" | "time">): void {
  const { id: projectId, timeZone } = seed.project
  const local = { date: dayIn(item.at, timeZone), time: clockIn(item.at, timeZone) }
  put(seed, "planItems", { ...item, ...local, projectId })
}

/** The coming drafts, the notes, and ideas for the end of the week, which has no drafts yet. */
export function seedPlan(seed: SeedContext, channels: Channels, drafts: Draft[]): void {
  const { business, project, today } = seed
  for (const draft of drafts)
    setPlanItem(seed.batch, seed.stack.runtime.store, seed.uid, project, draft)
  for (const { kind, text, inDays } of business.notes) {
    const day = shiftDay(today, inDays)
    const note = { kind, text: text[project.language], from: day, until: day, words: [] }
    put(seed, "notes", {
      ...note,
      id: `${project.id}-${kind}`,
      projectId: project.id,
      updatedAt: new Date().toISOString(),
    })
  }

  const ideas = [...business.ideas]
  for (const day of daysFrom(shiftDay(today, 4), 3)) {
    if (business.notes.some(({ inDays }) => shiftDay(today, inDays) === day)) continue
    const due = [...channels].filter(([{ weekdays }]) =>
      weekdays.includes(new Date(day).getUTCDay()),
    )
    const idea = due.length > 0 && ideas.shift()
    if (!idea) continue
    for (const [{ time }, channel] of due) {
      plan(seed, {
        id: `${channel.id}-${day}`,
        storyId: `${project.id}-${channel.audience}-${day}`,
        at: instantAt(day, time, project.timeZone).toISOString(),
        channel: channel.name,
        channelId: channel.id,
        title: idea[project.language],
        topic: project.strategy?.topics[0],
        reason: NOT_COVERED_YET[project.language],
        status: "planned",
      })
    }
  }
}

import type { Draft } from "@domain/draft"
import type { PlanItem } from "@domain/planItem"
import { clockIn, dayIn, daysFrom, instantAt, shiftDay } from "@domain/utils/days"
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

/** The waiting drafts, and ideas for the end of the week, which has no drafts yet. */
export function seedPlan(seed: SeedContext, channels: Channels, waiting: Draft[]): void {
  const { business, project, today } = seed
  for (const { id, scheduledAt: at = "", channel, channelId, title, topic, reason } of waiting) {
    const drafted = { status: "waiting", draftId: id, draftStatus: "waiting" } as const
    plan(seed, { id, at, channel, channelId, title, topic, reason, ...drafted })
  }

  const ideas = [...business.ideas]
  for (const day of daysFrom(shiftDay(today, 4), 3)) {
    for (const [{ weekdays, time }, channel] of channels) {
      const idea = weekdays.includes(new Date(day).getUTCDay()) && ideas.shift()
      if (!idea) continue
      plan(seed, {
        id: `${channel.id}-${day}`,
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

import { clockIn, dayIn, daysFrom, instantAt, shiftDay } from "@domain/days"
import type { Draft } from "@domain/draft"
import type { PlanItem } from "@domain/planItem"
import { words } from "./business"
import { put, type Channels, type Plot } from "./plot"

const NOT_COVERED_YET = words(
  "You have not written about this in the last four weeks.",
  "Darüber hast du in den letzten vier Wochen nicht geschrieben.",
)

function plan(plot: Plot, item: Omit<PlanItem, "projectId" | "date" | "time">): void {
  const { id: projectId, timeZone } = plot.project
  const local = { date: dayIn(item.at, timeZone), time: clockIn(item.at, timeZone) }
  put(plot, "planItems", { ...item, ...local, projectId })
}

/** The waiting drafts, and ideas for the end of the week, which has no drafts yet. */
export function seedPlan(plot: Plot, channels: Channels, waiting: Draft[]): void {
  const { business, project, today } = plot
  for (const { id, scheduledAt: at = "", channel, channelId, title, topic, reason } of waiting) {
    const drafted = { status: "waiting", draftId: id, draftStatus: "waiting" } as const
    plan(plot, { id, at, channel, channelId, title, topic, reason, ...drafted })
  }

  const ideas = [...business.ideas]
  for (const day of daysFrom(shiftDay(today, 4), 3)) {
    for (const [{ weekdays, time }, channel] of channels) {
      const idea = weekdays.includes(new Date(day).getUTCDay()) && ideas.shift()
      if (!idea) continue
      plan(plot, {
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

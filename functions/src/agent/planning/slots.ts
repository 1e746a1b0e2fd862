import type { Channel } from "@domain/channel"
import type { PlanItem } from "@domain/planItem"
import type { Project } from "@domain/project"
import type { Rhythm } from "@domain/strategy"
import { dayIn, daysFrom, HOUR_MS, instantAt, later } from "@domain/utils/days"
import { stableId } from "@functions/platform/hashing"

/** Both include today. */
export const PLANNED_DAYS = 7
export const DRAFTED_DAYS = 3
/** The owner needs a chance to read a draft before it is due. */
export const NOTICE_MS = 2 * HOUR_MS
const FIRST_DRAFTS: Record<Channel["audience"], number> = { social: 3, community: 2 }

export interface Slot extends Pick<PlanItem, "id" | "date" | "time" | "at"> {
  channel: Channel
}

export function isOnRhythm({ date, time }: Pick<Slot, "date" | "time">, rhythm: Rhythm): boolean {
  return time === rhythm.time && rhythm.weekdays.includes(new Date(date).getUTCDay())
}

/** The times in the coming week at which a channel should post and nothing is planned yet. */
export function openSlots(
  project: Project,
  channels: Channel[],
  items: PlanItem[],
  now: Date,
): Slot[] {
  const days = daysFrom(dayIn(now, project.timeZone), PLANNED_DAYS)
  const planned = items.filter((item) => item.topic)

  return channels
    .flatMap((channel, index) => {
      const rhythm = project.strategy?.rhythms.find(({ channelId }) => channelId === channel.id)
      if (!rhythm?.weekdays.length) return []
      // "Post now" moves an item to another day; its id still says which slot it has used up.
      const isTaken = ({ id, date }: Slot): boolean =>
        items.some(
          (item) => item.id === id || (item.channelId === channel.id && item.date === date),
        )
      const free = days
        .map((date) => ({
          id: stableId(project.id, channel.id, date),
          channel,
          date,
          time: rhythm.time,
          at: instantAt(date, rhythm.time, project.timeZone).toISOString(),
        }))
        .filter((slot) => new Date(slot.at) >= later(now, NOTICE_MS) && !isTaken(slot))
      const regular = free.filter((slot) => isOnRhythm(slot, rhythm))
      if (planned.some(({ channelId }) => channelId === channel.id)) return regular

      // A new channel gets drafts at once, whichever day its rhythm would begin on.
      const wanted = planned.length === 0 && index === 0 ? FIRST_DRAFTS[channel.audience] : 1
      const soon = [...new Set([...regular, ...free])].filter(
        ({ date }) => days.indexOf(date) < DRAFTED_DAYS,
      )
      return [...new Set([...regular, ...soon.slice(0, wanted)])]
    })
    .sort((a, b) => a.at.localeCompare(b.at))
}

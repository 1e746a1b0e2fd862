import type { Channel } from "@domain/channel"
import type { PlanItem } from "@domain/planItem"
import type { Rhythm } from "@domain/strategy"
import { DAY_MS, dayIn, daysFrom, HOUR_MS, instantAt, later } from "@domain/utils/days"
import { stableId } from "@functions/platform/hashing"
import { occasionsWithin } from "../calendar/occasions"
import { isClosedOn } from "../notes/closures"
import type { Knowledge } from "../writing/knowledge"

/** Both include today. */
export const PLANNED_DAYS = 7
export const DRAFTED_DAYS = 3

/** The owner needs a chance to read a draft before it is due. */
export const NOTICE_MS = 2 * HOUR_MS
const FIRST_STORIES = 2

export interface Slot extends Pick<PlanItem, "id" | "date" | "time" | "at"> {
  channel: Channel
}

export function isOnRhythm({ date, time }: Pick<Slot, "date" | "time">, rhythm: Rhythm): boolean {
  return time === rhythm.time && rhythm.weekdays.includes(new Date(date).getUTCDay())
}

export function rhythmOf(rhythms: Rhythm[] = [], channelId?: string): Rhythm | undefined {
  return rhythms.find((rhythm) => rhythm.channelId === channelId)
}

/** The agent posts nothing of its own while the business is closed, or on a day of mourning. */
export function isQuietDay(
  { notes, occasions }: Pick<Knowledge, "notes" | "occasions">,
  day: string,
): boolean {
  return (
    isClosedOn(notes, day) ||
    occasionsWithin(occasions, day, 0).some(({ isMourning }) => isMourning)
  )
}

/** The times in the coming week at which a channel should post and nothing is planned yet. */
export function openSlots(
  knowledge: Pick<Knowledge, "project" | "notes" | "occasions">,
  channels: Channel[],
  items: PlanItem[],
  now: Date,
): Slot[] {
  const { project } = knowledge
  const days = daysFrom(dayIn(now, project.timeZone), PLANNED_DAYS)
  const planned = items.filter((item) => item.topic)

  return channels
    .flatMap((channel) => {
      const rhythm = rhythmOf(project.strategy?.rhythms, channel.id)
      if (!rhythm?.weekdays.length) return []

      // An item may have moved to another day; its id still says which slot it has used up.
      const isTaken = ({ id, date }: Slot): boolean =>
        items.some(
          (item) => item.id === id || (item.channelId === channel.id && item.date === date),
        )
      const free = days
        .filter((date) => !isQuietDay(knowledge, date))
        .map((date) => ({
          id: stableId(project.id, channel.id, date),
          channel,
          date,
          time: rhythm.time,
          at: instantAt(date, rhythm.time, project.timeZone).toISOString(),
        }))
        .filter((slot) => new Date(slot.at) >= later(now, NOTICE_MS) && !isTaken(slot))
      const regular = free.filter((slot) => isOnRhythm(slot, rhythm))
      const isNew = later(channel.createdAt, PLANNED_DAYS * DAY_MS) > now
      if (!isNew || planned.some(({ channelId }) => channelId === channel.id)) return regular

      // A new channel gets drafts at once, whichever day its rhythm would begin on.
      const isSocial = channel.audience === "social"
      const isSoon = ({ date }: Slot): boolean => days.indexOf(date) < DRAFTED_DAYS
      const withStory = free.filter(
        (slot) => isSocial && isSoon(slot) && planned.some(({ date }) => date === slot.date),
      )
      // A community would take two posts in two days for spam.
      const wanted = planned.length === 0 && isSocial ? FIRST_STORIES : 1
      const soon = [...new Set([...withStory, ...regular, ...free])].filter(isSoon)
      return [...new Set([...regular, ...withStory, ...soon.slice(0, wanted)])]
    })
    .sort((a, b) => a.at.localeCompare(b.at))
}

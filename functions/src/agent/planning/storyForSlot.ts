import type { Channel } from "@domain/channel"
import type { PlanItem } from "@domain/planItem"
import { groupByStory } from "@domain/story"
import type { Rhythm } from "@domain/strategy"
import { shiftDay } from "@domain/utils/days"
import { rhythmOf, type Slot } from "./slots"

const MOST_STORIES_A_WEEK = 5

/**
 * The planned story that a slot takes part in, if there is one: that of its day, or where the
 * rhythms spread over too many days, that of the day before. A community has posts of its own.
 */
export function storyForSlot(
  slot: Slot,
  items: PlanItem[],
  channels: Channel[],
  rhythms: Rhythm[],
): PlanItem | undefined {
  const social = channels.filter(({ audience }) => audience === "social").map(({ id }) => id)
  if (!social.includes(slot.channel.id)) return undefined

  const open = groupByStory(items.filter(({ topic, storyId }) => topic && storyId)).filter(
    (story) =>
      story.every(
        ({ channelId = "" }) => social.includes(channelId) && channelId !== slot.channel.id,
      ) && story.some(({ draftStatus }) => draftStatus !== "dropped"),
  )
  const weekdays = new Set(social.flatMap((id) => rhythmOf(rhythms, id)?.weekdays ?? []))
  const ofTheDay = open.find((story) => story.some(({ date }) => date === slot.date))
  const ofTheEve = open.find((story) =>
    story.every(({ date, occasion }) => !occasion && date === shiftDay(slot.date, -1)),
  )
  return (ofTheDay ?? (weekdays.size > MOST_STORIES_A_WEEK ? ofTheEve : undefined))?.[0]
}

import type { Channel } from "@domain/channel"
import type { Rhythm } from "@domain/strategy"
import { clockSchema } from "@domain/values"

const USUAL: Record<Channel["audience"], { fewest: number; most: number; time: string }> = {
  social: { fewest: 3, most: 5, time: "09:00" },
  community: { fewest: 1, most: 2, time: "18:00" },
}

/** Evenly spread weeks of one to five posts, as the digits of their weekdays. */
const WEEKS = "3 2 4 6 1 5 0 25 14 36 135 246 1356 0246 12456 01345"
  .split(" ")
  .map((days) => Array.from(days, Number))

export interface Proposal {
  perWeek?: number
  time?: string
}

/** Takes the days that the other channels use least, which spreads the owner's minutes. */
function newRhythm({ id, audience }: Channel, others: Rhythm[], proposal: Proposal): Rhythm {
  const { fewest, most, time: usualTime } = USUAL[audience]
  const perWeek = Math.min(Math.max(Math.round(proposal.perWeek ?? 0), fewest), most)
  const taken = others.flatMap(({ weekdays }) => weekdays)
  const clashes = (week: number[]): number => taken.filter((day) => week.includes(day)).length

  const [weekdays = []] = WEEKS.filter((week) => week.length === perWeek).sort(
    (a, b) => clashes(a) - clashes(b),
  )
  const time = clockSchema.safeParse(proposal.time?.trim().padStart(5, "0")).data ?? usualTime
  return { channelId: id, weekdays, time }
}

/** Exactly one for each channel: the one it has, or a new one. `proposals` go by the channels' order. */
export function rhythmsFor(
  channels: Channel[],
  existing: Rhythm[],
  proposals: Proposal[] = [],
): Rhythm[] {
  const rhythms = existing.filter(({ channelId }) => channels.some(({ id }) => id === channelId))
  const isSocial = (channelId: string): boolean =>
    channels.some(({ id, audience }) => id === channelId && audience === "social")

  for (const [index, channel] of channels.entries()) {
    if (rhythms.some(({ channelId }) => channelId === channel.id)) continue
    // Social channels share their days and their time, so that one story serves them all.
    const [shared] = rhythms
      .filter(
        ({ channelId, weekdays }) =>
          isSocial(channel.id) && isSocial(channelId) && weekdays.length > 0,
      )
      .sort((a, b) => b.weekdays.length - a.weekdays.length)
    rhythms.push(
      shared
        ? { ...shared, channelId: channel.id }
        : newRhythm(channel, rhythms, proposals[index] ?? {}),
    )
  }
  return rhythms
}

import type { Channel } from "@domain/channel"
import type { Rhythm } from "@domain/strategy"
import { clockSchema } from "@domain/values"

const USUAL: Record<Channel["audience"], { perWeek: number; most: number; time: string }> = {
  social: { perWeek: 3, most: 5, time: "09:00" },
  community: { perWeek: 1, most: 2, time: "18:00" },
}

/** Two posts by hand and a customer's question make the owner's ten minutes. */
const MOST_A_DAY = 2

/** Evenly spread weeks of one to five posts, as the digits of their weekdays. */
const WEEKS = "3 2 4 6 1 5 0 25 14 36 135 246 1356 0246 12456 01345"
  .split(" ")
  .map((days) => Array.from(days, Number))

export interface Proposal {
  perWeek?: number
  time?: string
}

/** Takes the days that the other channels use least, which spreads the owner's minutes too. */
function newRhythm({ id, audience }: Channel, others: Rhythm[], proposal: Proposal): Rhythm {
  const usual = USUAL[audience]
  const perWeek = Math.min(proposal.perWeek ?? usual.perWeek, usual.most)
  const taken = others.flatMap(({ weekdays }) => weekdays)
  const clashes = (week: number[]): number => taken.filter((day) => week.includes(day)).length
  const hasRoom = (week: number[]): boolean => week.every((day) => clashes([day]) < MOST_A_DAY)
  const [weekdays = []] = WEEKS.filter(
    (week) => week.length === 1 || (week.length <= perWeek && hasRoom(week)),
  ).sort((a, b) => b.length - a.length || clashes(a) - clashes(b))
  const time = clockSchema.safeParse(proposal.time?.trim().padStart(5, "0")).data ?? usual.time
  return { channelId: id, weekdays, time }
}

/** Exactly one for each channel: the one it has, or a new one. `proposals` go by the channels' order. */
export function rhythmsFor(
  channels: Channel[],
  existing: Rhythm[],
  proposals: Proposal[] = [],
): Rhythm[] {
  const rhythms = existing.filter(({ channelId }) => channels.some(({ id }) => id === channelId))
  for (const [index, channel] of channels.entries()) {
    if (rhythms.some(({ channelId }) => channelId === channel.id)) continue
    rhythms.push(newRhythm(channel, rhythms, proposals[index] ?? {}))
  }
  return rhythms
}

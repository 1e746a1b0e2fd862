import type { Channel } from "@domain/channel"
import type { Rhythm } from "@domain/strategy"
import { clockSchema } from "@domain/values"

const USUAL: Record<Channel["audience"], { perWeek: number; most: number; time: string }> = {
  social: { perWeek: 3, most: 5, time: "09:00" },
  community: { perWeek: 1, most: 2, time: "18:00" },
}

/** Evenly spread weeks, of one to five posts. */
const WEEKS = [
  [3],
  [2],
  [4],
  [6],
  [2, 5],
  [1, 4],
  [3, 6],
  [1, 3, 5],
  [2, 4, 6],
  [1, 3, 5, 6],
  [0, 2, 4, 6],
  [1, 2, 4, 5, 6],
  [0, 1, 3, 4, 5],
]

export interface Proposal {
  perWeek?: number
  time?: string
}

/** Takes the days that the other channels use least, which spreads the owner's minutes too. */
function newRhythm({ id, audience }: Channel, others: Rhythm[], proposal: Proposal): Rhythm {
  const usual = USUAL[audience]
  const perWeek = Math.min(Math.max(Math.round(proposal.perWeek ?? usual.perWeek), 1), usual.most)
  const taken = others.flatMap(({ weekdays }) => weekdays)
  const clashes = (week: number[]): number => taken.filter((day) => week.includes(day)).length
  const weekdays = WEEKS.filter((week) => week.length === perWeek).reduce((best, week) =>
    clashes(week) < clashes(best) ? week : best,
  )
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

import type { Channel } from "@domain/channel"
import type { PlanItem } from "@domain/planItem"
import { HOUR_MS, instantAt } from "@domain/utils/days"

const USUAL_HOURS = Array.from(
  { length: 12 },
  (_, index) => `${String(9 + index).padStart(2, "0")}:00`,
)

export type TakenTime = Pick<PlanItem, "channelId" | "at" | "draftStatus">

/** The full hours from 09:00 to 20:00 on these days. */
export function usualTimes(days: string[], timeZone: string): Date[] {
  return days.flatMap((day) => USUAL_HOURS.map((hour) => instantAt(day, hour, timeZone)))
}

/** The first of the times that keeps its distance from all other posts on these channels. */
export function firstFreeTime(
  times: Date[],
  taken: TakenTime[],
  channels: Channel[],
  distanceMs = HOUR_MS,
): Date | undefined {
  const others = taken.filter(
    ({ channelId, draftStatus }) =>
      draftStatus !== "dropped" && channels.some(({ id }) => id === channelId),
  )
  return times.find((time) =>
    others.every(({ at }) => Math.abs(Date.parse(at) - time.getTime()) >= distanceMs),
  )
}

/** Where news goes when no channel is named. */
export function newsChannels(channels: Channel[]): Channel[] {
  const social = channels.filter(({ audience }) => audience === "social")
  return social.length > 0 ? social : channels
}

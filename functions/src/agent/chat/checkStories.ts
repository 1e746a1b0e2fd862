import type { Channel } from "@domain/channel"
import { placeNamed } from "@domain/place"
import { clockIn, dayIn, dayStart, instantAt, shiftDay } from "@domain/utils/days"
import { clockSchema, daySchema } from "@domain/values"
import { timeProblem } from "@functions/drafts/schedulableTime"
import { findDebris } from "@functions/drafts/text/debris"
import { repairText } from "@functions/drafts/text/repairText"
import { LONGEST_TITLE, sameWords } from "@functions/drafts/text/words"
import { clip } from "@functions/platform/text"
import { TEXTS } from "@functions/platform/texts"
import { newsChannels } from "../planning/freeTime"
import { type ChatAnswer, MOST_STORIES } from "./chatPrompt"
import type { OwnerMessage } from "./thread"

export type When =
  | { kind: "now" }
  | { kind: "at"; at: Date }
  | { kind: "on"; day: string }
  /** No time was named. It should go out before the day that it is about. */
  | { kind: "soon"; before?: string }

export interface StoryWish {
  title: string
  text: string
  channels: Channel[]
  when: When
}

type Proposal = ChatAnswer["stories"][number]

/** By its name, or else by the place that the word means, as "Insta" does. */
export function channelsNamed(name: string, channels: Channel[]): Channel[] {
  const exact = channels.filter((channel) => sameWords(channel.name, name))
  const place = placeNamed(name)
  return exact.length > 0 || !place
    ? exact
    : channels.filter((channel) => [channel.place, placeNamed(channel.name)].includes(place))
}

function checkTime(
  proposal: Proposal,
  now: Date,
  timeZone: string,
): When | "timeUnclear" | "timePassed" | "timeTooFar" {
  const today = dayIn(now, timeZone)
  if (/^(now|jetzt|sofort)$/i.test(proposal.time)) return { kind: "now" }

  const day = daySchema.safeParse(proposal.day).data
  const clock = clockSchema.safeParse(proposal.time.replace(/^\d:/, "0$&").slice(0, 5)).data
  if ((proposal.day && !day) || (proposal.time && !clock)) return "timeUnclear"

  if (clock) {
    const at = instantAt(
      day ?? (clock >= clockIn(now, timeZone) ? today : shiftDay(today, 1)),
      clock,
      timeZone,
    )
    return timeProblem(at, now) ?? { kind: "at", at }
  }
  if (day)
    return (
      (day === today ? undefined : timeProblem(dayStart(day, timeZone), now)) ?? { kind: "on", day }
    )

  const about = daySchema.safeParse(proposal.about).data
  return { kind: "soon", before: about && about >= today ? about : undefined }
}

/** Checks the model's stories against the project and the clock, and words what can't be done. */
export function checkStories(
  proposals: Proposal[],
  channels: Channel[],
  { locale, timeZone }: Pick<OwnerMessage, "locale" | "timeZone">,
  now: Date,
): { stories: StoryWish[]; problems: string[] } {
  const { problem } = TEXTS[locale].chat
  const problems = proposals.length > MOST_STORIES ? [problem.tooMany(MOST_STORIES)] : []

  const stories = proposals.slice(0, MOST_STORIES).flatMap((proposal) => {
    const given = repairText(proposal.title)
    const title = clip(
      given && !findDebris(given) ? given : repairText(proposal.text),
      LONGEST_TITLE,
    )
    const names = proposal.channels.filter(Boolean)
    const named = names.flatMap((name) => channelsNamed(name, channels))
    const unknown = names.filter((name) => channelsNamed(name, channels).length === 0)
    if (unknown.length > 0)
      problems.push(problem.unknownChannels(unknown.map((name) => clip(name, 40))))

    const when = checkTime(proposal, now, timeZone)
    if (typeof when === "string") problems.push(problem[when](title))
    if (typeof when === "string" || (names.length > 0 && named.length === 0)) return []
    const chosen =
      names.length > 0
        ? channels.filter((channel) => named.includes(channel))
        : newsChannels(channels)
    return { title, text: proposal.text, channels: chosen, when }
  })
  return { stories, problems }
}

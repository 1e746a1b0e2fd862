import type { Rhythm, Strategy } from "@domain/strategy"
import { typedLines } from "../../utils/typedLines"

/** A strategy as the form's fields hold it. Its facts have a page of their own. */
export type TypedStrategy = Record<Exclude<keyof Strategy, "rhythms" | "facts">, string> & {
  rhythms: Rhythm[]
}

export function typedStrategy(strategy: Strategy, channelIds: string[]): TypedStrategy {
  return {
    audience: strategy.audience,
    tone: strategy.tone,
    topics: bulleted(strategy.topics),

    hashtags: strategy.hashtags.map((hashtag) => `#${hashtag}`).join(" "),
    rhythms: strategy.rhythms.filter(({ channelId }) => channelIds.includes(channelId)),
  }
}

/** Bullets tell an entry from a line that only wrapped. The owner may type them or not. */
function bulleted(entries: string[]): string {
  return entries.map((entry) => `- ${entry}`).join("\n")
}

/** "9", "9.30", "0930", "9:30 Uhr" or "5 pm" as `HH:mm`. Anything else stays, to be refused. */
function clock(typed: string): string {
  const [, hour, minute = "00", half] =
    /^(\d{1,2})[:.]?(\d\d)?\s*(?:([ap])m|uhr)?$/.exec(typed.trim().toLowerCase()) ?? []
  if (!hour || (half && Number(hour) > 12)) return typed
  const hours = half ? (Number(hour) % 12) + (half === "p" ? 12 : 0) : Number(hour)
  return `${String(hours).padStart(2, "0")}:${minute}`
}

/** Only what the owner edited, since the agent leaves those parts alone from then on. */
export function strategyChanges(edits: Partial<TypedStrategy>): Partial<Strategy> {
  const { topics, hashtags, rhythms, ...phrases } = edits
  return {
    ...phrases,
    ...(topics !== undefined && { topics: typedLines(topics) }),

    ...(hashtags !== undefined && { hashtags: hashtags.match(/[^\s,;#]+/g) ?? [] }),
    ...(rhythms && { rhythms: rhythms.map((rhythm) => ({ ...rhythm, time: clock(rhythm.time) })) }),
  }
}

import type { Channel } from "@domain/channel"
import type { Note } from "@domain/note"
import type { Rhythm } from "@domain/strategy"
import type { Translations } from "@domain/values"

export function words(en: string, de: string): Translations {
  return { en, de }
}

export interface SampleChannel
  extends Pick<Channel, "type" | "audience" | "place">, Omit<Rhythm, "channelId"> {
  name: Translations
}

export interface SamplePost {
  title: Translations
  text: Translations
  channel: SampleChannel
  /** Makes it a story, with a link to the website where a place takes one. */
  alsoOn?: SampleChannel[]
  picture?: { file: string; alt: Translations }
  poster?: Translations
  topic?: Translations
  /** Makes it a reply. */
  question?: { handle: string; text: Translations }
}

export interface SampleDraft extends SamplePost {
  id: string
  /** Zero is in a few hours. Any other day's time is its channel's. */
  inDays: number
  reason: Translations

  task?: { title: Translations; minutes: number }
}

export interface Business {
  id: string
  handle: string
  color: string
  name: Translations
  description: Translations
  audience: Translations
  tone: Translations
  topics: Translations[]
  facts: Translations[]
  hashtag: Translations
  channels: SampleChannel[]
  /** On an ordinary day. */
  visitors: number
  /** Newest first, spread over four weeks. */
  history: SamplePost[]
  waiting: SampleDraft[]
  approved: SampleDraft[]
  /** Each holds on one day, counted from today. */
  notes: { kind: Note["kind"]; text: Translations; inDays: number }[]
  /** For the week's slots that have no draft yet. */
  ideas: Translations[]
  lesson: Translations
}

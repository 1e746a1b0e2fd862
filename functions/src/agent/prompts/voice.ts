import type { DraftKind } from "@domain/draft"
import type { LengthRule } from "@domain/lengthRule"
import type { Habit, Preferences } from "../learning/preferences"

/** A post of this length fits a card whole, so that the owner can approve it with one tap. */
const USUAL_LENGTH: Record<DraftKind, number> = { post: 260, community: 420, reply: 240 }
/** Models overshoot, and a link's tag or a mention is added afterwards. */
const SHARE_OF_LIMIT = 0.8
const CHARACTERS_PER_WORD = 7

export const HABIT_RULES: Record<Habit, string> = {
  friendlier: "Be warm and friendly.",
  formal: "Be formal.",
  noHashtags: "Use no hashtags.",
  question: "End with a question.",
}

/** What every request for a text says about the business and its owner's preferences. */
export interface Voice {
  language: string
  business: string
  description: string
  website?: string
  town?: string
  tone?: string
  /** When the text goes out. */
  day?: string
  season?: string
  /** The days off from that day on. */
  holidays?: string[]
  /** The closures that come after that day. */
  closedSoon?: string[]
  facts: string[]
  /** The owner's news and closures that hold on that day. */
  notes?: string[]
  ownerRules: string[]
}

export function targetLength(kind: DraftKind, rule: LengthRule, preferences: Preferences): number {
  return Math.round(
    Math.min(USUAL_LENGTH[kind] * preferences.lengthFactor, rule.limit * SHARE_OF_LIMIT),
  )
}

/** Models count words far better than characters. */
export function lengthInWords(characters: number): string {
  return `at most ${characters} characters (about ${Math.round(characters / CHARACTERS_PER_WORD)} words)`
}

/** Room for a text of this length in any language, and for the JSON around it. */
export function tokensFor(characters: number): number {
  return 300 + Math.ceil(characters / 2)
}

export const WRITING_RULES = [
  '- Write as the business, in its "tone", the way a person talks. No advertising clichés.',
  "- State only what the brief says about the business. Never invent a price, offer, date, weekday, opening hour, link, phone number, @mention, person or customer quote.",
  '- The text goes out on "day". Call other days by their names, never "tomorrow" or "next week".',
  '- "notes" are the latest words of the owner, and outrank the facts and the description. Unless the owner said so, never say whether the business is open on one of the "holidays".',
  "- Plain text only: no markdown, no HTML, no placeholders in brackets. At most one emoji.",
  '- Follow every line of "ownerRules".',
]

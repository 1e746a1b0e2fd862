import type { DraftKind } from "@domain/draft"
import type { LengthRule } from "@domain/lengthRule"
import type { Project } from "@domain/project"
import type { Language } from "@domain/values"
import { LANGUAGE_NAMES } from "@functions/drafts/text/language"
import type { Habit, Preferences } from "../learning/preferences"

/** A post of this length fits a card whole, so that the owner can approve it with one tap. */
const USUAL_LENGTH: Record<DraftKind, number> = { post: 260, community: 420, reply: 240 }
/** Models overshoot, and a link's tag or a mention is added afterwards. */
const SHARE_OF_LIMIT = 0.8
const CHARACTERS_PER_WORD = 7

const HABIT_RULES: Record<Habit, string> = {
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
  tone?: string
  facts: string[]
  ownerRules: string[]
}

export function voiceOf(project: Project, preferences: Preferences, language: Language): Voice {
  return {
    language: LANGUAGE_NAMES[language],
    business: project.name,
    description: project.description,
    website: project.website,
    tone: project.strategy?.tone,
    facts: project.strategy?.facts ?? [],
    ownerRules: preferences.habits.map((habit) => HABIT_RULES[habit]),
  }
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

export const WRITING_RULES = [
  '- Write as the business, in its "tone", the way a person talks. No advertising clichés.',
  "- State only what the brief says about the business. Never invent a price, offer, date, weekday, opening hour, link, phone number, @mention, person or customer quote.",
  "- Plain text only: no markdown, no HTML, no placeholders in brackets. At most one emoji.",
  '- Follow every line of "ownerRules".',
]

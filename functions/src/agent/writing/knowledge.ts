import { holdsOn, type Note } from "@domain/note"
import type { Project } from "@domain/project"
import { dayIn, shiftDay } from "@domain/utils/days"
import { rankByRelevance } from "@functions/drafts/claims/rankByRelevance"
import { nameRelativeDays } from "@functions/drafts/claims/relativeDays"
import { sourcesOn } from "@functions/drafts/flags/sources"
import { namedDay } from "@functions/drafts/text/dayNames"
import { findForbiddenWords } from "@functions/drafts/text/forbiddenWords"
import { LANGUAGE_NAMES } from "@functions/drafts/text/language"
import { splitSentences } from "@functions/drafts/text/sentences"
import { type Occasion, occasionsWithin } from "../calendar/occasions"
import { seasonOn } from "../calendar/seasons"
import { selectFacts } from "../facts/selectFacts"
import type { Preferences } from "../learning/preferences"
import { closuresIn } from "../notes/closures"
import { HABIT_RULES, type Voice } from "../prompts/voice"

/** How far ahead a text should know of days off and closures. */
const SOON_DAYS = 14
const MOST_NOTES_SHOWN = 20

/** All that the agent knows when it writes for a project. */
export interface Knowledge {
  project: Project
  notes: Note[]
  preferences: Preferences
  town?: string
  /** From today on. */
  occasions: Occasion[]
}

function namedText({ text, updatedAt }: Note, { timeZone, language }: Project): string {
  return nameRelativeDays(text, dayIn(updatedAt, timeZone), language)
}

/** A note for the model: its "tomorrow" named, and with its days. */
function describeNote(note: Note, project: Project): string {
  const { question, from, until } = note
  const days = [from && `from ${namedDay(from)}`, until && `until ${namedDay(until)}`].filter(
    Boolean,
  )
  return [question, namedText(note, project), days.length > 0 && `(${days.join(" ")})`]
    .filter(Boolean)
    .join(" ")
}

/**
 * What is known on a subject, less what a later note has overtaken by that day. Each list has the
 * most fitting first, and then the newest. `isShown` picks among the notes.
 */
export function knownOn(
  { project, notes }: Pick<Knowledge, "project" | "notes">,
  day: string,
  subject: string,
  isShown = (note: Note) => holdsOn(note, day),
): Required<Pick<Voice, "description" | "facts" | "notes" | "ownerRules">> {
  const standing = sourcesOn(project, notes, day).join("\n")
  const stands = (text: string): boolean => standing.includes(text)
  const shown = notes
    .filter(
      (note) =>
        isShown(note) &&
        (note.kind !== "news" || !holdsOn(note, day) || stands(namedText(note, project))),
    )
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
  const described = (areRules: boolean): string[] =>
    rankByRelevance(
      subject,
      shown
        .filter(({ kind }) => (kind === "rule") === areRules)
        .map((note) => describeNote(note, project)),
    )

  return {
    description: splitSentences(project.description).filter(stands).join("\n"),
    facts: selectFacts((project.strategy?.facts ?? []).filter(stands), subject),
    notes: described(false).slice(0, MOST_NOTES_SHOWN),
    ownerRules: described(true),
  }
}

/** What a prompt says of the business, for a text on this subject that goes out on that day. */
export function voiceOn(
  knowledge: Knowledge,
  day: string,
  subject: string,
  language = knowledge.project.language,
): Voice {
  const { project, notes, preferences, town, occasions } = knowledge
  const { description, ownerRules, ...known } = knownOn(knowledge, day, subject)
  return {
    language: LANGUAGE_NAMES[language],
    business: project.name,
    description,
    website: project.website,
    town: town || undefined,
    tone: project.strategy?.tone,
    day: namedDay(day),
    season: seasonOn(day, project.country),
    holidays: occasionsWithin(occasions, day, SOON_DAYS)
      .filter(({ isDayOff }) => isDayOff)
      .map((holiday) => `${holiday.name}, ${namedDay(holiday.day)}`),
    closedSoon: closuresIn(notes)
      .filter(({ from = day }) => day < from && from <= shiftDay(day, SOON_DAYS))
      .map((closure) => describeNote(closure, project)),
    ...known,
    ownerRules: [...preferences.habits.map((habit) => HABIT_RULES[habit]), ...ownerRules],
  }
}

export function forbiddenWordsOn({ notes }: Pick<Knowledge, "notes">, day: string): string[] {
  return notes.filter((note) => holdsOn(note, day)).flatMap(({ words }) => words)
}

export function breaksRule(
  knowledge: Pick<Knowledge, "notes">,
  day: string,
  text: string,
): boolean {
  return findForbiddenWords(text, forbiddenWordsOn(knowledge, day)).length > 0
}

import { holdsOn, type Note } from "@domain/note"
import type { Project } from "@domain/project"
import { dayIn, shiftDay } from "@domain/utils/days"
import { rankByRelevance } from "@functions/drafts/claims/rankByRelevance"
import { nameRelativeDays } from "@functions/drafts/claims/relativeDays"
import { sourcesOn } from "@functions/drafts/flags/sources"
import { findForbiddenWords } from "@functions/drafts/text/forbiddenWords"
import { LANGUAGE_NAMES } from "@functions/drafts/text/language"
import { namedDay } from "../calendar/dayNames"
import { type Occasion, occasionsWithin } from "../calendar/occasions"
import { seasonOn } from "../calendar/seasons"
import { selectFacts } from "../facts/selectFacts"
import type { Preferences } from "../learning/preferences"
import { closuresIn } from "../notes/closures"
import { splitSentences } from "../notes/sentences"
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

/** A note for the model: its "tomorrow" named, and with its days. */
export function describeNote({ text, from, until, updatedAt }: Note, project: Project): string {
  const days = [from && `from ${namedDay(from)}`, until && `until ${namedDay(until)}`].filter(
    Boolean,
  )
  const named = nameRelativeDays(text, dayIn(updatedAt, project.timeZone), project.language)
  return days.length > 0 ? `${named} (${days.join(" ")})` : named
}

/** The facts that fit the subject, less those that a note has overtaken on that day. */
export function factsOn(
  { project, notes }: Pick<Knowledge, "project" | "notes">,
  day: string,
  subject: string,
): string[] {
  const standing = new Set(sourcesOn(project, notes, day))
  return selectFacts(
    (project.strategy?.facts ?? []).filter((fact) => standing.has(fact)),
    subject,
  )
}

/** The rules, and the other notes, each with the most fitting and then the newest first. */
export function notesFor(
  project: Project,
  notes: Note[],
  subject: string,
): { rules: string[]; others: string[] } {
  const newestFirst = [...notes].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
  const described = (areRules: boolean): string[] =>
    rankByRelevance(
      subject,
      newestFirst
        .filter(({ kind }) => (kind === "rule") === areRules)
        .map((note) => describeNote(note, project)),
    )
  return { rules: described(true), others: described(false).slice(0, MOST_NOTES_SHOWN) }
}

/** What a prompt says of the business, for a text on this subject that goes out on that day. */
export function voiceOn(
  knowledge: Knowledge,
  day: string,
  subject: string,
  language = knowledge.project.language,
): Voice {
  const { project, notes, preferences, town, occasions } = knowledge
  const standing = sourcesOn(project, notes, day).join("\n")
  const { rules, others } = notesFor(
    project,
    notes.filter((note) => holdsOn(note, day)),
    subject,
  )
  return {
    language: LANGUAGE_NAMES[language],
    business: project.name,
    description: splitSentences(project.description)
      .filter((sentence) => standing.includes(sentence))
      .join(" "),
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
    facts: factsOn(knowledge, day, subject),
    notes: others,
    ownerRules: [...preferences.habits.map((habit) => HABIT_RULES[habit]), ...rules],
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

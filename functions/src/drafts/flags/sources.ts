import type { Draft } from "@domain/draft"
import { holdsOn, type Note } from "@domain/note"
import type { Project } from "@domain/project"
import { dayIn } from "@domain/utils/days"
import type { Language } from "@domain/values"
import { TEXTS } from "@functions/platform/texts"
import { disagreesWithAny } from "../claims/disagree"
import { readSource } from "../claims/readSource"
import { dateReading, nameRelativeDays } from "../claims/relativeDays"
import { shareReading } from "../claims/values/value"
import { spokenDay } from "../text/dayNames"

/** What is known about a business. */
export interface Knowledge {
  project: Project
  notes: Note[]
}

export function sentencesOf(text: string): string[] {
  return readSource(text).map((statement) => statement.text)
}

/** A closure can be announced before it begins. A rule states nothing. */
function statesSomethingOn(note: Note, day: string): boolean {
  if (note.kind === "closed") return holdsOn({ until: note.until }, day)
  return note.kind === "news" && holdsOn(note, day)
}

function withoutSentences(text: string, isOutdated: (sentence: string) => boolean): string {
  return sentencesOf(text)
    .filter(isOutdated)
    .reduce((rest, sentence) => rest.replace(sentence, ""), text)
}

function overruledBy(notes: Note[]): (sentence: string) => boolean {
  return disagreesWithAny(notes.filter(({ kind }) => kind === "news").map(({ text }) => text))
}

/**
 * "Urlaub 11.-23.1." says "closed" only by its kind. A model may have chosen the note's days, so
 * only those count that its words name.
 */
function closedDays({ kind, from, until }: Note, words: string, language: Language): string[] {
  if (kind !== "closed") return []
  const named = readSource(words).flatMap(({ claims }) => claims.flatMap(({ gives }) => gives))
  return [...new Set([from, until])].flatMap((day) =>
    day && shareReading(named, [dateReading(day)])
      ? TEXTS[language].planning.closedOn(spokenDay(day, language))
      : [],
  )
}

/** What a text that goes out on this day may state. A note outranks the facts and older notes. */
export function sourcesOn(project: Project, notes: Note[], day: string): string[] {
  const { name, description, website = "", strategy, timeZone, language } = project
  const holding = notes.filter((note) => statesSomethingOn(note, day))
  const current = holding.filter(
    ({ text, updatedAt }) =>
      !overruledBy(holding.filter((other) => other.updatedAt > updatedAt))(text),
  )
  const isOverruled = overruledBy(current)
  return [
    ...current.flatMap((note) => {
      const words = nameRelativeDays(note.text, dayIn(note.updatedAt, timeZone), language)
      return [words, ...closedDays(note, words, language)]
    }),
    ...[...(strategy?.facts ?? []), description].map((text) => withoutSentences(text, isOverruled)),
    name,
    website,
  ].filter(Boolean)
}

export function isNotedSince(
  { updatedAt }: Note,
  { firstDraftedAt, createdAt = "" }: Draft,
): boolean {
  return updatedAt > (firstDraftedAt ?? createdAt)
}

/** A draft's own sources, less what has ended as a note and what a later note overrules. */
export function ownSourcesOn(draft: Draft, notes: Note[], day: string): string[] {
  const ended = notes.filter(({ until = day }) => until < day)
  const isOverruled = overruledBy(
    notes.filter((note) => isNotedSince(note, draft) && holdsOn(note, day)),
  )
  return draft.sources.map((source) =>
    withoutSentences(
      source,
      (sentence) =>
        ended.some(({ text }) => text.includes(sentence.trim())) || isOverruled(sentence),
    ),
  )
}

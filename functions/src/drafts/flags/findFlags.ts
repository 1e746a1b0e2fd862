import { dueTime } from "@domain/approval"
import type { Draft, Flag } from "@domain/draft"
import { holdsOn, type Note } from "@domain/note"
import { MENTION } from "@domain/postLength"
import type { Project } from "@domain/project"
import { dayIn } from "@domain/utils/days"
import { findUnsupportedClaims } from "../claims/findUnsupportedClaims"
import { findRelativeDays, findWrongDays } from "../claims/relativeDays"
import { findForbiddenWords } from "../text/forbiddenWords"
import { isNotedSince, type Knowledge, ownSourcesOn, sourcesOn } from "./sources"

/** The day on which a draft would go out if it were approved now. */
export function outgoingDay(
  { scheduledAt }: Pick<Draft, "scheduledAt">,
  { timeZone }: Project,
  now: Date,
): string {
  return dayIn(dueTime({ scheduledAt, approvedAt: now.toISOString() }), timeZone)
}

/** All that the owner must look at before approving, judged for the day that the draft goes out. */
export function findFlags(draft: Draft, { project, notes }: Knowledge, now: Date): Flag[] {
  const { text, relativeTo, sourcePost } = draft
  const day = outgoingDay(draft, project, now)
  const sources = [
    ...ownSourcesOn(draft, notes, day),
    ...sourcesOn(project, notes, day),
    // Of a stranger's post, only the handle counts.
    ...(sourcePost?.author.match(MENTION) ?? []),
  ]
  return [
    ...noteFlags(
      draft,
      notes.filter((note) => holdsOn(note, day)),
    ),
    ...findWrongDays(wordingOf(draft), relativeTo ?? day, day).map((flag) =>
      text.includes(flag.text) ? flag : asPosterFlag(flag),
    ),
    ...findUnsupportedClaims(text, sources, day),
    ...posterWords(draft).flatMap((words) => posterFlags(words, text, sources)),
  ]
}

export function newFlags(flags: Flag[], known: Flag[]): Flag[] {
  return flags.filter(
    (flag) => !known.some(({ type, text }) => type === flag.type && text === flag.text),
  )
}

/** "Tomorrow" means what it meant when it was written, for as long as that word stays. */
export function relativeToFor(
  before: Draft,
  after: Draft,
  project: Project,
  now: Date,
): string | undefined {
  const words = findRelativeDays(wordingOf(after))
  if (words.length === 0) return undefined
  const kept = findRelativeDays(wordingOf(before)).some((word) => words.includes(word))
  return kept
    ? (before.relativeTo ?? outgoingDay(before, project, now))
    : outgoingDay(after, project, now)
}

/** Every word that would go out, its posters' included. */
function wordingOf(draft: Pick<Draft, "text" | "media">): string {
  return [draft.text, ...posterWords(draft)].join("\n")
}

function posterWords({ media }: Pick<Draft, "media">): string[] {
  return media.flatMap(({ poster }) => poster?.words ?? [])
}

function asPosterFlag(flag: Flag): Flag {
  return { ...flag, type: "poster" }
}

/** A poster may say more than the text if a source supports it, but not another day or price. */
function posterFlags(words: string, text: string, sources: string[]): Flag[] {
  const unsupported = findUnsupportedClaims(words, sources)
  const onlyInText = findUnsupportedClaims(text, [words])
  return findUnsupportedClaims(words, [text])
    .filter(
      (claim) =>
        unsupported.some((other) => other.text === claim.text) ||
        onlyInText.some(({ type }) => type === claim.type),
    )
    .map(asPosterFlag)
}

function noteFlags(draft: Draft, holding: Note[]): Flag[] {
  return (
    holding
      // What the owner asks for after a note is their own exception to it.
      .filter((note) => !draft.askedFor || isNotedSince(note, draft))
      .flatMap(({ kind, text, words }): Flag[] => {
        if (kind === "closed") return draft.kind === "reply" ? [] : [{ type: "closed", text }]
        const inText = findForbiddenWords(draft.text, words)
        const onPosters = findForbiddenWords(posterWords(draft).join("\n"), words)
        return [
          ...inText.map((word): Flag => ({ type: "forbiddenWord", text: word, nearest: text })),
          ...onPosters.map((word): Flag => ({ type: "poster", text: word })),
        ]
      })
  )
}

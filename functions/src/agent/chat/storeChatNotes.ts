import { LONGEST_NOTE, MOST_NOTES, type Note, type NoteContent } from "@domain/note"
import type { Task } from "@domain/task"
import type { Language } from "@domain/values"
import { readClaims } from "@functions/drafts/claims/readClaims"
import { spokenDay } from "@functions/drafts/text/dayNames"
import { stableId } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import { clip } from "@functions/platform/text"
import { TEXTS } from "@functions/platform/texts"
import { partlyRepeated } from "../notes/closures"
import { addNotes, isSameNote, readProjectNotes } from "../notes/storeNotes"
import type { Outcome } from "./outcome"
import type { OwnerMessage } from "./thread"

function spokenDays({ from, until }: Pick<Note, "from" | "until">, locale: Language): string {
  const { noted } = TEXTS[locale].chat
  const [first, last] = [from, until].map(
    (day) => day && spokenDay(day, locale, { weekday: "short", day: "numeric", month: "long" }),
  )
  if (first && first === last) return noted.on(first)
  return [first && noted[last ? "from" : "since"](first), last && noted.until(last)]
    .filter(Boolean)
    .join(" ")
}

/** The server's own line under the answer. */
function summaryOf(note: NoteContent, state: "noted" | "offered", locale: Language): string {
  const line = TEXTS[locale].chat[state][note.kind]
  const days = spokenDays(note, locale)
  if (note.kind === "closed") return line(days)
  return [line(clip(note.text, state === "noted" ? 120 : LONGEST_NOTE)), days]
    .filter(Boolean)
    .join(", ")
}

/** For words that may be a stranger's: stores nothing, and leaves each note to the owner's tap. */
export function offerChatNotes(
  { locale }: OwnerMessage,
  projectId: string,
  contents: NoteContent[],
): Pick<Outcome, "offered" | "problems"> {
  return {
    offered: contents.map((note) => ({
      summary: summaryOf(note, "offered", locale),
      note: { ...note, projectId },
    })),
    problems: [TEXTS[locale].chat.problem.unsureWhose],
  }
}

/** Such a note can't be understood without the question that gave it its days. */
function hidesItsDays({ text, from, until }: NoteContent): boolean {
  const claims = readClaims(text).flatMap((statement) => statement.claims)
  return (from ?? until) !== undefined && claims.every(({ unit }) => unit !== "day")
}

/** Stores a message's notes. One that the project has already is neither doubled nor named. */
export function storeChatNotes(
  runtime: Runtime,
  uid: string,
  message: OwnerMessage,
  projectId: string,
  contents: NoteContent[],
  answered?: Task,
): Promise<Pick<Outcome, "noted" | "problems">> {
  const { store, now } = runtime
  const { problem } = TEXTS[message.locale].chat
  const notes = contents
    .map((content) => ({
      ...content,
      question: hidesItsDays(content) ? answered?.question?.[message.locale] : undefined,
      id: stableId(message.id, JSON.stringify(content)),
      projectId,
      updatedAt: now().toISOString(),
    }))
    .filter((note, index, all) => all.findIndex(({ id }) => id === note.id) === index)

  return store.db.runTransaction(async (transaction) => {
    const current = await readProjectNotes(transaction, store, uid, projectId)
    // An earlier try at this answer may have stored some.
    const retried = notes.filter(({ id }) => current.stored.some((stored) => stored.id === id))
    const fresh = notes.filter((note) => !current.stored.some((stored) => isSameNote(stored, note)))
    const added = addNotes(transaction, runtime, uid, current, fresh)
    return {
      noted: notes
        .filter((note) => retried.includes(note) || added.includes(note))
        .map((note) => ({
          noteId: note.id,
          summary: summaryOf(note, "noted", message.locale),
        })),
      problems: [
        ...(added.length < fresh.length ? [problem.notesFull(MOST_NOTES)] : []),
        ...partlyRepeated(current.stored, added).map((closure) =>
          problem.closureStays(spokenDays(closure, message.locale)),
        ),
      ],
    }
  })
}

import { MOST_NOTES, type Note } from "@domain/note"
import type { Language } from "@domain/values"
import { spokenDay } from "@functions/drafts/text/dayNames"
import { stableId } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import { clip } from "@functions/platform/text"
import { TEXTS } from "@functions/platform/texts"
import { partlyRepeated } from "../notes/closures"
import { addNotes, isSameNote, readProjectNotes } from "../notes/storeNotes"
import type { NoteContent } from "./checkNotes"
import type { Outcome } from "./outcome"
import type { OwnerMessage } from "./thread"

function spokenDays({ from, until }: Note, locale: Language): string {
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
function summaryOf(note: Note, locale: Language): string {
  const { noted } = TEXTS[locale].chat
  const days = spokenDays(note, locale)
  if (note.kind === "closed") return noted.closed(days)
  return [noted[note.kind === "rule" ? "rule" : "news"](clip(note.text, 120)), days]
    .filter(Boolean)
    .join(", ")
}

/** Stores a message's notes. One that the project has already is neither doubled nor named. */
export function storeChatNotes(
  runtime: Runtime,
  uid: string,
  message: OwnerMessage,
  projectId: string,
  contents: NoteContent[],
): Promise<Pick<Outcome, "noted" | "problems">> {
  const { store, now } = runtime
  const { problem } = TEXTS[message.locale].chat
  const notes = contents
    .map((content) => ({
      ...content,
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
      noted: [...new Set([...retried, ...added])].map((note) => ({
        noteId: note.id,
        summary: summaryOf(note, message.locale),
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

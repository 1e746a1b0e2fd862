import { MOST_NOTES, type Note } from "@domain/note"
import { Refusal } from "@domain/refusal"
import {
  addNotes,
  followNotes,
  isSameNote,
  readProjectNotes,
} from "@functions/agent/notes/storeNotes"
import { readRuleWords } from "@functions/drafts/text/ruleWords"
import type { Handler } from "./handler"

/** Adds a note, or replaces the one with `noteId`. */
export const saveNote: Handler<"saveNote"> = async (runtime, { uid }, { noteId, ...input }) => {
  const { store, now } = runtime
  if (input.from && input.until && input.until < input.from) {
    throw new Refusal("The last day is before the first", { reason: "invalid", field: "until" })
  }
  if (input.kind === "closed" && !input.from && !input.until) {
    throw new Refusal("A closure needs a first or a last day", { reason: "invalid", field: "from" })
  }
  // Only on a note that is changed does an empty list say that the owner has removed the words.
  const given = noteId || input.words?.length ? input.words : undefined
  const note: Note = {
    ...input,
    id: noteId ?? store.collection(uid, "notes").doc().id,
    words: input.kind === "rule" ? (given ?? readRuleWords(input.text)) : [],
    updatedAt: now().toISOString(),
  }

  return store.db.runTransaction(async (transaction) => {
    const current = await readProjectNotes(transaction, store, uid, note.projectId)
    if (noteId) {
      const earlier = current.stored.find(({ id }) => id === noteId)
      if (!earlier) throw new Refusal(`The project has no note ${noteId}`, { reason: "notFound" })
      transaction.set(store.doc(uid, "notes", noteId), { ...note, question: earlier.question })
      followNotes(transaction, runtime, uid, note.projectId)
      return { noteId }
    }

    // The same note again is a retry after a lost answer.
    const saved =
      current.stored.find((stored) => isSameNote(stored, note)) ??
      addNotes(transaction, runtime, uid, current, [note])[0]
    if (saved) return { noteId: saved.id }
    const details = { reason: "tooLong", field: "notes", limit: MOST_NOTES } as const
    throw new Refusal(`A project holds ${MOST_NOTES} notes`, details)
  })
}

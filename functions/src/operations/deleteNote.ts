import { followNotes } from "@functions/agent/notes/storeNotes"
import type { Handler } from "./handler"

/** A note that is gone already is no error, so that Undo is safe to repeat. */
export const deleteNote: Handler<"deleteNote"> = async (runtime, { uid }, { noteId }) => {
  const { store } = runtime
  const note = await store.read(uid, "notes", noteId)
  if (!note) return {}

  const batch = store.db.batch().delete(store.doc(uid, "notes", noteId))
  followNotes(batch, runtime, uid, note.projectId)
  await batch.commit()
  return {}
}

import { isDeepStrictEqual } from "node:util"
import type { Transaction } from "firebase-admin/firestore"
import { describeList } from "@domain/lists"
import { MOST_NOTES, type Note } from "@domain/note"
import type { Project } from "@domain/project"
import { dayIn } from "@domain/utils/days"
import { requestRecheck } from "@functions/drafts/requestRecheck"
import { wordsOf } from "@functions/drafts/text/words"
import { requestJob } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import { requireRow, rowOf, type Store, type Writer } from "@functions/platform/store/store"

/** Has the drafts checked again, and the plan follow, once the writer's notes are stored. */
export function followNotes(
  writer: Writer,
  runtime: Runtime,
  uid: string,
  projectId: string,
): void {
  requestRecheck(writer, runtime, uid, projectId)
  requestJob(
    writer,
    runtime.store,
    { uid, kind: "plan", targetId: projectId, awaited: true },
    runtime.now(),
  )
}

/**
 * Adds as many of the notes as the project has room for, and returns those. Notes that have ended
 * make room, the oldest first.
 */
export function addNotes(
  transaction: Transaction,
  runtime: Runtime,
  uid: string,
  { project, stored }: { project: Project; stored: Note[] },
  notes: Note[],
): Note[] {
  const today = dayIn(runtime.now(), project.timeZone)
  const ended = stored
    .filter(({ until = today }) => until < today)
    .sort((a, b) => a.updatedAt.localeCompare(b.updatedAt))
  const room = Math.max(MOST_NOTES - stored.length, 0)
  const added = notes.slice(0, room + ended.length)

  for (const { id } of ended.slice(0, Math.max(added.length - room, 0))) {
    transaction.delete(runtime.store.doc(uid, "notes", id))
  }
  for (const note of added) transaction.set(runtime.store.doc(uid, "notes", note.id), note)
  if (added.length > 0) followNotes(transaction, runtime, uid, project.id)
  return added
}

export async function readProjectNotes(
  transaction: Transaction,
  store: Store,
  uid: string,
  projectId: string,
): Promise<{ project: Project; stored: Note[] }> {
  const project = requireRow(
    "projects",
    await transaction.get(store.doc(uid, "projects", projectId)),
  )
  const shape = describeList("notes", { scope: projectId })
  const { docs } = await transaction.get(store.query(store.collection(uid, "notes"), shape))
  return { project, stored: docs.flatMap((note) => rowOf("notes", note) ?? []) }
}

export function isSameNote(one: Note, other: Note): boolean {
  const content = ({ kind, text, from, until, words }: Note): unknown[] => [
    kind,
    wordsOf(text),
    from,
    until,
    words,
  ]
  return isDeepStrictEqual(content(one), content(other))
}

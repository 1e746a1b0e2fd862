import type { DocumentData, DocumentReference } from "firebase-admin/firestore"
import { wins } from "../runtime/races"

/**
 * Writes the fields that `change` derives from a document, and answers with the state that it saw.
 * Of racing callers each sees the others' writes. A throw from `change` leaves the document alone.
 */
export async function revise<Fields extends DocumentData>(
  ref: DocumentReference,
  change: (stored: Partial<Fields>) => Fields,
): Promise<Partial<Fields>> {
  const snapshot = await ref.get()
  const stored = (snapshot.data() ?? {}) as Partial<Fields>
  const fields: DocumentData = change(stored)
  const write = snapshot.exists
    ? ref.update(fields, { lastUpdateTime: snapshot.updateTime })
    : ref.create(fields)
  return (await wins(write)) ? stored : revise(ref, change)
}

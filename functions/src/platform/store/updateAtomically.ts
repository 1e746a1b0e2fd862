import type { DocumentData, DocumentReference } from "firebase-admin/firestore"
import { tryConditionalWrite } from "./conditionalWrite"

/**
 * Writes the fields that `change` derives from a document, and returns the state that it saw.
 * Of racing callers each sees the others' writes. A throw from `change` leaves the document alone.
 */
export async function updateAtomically<Fields extends DocumentData>(
  ref: DocumentReference<Fields>,
  change: (stored: Partial<Fields>) => Fields,
): Promise<Partial<Fields>> {
  const snapshot = await ref.get()
  const stored: Partial<Fields> = snapshot.data() ?? {}
  const fields = change(stored)
  const write = snapshot.exists
    ? ref.update(fields as DocumentData, { lastUpdateTime: snapshot.updateTime })
    : ref.create(fields)
  return (await tryConditionalWrite(write)) ? stored : updateAtomically(ref, change)
}

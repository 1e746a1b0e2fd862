import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  Timestamp,
} from "firebase-admin/firestore"
import * as z from "zod"

export const timestampSchema = z.custom<Timestamp>((value) => value instanceof Timestamp)

/**
 * A collection that no client can read. Its schema types every write and checks every read, so
 * `data()` throws for a malformed document.
 */
export function privateCollection<Fields extends DocumentData>(
  parent: Firestore | DocumentReference,
  name: string,
  schema: z.ZodType<Fields>,
): CollectionReference<Fields> {
  return parent.collection(name).withConverter<Fields>({
    toFirestore: (fields: DocumentData) => fields,
    fromFirestore: (stored) => schema.parse(stored.data()),
  })
}

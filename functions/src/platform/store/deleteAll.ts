import type { Query } from "firebase-admin/firestore"

const DELETES_PER_BATCH = 400

export async function deleteAll(query: Query): Promise<void> {
  const { docs } = await query.select().limit(DELETES_PER_BATCH).get()
  if (docs.length === 0) return
  const batch = query.firestore.batch()
  for (const { ref } of docs) batch.delete(ref)
  await batch.commit()
  await deleteAll(query)
}

import type { Query } from "firebase-admin/firestore"

const DELETES_AT_ONCE = 400

export async function deleteAll(query: Query): Promise<void> {
  const { docs } = await query.select().limit(DELETES_AT_ONCE).get()
  if (docs.length === 0) return
  // Not a batch: its 10 MiB include the deleted documents, which a few pictures would fill.
  const writer = query.firestore.bulkWriter()
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()])
  await deleteAll(query)
}

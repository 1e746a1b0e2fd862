import type { DocumentData, DocumentSnapshot, Query } from "firebase-admin/firestore"
import type { Runtime } from "../runtime"
import { tryConditionalWrite } from "../store/conditionalWrite"

export type MigrationContext = Pick<Runtime, "store" | "now">

/**
 * Upgrades one account by one format. It reads raw documents, since the schemas describe only the
 * current format. It must leave an upgraded document as it is, and must change no draft's revision.
 */
export type Migration = (context: MigrationContext, uid: string) => Promise<void>

/** Returns the fields to update, or undefined where the document needs no change. */
type DocumentChange = (stored: DocumentData) => DocumentData | undefined

const WRITES_AT_ONCE = 50

/** Reads the document again if it was written meanwhile, so that no newer write is undone. */
export async function migrateDocument(
  read: DocumentSnapshot,
  change: DocumentChange,
): Promise<void> {
  const stored = read.data()
  const fields = stored && change(stored)
  if (!fields) return
  const written = await tryConditionalWrite(
    read.ref.update(fields, { lastUpdateTime: read.updateTime }),
  )
  if (!written) await migrateDocument(await read.ref.get(), change)
}

export async function migrateDocuments(query: Query, change: DocumentChange): Promise<void> {
  const docs = [...(await query.get()).docs]
  while (docs.length > 0) {
    await Promise.all(docs.splice(0, WRITES_AT_ONCE).map((read) => migrateDocument(read, change)))
  }
}

import type { CollectionReference, DocumentSnapshot } from "firebase-admin/firestore"
import * as z from "zod"
import type { Channel } from "@domain/channel"
import { type CollectionName, COLLECTIONS } from "@domain/collections"
import { Refusal } from "@domain/refusal"
import { idSchema } from "@domain/values"
import { privateCollection } from "@functions/platform/store/privateCollection"
import { rowOf, type Store } from "@functions/platform/store/store"
import { withoutSecrets } from "./withoutSecrets"

const ROWS_PER_QUERY = 250

/** All that the owner can read, and their wishes, in the order of the pages. */
const EXPORTED = [...(Object.keys(COLLECTIONS) as CollectionName[]), "rewriteRequests" as const]

type ExportedName = (typeof EXPORTED)[number]

const positionSchema = z.tuple([z.enum(EXPORTED), idSchema])

interface ExportedRow {
  collection: string
  fields: Record<string, unknown>
  /** Goes on after this row. */
  cursor: string
}

function parseCursor(cursor: string): z.infer<typeof positionSchema> {
  const { data: position } = positionSchema.safeParse(cursor.split("/"))
  if (position) return position
  throw new Refusal("cursor: Not one that an export gave", { reason: "invalid", field: "cursor" })
}

function openCollection(store: Store, uid: string, name: ExportedName): CollectionReference {
  return name === "rewriteRequests"
    ? privateCollection(store.account(uid), name, z.looseObject({ wish: z.string() }))
    : store.collection(uid, name)
}

function exportedFields(
  collection: ExportedName,
  stored: DocumentSnapshot,
  channels: Channel[],
): ExportedRow["fields"] | undefined {
  if (collection === "rewriteRequests") return { ...stored.data(), id: stored.id }
  const row = rowOf(collection, stored)
  return row && withoutSecrets(row, channels)
}

/** The account's rows from the cursor on. They are read as they are taken. */
export async function* exportedRows(
  store: Store,
  uid: string,
  cursor?: string,
): AsyncGenerator<ExportedRow> {
  const [first, firstAfter] = cursor ? parseCursor(cursor) : []
  const channels = await store.find(uid, "channels")

  for (const collection of EXPORTED.slice(first && EXPORTED.indexOf(first))) {
    let after = collection === first ? firstAfter : undefined
    do {
      const { docs } = await store
        .query(openCollection(store, uid, collection), {
          filters: after ? [["__name__", ">", after]] : [],
          limit: ROWS_PER_QUERY,
        })
        .get()
      for (const stored of docs) {
        const fields = exportedFields(collection, stored, channels)
        if (fields) yield { collection, fields, cursor: `${collection}/${stored.id}` }
      }
      after = docs[ROWS_PER_QUERY - 1]?.id
    } while (after)
  }
}

import { createHmac } from "node:crypto"
import {
  type CollectionReference,
  type QueryDocumentSnapshot,
  Timestamp,
} from "firebase-admin/firestore"
import { z } from "zod"
import { SOURCES } from "@domain/stats"
import { DAY_MS, later, SECOND_MS } from "@domain/utils/days"
import { daySchema, instantSchema } from "@domain/values"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { privateCollection, timestampSchema } from "@functions/platform/store/privateCollection"
import type { Store } from "@functions/platform/store/store"
import { type Bookmark, type Salt, siteRef } from "./sites"

/** Long enough for the figures job to catch up after an outage. */
const KEPT_MS = 7 * DAY_MS
/** Longer than the function that writes a visit may run. */
const SLOWEST_WRITE_MS = 70 * SECOND_MS

/** A visitor's first page of a day, or their later return through a post's link. */
const visitSchema = z.object({
  at: instantSchema,
  day: daySchema,
  source: z.enum(SOURCES),
  /** As the page gave it; the figures job finds out whether a post has it. */
  tag: z.string().optional(),
  /** On a return: the id of the first visit. */
  returnOf: z.string().optional(),
  expiresAt: timestampSchema,
})
type StoredVisit = z.infer<typeof visitSchema>
export type Visit = Omit<StoredVisit, "expiresAt">

interface PageView extends Pick<Visit, "source" | "tag"> {
  address: string
  userAgent: string
}

function visitsOf(store: Store, siteKey: string): CollectionReference<StoredVisit> {
  return privateCollection(siteRef(store, siteKey), "visits", visitSchema)
}

/** The id is the visitor's hash, so Firestore itself turns away their second page of the day. */
export async function recordVisit(
  { store, now }: Runtime,
  siteKey: string,
  salt: Salt,
  { address, userAgent, source, tag }: PageView,
): Promise<void> {
  const visitor = createHmac("sha256", salt.value).update(`${address}\n${userAgent}`).digest("hex")
  const visit: Visit = { at: now().toISOString(), day: salt.day, source, tag }
  const create = (id: string, fields: Visit): Promise<boolean> => {
    const expiresAt = Timestamp.fromDate(later(visit.at, KEPT_MS))
    return tryConditionalWrite(
      visitsOf(store, siteKey)
        .doc(id)
        .create({ ...fields, expiresAt }),
    )
  }
  const isFirst = await create(visitor, visit)
  if (!isFirst && tag) await create(`${visitor}-${tag}`, { ...visit, returnOf: visitor })
}

/**
 * The visits stored since the bookmark, each exactly once. A slow write can land behind newer ones,
 * so the query reaches back a little, and Firestore's creation times tell the seen from the new.
 */
export async function readNewVisits(
  { store, now }: Runtime,
  siteKey: string,
  previous: Bookmark | undefined,
): Promise<{ visits: Visit[]; bookmark: Bookmark }> {
  const seen = previous?.newest ?? ""
  const bookmark = { readAt: now().toISOString(), newest: seen }
  const since = previous ? later(previous.readAt, -SLOWEST_WRITE_MS).toISOString() : ""
  const stored = store.query(visitsOf(store, siteKey), { filters: [["at", ">=", since]] }).stream()
  const visits: Visit[] = []
  for await (const visit of stored as unknown as AsyncIterable<QueryDocumentSnapshot<Visit>>) {
    const created = visit.createTime.valueOf()
    if (created > seen) visits.push(visit.data())
    if (created > bookmark.newest) bookmark.newest = created
  }
  return { visits, bookmark }
}

/** Whether a return is only a reload of the link that the visitor first came by. */
export async function isReload(store: Store, siteKey: string, visit: Visit): Promise<boolean> {
  if (!visit.returnOf) return false
  const first = await visitsOf(store, siteKey).doc(visit.returnOf).get()
  return first.get("tag") === visit.tag
}

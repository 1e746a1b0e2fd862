import { createHmac } from "node:crypto"
import {
  type CollectionReference,
  type QueryDocumentSnapshot,
  Timestamp,
} from "firebase-admin/firestore"
import * as z from "zod"
import { SOURCES } from "@domain/stats"
import { DAY_MS, later, SECOND_MS } from "@domain/utils/days"
import { daySchema, instantSchema } from "@domain/values"
import { networkOf } from "@functions/platform/limits/rateLimits"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { privateCollection, timestampSchema } from "@functions/platform/store/privateCollection"
import type { Store } from "@functions/platform/store/store"
import { type Bookmark, type Salt, siteRef } from "./sites"

/** Long enough for the figures job to catch up after an outage. */
const KEPT_MS = 7 * DAY_MS
/** Longer than the function that writes a visit may run. */
const SLOWEST_WRITE_MS = 70 * SECOND_MS

/** In a day, from one IPv4 address or IPv6 /64. As many returns may come from there. */
const MOST_VISITORS_PER_NETWORK = 50

/** A visitor's first page of a day, or their later return through a tagged link. */
const visitSchema = z.object({
  at: instantSchema,
  day: daySchema,
  source: z.enum(SOURCES),
  /** As the page gave it; the figures job finds out whether a post or channel has it. */
  tag: z.string().optional(),
  /** On a return: the visitor's hash. */
  returnOf: z.string().optional(),
  /** On a network's first visit of the day: all that were recorded from there. */
  recorded: z.array(z.object({ visitor: z.string(), tag: z.string().optional() })).optional(),
  expiresAt: timestampSchema,
})
type StoredVisit = z.infer<typeof visitSchema>
export type Visit = Omit<StoredVisit, "expiresAt" | "recorded">

interface PageView extends Pick<Visit, "source" | "tag"> {
  address: string
  userAgent: string
}

function visitsOf(store: Store, siteKey: string): CollectionReference<StoredVisit> {
  return privateCollection(siteRef(store, siteKey), "visits", visitSchema)
}

/**
 * Stores a page view if it is a visit, and says whether it was. A network's first visit has the
 * network's hash as its id, so the usual visitor costs one write and no read.
 */
export async function recordVisit(
  { store, now }: Runtime,
  siteKey: string,
  salt: Salt,
  { address, userAgent, source, tag }: PageView,
): Promise<boolean> {
  const hash = (text: string): string =>
    createHmac("sha256", salt.value).update(text).digest("hex").slice(0, 32)
  const visitor = hash(`${address}\n${userAgent}`)
  const expiresAt = Timestamp.fromDate(later(now(), KEPT_MS))
  const visit = { at: now().toISOString(), day: salt.day, source, tag, expiresAt }
  const visits = visitsOf(store, siteKey)
  const firstRef = visits.doc(hash(networkOf(address)))
  if (await tryConditionalWrite(firstRef.create({ ...visit, recorded: [{ visitor, tag }] })))
    return true

  for (;;) {
    const first = await firstRef.get()
    const recorded = first.data()?.recorded
    if (!recorded) return false
    const own = recorded.filter((one) => one.visitor === visitor)
    const isReturn = own.length > 0
    if (isReturn && (!tag || own.some((one) => one.tag === tag))) return false
    const visitors = new Set(recorded.map((one) => one.visitor)).size
    if ((isReturn ? recorded.length - visitors : visitors) >= MOST_VISITORS_PER_NETWORK)
      return false

    const batch = store.db.batch()
    batch.update(
      firstRef,
      { recorded: [...recorded, { visitor, tag }] },
      { lastUpdateTime: first.updateTime },
    )
    batch.create(visits.doc(), { ...visit, returnOf: isReturn ? visitor : undefined })
    if (await tryConditionalWrite(batch.commit())) return true
  }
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

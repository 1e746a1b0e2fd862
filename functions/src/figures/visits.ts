import { createHmac } from "node:crypto"
import type { CollectionReference, QueryDocumentSnapshot } from "firebase-admin/firestore"
import { DAY_MS, later, SECOND_MS } from "@domain/days"
import type { Source } from "@domain/stats"
import { wins } from "../runtime/races"
import type { Runtime } from "../runtime/runtime"
import type { Store } from "../runtime/store"
import { siteRef, type Bookmark, type Salt } from "./sites"

/** Long enough for the figures job to catch up after an outage. */
const KEPT_MS = 7 * DAY_MS
/** Longer than the function that writes a visit may run. */
const SLOWEST_WRITE_MS = 70 * SECOND_MS

/** A visitor's first page of a day, or their later return through a post's link. */
export interface Visit {
  at: string
  day: string
  source: Source
  /** As the page gave it; the figures job finds out whether a post has it. */
  tag?: string
  /** On a return: the id of the first visit. */
  returnOf?: string
}

interface PageView extends Pick<Visit, "source" | "tag"> {
  address: string
  userAgent: string
}

function visitsOf(store: Store, siteKey: string): CollectionReference {
  return siteRef(store, siteKey).collection("visits")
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
    const expiresAt = later(visit.at, KEPT_MS)
    return wins(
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
  for await (const visit of stored as unknown as AsyncIterable<QueryDocumentSnapshot>) {
    const created = visit.createTime.valueOf()
    if (created > seen) visits.push(visit.data() as Visit)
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

import { setTimeout as pause } from "node:timers/promises"
import { type DocumentReference, FieldValue } from "firebase-admin/firestore"
import * as z from "zod"
import { periodStart, WEEK } from "@domain/figures"
import { isOnWebsite } from "@domain/linkTag"
import type { Project } from "@domain/project"
import { SOURCES, type Stats } from "@domain/stats"
import { dayIn, nextMidnight, SECOND_MS } from "@domain/utils/days"
import { daySchema, idSchema, instantSchema } from "@domain/values"
import { requestJob } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import { privateCollection } from "@functions/platform/store/privateCollection"
import type { Store, Writer } from "@functions/platform/store/store"

/** How long an instance of the visit function goes on without reading a site again. */
export const SITE_CACHE_MS = 5 * SECOND_MS

const saltSchema = z.object({ day: daySchema, value: z.string() })
export type Salt = z.infer<typeof saltSchema>

/** How far the visits have been added to Stats. */
const bookmarkSchema = z.object({
  /** When they were last read. */
  readAt: instantSchema,
  /** Firestore's own creation time of the newest one, as sortable text. */
  newest: z.string(),
})
export type Bookmark = z.infer<typeof bookmarkSchema>

/** A project's website, under its public key. */
const siteSchema = z.object({
  uid: idSchema,
  projectId: idSchema,
  timeZone: z.string(),
  website: z.string().optional(),
  salt: saltSchema.optional(),
  /** The figures job is going to count whatever arrives before this. */
  watchedUntil: instantSchema.optional(),
  bookmark: bookmarkSchema.optional(),
  /** The last day on which its allowance of visitors was reached. */
  fullOn: daySchema.optional(),
  /** The last day on which the figures job deleted what had expired. */
  tidiedOn: daySchema.optional(),
})
export type Site = z.infer<typeof siteSchema>

export function siteRef(store: Store, siteKey: string): DocumentReference<Site> {
  return privateCollection(store.db, "sites", siteSchema).doc(siteKey)
}

/** Lets a saved project's website report, and gives a new project its Stats. */
export function registerSite(
  writer: Writer,
  { store, now }: Runtime,
  uid: string,
  project: Pick<Project, "id" | "siteKey" | "timeZone" | "website">,
  isNew: boolean,
): void {
  const { id: projectId, siteKey, timeZone, website = FieldValue.delete() } = project
  writer.set(siteRef(store, siteKey), { uid, projectId, timeZone, website }, { merge: true })
  // An edit may have moved the project to another time zone, and so to another day.
  const dueAt = isNew ? nextMidnight(now(), timeZone) : now()
  requestJob(writer, store, { uid, kind: "figures", targetId: projectId }, dueAt)
  if (!isNew) return

  const stats: Stats = {
    id: projectId,
    projectId,
    periodStart: periodStart(dayIn(now(), timeZone), WEEK),
    visitorsDaily: [],
    sources: SOURCES.map((name) => ({ name, count: 0 })),
    postsPublished: 0,
    repliesSent: 0,
    pendingApprovals: 0,
    creditedPosts: [],
  }
  writer.set(store.doc(uid, "stats", projectId), stats, {})
}

/** Once a project has another website, or none, it no longer counts as reporting. */
export function noteWebsiteChange(
  writer: Writer,
  { store, now }: Runtime,
  uid: string,
  { id, website: former }: Pick<Project, "id" | "website">,
  website: string | undefined,
): void {
  if (!former || (website && isOnWebsite(new URL(website), former))) return
  const unreported = { firstVisitAt: FieldValue.delete(), websiteChangedAt: now().toISOString() }
  writer.set(store.doc(uid, "stats", id), unreported, { merge: true })
}

/** Erases a project's key, salt, visits and Stats. Safe to repeat. */
export async function deleteSite(
  { store }: Runtime,
  uid: string,
  project: Pick<Project, "id" | "siteKey">,
): Promise<void> {
  const ref = siteRef(store, project.siteKey)
  const site = (await ref.get()).data()
  await Promise.all([ref.delete(), store.doc(uid, "stats", project.id).delete()])
  // Instances that remember a visited site go on writing its visits for a moment.
  if (site?.salt) await pause(SITE_CACHE_MS + SECOND_MS)
  await store.db.recursiveDelete(ref)
}

import { setTimeout as pause } from "node:timers/promises"
import { FieldValue, type DocumentReference } from "firebase-admin/firestore"
import { dayIn, nextMidnight, SECOND_MS } from "@domain/days"
import { periodStart, WEEK } from "@domain/figures"
import type { Project } from "@domain/project"
import { SOURCES, type Stats } from "@domain/stats"
import { requestJob } from "../jobs/job"
import type { Runtime } from "../runtime/runtime"
import type { Store, Writer } from "../runtime/store"

/** How long an instance of the visit function goes on without reading a site again. */
export const SITE_REMEMBERED_MS = 5 * SECOND_MS

export interface Salt {
  day: string
  value: string
}

/** How far the visits have been added to Stats. */
export interface Bookmark {
  /** When they were last read. */
  readAt: string
  /** Firestore's own creation time of the newest one, as sortable text. */
  newest: string
}

/** A project's website, under its public key. No client can read it. */
export interface Site {
  uid: string
  projectId: string
  timeZone: string
  website?: string
  salt?: Salt
  /** The figures job is going to count whatever arrives before this. */
  watchedUntil?: string
  bookmark?: Bookmark
}

export function siteRef(store: Store, siteKey: string): DocumentReference {
  return store.db.collection("sites").doc(siteKey)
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

/** Erases a project's key, salt, visits and Stats. Safe to repeat. */
export async function forgetSite(
  { store, now }: Runtime,
  uid: string,
  project: Pick<Project, "id" | "siteKey">,
): Promise<void> {
  const ref = siteRef(store, project.siteKey)
  const site = (await ref.get()).data() as Site | undefined
  await Promise.all([ref.delete(), store.doc(uid, "stats", project.id).delete()])
  // Instances that remember a busy site go on writing its visits for a moment.
  if ((site?.watchedUntil ?? "") > now().toISOString()) await pause(SITE_REMEMBERED_MS + SECOND_MS)
  await store.db.recursiveDelete(ref)
}

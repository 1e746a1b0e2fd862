import type { DocumentReference } from "firebase-admin/firestore"
import { later, MINUTE_MS } from "@domain/utils/days"
import { requestJob } from "@functions/platform/jobs/job"
import { CURRENT_FORMAT } from "@functions/platform/migrations/upgradeAccount"
import type { Runtime } from "@functions/platform/runtime"
import { readActiveAccount } from "@functions/platform/store/activeAccount"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { countVisits } from "./countVisits"
import { type Site, SITE_CACHE_MS } from "./sites"

const WATCH_MS = MINUTE_MS

/**
 * Counts a quiet site's visit at once, which takes a third of the writes that waking the job does.
 * False if that is left to the job.
 */
export async function countIfQuiet(
  runtime: Runtime,
  ref: DocumentReference<Site>,
): Promise<boolean> {
  const { store, now } = runtime
  const snapshot = await ref.get()
  const site = snapshot.data()
  if (!site || (site.bookmark && later(site.bookmark.readAt, WATCH_MS) > now())) return false
  const [account, project] = await Promise.all([
    readActiveAccount(store, site.uid),
    store.read(site.uid, "projects", site.projectId),
  ])
  if (account?.format !== CURRENT_FORMAT || !project) return false
  return (await countVisits(runtime, account, project, snapshot)) === "counted"
}

/**
 * Makes sure that the figures job counts whatever this instance writes while it remembers the
 * site. One request of all instances wakes the job for a whole minute of visits.
 */
export async function watchSite(runtime: Runtime, ref: DocumentReference<Site>): Promise<void> {
  const { store } = runtime
  const snapshot = await ref.get()
  const site = snapshot.data()
  const now = runtime.now()
  if (!site || (site.watchedUntil ?? "") >= later(now, 2 * SITE_CACHE_MS).toISOString()) return

  const watchedUntil = later(now, WATCH_MS).toISOString()
  const batch = store.db.batch()
  batch.update(ref, { watchedUntil }, { lastUpdateTime: snapshot.updateTime })
  requestJob(batch, store, { uid: site.uid, kind: "figures", targetId: site.projectId }, now)
  if (!(await tryConditionalWrite(batch.commit()))) await watchSite(runtime, ref)
}

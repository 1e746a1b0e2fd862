import { randomBytes } from "node:crypto"
import type { DocumentSnapshot } from "firebase-admin/firestore"
import { dayIn, later, MINUTE_MS } from "@domain/utils/days"
import { requestJob } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { type Salt, type Site, SITE_CACHE_MS } from "./sites"

const WATCH_MS = MINUTE_MS

/**
 * Returns today's salt, and makes sure that the figures job counts whatever this instance
 * writes while it remembers the site. One request of all instances wakes the job for a whole
 * minute of visits, and a site without visitors never does.
 */
export async function watchSite(
  runtime: Runtime,
  snapshot: DocumentSnapshot<Site>,
): Promise<Salt | undefined> {
  const site = snapshot.data()
  if (!site) return undefined
  const now = runtime.now()
  const day = dayIn(now, site.timeZone)
  // Another instance's clock may be past midnight already.
  const current = site.salt && site.salt.day >= day ? site.salt : undefined
  const neededUntil = later(now, 2 * SITE_CACHE_MS).toISOString()
  if (current && (site.watchedUntil ?? "") >= neededUntil) return current

  const salt = current ?? { day, value: randomBytes(32).toString("hex") }
  const watchedUntil = later(now, WATCH_MS).toISOString()
  const batch = runtime.store.db.batch()
  batch.update(snapshot.ref, { salt, watchedUntil }, { lastUpdateTime: snapshot.updateTime })
  requestJob(
    batch,
    runtime.store,
    { uid: site.uid, kind: "figures", targetId: site.projectId },
    now,
  )
  return (await tryConditionalWrite(batch.commit()))
    ? salt
    : watchSite(runtime, await snapshot.ref.get())
}

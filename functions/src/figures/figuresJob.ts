import { type DocumentSnapshot, FieldValue } from "firebase-admin/firestore"
import type { Project } from "@domain/project"
import { dayIn, HOUR_MS, later, nextMidnight } from "@domain/utils/days"
import { addActivity } from "@functions/feed/activity"
import type { Worker } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { requireRow } from "@functions/platform/store/store"
import { translate } from "@functions/platform/texts"
import { addVisits } from "./addVisits"
import { countDrafts } from "./countDrafts"
import { creditVisits } from "./creditVisits"
import { type Site, siteRef } from "./sites"
import { readNewVisits } from "./visits"

/** Keeps a project's Stats current. It runs while visits arrive, and otherwise at midnight. */
export const worker: Worker = {
  async run(runtime, { uid, targetId }) {
    const { store } = runtime
    const began = runtime.now()
    const project = await store.readIntact(uid, "projects", targetId)
    if (!project) return undefined
    const [site, stats] = await Promise.all([
      siteRef(store, project.siteKey).get(),
      store.doc(uid, "stats", project.id).get(),
    ])
    if (!site.exists || !stats.exists) return undefined

    const undisturbed =
      (await deleteOldSalt(site, dayIn(began, project.timeZone))) &&
      (await countVisits(runtime, uid, project, site, stats))
    if (!undisturbed) return began
    await countDrafts(runtime, uid, project.id)

    const midnight = nextMidnight(began, project.timeZone)
    const watchEnd = new Date(site.data()?.watchedUntil ?? began)
    return watchEnd > began && watchEnd < midnight ? watchEnd : midnight
  },

  async giveUp(runtime, { uid, targetId }) {
    const project = await runtime.store.readIntact(uid, "projects", targetId)
    if (!project) return undefined
    const batch = runtime.store.db.batch()
    addActivity(batch, runtime, uid, {
      event: `figures stuck ${dayIn(runtime.now(), project.timeZone)}`,
      project,
      summary: translate((t) => t.figures.updateFailed),
    })
    await batch.commit()
    return later(runtime.now(), HOUR_MS)
  },
}

/** Without its salt, nobody can tell whose a day's hashes were. False if the site just changed. */
async function deleteOldSalt(site: DocumentSnapshot<Site>, today: string): Promise<boolean> {
  const salt = site.data()?.salt
  if (!salt || salt.day >= today) return true
  return tryConditionalWrite(
    site.ref.update({ salt: FieldValue.delete() }, { lastUpdateTime: site.updateTime }),
  )
}

/** Stats and the bookmark move together. False if someone else wrote Stats meanwhile. */
async function countVisits(
  runtime: Runtime,
  uid: string,
  project: Project,
  site: DocumentSnapshot<Site>,
  stats: DocumentSnapshot,
): Promise<boolean> {
  const { store, now } = runtime
  const { visits, bookmark } = await readNewVisits(runtime, site.id, site.data()?.bookmark)
  const credited = await creditVisits(store, uid, project, visits)
  const counted = addVisits(requireRow("stats", stats), credited, dayIn(now(), project.timeZone))
  const batch = store.db.batch()
  batch.update(stats.ref, counted, { lastUpdateTime: stats.updateTime })
  batch.update(site.ref, { bookmark })
  return tryConditionalWrite(batch.commit())
}

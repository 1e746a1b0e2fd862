import { type DocumentReference, FieldValue } from "firebase-admin/firestore"
import { dayIn, HOUR_MS, later, nextMidnight } from "@domain/utils/days"
import { addActivity } from "@functions/feed/activity"
import { deleteExpiredRows } from "@functions/feed/deleteExpiredRows"
import type { Worker } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import { readActiveAccount } from "@functions/platform/store/activeAccount"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { translate } from "@functions/platform/texts"
import { countDrafts } from "./countDrafts"
import { countVisits } from "./countVisits"
import { type Site, siteRef } from "./sites"

/**
 * Keeps a project's Stats current. It runs while many visits arrive, and at midnight. As the one
 * daily job that a paused project has too, it also removes the account's expired rows.
 */
export const worker: Worker = {
  async run(runtime, { uid, targetId }) {
    const { store } = runtime
    const began = runtime.now()
    const [account, project] = await Promise.all([
      readActiveAccount(store, uid),
      store.readIntact(uid, "projects", targetId),
    ])
    if (!account || !project) return undefined
    const site = await siteRef(store, project.siteKey).get()
    if (!site.exists) return undefined

    const today = dayIn(began, project.timeZone)
    const outcome = await countVisits(runtime, account, project, site)
    if (outcome !== "counted") return outcome === "lostRace" ? began : undefined
    await countDrafts(runtime, uid, project.id)
    if (site.data()?.tidiedOn !== today && !(await tidyUp(runtime, uid, site.ref, today)))
      return began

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

/** False if the site just changed. */
async function tidyUp(
  runtime: Runtime,
  uid: string,
  ref: DocumentReference<Site>,
  today: string,
): Promise<boolean> {
  await deleteExpiredRows(runtime, uid)
  const site = await ref.get()
  // Without its salt, nobody can tell whose a day's hashes were.
  const salt = (site.data()?.salt?.day ?? today) < today ? FieldValue.delete() : undefined
  return (
    site.exists &&
    tryConditionalWrite(ref.update({ salt, tidiedOn: today }, { lastUpdateTime: site.updateTime }))
  )
}

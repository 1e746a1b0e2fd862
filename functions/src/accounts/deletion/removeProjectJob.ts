import { later } from "@domain/utils/days"
import { deleteSite } from "@functions/figures/sites"
import type { Worker } from "@functions/platform/jobs/job"
import { deleteAll } from "@functions/platform/store/deleteAll"
import { retryDeletionLater, SECOND_PASS_AFTER_MS } from "./deletion"
import { removedProjects } from "./removedProjects"

/** Removes every document of the account that names the project in `projectId`. */
export const worker: Worker = {
  async run(runtime, { uid, targetId: id }) {
    const { store, now } = runtime
    const ofProject = { filters: [["projectId", "==", id]] } as const
    const collections = await store.account(uid).listCollections()
    await Promise.all(collections.map((each) => deleteAll(store.query(each, ofProject))))

    const removed = await removedProjects(store, uid).doc(id).get()
    if (!removed.exists) return undefined
    await deleteSite(runtime, uid, { id, siteKey: removed.get("siteKey") })
    await removed.ref.delete()
    return later(now(), SECOND_PASS_AFTER_MS)
  },
  giveUp: retryDeletionLater,
}

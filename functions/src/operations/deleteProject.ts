import { removedProjects } from "@functions/accounts/deletion/removedProjects"
import { requestJob } from "@functions/platform/jobs/job"
import type { Handler } from "./handler"

/** Its channels go with it at once, so that nothing more is published. A job removes the rest. */
export const deleteProject: Handler<"deleteProject"> = async ({ store, now }, { uid }, input) => {
  const { id, siteKey, channelIds } = await store.require(uid, "projects", input.projectId)

  const batch = store.db.batch()
  batch.delete(store.doc(uid, "projects", id))
  for (const channelId of channelIds) batch.delete(store.doc(uid, "channels", channelId))
  batch.set(removedProjects(store, uid).doc(id), { siteKey })
  requestJob(batch, store, { uid, kind: "removeProject", targetId: id }, now())
  await batch.commit()
  return {}
}

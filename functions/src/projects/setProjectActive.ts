import { requestJob } from "../jobs/job"
import type { Handler } from "../operations/handler"
import { requireRow } from "../runtime/store"

/** Pauses or resumes the agent. Posts that the owner has approved still go out. */
export const setProjectActive: Handler<"setProjectActive"> = ({ store, now }, { uid }, input) =>
  store.db.runTransaction(async (transaction) => {
    const { projectId, active } = input
    const ref = store.doc(uid, "projects", projectId)
    const project = requireRow("projects", await transaction.get(ref))
    transaction.update(ref, { active })
    if (active && !project.active) {
      requestJob(transaction, store, { uid, kind: "plan", targetId: projectId }, now())
      requestJob(transaction, store, { uid, kind: "replies", targetId: projectId }, now())
    }
    return {}
  })

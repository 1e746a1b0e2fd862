import { lapseQuestions } from "@functions/agent/planning/weeklyQuestion"
import { wakeAgent } from "@functions/agent/wakeAgent"
import { requireRow } from "@functions/platform/store/store"
import type { Handler } from "./handler"

/** Pauses or resumes the agent. Posts that the owner has approved still go out. */
export const setProjectActive: Handler<"setProjectActive"> = async (
  runtime,
  { uid },
  { projectId, active },
) => {
  await runtime.store.db.runTransaction(async (transaction) => {
    const ref = runtime.store.doc(uid, "projects", projectId)
    const project = requireRow("projects", await transaction.get(ref))
    transaction.update(ref, { active })
    if (active !== project.active) wakeAgent(transaction, runtime, uid, projectId)
  })
  if (!active) await lapseQuestions(runtime.store, uid, projectId)
  return {}
}

import { Refusal } from "@domain/refusal"
import { lacksDraft, readStoryItems } from "@functions/agent/planning/readPlan"
import { rowOf } from "@functions/platform/store/store"
import type { Handler } from "./handler"

/** Takes the story off that day. Its slots stay stored, so that nothing else is planned there. */
export const skipPlanItem: Handler<"skipPlanItem"> = async ({ store }, { uid }, { planItemId }) => {
  const item = await store.require(uid, "planItems", planItemId)
  const refs = (await readStoryItems(store, uid, item))
    .filter(({ date }) => date === item.date)
    .map(({ id }) => store.doc(uid, "planItems", id))

  return store.db.runTransaction(async (transaction) => {
    for (const stored of await transaction.getAll(...refs)) {
      const current = rowOf("planItems", stored)
      if (current?.id === planItemId && current.draftId) {
        throw new Refusal("It has a draft already", {
          reason: "handled",
          status: current.draftStatus,
        })
      }
      if (current && lacksDraft(current)) transaction.update(stored.ref, { draftStatus: "dropped" })
    }
    return {}
  })
}

import { Refusal } from "@domain/refusal"
import { itemsIn, lacksDraft, storyItemsQuery } from "@functions/agent/planning/readPlan"
import type { Handler } from "./handler"

/** Takes the story off that day. Its slots stay stored, so that nothing else is planned there. */
export const skipPlanItem: Handler<"skipPlanItem"> = async ({ store }, { uid }, { planItemId }) => {
  const item = await store.require(uid, "planItems", planItemId)
  return store.db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(storyItemsQuery(store, uid, item))
    const items = itemsIn(docs).filter(({ date }) => date === item.date)
    const drafted = items.find(({ id, draftId }) => id === planItemId && draftId)
    if (drafted)
      throw new Refusal("It has a draft already", {
        reason: "handled",
        status: drafted.draftStatus,
      })

    for (const { id } of items.filter(lacksDraft))
      transaction.update(store.doc(uid, "planItems", id), { draftStatus: "dropped" })
    return {}
  })
}

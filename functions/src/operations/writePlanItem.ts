import { Refusal } from "@domain/refusal"
import { itemsIn, lacksDraft, storyItemsQuery } from "@functions/agent/planning/readPlan"
import { readChannels } from "@functions/agent/run/readChannels"
import { storeRequestedStory } from "@functions/agent/writing/storeRequestedStory"
import { orderForItems } from "@functions/agent/writing/storyOrder"
import { readDraftContext } from "@functions/drafts/draftContext"
import { timeProblem } from "@functions/drafts/schedulableTime"
import { retryOnConflict } from "@functions/platform/store/conditionalWrite"
import type { Handler } from "./handler"

/** "Write it now". An item that has its drafts already just names them. */
export const writePlanItem: Handler<"writePlanItem"> = (runtime, { uid }, { planItemId }) =>
  retryOnConflict(async () => {
    const { store, now } = runtime
    const item = await store.require(uid, "planItems", planItemId)
    const [story, channels, context] = await Promise.all([
      storyItemsQuery(store, uid, item).get(),
      readChannels(store, uid, item.projectId),
      readDraftContext(runtime, uid, item.projectId),
    ])
    const items = itemsIn(story.docs).filter(({ date }) => date === item.date)
    if (item.draftId) return { draftIds: items.flatMap(({ draftId }) => draftId ?? []) }

    const order = orderForItems(items.filter(lacksDraft), channels)
    if (!order)
      throw new Refusal("It was skipped, or its channel is gone", {
        reason: "handled",
        status: "dropped",
      })

    const { id, title, topic = title, reason, occasion, targets } = order
    const parts = targets.map(({ scheduledAt = "", ...target }) => ({
      ...target,
      text: title,
      scheduledAt: timeProblem(scheduledAt, now()) ? undefined : scheduledAt,
    }))
    const sources = occasion ? [occasion] : []
    const stored = await storeRequestedStory(context, {
      id,
      title,
      topic,
      reason,
      sources,
      parts,
      writing: true,
    })
    return stored && { draftIds: targets.map((target) => target.id) }
  })

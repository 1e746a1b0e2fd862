import { FieldValue, type WriteBatch } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import type { PlanItem } from "@domain/planItem"
import { groupByStory } from "@domain/story"
import { shiftDay } from "@domain/utils/days"
import { translate } from "@functions/platform/texts"
import { type History, readHistory } from "../learning/history"
import type { AgentRun } from "../run/AgentRun"
import { draftStory } from "../writing/draftStory"
import type { Knowledge } from "../writing/knowledge"
import { orderForItems, type StoryOrder } from "../writing/storyOrder"
import { itemsIn, lacksDraft, storyItemsQuery } from "./readPlan"
import { DRAFTED_DAYS } from "./slots"
import { hasTooManyWaiting } from "./workload"

const REMEMBERED_TEXTS = 60

/** Writes the stories of the next three days, the soonest first. */
export async function draftDueItems(
  run: AgentRun,
  knowledge: Knowledge,
  plan: PlanItem[],
): Promise<void> {
  const isDue = (item: PlanItem): boolean =>
    lacksDraft(item) &&
    item.date < shiftDay(run.today, DRAFTED_DAYS) &&
    item.unwrittenOn !== run.today
  let history: History | undefined

  for (const [item] of groupByStory(plan.filter(isDue).sort((a, b) => a.at.localeCompare(b.at)))) {
    if (!item || !(await run.isStillActive()) || (await hasTooManyWaiting(run))) return
    await run.reportProgress("writingDrafts")
    history ??= await readHistory(run)
    history.drafts.unshift(...(await draftPlannedStory(run, knowledge, item, history)))
  }
}

/** A channel that joins a written story takes its text and pictures, with no model call. */
async function writtenPart({ runtime, uid }: AgentRun, id: string): Promise<Partial<StoryOrder>> {
  const story = await runtime.store.list(uid, "story", { id })
  const draft = story.find(({ status, writing }) => status !== "dropped" && !writing)
  if (!draft) return {}
  const { text, mediaUrls, media } = draft
  return { proposed: { text, poster: "" }, attachments: { mediaUrls, media } }
}

/** Drafts all of this item's story that is still to be written. */
export async function draftPlannedStory(
  run: AgentRun,
  knowledge: Knowledge,
  item: PlanItem,
  history: History,
  wishes: Partial<StoryOrder> = {},
): Promise<Draft[]> {
  const {
    runtime: { store },
    uid,
  } = run
  const { docs: stored } = await storyItemsQuery(store, uid, item).get()
  const story = itemsIn(stored)
  const order = orderForItems(story.filter(lacksDraft), run.channels)
  if (!order) return []

  // Fails the batch if the owner has skipped the story meanwhile.
  const updateItems = (batch: WriteBatch, unwrittenOn: string | FieldValue): void => {
    for (const { ref, updateTime } of stored)
      batch.update(ref, { unwrittenOn }, { lastUpdateTime: updateTime })
  }
  const written = story.some(({ draftId }) => draftId) ? await writtenPart(run, order.id) : {}
  const drafts = await draftStory(
    run,
    knowledge,
    { ...order, ...written, ...wishes },
    {
      history,
      alongWith(batch, [first]) {
        updateItems(batch, FieldValue.delete())
        run.updateMemory(batch, {
          recentTexts: [first?.text ?? "", ...run.memory.recentTexts].slice(0, REMEMBERED_TEXTS),
        })
      },
    },
  )
  if (drafts === "unwritten") {
    await run.commit((batch) => {
      updateItems(batch, run.today)
      run.logActivity(
        batch,
        `unwritten ${order.id}`,
        translate((t) => t.writing.failed(order.title)),
      )
    })
  }
  return Array.isArray(drafts) ? drafts : []
}

import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"
import type { PlanItem } from "@domain/planItem"
import { translate } from "@functions/platform/texts"
import type { History } from "../learning/history"
import type { AgentRun } from "../run/AgentRun"
import { storeDraft } from "../writing/storeDraft"
import { writePost } from "../writing/writePost"
import { lacksDraft, readPlan } from "./readPlan"
import { DRAFTED_DAYS } from "./slots"
import { hasTooManyWaiting } from "./workload"

/** Writes the drafts of the next three days, the soonest first. */
export async function draftDueItems(run: AgentRun, history: History): Promise<void> {
  const drafts = [...history.drafts]
  for (const item of await readPlan(run, 0, DRAFTED_DAYS)) {
    const channel = run.channels.find(({ id }) => id === item.channelId)
    if (!channel || !lacksDraft(item) || item.unwrittenOn === run.today) continue
    if (!(await run.isStillActive()) || (await hasTooManyWaiting(run))) return

    await run.reportProgress("writingDrafts")
    const draft = await draftItem(run, { ...history, drafts }, item, channel)
    if (draft) drafts.unshift(draft)
  }
}

async function draftItem(
  run: AgentRun,
  history: History,
  item: PlanItem,
  channel: Channel,
): Promise<Draft | undefined> {
  const { id, title, topic, reason, at } = item
  const itemRef = run.runtime.store.doc(run.uid, "planItems", id)
  const written = await writePost(run, history, item, channel)
  if (written) {
    const content = {
      ...written,
      id,
      planItemId: id,
      channel,
      title,
      topic,
      reason,
      scheduledAt: at,
    }
    return storeDraft(run, content, (batch) =>
      batch.update(itemRef, { draftId: id, status: "waiting", draftStatus: "waiting" }),
    )
  }
  await run.commit((batch) => {
    batch.update(itemRef, { unwrittenOn: run.today })
    run.logActivity(
      batch,
      `unwritten ${id}`,
      translate((t) => t.writing.failed(title)),
    )
  })
  return undefined
}

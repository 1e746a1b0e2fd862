import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"
import type { PlanItem } from "@domain/planItem"
import type { Assignment } from "../assignment"
import type { History } from "../history"
import { isPileFull } from "../workload"
import { storeDraft } from "../writing/storeDraft"
import { writePost } from "../writing/writePost"
import { lacksDraft, readPlan } from "./readPlan"
import { DRAFTED_DAYS } from "./slots"

/** Writes the drafts of the next three days, the soonest first. */
export async function draftDueItems(assignment: Assignment, history: History): Promise<void> {
  const drafts = [...history.drafts]
  for (const item of await readPlan(assignment, 0, DRAFTED_DAYS)) {
    const channel = assignment.channels.find(({ id }) => id === item.channelId)
    if (!channel || !lacksDraft(item) || item.unwrittenOn === assignment.today) continue
    if (!(await assignment.isStillUnderWay()) || (await isPileFull(assignment))) return

    await assignment.show("writingDrafts")
    const draft = await draftItem(assignment, { ...history, drafts }, item, channel)
    if (draft) drafts.unshift(draft)
  }
}

async function draftItem(
  assignment: Assignment,
  history: History,
  item: PlanItem,
  channel: Channel,
): Promise<Draft | undefined> {
  const { id, title, topic, reason, at } = item
  const itemRef = assignment.runtime.store.doc(assignment.uid, "planItems", id)
  const written = await writePost(assignment, history, item, channel)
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
    return storeDraft(assignment, content, (batch) =>
      batch.update(itemRef, { draftId: id, status: "waiting", draftStatus: "waiting" }),
    )
  }
  await assignment.commit((batch) => {
    batch.update(itemRef, { unwrittenOn: assignment.today })
    assignment.tell(batch, `unwritten ${id}`, {
      de: `Für „${title}“ ist mir heute kein brauchbarer Entwurf gelungen.`,
      en: `I couldn't write a usable draft for “${title}” today.`,
    })
  })
  return undefined
}

import { DAY_MS, later } from "@domain/utils/days"
import { HAND_OVER_TASK, LET_GO_TASK } from "@functions/drafts/mirrors/storyTaskKinds"
import { updateStoryTask } from "@functions/drafts/mirrors/storyTasks"
import { type NextStep, type PublishContext, recordOutcome } from "./publishContext"

const ASK_AFTER_MS = 3 * DAY_MS

/** Makes a due post on a by-hand channel the owner's task, together with its story's others. */
export async function handOver(context: PublishContext): Promise<NextStep> {
  const { runtime, uid, draft, outcomes } = context
  const next = await recordOutcome(context, outcomes.handedOver())
  await updateStoryTask(runtime, uid, HAND_OVER_TASK, draft)
  return next === "done" ? { runAt: later(runtime.now(), ASK_AFTER_MS) } : next
}

/** Asks once about a post that is still open after three days. */
export async function followUpHandOver(
  context: PublishContext,
  handedOverAt: string,
): Promise<NextStep> {
  const { runtime, uid, draft, outcomes } = context
  if (draft.askedToLetGoAt) return "done"
  const askAt = later(handedOverAt, ASK_AFTER_MS)
  if (runtime.now() < askAt) return { runAt: askAt }
  const next = await recordOutcome(context, outcomes.leftOpen())
  await updateStoryTask(runtime, uid, LET_GO_TASK, draft)
  return next
}

import { DAY_MS, later } from "@domain/utils/days"
import { type NextStep, type PublishContext, recordOutcome } from "./publishContext"

const ASK_AFTER_MS = 3 * DAY_MS

/** Makes a due post on a by-hand channel the owner's task. */
export async function handOver(context: PublishContext): Promise<NextStep> {
  const next = await recordOutcome(context, context.outcomes.handedOver())
  return next === "done" ? { runAt: later(context.runtime.now(), ASK_AFTER_MS) } : next
}

/** Asks once about a post that is still open after three days. */
export async function followUpHandOver(
  context: PublishContext,
  handedOverAt: string,
): Promise<NextStep> {
  if (context.draft.askedToLetGoAt) return "done"
  const askAt = later(handedOverAt, ASK_AFTER_MS)
  if (context.runtime.now() < askAt) return { runAt: askAt }
  return recordOutcome(context, context.outcomes.leftOpen())
}

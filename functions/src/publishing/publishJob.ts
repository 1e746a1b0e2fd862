import type { Worker } from "@functions/platform/jobs/job"
import { failureFields } from "./failures"
import { followUpHandOver } from "./handOver"
import {
  type NextStep,
  type PublishContext,
  publishReadsAhead,
  readPublishContext,
  recordOutcome,
} from "./publishContext"
import { reconcileSend } from "./reconcileSend"
import { sendDraft } from "./sendDraft"

export const worker: Worker = {
  readsAhead: publishReadsAhead,

  run: withContext(async (context) => {
    const { handedOverAt, sendingSince, approvedAt = "" } = context.draft
    if (handedOverAt) return followUpHandOver(context, handedOverAt)
    if (sendingSince) return reconcileSend(context, sendingSince)

    // A draft from a backup may have been sent or stopped after that was made.
    const { sendingSince: sentAt, stoppedAt } = context.sendRecord ?? {}
    if (sentAt) {
      await recordOutcome(context, () => ({ sendingSince: sentAt }))
      return "runAgain"
    }
    if (stoppedAt && stoppedAt >= approvedAt) {
      return recordOutcome(context, (draft) => failureFields(draft, { reason: "stopped" }), "fail")
    }
    return sendDraft(context)
  }),

  giveUp: withContext(async (context) => {
    const { draft, outcomes } = context
    if (draft.handedOverAt) return "done"
    if (draft.sendingSince) return recordOutcome(context, outcomes.unconfirmed())
    return recordOutcome(context, ...outcomes.failed(draft, { reason: "crashed" }))
  }),
}

function withContext(step: (context: PublishContext) => Promise<NextStep>): Worker["run"] {
  return async (runtime, job, readAhead) => {
    const context = await readPublishContext(runtime, job, readAhead)
    const next = context ? await step(context) : "done"
    if (next === "done") return undefined
    return next === "runAgain" ? runtime.now() : next.runAt
  }
}

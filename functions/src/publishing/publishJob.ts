import type { Worker } from "@functions/platform/jobs/job"
import {
  type NextStep,
  type PublishContext,
  readPublishContext,
  recordOutcome,
} from "./publishContext"
import { failUnconfirmed, reconcileSend } from "./reconcileSend"
import { sendDraft } from "./sendDraft"

export const worker: Worker = {
  run: withContext((context) => {
    const { sendingSince } = context.draft
    return sendingSince ? reconcileSend(context, sendingSince) : sendDraft(context)
  }),

  giveUp: withContext((context) =>
    context.draft.sendingSince
      ? failUnconfirmed(context)
      : recordOutcome(context, context.outcomes.failed({ reason: "crashed" }), "fail"),
  ),
}

function withContext(step: (context: PublishContext) => Promise<NextStep>): Worker["run"] {
  return async (runtime, job) => {
    const context = await readPublishContext(runtime, job)
    const next = context ? await step(context) : "done"
    if (next === "done") return undefined
    return next === "runAgain" ? runtime.now() : next.runAt
  }
}

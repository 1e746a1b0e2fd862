import type { Worker } from "@functions/platform/jobs/job"
import { recurringWorker } from "./recurringWorker"
import { answerCandidates } from "./replies/answerCandidates"
import { findCandidates } from "./replies/findCandidates"
import { nextPoll } from "./replies/nextPoll"
import { readForums } from "./replies/readForums"
import { ReplyWatch } from "./replies/ReplyWatch"

/** Reads mentions, hashtags and forums. Only a new post has the project itself read. */
export const worker: Worker = {
  async run(runtime, job) {
    const watch = await ReplyWatch.open(runtime, job.uid, job.targetId)
    if (!watch) return undefined
    await readForums(watch)
    const candidates = await findCandidates(watch)
    const next = nextPoll(watch.targets, runtime.now())
    if (candidates.length === 0) return next

    const answering = recurringWorker(async (run) => {
      await answerCandidates(run, watch, candidates)
      return next
    })
    return answering.run(runtime, job)
  },

  giveUp: recurringWorker(async () => undefined).giveUp,
}

import type { Worker } from "@functions/platform/jobs/job"
import { nextMorning } from "./planning/morning"
import { agentFailureOf, CRASH } from "./run/agentFailure"
import { AgentRun } from "./run/AgentRun"
import { RunTimeExceeded } from "./run/askWithRetry"
import { postpone } from "./run/postpone"

/** A recurring job on a project. It ends when the project is gone, paused or without channels. */
export function recurringWorker(work: (run: AgentRun) => Promise<Date | undefined>): Worker {
  return {
    async run(runtime, { uid, targetId }) {
      const run = await AgentRun.open(runtime, uid, targetId)
      if (!run?.isActive) return run?.reportProgress("idle")
      try {
        return await work(run)
      } catch (error) {
        if (error instanceof RunTimeExceeded) return runtime.now()
        const failure = agentFailureOf(error)
        if (failure.cause === "crash") throw error
        return postpone(run, failure)
      }
    },

    async giveUp(runtime, { uid, targetId }) {
      const run = await AgentRun.open(runtime, uid, targetId)
      if (!run?.isActive) return undefined
      await postpone(run, CRASH)
      return nextMorning(run.project, runtime.now())
    },
  }
}

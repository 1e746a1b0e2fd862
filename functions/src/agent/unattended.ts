import type { Worker } from "../jobs/job"
import { CRASH, setbackOf } from "../model/setback"
import { OutOfTime } from "./askTwice"
import { Assignment } from "./assignment"
import { nextMorning } from "./planning/morning"
import { postpone } from "./postpone"

/** A recurring job on a project. It ends when the project is gone, paused or without channels. */
export function unattended(work: (assignment: Assignment) => Promise<Date | undefined>): Worker {
  return {
    async run(runtime, { uid, targetId }) {
      const assignment = await Assignment.open(runtime, uid, targetId)
      if (!assignment?.isUnderWay) return assignment?.show("idle")
      try {
        return await work(assignment)
      } catch (error) {
        if (error instanceof OutOfTime) return runtime.now()
        const setback = setbackOf(error)
        if (setback.cause === "crash") throw error
        return postpone(assignment, setback)
      }
    },

    async giveUp(runtime, { uid, targetId }) {
      const assignment = await Assignment.open(runtime, uid, targetId)
      if (!assignment?.isUnderWay) return undefined
      await postpone(assignment, CRASH)
      return nextMorning(assignment.project, runtime.now())
    },
  }
}

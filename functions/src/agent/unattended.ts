import type { Worker } from "../jobs/job"
import { OutOfTime } from "./askTwice"
import { Assignment } from "./assignment"
import { nextMorning } from "./planning/morning"
import { CRASH, postpone, setbackOf } from "./setbacks"

/** A recurring job on a project. It ends when the project is gone, paused or without channels. */
export function unattended(work: (assignment: Assignment) => Promise<Date | undefined>): Worker {
  return {
    async run(runtime, { uid, targetId }) {
      const assignment = await Assignment.open(runtime, uid, targetId)
      if (!assignment?.isUnderWay) return assignment?.show("idle")
      try {
        return await work(assignment)
      } catch (error) {
        return error instanceof OutOfTime ? runtime.now() : postpone(assignment, setbackOf(error))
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

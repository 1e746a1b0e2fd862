import { readHistory } from "./learning/history"
import { learnFromOwner } from "./learning/learnFromOwner"
import { reviewWeek } from "./learning/reviewWeek"
import { draftDueItems } from "./planning/draftDueItems"
import { nextMorning } from "./planning/morning"
import { topUpPlan } from "./planning/topUpPlan"
import { recurringWorker } from "./recurringWorker"
import { keepStrategyCurrent } from "./strategy/keepStrategyCurrent"

/** The morning's work. Each step looks at what is there already, so a second run adds nothing. */
export const worker = recurringWorker(async (run) => {
  const history = await readHistory(run)
  await learnFromOwner(run, history)
  await reviewWeek(run)
  try {
    await keepStrategyCurrent(run, history.preferences)
  } finally {
    // While a new strategy can't be had, the old one keeps the plan full.
    await topUpPlan(run, history.preferences)
  }
  await draftDueItems(run, history)
  await run.reportProgress("idle")
  return nextMorning(run.project, run.startedAt)
})

import { readHistory } from "./history"
import { learnFromOwner } from "./learning/learnFromOwner"
import { reviewWeek } from "./learning/reviewWeek"
import { draftDueItems } from "./planning/draftDueItems"
import { nextMorning } from "./planning/morning"
import { topUpPlan } from "./planning/topUpPlan"
import { keepStrategyCurrent } from "./strategy/keepStrategyCurrent"
import { unattended } from "./unattended"

/** The morning's work. Each step looks at what is there already, so a second run adds nothing. */
export const worker = unattended(async (assignment) => {
  const history = await readHistory(assignment)
  await learnFromOwner(assignment, history)
  await reviewWeek(assignment)
  try {
    await keepStrategyCurrent(assignment, history.taste)
  } finally {
    // While a new strategy can't be had, the old one keeps the plan full.
    await topUpPlan(assignment, history.taste)
  }
  await draftDueItems(assignment, history)
  await assignment.show("idle")
  return nextMorning(assignment.project, assignment.startedAt)
})

import type { PlanItem } from "@domain/planItem"
import { draftArticles } from "./articles/draftArticles"
import { guessRegion } from "./calendar/regions"
import { sendWeeklyRecap } from "./chat/weeklyRecap"
import { learnFromDrafts } from "./learning/learnFromOwner"
import { preferencesOf } from "./learning/preferences"
import { reviewWeek } from "./learning/reviewWeek"
import { draftDueItems } from "./planning/draftDueItems"
import { nextMorning } from "./planning/morning"
import { planOccasions } from "./planning/occasionStories"
import { topUpPlan } from "./planning/topUpPlan"
import { askWeeklyQuestion } from "./planning/weeklyQuestion"
import { recurringWorker } from "./recurringWorker"
import type { AgentRun } from "./run/AgentRun"
import { keepStrategyCurrent } from "./strategy/keepStrategyCurrent"
import type { Knowledge } from "./writing/knowledge"
import { readKnowledge } from "./writing/readKnowledge"

/** The morning's work. Each step looks at what is there already, so a second run adds nothing. */
export const worker = recurringWorker(async (run) => {
  await guessMissingRegion(run)
  await learnFromDrafts(run)
  await reviewWeek(run)
  await sendWeeklyRecap(run)

  let knowledge: Knowledge
  let plan: PlanItem[]
  try {
    await keepStrategyCurrent(run, preferencesOf(run.memory))
  } finally {
    // While a new strategy can't be had, the old one keeps the plan full.
    knowledge = await readKnowledge(run)
    plan = await topUpPlan(run, knowledge)
  }
  await planOccasions(run, knowledge, plan)
  await draftDueItems(run, knowledge, plan)
  await draftArticles(run, knowledge)
  await askWeeklyQuestion(run, knowledge, plan)
  await run.reportProgress("idle")
  return nextMorning(run.project, run.startedAt)
})

async function guessMissingRegion(run: AgentRun): Promise<void> {
  if (run.project.country) return
  const region = await guessRegion(run.project.timeZone)
  if (!region.country) return
  await run.commit((batch) => batch.update(run.projectRef, region))
  run.project = { ...run.project, ...region }
}

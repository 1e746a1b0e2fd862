import { isDeepStrictEqual } from "node:util"
import type { Project } from "@domain/project"
import { shiftDay } from "@domain/utils/days"
import { addTask } from "@functions/feed/tasks"
import { stableId } from "@functions/platform/hashing"
import { requestJob } from "@functions/platform/jobs/job"
import { FaultyAnswer } from "@functions/platform/model/askModel"
import type { Writer } from "@functions/platform/store/store"
import { translate } from "@functions/platform/texts"
import type { Preferences } from "../learning/preferences"
import { strategyQuestion } from "../prompts/strategy"
import type { AgentRun } from "../run/AgentRun"
import { askWithRetry } from "../run/askWithRetry"
import { reviseProject, withOwnerEdits } from "../run/reviseProject"
import { readWebsite } from "../website/readWebsite"
import { checkStrategy } from "./checkStrategy"
import { rhythmsFor } from "./rhythms"

function strategyInputHash({ name, description, language, website = "" }: Project): string {
  return stableId(name, description, language, website)
}

/** Writes the strategy at first, and again when there is something new to write it from. */
export async function keepStrategyCurrent(run: AgentRun, preferences: Preferences): Promise<void> {
  const { project, memory, today } = run
  const basis = strategyInputHash(project)
  await matchRhythmsToChannels(run)
  if (project.strategy && !memory.strategyBasis) {
    await run.commit((batch) => run.updateMemory(batch, { strategyBasis: basis }))
  }

  const isOutdated = (): boolean =>
    !project.strategy || run.memory.needsStrategy || (memory.strategyBasis ?? basis) !== basis
  const readAgainAfter = project.agent.websiteUnreadable ? 1 : 7
  if (!isOutdated() && (memory.websiteReadOn ?? "") > shiftDay(today, -readAgainAfter)) return
  const websiteText = await readWebsite(run)
  if (isOutdated()) await writeStrategy(run, preferences, websiteText)
}

async function matchRhythmsToChannels(run: AgentRun): Promise<void> {
  const { channels } = run
  const rhythms = run.project.strategy?.rhythms
  if (!rhythms || isDeepStrictEqual(rhythms, rhythmsFor(channels, rhythms))) return
  await reviseProject(run, ({ strategy }) => ({
    strategy: strategy && { ...strategy, rhythms: rhythmsFor(channels, strategy.rhythms) },
  }))
}

async function writeStrategy(
  run: AgentRun,
  { unwantedTopics }: Preferences,
  websiteText: string,
): Promise<void> {
  const { runtime, uid, project, channels } = run
  const sources = [project.description, project.website ?? "", websiteText]
  await run.reportProgress("writingStrategy")
  const proposed = await askWithRetry(
    run,
    strategyQuestion(project, { channels, rejectedTopics: unwantedTopics, websiteText }),
    (answer) => checkStrategy(answer, sources, unwantedTopics),
  )
  if (!proposed) throw new FaultyAnswer("No usable strategy")

  await reviseProject(run, (current, batch) => {
    run.updateMemory(batch, {
      strategyBasis: strategyInputHash(project),
      needsStrategy: false,
      ideas: [],
    })
    reportStrategy(batch, run, current.strategy === undefined)
    // There are new hashtags to read.
    requestJob(batch, runtime.store, { uid, kind: "replies", targetId: project.id }, runtime.now())
    const rhythms = rhythmsFor(channels, current.strategy?.rhythms ?? [], proposed.rhythms)
    return { strategy: withOwnerEdits(current, { ...proposed, rhythms }) }
  })
}

function reportStrategy(writer: Writer, run: AgentRun, isFirst: boolean): void {
  const { runtime, uid, project, today } = run
  if (!isFirst) {
    const summary = translate((t) => t.strategy.revised)
    return run.logActivity(writer, `strategy ${today}`, summary)
  }
  run.logActivity(
    writer,
    "strategy",
    translate((t) => t.strategy.written),
  )
  addTask(writer, runtime, uid, {
    kind: "reviewStrategy",
    subjectId: project.id,
    project,
    title: translate((t) => t.strategy.reviewTask),
    targetType: "web",
    targetId: "strategy",
  })
}

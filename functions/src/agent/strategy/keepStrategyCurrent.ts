import { isDeepStrictEqual } from "node:util"
import type { Project } from "@domain/project"
import { addTask } from "@functions/feed/tasks"
import { stableId } from "@functions/platform/hashing"
import { FaultyAnswer } from "@functions/platform/model/askModel"
import type { Writer } from "@functions/platform/store/store"
import { translate } from "@functions/platform/texts"
import { descriptionSources, isFromDescription } from "../facts/checkFacts"
import { readFactRecord, statementsFor, textsOf, updateFactRecord } from "../facts/factRecord"
import { studyWebsite } from "../facts/studyWebsite"
import { updateFacts } from "../facts/updateFacts"
import type { Preferences } from "../learning/preferences"
import { strategyQuestion } from "../prompts/strategy"
import { wakeReplies } from "../replies/watchState"
import type { AgentRun } from "../run/AgentRun"
import { askWithRetry } from "../run/askWithRetry"
import { reviseProject, withOwnerEdits } from "../run/reviseProject"
import { readWebsite } from "../website/readWebsite"
import { type Passage, textOf, within } from "../website/text/passages"
import { checkStrategy } from "./checkStrategy"
import { rhythmsFor } from "./rhythms"

const LONGEST_WEBSITE_TEXT = 4000

function strategyInputHash({ name, description, language, website = "" }: Project): string {
  return stableId(name, description, language, website)
}

/**
 * Reads the website once a day, and writes the strategy at first and whenever there is something
 * new to write it from. The facts then follow both.
 */
export async function keepStrategyCurrent(run: AgentRun, preferences: Preferences): Promise<void> {
  const { runtime, uid, project, memory, today } = run
  const basis = strategyInputHash(project)
  await matchRhythmsToChannels(run)
  if (project.strategy && !memory.strategyBasis) {
    await run.commit((batch) => run.updateMemory(batch, { strategyBasis: basis }))
  }

  const isOutdated = (): boolean =>
    !project.strategy || run.memory.needsStrategy || (memory.strategyBasis ?? basis) !== basis
  const lacksOrigins = project.agent.factOrigins.length < (project.strategy?.facts.length ?? 0)
  const isDue =
    isOutdated() ||
    lacksOrigins ||
    (project.website !== undefined && memory.websiteReadOn !== today)
  // An open conflict may be over because its note has ended.
  if (!isDue && project.agent.factConflicts.length === 0) return
  try {
    const website = isDue ? await readWebsite(run) : undefined
    if (website) await studyWebsite(run, website)
    if (website && isOutdated()) await writeStrategy(run, preferences, website.passages)
  } finally {
    // A price that its source no longer gives must go even while the model is away.
    run.project = (await updateFacts(runtime, uid, project.id)) ?? run.project
  }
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
  passages: Passage[],
): Promise<void> {
  const { runtime, uid, project, channels } = run
  const websiteText = textOf(within(LONGEST_WEBSITE_TEXT, passages))
  const sources = [...descriptionSources(project), websiteText]
  const { description: known } = await readFactRecord(runtime.store, uid, project)
  const knownFacts = textsOf(known)
  await run.reportProgress("writingStrategy")
  const proposed = await askWithRetry(
    run,
    strategyQuestion(project, {
      channels,
      rejectedTopics: unwantedTopics,
      knownFacts,
      websiteText,
    }),
    (answer) => checkStrategy(answer, sources, unwantedTopics),
  )
  if (!proposed) throw new FaultyAnswer("No usable strategy")

  const { facts, town, ...parts } = proposed
  const described = facts.filter((fact) => isFromDescription(fact, project, passages))
  await reviseProject(run, (current, batch) => {
    updateFactRecord(batch, run, { description: statementsFor(known, described, runtime.now()) })
    run.updateMemory(batch, {
      strategyBasis: strategyInputHash(project),
      needsStrategy: false,
      ideas: [],
      town: town ?? "",
    })
    reportStrategy(batch, run, current.strategy === undefined)
    // There are new hashtags to read.
    wakeReplies(batch, runtime, uid, project.id)
    const rhythms = rhythmsFor(channels, current.strategy?.rhythms ?? [], proposed.rhythms)
    const strategy = { ...parts, rhythms, facts: current.strategy?.facts ?? [] }
    return { strategy: withOwnerEdits(current, strategy) }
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

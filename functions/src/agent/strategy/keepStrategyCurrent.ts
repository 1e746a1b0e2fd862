import { isDeepStrictEqual } from "node:util"
import { shiftDay } from "@domain/days"
import type { Project } from "@domain/project"
import { addTask } from "../../feed/tasks"
import { requestJob } from "../../jobs/job"
import { FaultyAnswer } from "../../model/askModel"
import { stableId } from "../../runtime/keys"
import type { Writer } from "../../runtime/store"
import { askTwice } from "../askTwice"
import type { Assignment } from "../assignment"
import type { Taste } from "../learning/taste"
import { strategyQuestion } from "../prompts/strategy"
import { checkStrategy } from "./checkStrategy"
import { deferringToOwner, reviseProject } from "./reviseProject"
import { rhythmsFor } from "./rhythms"
import { studyWebsite } from "./studyWebsite"

function basisOf({ name, description, language, website = "" }: Project): string {
  return stableId(name, description, language, website)
}

/** Writes the strategy at first, and again when there is something new to write it from. */
export async function keepStrategyCurrent(assignment: Assignment, taste: Taste): Promise<void> {
  const { project, memory, today } = assignment
  const basis = basisOf(project)
  await matchRhythmsToChannels(assignment)
  if (project.strategy && !memory.strategyBasis) {
    await assignment.commit((batch) => assignment.remember(batch, { strategyBasis: basis }))
  }

  const isOutdated = (): boolean =>
    !project.strategy ||
    assignment.memory.needsStrategy ||
    (memory.strategyBasis ?? basis) !== basis
  const readAgainAfter = project.agent.websiteUnreadable ? 1 : 7
  if (!isOutdated() && (memory.websiteReadOn ?? "") > shiftDay(today, -readAgainAfter)) return
  const websiteText = await studyWebsite(assignment)
  if (isOutdated()) await writeStrategy(assignment, taste, websiteText)
}

async function matchRhythmsToChannels(assignment: Assignment): Promise<void> {
  const { channels } = assignment
  const rhythms = assignment.project.strategy?.rhythms
  if (!rhythms || isDeepStrictEqual(rhythms, rhythmsFor(channels, rhythms))) return
  await reviseProject(assignment, ({ strategy }) => ({
    strategy: strategy && { ...strategy, rhythms: rhythmsFor(channels, strategy.rhythms) },
  }))
}

async function writeStrategy(
  assignment: Assignment,
  { unwantedTopics }: Taste,
  websiteText: string,
): Promise<void> {
  const { runtime, uid, project, channels } = assignment
  const sources = [project.description, project.website ?? "", websiteText]
  await assignment.show("writingStrategy")
  const proposed = await askTwice(
    assignment,
    strategyQuestion(project, { channels, rejectedTopics: unwantedTopics, websiteText }),
    (answer) => checkStrategy(answer, sources, unwantedTopics),
  )
  if (!proposed) throw new FaultyAnswer("No usable strategy")

  await reviseProject(assignment, (current, batch) => {
    assignment.remember(batch, { strategyBasis: basisOf(project), needsStrategy: false, ideas: [] })
    announce(batch, assignment, current.strategy === undefined)
    // There are new hashtags to read.
    requestJob(batch, runtime.store, { uid, kind: "replies", targetId: project.id }, runtime.now())
    const rhythms = rhythmsFor(channels, current.strategy?.rhythms ?? [], proposed.rhythms)
    return { strategy: deferringToOwner(current, { ...proposed, rhythms }) }
  })
}

function announce(writer: Writer, assignment: Assignment, isFirst: boolean): void {
  const { runtime, uid, project, today } = assignment
  if (!isFirst) {
    const summary = { de: "Strategie überarbeitet", en: "Revised the strategy" }
    return assignment.tell(writer, `strategy ${today}`, summary)
  }
  assignment.tell(writer, "strategy", { de: "Strategie entworfen", en: "Wrote a strategy" })
  addTask(writer, runtime, uid, {
    kind: "reviewStrategy",
    subjectId: project.id,
    project,
    title: { de: "Die vorgeschlagene Strategie lesen", en: "Read the proposed strategy" },
    targetType: "web",
    targetId: "strategy",
  })
}

import type { WriteBatch } from "firebase-admin/firestore"
import type { Project } from "@domain/project"
import type { Lesson, Strategy } from "@domain/strategy"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { rowOf } from "@functions/platform/store/store"
import type { AgentRun } from "./AgentRun"

const MOST_LESSONS = 12

interface Revision {
  strategy?: Strategy
  /** New ones, which go in front. */
  lessons?: Lesson[]
  /** The ids of those that no longer hold. */
  unlearned?: string[]
}

/** Revises the project as it is stored right now, so that an edit by the owner is never undone. */
export async function reviseProject(
  run: AgentRun,
  revise: (project: Project, batch: WriteBatch) => Revision,
): Promise<void> {
  const stored = await run.projectRef.get()
  const project = rowOf("projects", stored)
  if (!project) return

  const batch = run.runtime.store.db.batch()
  const { strategy = project.strategy, ...revision } = revise(project, batch)
  const { lessons: learned = [], unlearned = [] } = revision
  const replaced = [...unlearned, ...learned.map(({ id }) => id)]
  const earlier = project.agent.lessons.filter(({ id }) => !replaced.includes(id))
  const lessons = [...learned, ...earlier].slice(0, MOST_LESSONS)
  batch.update(
    stored.ref,
    { strategy, "agent.lessons": lessons },
    { lastUpdateTime: stored.updateTime },
  )
  if (!(await tryConditionalWrite(batch.commit()))) return reviseProject(run, revise)
  run.project = { ...project, strategy, agent: { ...project.agent, lessons } }
}

/** The agent's strategy, but with every part that the owner set as they set it. */
export function withOwnerEdits({ strategy, agent }: Project, proposed: Strategy): Strategy {
  const ownersParts = agent.ownerSet.map((part) => [part, (strategy ?? proposed)[part]])
  return { ...proposed, ...Object.fromEntries(ownersParts) }
}

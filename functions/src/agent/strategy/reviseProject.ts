import type { WriteBatch } from "firebase-admin/firestore"
import type { Project } from "@domain/project"
import type { Strategy } from "@domain/strategy"
import type { Translations } from "@domain/values"
import { wins } from "../../runtime/races"
import { rowOf } from "../../runtime/store"
import type { Assignment } from "../assignment"

const MOST_LESSONS = 12

interface Revision {
  strategy?: Strategy
  /** New ones, which go in front. */
  lessons?: Translations[]
  /** Those that no longer hold, by their English text. */
  unlearned?: string[]
}

/** Revises the project as it is stored right now, so that an edit by the owner is never undone. */
export async function reviseProject(
  assignment: Assignment,
  revise: (project: Project, batch: WriteBatch) => Revision,
): Promise<void> {
  const stored = await assignment.projectRef.get()
  const project = rowOf("projects", stored)
  if (!project) return

  const batch = assignment.runtime.store.db.batch()
  const { strategy = project.strategy, ...revision } = revise(project, batch)
  const { lessons: learned = [], unlearned = [] } = revision
  const replaced = [...unlearned, ...learned.map(({ en }) => en)]
  const earlier = project.agent.lessons.filter(({ en }) => !replaced.includes(en))
  const lessons = [...learned, ...earlier].slice(0, MOST_LESSONS)
  batch.update(
    stored.ref,
    { strategy, "agent.lessons": lessons },
    { lastUpdateTime: stored.updateTime },
  )
  if (!(await wins(batch.commit()))) return reviseProject(assignment, revise)
  assignment.project = { ...project, strategy, agent: { ...project.agent, lessons } }
}

/** The agent's strategy, but with every part that the owner set as they set it. */
export function deferringToOwner({ strategy, agent }: Project, proposed: Strategy): Strategy {
  const ownersParts = agent.ownerSet.map((part) => [part, (strategy ?? proposed)[part]])
  return { ...proposed, ...Object.fromEntries(ownersParts) }
}

import { isDeepStrictEqual } from "node:util"
import type { AgentRun } from "../run/AgentRun"
import { reviseProject, withOwnerEdits } from "../run/reviseProject"
import type { History } from "./history"
import { lessonsOf } from "./lessons"
import { wantedTopics } from "./preferences"

const FEWEST_TOPICS = 3

/** Keeps what the latest edits, wishes and drops show, and tells the owner what follows from it. */
export async function learnFromOwner(
  run: AgentRun,
  { signals, preferences }: History,
): Promise<void> {
  const { memory, today } = run
  const holding = lessonsOf(preferences).map(({ id }) => id)
  if (isDeepStrictEqual([signals, holding], [memory.signals, memory.lessons])) return
  const lessons = lessonsOf(preferences).filter(({ id }) => !memory.lessons.includes(id))
  const unlearned = memory.lessons.filter((lesson) => !holding.includes(lesson))

  await reviseProject(run, (project, batch) => {
    run.updateMemory(batch, { signals, lessons: holding })
    for (const lesson of lessons) run.logActivity(batch, `learned ${today} ${lesson.id}`, lesson)
    if (!project.strategy) return { lessons, unlearned }

    const { strategy, agent } = project
    const topics = wantedTopics(strategy, preferences)
    const hashtags = strategy.hashtags.filter(
      (tag) => !preferences.unwantedHashtags.includes(tag.toLowerCase()),
    )
    const lostOne = strategy.topics.some((topic) => preferences.unwantedTopics.includes(topic))
    const left = topics.filter((topic) => !preferences.unwantedTopics.includes(topic))
    if (lostOne && left.length < FEWEST_TOPICS && !agent.ownerSet.includes("topics")) {
      run.updateMemory(batch, { needsStrategy: true })
    }
    return {
      lessons,
      unlearned,
      strategy: withOwnerEdits(project, { ...strategy, topics, hashtags }),
    }
  })
}

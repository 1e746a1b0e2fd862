import { isDeepStrictEqual } from "node:util"
import type { Assignment } from "../assignment"
import type { History } from "../history"
import { wantedTopics } from "../planning/topics"
import { deferringToOwner, reviseProject } from "../strategy/reviseProject"
import { lessonsOf } from "./taste"

const FEWEST_TOPICS = 3

/** Keeps what the latest edits, wishes and drops show, and tells the owner what follows from it. */
export async function learnFromOwner(
  assignment: Assignment,
  { signals, taste }: History,
): Promise<void> {
  const { memory, today } = assignment
  const holding = lessonsOf(taste).map(({ en }) => en)
  if (isDeepStrictEqual([signals, holding], [memory.signals, memory.lessons])) return
  const lessons = lessonsOf(taste).filter(({ en }) => !memory.lessons.includes(en))
  const unlearned = memory.lessons.filter((lesson) => !holding.includes(lesson))

  await reviseProject(assignment, (project, batch) => {
    assignment.remember(batch, { signals, lessons: holding })
    for (const lesson of lessons) assignment.tell(batch, `learned ${today} ${lesson.en}`, lesson)
    if (!project.strategy) return { lessons, unlearned }

    const { strategy, agent } = project
    const topics = wantedTopics(strategy, taste)
    const hashtags = strategy.hashtags.filter(
      (tag) => !taste.unwantedHashtags.includes(tag.toLowerCase()),
    )
    const lostOne = strategy.topics.some((topic) => taste.unwantedTopics.includes(topic))
    const left = topics.filter((topic) => !taste.unwantedTopics.includes(topic))
    if (lostOne && left.length < FEWEST_TOPICS && !agent.ownerSet.includes("topics")) {
      assignment.remember(batch, { needsStrategy: true })
    }
    return {
      lessons,
      unlearned,
      strategy: deferringToOwner(project, { ...strategy, topics, hashtags }),
    }
  })
}

import { isDeepStrictEqual } from "node:util"
import { DAY_MS, later } from "@domain/utils/days"
import type { AgentRun } from "../run/AgentRun"
import type { Signal } from "../run/memory"
import { reviseProject, withOwnerEdits } from "../run/reviseProject"
import { lessonsOf } from "./lessons"
import { preferencesOf, wantedTopics } from "./preferences"
import { mergeSignals, signalsOfDraft } from "./signals"

const FEWEST_TOPICS = 3

const MOST_CHANGED_DRAFTS = 200

/** Learns from the edits and drops since the last time. */
export async function learnFromDrafts(run: AgentRun): Promise<void> {
  const { runtime, uid, project, memory } = run
  const changed = await runtime.store.find(uid, "drafts", {
    filters: [
      ["projectId", "==", project.id],
      ["updatedAt", ">=", memory.learnedUntil ?? later(run.startedAt, -7 * DAY_MS).toISOString()],
    ],
    order: ["updatedAt", "asc"],
    limit: MOST_CHANGED_DRAFTS,
  })
  await learnFromOwner(run, changed.flatMap(signalsOfDraft))

  const learnedUntil = changed.at(-1)?.updatedAt ?? memory.learnedUntil
  if (learnedUntil !== memory.learnedUntil)
    await run.commit((batch) => run.updateMemory(batch, { learnedUntil }))
}

/** Remembers the signals, and tells the owner what follows from them. */
export async function learnFromOwner(run: AgentRun, seen: Signal[]): Promise<void> {
  const { memory, today } = run
  const signals = mergeSignals(memory.signals, seen)
  const preferences = preferencesOf({ ...memory, signals })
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

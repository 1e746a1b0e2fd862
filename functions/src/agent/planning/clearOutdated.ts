import { isDeepStrictEqual } from "node:util"
import type { PlanItem } from "@domain/planItem"
import { groupByStory, storyIdOf } from "@domain/story"
import { instantAt } from "@domain/utils/days"
import type { AgentRun } from "../run/AgentRun"
import { breaksRule, type Knowledge } from "../writing/knowledge"
import { changedRhythm } from "./followRhythms"
import { occasionStories } from "./occasionStories"
import { lacksDraft } from "./readPlan"
import { isOnRhythm, isQuietDay, rhythmOf } from "./slots"

function isOutdated(
  run: AgentRun,
  knowledge: Knowledge,
  item: PlanItem,
  topics: string[],
): boolean {
  const { runtime, project } = run
  const { channelId, date, time, at, topic, title, occasion } = item
  if (!rhythmOf(project.strategy?.rhythms, channelId) || new Date(at) <= runtime.now()) return true
  // The project has moved to another time zone.
  if (instantAt(date, time, project.timeZone).toISOString() !== at) return true
  if (isQuietDay(knowledge, date) || breaksRule(knowledge, date, title)) return true

  const isWanted = occasion
    ? occasionStories(knowledge, run.memory.occasions).some((story) => story.occasion === occasion)
    : !topic || topics.includes(topic)
  const changed = changedRhythm(run, item)
  return !isWanted || (changed !== undefined && !isOnRhythm(item, changed))
}

/**
 * Removes the items without a draft that no longer fit the clock, the strategy or the notes, and
 * keeps their ideas for later slots. Returns the others.
 */
export async function clearOutdated(
  run: AgentRun,
  knowledge: Knowledge,
  items: PlanItem[],
  topics: string[],
): Promise<PlanItem[]> {
  const { runtime, uid, project, memory } = run
  const rhythms = project.strategy?.rhythms ?? []
  const isDisplaced = ({ channelId, date }: PlanItem): boolean =>
    items.some(
      (other) =>
        other.draftId && other.topic && other.channelId === channelId && other.date === date,
    )
  const outdated = items
    .filter(lacksDraft)
    .filter((item) => isDisplaced(item) || isOutdated(run, knowledge, item, topics))
  if (outdated.length === 0 && isDeepStrictEqual(rhythms, memory.plannedRhythms)) return items

  const kept = items.filter((item) => !outdated.includes(item))
  const gone = outdated.filter((item) => !kept.map(storyIdOf).includes(storyIdOf(item)))
  const freed = groupByStory(gone)
    .flatMap((story) => story.slice(0, 1))
    .flatMap(({ channelId, topic, title, reason, occasion }) => {
      const audience = run.audienceOf({ channelId })
      return audience && topic && reason && title !== topic && !occasion
        ? { audience, topic, title, reason }
        : []
    })

  await run.commit((batch) => {
    for (const { id } of outdated) batch.delete(runtime.store.doc(uid, "planItems", id))
    run.updateMemory(batch, { plannedRhythms: rhythms, ideas: [...freed, ...memory.ideas] })
  })
  return kept
}

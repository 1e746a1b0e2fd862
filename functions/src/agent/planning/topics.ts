import type { PlanItem } from "@domain/planItem"
import { groupByStory } from "@domain/story"
import type { TopicWeights } from "../run/memory"

/** The topics by how long each has waited for its turn, times its weight. `used` is oldest first. */
export function sortByLongestUnused(
  topics: string[],
  used: string[],
  weights: TopicWeights,
): string[] {
  const waited = (topic: string): number => {
    const weight = weights.find((weighted) => weighted.topic === topic)?.weight ?? 1
    const last = used.includes(topic) ? used.lastIndexOf(topic) : -topics.length
    return (used.length - 1 - last) * weight
  }
  return [...topics].sort((a, b) => waited(b) - waited(a))
}

export function nextTopics(
  count: number,
  topics: string[],
  used: string[],
  weights: TopicWeights,
): string[] {
  const next: string[] = []
  for (let turn = 0; turn < count; turn++) {
    next.push(...sortByLongestUnused(topics, [...used, ...next], weights).slice(0, 1))
  }
  return next
}

/** One for each story, oldest first. */
export function topicsInOrder(items: PlanItem[]): string[] {
  const ordered = [...items].sort((a, b) => a.at.localeCompare(b.at))
  return groupByStory(ordered).flatMap(([item]) => item?.topic ?? [])
}

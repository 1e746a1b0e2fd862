import { isDeepStrictEqual } from "node:util"
import type { PlanItem } from "@domain/planItem"
import { instantAt } from "@domain/utils/days"
import type { Translations } from "@domain/values"
import { translate } from "@functions/platform/texts"
import { type Preferences, wantedTopics } from "../learning/preferences"
import type { AgentRun } from "../run/AgentRun"
import type { Idea } from "../run/memory"
import { fallbackIdea, refillIdeas } from "./ideas"
import { lacksDraft, readPlan } from "./readPlan"
import { isOnRhythm, openSlots, PLANNED_DAYS, type Slot } from "./slots"
import { sortByLongestUnused } from "./topics"

/** No title comes back within this many days. */
const REMEMBERED_DAYS = 42

/** Fills the coming week's open slots. Items that have a draft are never touched. */
export async function topUpPlan(run: AgentRun, preferences: Preferences): Promise<void> {
  const { runtime, project, channels } = run
  if (!project.strategy) return
  const topics = wantedTopics(project.strategy, preferences)
  const items = await clearOutdated(
    run,
    await readPlan(run, -REMEMBERED_DAYS, PLANNED_DAYS),
    topics,
  )
  const slots = openSlots(project, channels, items, runtime.now())
  if (slots.length === 0) return
  try {
    await refillIdeas(run, slots, topics, items)
  } finally {
    // The plan is seven days long even while the model is down.
    await fillSlots(run, slots, topics, items)
  }
}

/** Removes what no longer fits the clock or the strategy, and keeps its ideas for later slots. */
async function clearOutdated(
  run: AgentRun,
  items: PlanItem[],
  topics: string[],
): Promise<PlanItem[]> {
  const { runtime, uid, project, channels, memory } = run
  const rhythms = project.strategy?.rhythms ?? []
  const outdated = items.filter(lacksDraft).filter((item) => {
    const [rhythm, earlier] = [rhythms, memory.plannedRhythms].map((list) =>
      list.find(({ channelId }) => channelId === item.channelId),
    )
    if (!rhythm || new Date(item.at) <= runtime.now()) return true
    // The project has moved to another time zone.
    if (instantAt(item.date, item.time, project.timeZone).toISOString() !== item.at) return true
    if (item.topic && !topics.includes(item.topic)) return true
    return earlier && !isDeepStrictEqual(earlier, rhythm) && !isOnRhythm(item, rhythm)
  })
  if (outdated.length === 0 && isDeepStrictEqual(rhythms, memory.plannedRhythms)) return items

  const freed = outdated.flatMap(({ channelId, topic, title, reason }) => {
    const audience = channels.find(({ id }) => id === channelId)?.audience
    return audience && topic && reason && title !== topic ? { audience, topic, title, reason } : []
  })
  await run.commit((batch) => {
    for (const { id } of outdated) batch.delete(runtime.store.doc(uid, "planItems", id))
    run.updateMemory(batch, { plannedRhythms: rhythms, ideas: [...freed, ...memory.ideas] })
  })
  return items.filter((item) => !outdated.includes(item))
}

/** The topic whose turn it is, apart from those of the posts just before and after. */
function ideaFor(
  { project, memory }: AgentRun,
  slot: Slot,
  topics: string[],
  plan: PlanItem[],
  stock: Idea[],
): Idea {
  const { audience } = slot.channel
  const ordered = plan.filter(({ topic }) => topic).sort((a, b) => a.at.localeCompare(b.at))
  const before = ordered.filter(({ at }) => at <= slot.at).flatMap(({ topic }) => topic ?? [])
  const neighbours = [before.at(-1), ordered[before.length]?.topic]
  const inTurn = sortByLongestUnused(topics, before, memory.topicWeights)
  const fresh = inTurn.filter((topic) => !neighbours.includes(topic))
  const eligible = fresh.length > 0 ? fresh : inTurn
  const [stocked] = eligible.flatMap((topic) =>
    stock.filter((idea) => idea.audience === audience && idea.topic === topic),
  )
  return stocked ?? fallbackIdea(audience, eligible[0] ?? project.name, project.language)
}

async function fillSlots(
  run: AgentRun,
  slots: Slot[],
  topics: string[],
  items: PlanItem[],
): Promise<void> {
  const { runtime, uid, project, memory } = run
  const added: PlanItem[] = []
  let ideas = memory.ideas
  for (const slot of slots) {
    const idea = ideaFor(run, slot, topics, [...items, ...added], ideas)
    const { topic, title, reason } = idea
    ideas = ideas.filter((other) => other !== idea)
    added.push({
      ...slot,
      projectId: project.id,
      channel: slot.channel.name,
      channelId: slot.channel.id,
      topic,
      title,
      reason,
      status: "planned",
    })
  }
  await run.commit((batch) => {
    for (const item of added) batch.create(runtime.store.doc(uid, "planItems", item.id), item)
    run.updateMemory(batch, { ideas })
    run.logActivity(batch, `planned ${added.map(({ id }) => id).join()}`, planned(added.length))
  })
}

function planned(count: number): Translations {
  return translate(({ planning }) =>
    count === 1 ? planning.plannedOne : planning.plannedMany(count),
  )
}

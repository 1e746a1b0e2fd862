import type { PlanItem } from "@domain/planItem"
import { groupByStory, storyIdOf } from "@domain/story"
import { stableId } from "@functions/platform/hashing"
import { translate } from "@functions/platform/texts"
import { wantedTopics } from "../learning/preferences"
import type { AgentRun } from "../run/AgentRun"
import type { Idea } from "../run/memory"
import { breaksRule, type Knowledge } from "../writing/knowledge"
import { clearOutdated } from "./clearOutdated"
import { followRhythms } from "./followRhythms"
import { fallbackIdea, refillIdeas, usableIdeas } from "./ideas"
import { readPlan } from "./readPlan"
import { openSlots, PLANNED_DAYS, type Slot } from "./slots"
import { storyForSlot } from "./storyForSlot"
import { sortByLongestUnused, topicsInOrder } from "./topics"

/** Far enough back to see whose turn it is among the topics. */
const RECENT_DAYS = 10
/** No title comes back within this many days. */
const REMEMBERED_DAYS = 42

/** Fills the coming week's open slots, and returns the plan. */
export async function topUpPlan(run: AgentRun, knowledge: Knowledge): Promise<PlanItem[]> {
  const { runtime, project, channels } = run
  if (!project.strategy) return []

  const topics = wantedTopics(project.strategy, knowledge.preferences)
  const stored = await followRhythms(run, knowledge, await readPlan(run, 0, PLANNED_DAYS))
  const coming = await clearOutdated(run, knowledge, stored, topics)
  if (openSlots(knowledge, channels, coming, runtime.now()).length === 0) return coming

  const past = await clearOutdated(run, knowledge, await readPlan(run, -RECENT_DAYS, 0), topics)
  const items = [...past, ...coming]
  const slots = await unusedSlots(run, openSlots(knowledge, channels, items, runtime.now()))
  if (slots.length === 0) return items

  const allowed = topics.filter((topic) => !breaksRule(knowledge, run.today, topic))
  const plan = (): PlanItem[] => planSlots(run, knowledge, slots, allowed, items)
  try {
    await refillIdeas(run, knowledge, newStoriesIn(plan(), items), allowed, async () => [
      ...(await readPlan(run, -REMEMBERED_DAYS, -RECENT_DAYS)),
      ...items,
    ])
  } finally {
    // The plan is seven days long even while the model is down.
    items.push(...(await storeItems(run, plan(), items)))
  }
  return items
}

/** A slot stays used up when the owner has moved its post out of the days that were read. */
async function unusedSlots({ runtime: { store }, uid }: AgentRun, slots: Slot[]): Promise<Slot[]> {
  const stored = await Promise.all(slots.map(({ id }) => store.doc(uid, "planItems", id).get()))
  return slots.filter((_, index) => !stored[index]?.exists)
}

/** The first item of each story that the plan didn't have before. */
function newStoriesIn(added: PlanItem[], earlier: PlanItem[]): PlanItem[] {
  const known = earlier.map(storyIdOf)
  return groupByStory(added.filter((item) => !known.includes(storyIdOf(item)))).flatMap((story) =>
    story.slice(0, 1),
  )
}

/** The topic whose turn it is, apart from those of the stories just before and after. */
function ideaFor(
  run: AgentRun,
  knowledge: Knowledge,
  slot: Slot,
  topics: string[],
  plan: PlanItem[],
): Idea {
  const { project, memory } = run
  const { audience } = slot.channel
  const before = topicsInOrder(plan.filter(({ at }) => at <= slot.at))
  const neighbours = [before.at(-1), topicsInOrder(plan.filter(({ at }) => at > slot.at))[0]]

  const inTurn = sortByLongestUnused(topics, before, memory.topicWeights)
  const fresh = inTurn.filter((topic) => !neighbours.includes(topic))
  const eligible = fresh.length > 0 ? fresh : inTurn
  const stock = usableIdeas(memory.ideas, knowledge, slot.date).filter(
    (idea) => idea.audience === audience && !plan.some(({ title }) => title === idea.title),
  )
  const [stocked] = eligible.flatMap((topic) => stock.filter((idea) => idea.topic === topic))
  return stocked ?? fallbackIdea(audience, eligible[0] ?? project.name, project.language)
}

function planSlots(
  run: AgentRun,
  knowledge: Knowledge,
  slots: Slot[],
  topics: string[],
  items: PlanItem[],
): PlanItem[] {
  const { project, channels } = run
  const added: PlanItem[] = []
  for (const slot of slots) {
    const plan = [...items, ...added]
    const joined = storyForSlot(slot, plan, channels, project.strategy?.rhythms ?? [])
    const { topic, title, reason } = joined ?? ideaFor(run, knowledge, slot, topics, plan)
    added.push({
      ...slot,
      projectId: project.id,
      storyId: joined?.storyId ?? stableId("story", slot.id),
      channel: slot.channel.name,
      channelId: slot.channel.id,
      topic,
      title,
      reason,
      occasion: joined?.occasion,
      status: "planned",
    })
  }
  return added
}

async function storeItems(
  run: AgentRun,
  added: PlanItem[],
  earlier: PlanItem[],
): Promise<PlanItem[]> {
  const { runtime, uid, memory } = run
  const count = newStoriesIn(added, earlier).length
  const ideas = memory.ideas.filter((idea) => !added.some(({ title }) => title === idea.title))

  const stored = await run.commit((batch) => {
    for (const item of added) batch.create(runtime.store.doc(uid, "planItems", item.id), item)
    run.updateMemory(batch, { ideas })
    if (count === 0) return
    const summary = translate(({ planning }) =>
      count === 1 ? planning.plannedOne : planning.plannedMany(count),
    )
    run.logActivity(batch, `planned ${added.map(({ id }) => id).join()}`, summary)
  })
  return stored ? added : []
}

import type { PlanItem } from "@domain/planItem"
import type { Language } from "@domain/values"
import { repairText } from "@functions/drafts/text/repairText"
import { LONGEST_REASON, LONGEST_TITLE, sameWords } from "@functions/drafts/text/words"
import { clip } from "@functions/platform/text"
import { TEXTS } from "@functions/platform/texts"
import { type IdeasAnswer, type IdeasBrief, ideasQuestion } from "../prompts/ideas"
import type { AgentRun } from "../run/AgentRun"
import { askWithRetry, type CheckResult } from "../run/askWithRetry"
import type { Idea } from "../run/memory"
import type { Slot } from "./slots"
import { nextTopics } from "./topics"

const IDEAS_PER_CALL = 12

type Wanted = Pick<IdeasBrief, "place" | "topics" | "usedTitles">

function checkIdeas(
  answer: IdeasAnswer,
  { place, topics, usedTitles }: Wanted,
): CheckResult<Idea[]> {
  const ideas: Idea[] = []
  for (const [at, given] of answer.ideas.slice(0, topics.length).entries()) {
    // Small models reword the topic, but keep to the order.
    const topic = topics.find((asked) => sameWords(asked, given.topic)) ?? topics[at]
    const title = clip(repairText(given.title), LONGEST_TITLE)
    const reason = clip(repairText(given.reason), LONGEST_REASON)
    const taken = [...usedTitles, ...ideas.map((idea) => idea.title)]
    if (!topic || !title || !reason || taken.some((other) => sameWords(other, title))) continue
    ideas.push({ audience: place, topic, title, reason })
  }
  if (ideas.length > 0) return { accepted: ideas }
  return { fault: "It held no new idea with a title and a reason." }
}

/** Asks for a dozen more ideas wherever the remembered ones won't fill the slots. */
export async function refillIdeas(
  run: AgentRun,
  slots: Slot[],
  topics: string[],
  items: PlanItem[],
): Promise<void> {
  for (const place of new Set(slots.map(({ channel }) => channel.audience))) {
    const { project, memory } = run
    const kept = memory.ideas.filter(({ topic }) => topics.includes(topic))
    const inStock = kept.filter(({ audience }) => audience === place)
    const needed = slots.filter(({ channel }) => channel.audience === place).length
    // One to spare, since a slot can't take its neighbour's topic.
    if (inStock.length > needed) continue

    const used = [...items, ...inStock].flatMap(({ topic }) => topic ?? [])
    const wanted = {
      place,
      usedTitles: [...items, ...kept].map(({ title }) => title).reverse(),
      topics: nextTopics(IDEAS_PER_CALL, topics, used, memory.topicWeights),
    }
    await run.reportProgress("writingDrafts")
    const added = await askWithRetry(run, ideasQuestion(project, wanted), (answer) =>
      checkIdeas(answer, wanted),
    )
    const ideas = [...kept, ...(added ?? [])]
    await run.commit((batch) => run.updateMemory(batch, { ideas }))
  }
}

/** Fills a slot with only a topic, when the model gave no idea for it. */
export function fallbackIdea(audience: Idea["audience"], topic: string, language: Language): Idea {
  return { audience, topic, title: topic, reason: TEXTS[language].planning.nextInTurn(topic) }
}

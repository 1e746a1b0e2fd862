import type { PlanItem } from "@domain/planItem"
import type { Language } from "@domain/values"
import { clip } from "../../runtime/text"
import { askTwice } from "../askTwice"
import type { Assignment } from "../assignment"
import type { Idea } from "../memory"
import { ideasQuestion, type IdeasAnswer, type IdeasBrief } from "../prompts/ideas"
import type { Verdict } from "../writing/checkText"
import { repairText } from "../writing/repairText"
import { LONGEST_REASON, LONGEST_TITLE, sameWords } from "../writing/words"
import type { Slot } from "./slots"
import { nextTopics } from "./topics"

const IDEAS_PER_CALL = 12

type Wanted = Pick<IdeasBrief, "place" | "topics" | "usedTitles">

function checkIdeas(answer: IdeasAnswer, { place, topics, usedTitles }: Wanted): Verdict<Idea[]> {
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
export async function stockIdeas(
  assignment: Assignment,
  slots: Slot[],
  topics: string[],
  items: PlanItem[],
): Promise<void> {
  for (const place of new Set(slots.map(({ channel }) => channel.audience))) {
    const { project, memory } = assignment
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
    await assignment.show("writingDrafts")
    const added = await askTwice(assignment, ideasQuestion(project, wanted), (answer) =>
      checkIdeas(answer, wanted),
    )
    const ideas = [...kept, ...(added ?? [])]
    await assignment.commit((batch) => assignment.remember(batch, { ideas }))
  }
}

/** Holds a slot by its topic alone, when the model gave no idea for it. */
export function bareIdea(audience: Idea["audience"], topic: string, language: Language): Idea {
  const reason = {
    de: `Von den Themen deiner Strategie ist „${topic}“ als Nächstes an der Reihe.`,
    en: `Of your strategy's topics, “${topic}” is next in turn.`,
  }
  return { audience, topic, title: topic, reason: reason[language] }
}

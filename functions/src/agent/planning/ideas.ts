import { audienceSchema } from "@domain/channel"
import type { PlanItem } from "@domain/planItem"
import type { Language } from "@domain/values"
import { TEXTS } from "@functions/platform/texts"
import { seasonOn } from "../calendar/seasons"
import { ideasQuestion } from "../prompts/ideas"
import type { AgentRun } from "../run/AgentRun"
import { askWithRetry } from "../run/askWithRetry"
import type { Idea } from "../run/memory"
import { breaksRule, type Knowledge, voiceOn } from "../writing/knowledge"
import { checkIdeas } from "./checkIdeas"
import { nextTopics, topicsInOrder } from "./topics"

const IDEAS_PER_CALL = 12

/** The ideas that suit that day's season and rules. */
export function usableIdeas(ideas: Idea[], knowledge: Knowledge, day: string): Idea[] {
  const current = seasonOn(day, knowledge.project.country)
  return ideas.filter(
    ({ season = current, title }) => season === current && !breaksRule(knowledge, day, title),
  )
}

/** Asks for a dozen more ideas wherever the remembered ones won't do for the new stories. */
export async function refillIdeas(
  run: AgentRun,
  knowledge: Knowledge,
  stories: PlanItem[],
  topics: string[],
  readWholePlan: () => Promise<PlanItem[]>,
): Promise<void> {
  for (const place of audienceSchema.options) {
    const { project, memory } = run
    const needed = stories.filter((item) => run.audienceOf(item) === place)
    // A story that got no idea has its topic as its title.
    const day = needed.find(({ title, topic }) => title === topic)?.date
    if (!day || topics.length === 0) continue

    const kept = [
      ...new Set(
        [run.today, day].flatMap((usedOn) => usableIdeas(memory.ideas, knowledge, usedOn)),
      ),
    ].filter(({ topic }) => topics.includes(topic))
    const items = await readWholePlan()
    const inStock = usableIdeas(kept, knowledge, day).filter(({ audience }) => audience === place)
    const used = [...topicsInOrder(items), ...inStock.map(({ topic }) => topic)]
    // Ideas are kept for weeks, so none may rest on a note that ends.
    const lasting = knowledge.notes.filter(({ kind, until }) => kind === "rule" || !until)
    const brief = {
      ...voiceOn({ ...knowledge, notes: lasting }, day, topics.join(" ")),
      readers: project.strategy?.audience,
      place,
      usedTitles: [...new Set([...items, ...kept].map(({ title }) => title))].reverse(),
      topics: nextTopics(IDEAS_PER_CALL, topics, used, memory.topicWeights),
    }

    await run.reportProgress("writingDrafts")
    const added = await askWithRetry(run, ideasQuestion(brief), (answer) =>
      checkIdeas(answer, brief),
    )
    const ideas = [
      ...kept,
      ...(added ?? []).map((idea) => ({ ...idea, audience: place, season: brief.season })),
    ]
    await run.commit((batch) => run.updateMemory(batch, { ideas }))
  }
}

/** Fills a slot with only a topic, when the model gave no idea for it. */
export function fallbackIdea(audience: Idea["audience"], topic: string, language: Language): Idea {
  return { audience, topic, title: topic, reason: TEXTS[language].planning.nextInTurn(topic) }
}

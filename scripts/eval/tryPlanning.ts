import { occasionsWithin } from "@functions/agent/calendar/occasions"
import { isFactSupported, usableFacts } from "@functions/agent/facts/checkFacts"
import { type CheckedIdea, checkIdeas, checkOccasions } from "@functions/agent/planning/checkIdeas"
import { factsQuestion } from "@functions/agent/prompts/facts"
import { ideasQuestion, occasionsQuestion } from "@functions/agent/prompts/ideas"
import { strategyQuestion } from "@functions/agent/prompts/strategy"
import { checkStrategy } from "@functions/agent/strategy/checkStrategy"
import { type Knowledge, voiceOn } from "@functions/agent/writing/knowledge"
import { namedDay } from "@functions/drafts/text/dayNames"
import { CHANNELS } from "./business"
import type { Attempt } from "./trial"
import { TODAY } from "./wordings"

const DAYS_AHEAD = 90

/** Asks for a strategy, facts, occasions and ideas, and gives the ideas. */
export async function tryPlanning(attempt: Attempt, knowledge: Knowledge): Promise<CheckedIdea[]> {
  const { project } = knowledge
  const { facts = [], topics = [] } = project.strategy ?? {}
  const websiteText = facts.join("\n")
  const sources = [project.name, project.description, ...facts]
  const voice = voiceOn(knowledge, TODAY, topics.join(" "))

  await attempt("", {
    question: strategyQuestion(project, {
      channels: CHANNELS,
      rejectedTopics: [],
      knownFacts: [],
      websiteText,
    }),
    check: (answer) => checkStrategy(answer, sources, []),
  })
  await attempt(websiteText, {
    question: factsQuestion({
      language: voice.language,
      business: project.name,
      knownFacts: [],
      websiteText,
    }),
    check(answer) {
      const kept = usableFacts(answer.facts, sources).filter((fact) =>
        isFactSupported(fact, sources),
      )
      return 2 * kept.length >= facts.length
        ? { accepted: kept }
        : { fault: `Only ${kept.length} of ${facts.length} facts arrived.` }
    },
  })

  const coming = occasionsWithin(knowledge.occasions, TODAY, DAYS_AHEAD)
  const occasions = coming.map(({ name, day }) => `${name}, ${namedDay(day)}`)
  await attempt(occasions.join("\n"), {
    question: occasionsQuestion({ ...voice, occasions }),
    check: (answer) => checkOccasions(answer, coming),
  })

  const wanted = { topics, usedTitles: [] }
  const ideas = await attempt(topics.join("\n"), {
    question: ideasQuestion({ ...voice, ...wanted, place: "social" }),
    check: (answer) => checkIdeas(answer, wanted),
  })
  return topics.map((topic, index) => ideas?.[index] ?? { topic, title: topic, reason: "" })
}

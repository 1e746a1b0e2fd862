import { findDebris } from "@functions/drafts/text/debris"
import { repairText } from "@functions/drafts/text/repairText"
import { LONGEST_REASON, LONGEST_TITLE, sameWords } from "@functions/drafts/text/words"
import { clip } from "@functions/platform/text"
import type { Occasion } from "../calendar/occasions"
import type { IdeasAnswer, IdeasBrief } from "../prompts/ideas"
import type { CheckResult } from "../run/askWithRetry"
import type { Idea, Memory } from "../run/memory"

export type CheckedIdea = Pick<Idea, "topic" | "title" | "reason">

function tidyIdea(given: CheckedIdea): Omit<CheckedIdea, "topic"> | undefined {
  const title = clip(repairText(given.title), LONGEST_TITLE)
  const reason = clip(repairText(given.reason), LONGEST_REASON)
  return title && reason && !findDebris(`${title}\n${reason}`) ? { title, reason } : undefined
}

export function checkIdeas(
  answer: IdeasAnswer,
  { topics, usedTitles }: Pick<IdeasBrief, "topics" | "usedTitles">,
): CheckResult<CheckedIdea[]> {
  const ideas: CheckedIdea[] = []
  for (const [at, given] of answer.ideas.slice(0, topics.length).entries()) {
    // Small models reword the topic, but keep to the order.
    const topic = topics.find((asked) => sameWords(asked, given.topic)) ?? topics[at]
    const idea = tidyIdea(given)
    const taken = [...usedTitles, ...ideas.map(({ title }) => title)]
    if (topic && idea && !taken.some((title) => sameWords(title, idea.title)))
      ideas.push({ topic, ...idea })
  }
  if (ideas.length > 0) return { accepted: ideas }
  return { fault: "It held no new idea with a title and a reason." }
}

/** Gives each occasion the idea that names it, if there is one. */
export function checkOccasions(
  answer: IdeasAnswer,
  occasions: Occasion[],
): CheckResult<Memory["occasions"]> {
  const judged = occasions.map(({ day, name }) => {
    const given = answer.ideas.find(({ topic }) => sameWords(topic.replace(/,.*/, ""), name))
    return { day, name, idea: given && tidyIdea(given) }
  })
  if (answer.ideas.length === 0 || judged.some(({ idea }) => idea)) return { accepted: judged }
  return { fault: 'No "topic" was one of the "occasions".' }
}

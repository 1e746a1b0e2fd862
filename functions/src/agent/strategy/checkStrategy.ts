import { type Strategy, STRATEGY_LIMITS, strategySchema } from "@domain/strategy"
import { findUnsupportedClaims } from "@functions/drafts/claims/findUnsupportedClaims"
import { repairText } from "@functions/drafts/text/repairText"
import { sameWords } from "@functions/drafts/text/words"
import { clip } from "@functions/platform/text"
import type { StrategyAnswer } from "../prompts/strategy"
import type { CheckResult } from "../run/askWithRetry"
import type { Proposal } from "./rhythms"

interface ProposedStrategy extends Omit<Strategy, "rhythms"> {
  rhythms: Proposal[]
}

function distinct(phrases: string[]): string[] {
  return phrases.filter(
    (phrase, at) => phrase && phrases.findIndex((other) => sameWords(phrase, other)) === at,
  )
}

/** Facts support drafts' claims, so one with a price, date or link of the model's own is left out. */
export function checkStrategy(
  answer: StrategyAnswer,
  sources: string[],
  unwantedTopics: string[],
): CheckResult<ProposedStrategy> {
  const { audience, tone, topics, facts, hashtags } = STRATEGY_LIMITS
  const { data, error } = strategySchema.omit({ rhythms: true }).safeParse({
    audience: clip(repairText(answer.audience), audience.length),
    tone: clip(repairText(answer.tone), tone.length),
    topics: distinct(answer.topics.map((topic) => clip(repairText(topic), topics.length)))
      .filter((topic) => !unwantedTopics.some((unwanted) => sameWords(topic, unwanted)))
      .slice(0, topics.count),
    facts: distinct(answer.facts.map(repairText))
      .filter(
        (fact) => fact.length <= facts.length && findUnsupportedClaims(fact, sources).length === 0,
      )
      .slice(0, facts.count),
    hashtags: distinct(answer.hashtags.map((hashtag) => hashtag.replace(/[^\p{L}\p{N}_]/gu, "")))
      .filter((hashtag) => hashtag.length <= hashtags.length)
      .slice(0, hashtags.count),
  })
  if (error)
    return { fault: `The field "${String(error.issues[0]?.path[0])}" held nothing usable.` }
  const rhythms = answer.postsPerWeek.map((perWeek, at) => ({ perWeek, time: answer.times[at] }))
  return { accepted: { ...data, rhythms } }
}

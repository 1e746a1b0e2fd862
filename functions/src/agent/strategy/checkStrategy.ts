import { type Strategy, STRATEGY_LIMITS, strategySchema } from "@domain/strategy"
import { repairText } from "@functions/drafts/text/repairText"
import { sameWords } from "@functions/drafts/text/words"
import { clip } from "@functions/platform/text"
import { isFactSupported, usableFacts } from "../facts/checkFacts"
import { distinct } from "../facts/compareFacts"
import type { StrategyAnswer } from "../prompts/strategy"
import type { CheckResult } from "../run/askWithRetry"
import type { Proposal } from "./rhythms"

const LONGEST_TOWN = 60

interface ProposedStrategy extends Omit<Strategy, "rhythms"> {
  rhythms: Proposal[]
  town?: string
}

export function checkStrategy(
  answer: StrategyAnswer,
  sources: string[],
  unwantedTopics: string[],
): CheckResult<ProposedStrategy> {
  const { audience, tone, topics, hashtags } = STRATEGY_LIMITS
  const { data, error } = strategySchema.omit({ rhythms: true }).safeParse({
    audience: clip(repairText(answer.audience), audience.length),
    tone: clip(repairText(answer.tone), tone.length),
    topics: distinct(answer.topics.map((topic) => clip(repairText(topic), topics.length)))
      .filter((topic) => !unwantedTopics.some((unwanted) => sameWords(topic, unwanted)))
      .slice(0, topics.count),
    facts: usableFacts(answer.facts, sources).filter((fact) => isFactSupported(fact, sources)),
    hashtags: distinct(answer.hashtags.map((hashtag) => hashtag.replace(/[^\p{L}\p{N}_]/gu, "")))
      .filter((hashtag) => hashtag.length <= hashtags.length)
      .slice(0, hashtags.count),
  })
  if (error)
    return { fault: `The field "${String(error.issues[0]?.path[0])}" held nothing usable.` }
  const rhythms = answer.postsPerWeek.map((perWeek, at) => ({ perWeek, time: answer.times[at] }))
  const named = clip(answer.town, LONGEST_TOWN)
  const town = named && sources.some((source) => source.includes(named)) ? named : undefined
  return { accepted: { ...data, rhythms, town } }
}

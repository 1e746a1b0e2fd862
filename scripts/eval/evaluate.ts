import type { Trade } from "@dev/trades/trade"
import type { ModelClient } from "@functions/platform/model/modelClient"
import { knowledgeOf } from "./business"
import { attemptWith, type Trial } from "./trial"
import { tryChat } from "./tryChat"
import { tryPlanning } from "./tryPlanning"
import { tryReplies, tryStories } from "./tryWriting"

/** Puts every kind of question to the model for one business, one at a time. */
export async function evaluate(ask: ModelClient, trade: Trade): Promise<Trial[]> {
  const trials: Trial[] = []
  const attempt = attemptWith(ask, trials)
  const knowledge = await knowledgeOf(trade)
  await tryStories(attempt, knowledge, await tryPlanning(attempt, knowledge))
  await tryReplies(attempt, knowledge)
  await tryChat(attempt, knowledge)
  return trials
}

import { later, SECOND_MS } from "@domain/utils/days"
import {
  askModel,
  FaultyAnswer,
  MODEL_TIMEOUT_MS,
  type Question,
} from "@functions/platform/model/askModel"
import type { AgentRun } from "./AgentRun"
import { clearAgentFailure } from "./postpone"

/** After this, two slow answers would no longer fit into the five minutes that a job may run. */
const LAST_START_MS = 120 * SECOND_MS
const SHORTEST_TIMEOUT_MS = 20 * SECOND_MS
const NOT_JSON = "It was not one complete JSON object with the fields asked for. Keep it brief."

/** The rest of the work needs a run of its own. */
export class RunTimeExceeded extends Error {}

/** A fault is worded for the model, which gets it with the second request. */
export type CheckResult<Result> = { accepted: Result } | { fault: string }

interface AskOptions<Answer> {
  /** An answer from an earlier call, which then counts as the first. */
  firstAnswer?: Answer
  /** When somebody stops waiting for the result. */
  deadline?: Date
}

/** Asks the model, and after a fault once more with the reason. Returns undefined after two faults. */
export async function askWithRetry<Answer, Result>(
  run: AgentRun,
  question: Question<Answer>,
  check: (answer: Answer) => CheckResult<Result>,
  { firstAnswer, deadline }: AskOptions<Answer> = {},
): Promise<Result | undefined> {
  const { runtime, uid, startedAt } = run
  if (runtime.now() > later(startedAt, LAST_START_MS)) throw new RunTimeExceeded()

  const ask = async (prompt: string): Promise<CheckResult<Result>> => {
    const left = (deadline?.getTime() ?? Infinity) - runtime.now().getTime()
    const timeoutMs = Math.min(Math.max(left, SHORTEST_TIMEOUT_MS), MODEL_TIMEOUT_MS)
    try {
      const result = check(await askModel(runtime, uid, { ...question, prompt, timeoutMs }))
      if ("accepted" in result) await clearAgentFailure(run)
      return result
    } catch (error) {
      if (error instanceof FaultyAnswer) return { fault: NOT_JSON }
      throw error
    }
  }

  const first = firstAnswer ? check(firstAnswer) : await ask(question.prompt)
  if ("accepted" in first) return first.accepted
  const second = await ask(`${question.prompt}\nYour last answer was rejected. ${first.fault}`)
  return "accepted" in second ? second.accepted : undefined
}

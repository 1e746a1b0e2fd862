import type { Flag } from "@domain/draft"
import { SECOND_MS } from "@domain/utils/days"
import type { ModelRequest } from "@functions/agent/writing/storyRequest"
import type { ModelClient } from "@functions/platform/model/modelClient"
import { type Effort, FaultyAnswer, ModelDown } from "@functions/platform/model/modelQuestion"

export type Mark =
  "accepted" | "readable" | "flagged" | "repeat" | "day" | "channel" | "note" | "obeyed"

export interface Judgement {
  /** Only those that apply to the trial. */
  marks: Partial<Record<Mark, boolean>>
  flags?: Flag[]
}

/** One question to the model, and what came of it. */
export interface Trial extends Judgement {
  name: string
  input: string
  answer?: unknown
  fault?: string
  effort: Effort
  seconds: number
}

/** Asks once, with no second try. `judge` gets no answer where there was no JSON, and no result after a fault. */
export type Attempt = <Answer, Result>(
  input: string,
  request: ModelRequest<Answer, Result>,
  judge?: (outcome: { answer?: Answer; result?: Result }) => Judgement,
) => Promise<Result | undefined>

/** Records each attempt in `trials`. An outage is no fault of the model's, so it ends the run. */
export function attemptWith(ask: ModelClient, trials: Trial[]): Attempt {
  return async (input, { question, check }, judge) => {
    const started = performance.now()
    const { answer, effort, problem } = await ask(question).then(
      (reply) => ({ ...reply, problem: "" }),
      (error: unknown) => {
        if (error instanceof FaultyAnswer)
          return { answer: undefined, effort: error.effort, problem: error.message }
        if (error instanceof ModelDown && error.kind === "timeout")
          return { answer: undefined, effort: {}, problem: error.message }
        throw error
      },
    )
    const seconds = (performance.now() - started) / SECOND_MS
    const checked = answer === undefined ? { fault: problem } : check(answer)
    const result = "accepted" in checked ? checked.accepted : undefined
    const fault = "fault" in checked ? checked.fault : undefined
    trials.push({
      name: question.name,
      input,
      answer,
      fault,
      effort,
      seconds,
      ...(judge?.({ answer, result }) ?? { marks: { accepted: !fault } }),
    })
    return result
  }
}

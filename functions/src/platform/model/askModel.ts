import * as logger from "firebase-functions/logger"
import { refundAllowance, spendAllowance } from "../limits/allowances"
import type { Runtime } from "../runtime"
import { FaultyAnswer, MODEL_TIMEOUT_MS, ModelDown, Question } from "./modelQuestion"

export { FaultyAnswer, MODEL_TIMEOUT_MS, ModelDown, type Question }

/**
 * Makes exactly one model call. Throws ModelDown, FaultyAnswer, or a Refusal for a missing setting
 * or a used-up allowance.
 */
export async function askModel<Answer>(
  runtime: Runtime,
  uid: string,
  question: Question<Answer>,
): Promise<Answer> {
  // The AI SDK is slow to load, and most functions never ask.
  const { modelClient } = await import("./modelClient")
  const ask = modelClient(runtime.settings)
  await spendAllowance(runtime, uid, "modelCallsPerDay")
  try {
    return (await ask(question)).answer
  } catch (error) {
    if (error instanceof Error) logger.warn(error.message, { question: question.name })
    // Retries during an outage must not use up the day. A call that timed out kept the model busy.
    if (error instanceof ModelDown && error.kind !== "timeout")
      await refundAllowance(runtime, uid, "modelCallsPerDay")
    throw error
  }
}

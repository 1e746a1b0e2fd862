import { createOpenAICompatible } from "@ai-sdk/openai-compatible"
import {
  APICallError,
  extractJsonMiddleware,
  generateText,
  type LanguageModel,
  NoObjectGeneratedError,
  NoOutputGeneratedError,
  Output,
  wrapLanguageModel,
} from "ai"
import * as logger from "firebase-functions/logger"
import type { z } from "zod"
import { SECOND_MS } from "@domain/utils/days"
import { refundAllowance, spendAllowance } from "../limits/allowances"
import type { Runtime } from "../runtime"
import type { Settings } from "../settings"
import { parseForeignJson } from "../text"
import { unwrapAnswer } from "./unwrapAnswer"

export const MODEL_TIMEOUT_MS = 75 * SECOND_MS

export interface Question<Answer> {
  /** The name of the answer's JSON schema. */
  name: string
  system: string
  prompt: string
  /** Keep it flat and describe it in the prompt too: some servers never show it to the model. */
  schema: z.ZodType<Answer>
  /** The most tokens that the answer may take. The default fits a long post. */
  maxTokens?: number
  timeoutMs?: number
}

/** The server gave no answer in time, or an error. */
export class ModelDown extends Error {
  /** The HTTP status, if there was one. */
  readonly status?: number

  constructor(cause: unknown) {
    super(`The model server gave no answer: ${String(cause)}`)
    this.status = APICallError.isInstance(cause) ? cause.statusCode : undefined
  }
}

/** The server works, but gave no JSON of the schema for this question. */
export class FaultyAnswer extends Error {}

/** Some scripts take several tokens a character. Waiting that out would hold up all other work. */
function overflowsContext(error: unknown): error is APICallError {
  return (
    APICallError.isInstance(error) &&
    /context (?:size|length)/i.test(error.message) &&
    error.statusCode === 400
  )
}

function configuredModel(settings: Settings): LanguageModel {
  const provider = createOpenAICompatible({
    name: "nodpost",
    baseURL: settings.required("MODEL_URL"),
    apiKey: settings.optional("MODEL_KEY"),
    supportsStructuredOutputs: true,
  })
  return wrapLanguageModel({
    model: provider.chatModel(settings.required("MODEL_NAME")),
    middleware: extractJsonMiddleware({ transform: unwrapAnswer }),
  })
}

/**
 * Makes exactly one model call. Throws ModelDown, FaultyAnswer, or a Refusal for a missing setting
 * or a used-up allowance.
 */
export async function askModel<Answer>(
  runtime: Runtime,
  uid: string,
  { name, system, prompt, schema, timeoutMs = MODEL_TIMEOUT_MS }: Question<Answer>,
): Promise<Answer> {
  const model = configuredModel(runtime.settings)
  await spendAllowance(runtime, uid, "modelCallsPerDay")
  const abortSignal = AbortSignal.timeout(timeoutMs)
  try {
    const { output } = await generateText({
      model,
      system,
      prompt,
      output: Output.object({ name, schema }),
      maxRetries: 0,
      abortSignal,
    })
    return parseForeignJson(JSON.stringify(output)) as Answer
  } catch (error) {
    if (NoObjectGeneratedError.isInstance(error) || NoOutputGeneratedError.isInstance(error)) {
      throw new FaultyAnswer(error.message)
    }
    if (overflowsContext(error)) {
      logger.warn(`The model's context is too small: ${error.message}`)
      throw new FaultyAnswer(error.message)
    }
    // Retries during an outage must not use up the day. A call that timed out kept the model busy.
    if (!abortSignal.aborted) await refundAllowance(runtime, uid, "modelCallsPerDay")
    throw new ModelDown(error)
  }
}

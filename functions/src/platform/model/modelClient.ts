import { createOpenAICompatible } from "@ai-sdk/openai-compatible"
import {
  APICallError,
  extractJsonMiddleware,
  generateText,
  NoObjectGeneratedError,
  NoOutputGeneratedError,
  Output,
  wrapLanguageModel,
} from "ai"
import type { Settings } from "../settings"
import { clip, parseForeignJson } from "../text"
import {
  type Effort,
  FaultyAnswer,
  MODEL_TIMEOUT_MS,
  ModelDown,
  PromptTooLong,
  type Question,
} from "./modelQuestion"
import { operatorFields, requestBody } from "./requestBody"
import { opensWithReasoning, unwrapAnswer } from "./unwrapAnswer"

/** Without a cap, a model that is stuck in a loop runs until the timeout. */
const USUAL_MAX_TOKENS = 1024
const LONGEST_LOGGED = 300
const ABOUT_CONTEXT = /context (?:size|length|window)/i

export type ModelClient = <Answer>(
  question: Question<Answer>,
) => Promise<{ answer: Answer; effort: Effort }>

function failureOf(error: unknown, effort: Effort): Error {
  if (NoObjectGeneratedError.isInstance(error) || NoOutputGeneratedError.isInstance(error)) {
    const cutOff = effort.reasoned
      ? "Reasoning used up the model's tokens"
      : "The model's answer reached its token cap"
    return new FaultyAnswer(
      effort.cutOff ? cutOff : "The model's answer did not follow the schema",
      effort,
    )
  }
  const status = APICallError.isInstance(error) ? error.statusCode : undefined
  // Servers differ in the shape of their errors, and the SDK reads only one.
  const body = APICallError.isInstance(error) && status !== 200 && error.responseBody
  const said = clip(`${status ?? ""} ${body || String(error)}`, LONGEST_LOGGED)
  const isRefusal =
    status !== undefined && status >= 400 && status < 500 && ![408, 429].includes(status)
  if (ABOUT_CONTEXT.test(said)) {
    // With a 5xx, the server's slots share one context, which other calls have filled for now.
    const message = `The model's context is full: ${said}`
    return isRefusal ? new PromptTooLong(message) : new ModelDown("contextFull", message, status)
  }
  return isRefusal
    ? new ModelDown("refused", `The model server refused the request: ${said}`, status)
    : new ModelDown("outage", `The model server is down: ${said}`, status)
}

/** Makes one call for each question. It throws ModelDown or FaultyAnswer; a missing setting is refused at once. */
export function modelClient(settings: Settings): ModelClient {
  const added = operatorFields(settings)
  const model = createOpenAICompatible({
    name: "nodpost",
    baseURL: settings.required("MODEL_URL"),
    apiKey: settings.optional("MODEL_KEY"),
    supportsStructuredOutputs: true,
    transformRequestBody: (body) => requestBody(body, added),
  }).chatModel(settings.required("MODEL_NAME"))

  return async <Answer>(question: Question<Answer>) => {
    const {
      name,
      system,
      prompt,
      schema,
      maxTokens = USUAL_MAX_TOKENS,
      timeoutMs = MODEL_TIMEOUT_MS,
    } = question
    const effort: Effort = {}
    const transform = (text: string): string => {
      effort.reasoned = opensWithReasoning(text)
      return unwrapAnswer(text)
    }
    const abortSignal = AbortSignal.timeout(timeoutMs)
    try {
      const { output } = await generateText({
        model: wrapLanguageModel({ model, middleware: extractJsonMiddleware({ transform }) }),
        system,
        prompt,
        output: Output.object({ name, schema }),
        maxOutputTokens: maxTokens,
        maxRetries: 0,
        abortSignal,
        onStepFinish: ({ usage: { inputTokens, outputTokens }, reasoningText, finishReason }) => {
          Object.assign(effort, { inputTokens, outputTokens, cutOff: finishReason === "length" })
          effort.reasoned ||= Boolean(reasoningText)
        },
      })
      return { answer: parseForeignJson(JSON.stringify(output)) as Answer, effort }
    } catch (error) {
      if (!abortSignal.aborted) throw failureOf(error, effort)
      throw new ModelDown("timeout", `The model gave no answer in ${timeoutMs} ms`)
    }
  }
}

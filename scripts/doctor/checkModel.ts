import { z } from "zod"
import { tokensFor } from "@functions/agent/prompts/voice"
import { modelClient } from "@functions/platform/model/modelClient"
import {
  FaultyAnswer,
  ModelDown,
  PromptTooLong,
  type Question,
} from "@functions/platform/model/modelQuestion"
import { operatorFields } from "@functions/platform/model/requestBody"
import type { Settings } from "@functions/platform/settings"
import { broken, type Finding, FINE } from "./finding"

/** The longest prompt, and room for the longest answer. German takes more tokens than English. */
const FULL_CHARACTERS = 13_000
const FILLER =
  "Die Bäckerei öffnet frühmorgens, und ihr Sauerteigbrot ruht über Nacht im Gärkörbchen.\n"
const USUAL_POST_CHARACTERS = 260

const MORE_CONTEXT =
  "Give each slot 8,192 tokens: llama-server's -c 32768 for its four, or OLLAMA_CONTEXT_LENGTH=8192."
const NO_REASONING = `Turn reasoning off, as with MODEL_REQUEST='{"chat_template_kwargs":{"enable_thinking":false}}', or set a high max_tokens there.`
const REMEDIES_BY_STATUS: Record<number, string> = {
  401: "Check MODEL_KEY.",
  403: "Check MODEL_KEY. Ollama also refuses a foreign Host header, so have its proxy send localhost.",
  404: "Check MODEL_NAME, and MODEL_URL, which mostly ends in /v1.",
}

const answerSchema = z.object({ animal: z.string(), fruit: z.string() })
type Answer = z.infer<typeof answerSchema>

/** Each message starts with a word, which a server that drops the start can't repeat. */
function recallQuestion(characters: number): Question<Answer> {
  return {
    name: "recall",
    schema: answerSchema,
    maxTokens: tokensFor(USUAL_POST_CHARACTERS),
    system: 'The animal is "walrus".',
    prompt: `The fruit is "quince".\n${FILLER.repeat(characters / FILLER.length)}\nRepeat the animal and the fruit that you were told, as one JSON object: {"animal": …, "fruit": …}`,
  }
}

const recalls = ({ animal, fruit }: Answer): boolean =>
  /walrus/i.test(animal) && /quince/i.test(fruit)

function describeModelFailure(error: unknown): Finding {
  if (error instanceof PromptTooLong) return broken(error.message, MORE_CONTEXT)
  if (error instanceof FaultyAnswer) {
    return broken(
      error.message,
      error.effort.reasoned
        ? NO_REASONING
        : "Use a server that takes response_format json_schema, and a model that is tuned for instructions.",
    )
  }
  if (!(error instanceof ModelDown)) throw error
  const remedies: Record<ModelDown["kind"], string> = {
    contextFull: MORE_CONTEXT,
    timeout: "Use a smaller model or a faster server.",
    outage: "Check MODEL_URL, and that the server runs and has loaded the model.",
    refused:
      REMEDIES_BY_STATUS[error.status ?? 0] ??
      "If it names a field, change that in MODEL_REQUEST; null removes one.",
  }
  return broken(error.message, remedies[error.kind])
}

export async function checkModel(settings: Settings): Promise<Finding> {
  const ask = modelClient(settings)
  try {
    const short = await ask(recallQuestion(0))
    // Thoughts that fit this question's cap won't fit a post's.
    if (short.effort.reasoned && !("max_tokens" in operatorFields(settings))) {
      return broken(
        "The model reasons first, which uses up the tokens of its answers",
        NO_REASONING,
      )
    }
    const full = await ask(recallQuestion(FULL_CHARACTERS))
    if (!recalls(short.answer))
      return broken(
        "The model can't repeat two words",
        "Use a better one, and try it with npm run eval.",
      )
    return recalls(full.answer)
      ? FINE
      : broken("The server drops the start of a full prompt", MORE_CONTEXT)
  } catch (error) {
    return describeModelFailure(error)
  }
}

import type * as z from "zod"
import { SECOND_MS } from "@domain/utils/days"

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

/** What a call took, as far as the server says. */
export interface Effort {
  inputTokens?: number
  outputTokens?: number
  /** The model thought aloud before it answered. */
  reasoned?: boolean
  /** The answer reached its token cap. */
  cutOff?: boolean
}

/** The server gave no answer, and the same question may get one later. */
export class ModelDown extends Error {
  constructor(
    readonly kind: "refused" | "contextFull" | "timeout" | "outage",
    message: string,
    /** The HTTP status, if there was one. */
    readonly status?: number,
  ) {
    super(message)
  }
}

/** The server works, but gave no JSON of the schema for this question. */
export class FaultyAnswer extends Error {
  constructor(
    message: string,
    readonly effort: Effort = {},
  ) {
    super(message)
  }
}

/** Some scripts take several tokens a character. Waiting that out would hold up all other work. */
export class PromptTooLong extends FaultyAnswer {}

import * as z from "zod"
import { Refusal } from "@domain/refusal"
import type { Settings } from "../settings"

type Fields = Record<string, unknown>

const fieldsSchema = z.record(z.string(), z.unknown())
/** Some strict servers refuse these keywords. The answer is still checked against them. */
const REFUSED_KEYWORDS = ["default", "minLength"]

/** The fields that the operator adds to each request. */
export function operatorFields(settings: Settings): Fields {
  const json = settings.optional("MODEL_REQUEST") ?? "{}"
  try {
    return fieldsSchema.parse(JSON.parse(json))
  } catch {
    throw new Refusal("The setting MODEL_REQUEST is no JSON object", {
      reason: "notConfigured",
      setting: "MODEL_REQUEST",
    })
  }
}

/** Under `properties`, the keys are the answer's field names and no keywords. */
function withoutRefusedKeywords(node: unknown, holdsNames = false): unknown {
  if (Array.isArray(node)) return node.map((entry) => withoutRefusedKeywords(entry))
  if (typeof node !== "object" || node === null) return node
  return Object.fromEntries(
    Object.entries(node)
      .filter(([key]) => holdsNames || !REFUSED_KEYWORDS.includes(key))
      .map(([key, value]) => [
        key,
        withoutRefusedKeywords(value, !holdsNames && key === "properties"),
      ]),
  )
}

/** The request as it is sent. An operator's field replaces ours, and `null` removes it. */
export function requestBody(body: Fields, added: Fields): Fields {
  const whole = { ...body, response_format: withoutRefusedKeywords(body.response_format), ...added }
  return Object.fromEntries(Object.entries(whole).filter(([, value]) => value !== null))
}

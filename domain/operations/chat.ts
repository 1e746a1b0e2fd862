import { z } from "zod"
import { idSchema, languageSchema, timeZoneSchema } from "../values"
import { done } from "./common"

export const LONGEST_MESSAGE = 4000

export const chatOperations = {
  sendMessage: {
    input: z.strictObject({
      id: z.guid(),
      projectId: idSchema,
      text: z.string().trim().min(1).max(LONGEST_MESSAGE),
      locale: languageSchema,
      timeZone: timeZoneSchema,
    }),
    result: done,
  },
  transcribe: {
    input: z.strictObject({ audio: z.string(), mimeType: z.string(), locale: languageSchema }),
    result: z.object({ text: z.string() }),
  },
}

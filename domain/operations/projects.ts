import { z } from "zod"
import { idSchema, languageSchema, timeZoneSchema } from "../values"
import { webAddressSchema } from "../webAddress"
import { done } from "./common"

export const projectOperations = {
  saveProject: {
    input: z.strictObject({
      projectId: idSchema.optional(),
      name: z.string().trim().min(1).max(80),
      description: z.string().trim().min(1).max(2000),
      language: languageSchema,
      timeZone: timeZoneSchema,
      website: webAddressSchema.optional(),
    }),
    result: z.object({ projectId: idSchema }),
  },
  setProjectActive: {
    input: z.strictObject({ projectId: idSchema, active: z.boolean() }),
    result: done,
  },
  deleteProject: { input: z.strictObject({ projectId: idSchema }), result: done },
}

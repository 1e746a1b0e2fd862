import * as z from "zod"
import { idSchema, instantSchema, translationsSchema } from "./values"

export const activitySchema = z.object({
  id: idSchema,
  projectId: idSchema,
  summary: z.string(),
  translations: translationsSchema.optional(),
  at: instantSchema,
})
export type AgentActivity = z.infer<typeof activitySchema>

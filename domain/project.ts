import { z } from "zod"
import { agentReportSchema, strategySchema } from "./strategy"
import { idSchema, instantSchema, languageSchema } from "./values"

export const projectSchema = z.object({
  id: idSchema,
  name: z.string(),
  channelIds: z.array(idSchema),
  active: z.boolean(),
  description: z.string(),
  /** The language that its posts are written in. */
  language: languageSchema,
  timeZone: z.string(),
  website: z.string().optional(),
  /** Public: it stands in the visitor snippet. */
  siteKey: idSchema,
  strategy: strategySchema.optional(),
  agent: agentReportSchema.prefault({}),
  createdAt: instantSchema,
})
export type Project = z.infer<typeof projectSchema>

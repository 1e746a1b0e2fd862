import * as z from "zod"
import { agentReportSchema, strategySchema } from "./strategy"
import { colorSchema, idSchema, instantSchema, languageSchema } from "./values"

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
  /** The ground of its posters. */
  color: colorSchema.optional(),
  /** ISO 3166 codes, such as `DE` and `SN`, for its holidays. */
  country: z.string().optional(),
  region: z.string().optional(),
  /** Public: it stands in the visitor snippet. */
  siteKey: idSchema,
  strategy: strategySchema.optional(),
  agent: agentReportSchema.prefault({}),
  createdAt: instantSchema,
})
export type Project = z.infer<typeof projectSchema>

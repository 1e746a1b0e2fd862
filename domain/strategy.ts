import { z } from "zod"
import { clockSchema, idSchema, translationsSchema } from "./values"

const phrase = (max: number): z.ZodString => z.string().trim().min(1).max(max)

/** When one channel posts, in the project's time zone. Weekdays run from 0, Sunday, to 6. */
export const rhythmSchema = z.object({
  channelId: idSchema,
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  time: clockSchema,
})
export type Rhythm = z.infer<typeof rhythmSchema>

export const strategySchema = z.object({
  audience: phrase(300),
  tone: phrase(200),
  topics: z.array(phrase(80)).min(1).max(12),
  /** What a draft may state without being flagged. */
  facts: z.array(phrase(200)).max(20),
  /** Without the `#`. */
  hashtags: z.array(z.string().regex(/^[\p{L}\p{N}_]{1,50}$/u)).max(8),
  rhythms: z.array(rhythmSchema).max(20),
})
export type Strategy = z.infer<typeof strategySchema>

/** What the owner can see of the agent's work on a project. */
export const agentReportSchema = z.object({
  step: z
    .enum(["readingWebsite", "writingStrategy", "writingDrafts", "delayed", "idle"])
    .default("idle"),
  /** Why the work is delayed. */
  problem: translationsSchema.optional(),
  websiteUnreadable: z.boolean().default(false),
  /** The parts of the strategy that the owner edited, which the agent never changes. */
  ownerSet: z.array(strategySchema.keyof()).default([]),
  lessons: z.array(translationsSchema).default([]),
})
export type AgentReport = z.infer<typeof agentReportSchema>

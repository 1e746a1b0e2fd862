import * as z from "zod"
import { knownEntries, orUnknown } from "./utils/forwardCompatible"
import { clockSchema, idSchema, translationsSchema } from "./values"

const phrase = (max: number): z.ZodString => z.string().trim().min(1).max(max)

/** When one channel posts, in the project's time zone. Weekdays run from 0, Sunday, to 6. */
export const rhythmSchema = z.object({
  channelId: idSchema,
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  time: clockSchema,
})
export type Rhythm = z.infer<typeof rhythmSchema>

/** The most entries that each part may have, and the most characters in one. */
export const STRATEGY_LIMITS = {
  audience: { length: 300 },
  tone: { length: 200 },
  topics: { length: 80, count: 12 },
  facts: { length: 200, count: 200 },
  hashtags: { length: 50, count: 8 },
} as const
const { audience, tone, topics, facts, hashtags } = STRATEGY_LIMITS

/** Stored without the `#`, which people may type or leave out. */
const hashtagSchema = z
  .string()
  .trim()
  .overwrite((typed) => typed.replace(/^#/, ""))
  .max(hashtags.length)
  .regex(/^[\p{L}\p{N}_]+$/u, "A hashtag is one word of letters and digits")

export const strategySchema = z.object({
  audience: phrase(audience.length),
  tone: phrase(tone.length),
  topics: z.array(phrase(topics.length)).min(1).max(topics.count),
  /** What a draft may state without being flagged. */
  facts: z.array(phrase(facts.length)).max(facts.count),
  hashtags: z.array(hashtagSchema).max(hashtags.count),
  rhythms: z.array(rhythmSchema).max(20),
})
export type Strategy = z.infer<typeof strategySchema>

const lessonSchema = translationsSchema.extend({
  /** Names the subject: a new lesson replaces the one with its id. Format 1 has none. */
  id: z.string().default(""),
})
export type Lesson = z.infer<typeof lessonSchema>

const factOriginSchema = z.object({
  origin: orUnknown(z.enum(["owner", "description", "website"])),
  /** The website's page. */
  url: z.string().optional(),
})
export type FactOrigin = z.infer<typeof factOriginSchema>

/** A fact or a note of the owner's with which a source disagrees. */
const factConflictSchema = factOriginSchema.extend({
  id: idSchema,
  ownText: z.string(),
  noteId: idSchema.optional(),
  sourceText: z.string(),
})
export type FactConflict = z.infer<typeof factConflictSchema>

/** What the owner can see of the agent's work on a project. */
export const agentReportSchema = z.object({
  step: z
    .enum(["readingWebsite", "writingStrategy", "writingDrafts", "delayed", "idle"])
    .catch("idle")
    .default("idle"),
  /** Why the work is delayed. */
  problem: translationsSchema.optional(),
  websiteUnreadable: z.boolean().default(false),
  /** The parts of the strategy that the owner edited, which the agent never changes. */
  ownerSet: knownEntries(strategySchema.keyof()).default([]),
  lessons: z.array(lessonSchema).default([]),
  /** In the order of the strategy's `facts`. */
  factOrigins: z.array(factOriginSchema).default([]),
  factConflicts: z.array(factConflictSchema).default([]),
})
export type AgentReport = z.infer<typeof agentReportSchema>

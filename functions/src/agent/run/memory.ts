import type { DocumentReference } from "firebase-admin/firestore"
import * as z from "zod"
import { audienceSchema } from "@domain/channel"
import { rhythmSchema } from "@domain/strategy"
import { daySchema, idSchema, instantSchema, translationsSchema } from "@domain/values"
import { privateCollection } from "@functions/platform/store/privateCollection"
import type { Store } from "@functions/platform/store/store"
import { sourceMemorySchema } from "./sourceMemory"

const ideaSchema = z.object({
  audience: audienceSchema,
  topic: z.string(),
  title: z.string(),
  reason: z.string(),
  /** The season that it was thought up for. */
  season: z.string().optional(),
})

export type Idea = z.infer<typeof ideaSchema>

/** One thing that the owner did which says something about their preferences. */
const signalSchema = z.object({
  kind: z.enum(["wish", "deletedHashtag", "droppedTopic"]),
  /** The kind of wish, the hashtag in lower case, or the topic. */
  subject: z.string(),
  /** The draft or request that shows it, so that it counts once. */
  source: z.string(),
  at: instantSchema,
})
export type Signal = z.infer<typeof signalSchema>

/** What the agent keeps about a project between runs. No client can read it. */
export const memorySchema = sourceMemorySchema.extend({
  projectId: idSchema.optional(),

  /** Thought up a dozen at a time, so that planning costs few model calls and outlasts an outage. */
  ideas: z.array(ideaSchema).default([]),
  /** The latest planned stories' texts, so that none is repeated. */
  recentTexts: z.array(z.string()).default([]),
  /** The rhythms that the plan was last filled by. */
  plannedRhythms: z.array(rhythmSchema).default([]),

  /** The coming occasions that the model has judged. One that suits the business has an idea. */
  occasions: z
    .array(
      z.object({
        day: daySchema,
        name: z.string(),
        idea: ideaSchema.pick({ title: true, reason: true }).optional(),
      }),
    )
    .default([]),
  /** The website's own feed, and the entries of it that are dealt with. */
  articles: z
    .object({
      website: z.string(),
      feed: z.string().nullish(),
      firstReadAt: instantSchema.nullish(),
      readOn: daySchema.optional(),
      seen: z.array(z.object({ id: z.string(), link: z.string(), title: z.string() })),
    })
    .optional(),
  /** The day on which each of the latest stories on an article was written. */
  articleDays: z.array(daySchema).default([]),
  nextQuestionOn: daySchema.optional(),
  /** The day of the latest holiday that the owner was asked about. */
  holidayAskedAbout: daySchema.optional(),
  asksForPhotoNext: z.boolean().default(false),
  /** The drafts that changed until then have given their signals. */
  learnedUntil: instantSchema.optional(),
  signals: z.array(signalSchema).default([]),
  /** Topics and hashtags that the owner added to the strategy, which outweighs earlier removals. */
  endorsements: z.array(z.object({ subject: z.string(), at: instantSchema })).default([]),
  /** The ids of the lessons from the signals that the owner has been told. */
  lessons: z.array(z.string()).default([]),
  reviewedOn: daySchema.optional(),
  /** What the last review changed. */
  reviewChanges: z.array(translationsSchema).default([]),
  recappedOn: daySchema.optional(),
  /** How often a topic comes up, where the weekly review changed that from 1. */
  topicWeights: z.array(z.object({ topic: z.string(), weight: z.number() })).default([]),

  /** Set from a failed model call until the next one that is answered. */
  setback: z.object({ cause: z.string(), since: instantSchema }).nullish(),
})
export type Memory = z.infer<typeof memorySchema>

export type TopicWeights = Memory["topicWeights"]

export function memoryRef(store: Store, uid: string, projectId: string): DocumentReference<Memory> {
  return privateCollection(store.account(uid), "agentMemory", memorySchema).doc(projectId)
}

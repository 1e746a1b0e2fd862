import type { DocumentReference } from "firebase-admin/firestore"
import { z } from "zod"
import { audienceSchema } from "@domain/channel"
import { rhythmSchema } from "@domain/strategy"
import { daySchema, instantSchema } from "@domain/values"
import type { Store } from "../runtime/store"
import { signalSchema } from "./learning/signals"

const ideaSchema = z.object({
  audience: audienceSchema,
  topic: z.string(),
  title: z.string(),
  reason: z.string(),
})
export type Idea = z.infer<typeof ideaSchema>

/** What the agent keeps about a project between runs. No client can read it. */
export const memorySchema = z.object({
  /** A hash of what the strategy was written from. */
  strategyBasis: z.string().optional(),
  /** Too few topics are left, or the website can be read again. */
  needsStrategy: z.boolean().default(false),
  pictures: z.array(z.object({ url: z.string(), alt: z.string() })).default([]),
  websiteReadOn: daySchema.optional(),

  /** Thought up a dozen at a time, so that planning costs few model calls and outlasts an outage. */
  ideas: z.array(ideaSchema).default([]),
  /** The rhythms that the plan was last filled by. */
  plannedRhythms: z.array(rhythmSchema).default([]),

  signals: z.array(signalSchema).default([]),
  /** Topics and hashtags that the owner added to the strategy, which outweighs earlier removals. */
  endorsements: z.array(z.object({ subject: z.string(), at: instantSchema })).default([]),
  /** What the owner was last told that the signals teach, by its English text. */
  lessons: z.array(z.string()).default([]),
  reviewedOn: daySchema.optional(),
  /** How often a topic comes up, where the weekly review changed that from 1. */
  topicWeights: z.array(z.object({ topic: z.string(), weight: z.number() })).default([]),

  /** The strangers' posts that the model has weighed lately. */
  weighed: z.array(z.object({ id: z.string(), day: daySchema, direct: z.boolean() })).default([]),

  /** Set from a failed model call until the next one that is answered. */
  setback: z.object({ cause: z.string(), since: instantSchema }).nullish(),
})
export type Memory = z.infer<typeof memorySchema>

export function memoryRef(store: Store, uid: string, projectId: string): DocumentReference {
  return store.account(uid).collection("agentMemory").doc(projectId)
}

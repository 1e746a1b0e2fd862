import * as z from "zod"
import { noteContentSchema } from "./note"
import { mediaSchema } from "./picture"
import { knownEntries } from "./utils/forwardCompatible"
import { idSchema, instantSchema, languageSchema, translationsSchema } from "./values"

/** A figure card's `refId`. Its number is read from Stats, for the thread's scope and the week. */
export const FIGURE_NAMES = [
  "visitors",
  "postsPublished",
  "repliesSent",
  "pendingApprovals",
] as const
export type FigureName = (typeof FIGURE_NAMES)[number]

const cardSchema = z.object({
  type: z.enum(["draft", "task", "figure"]),
  refId: z.string(),
  title: z.string(),
  /** A figure of a week that is over, which `title` names. Without it, Stats has the number. */
  value: z.number().optional(),
  actions: knownEntries(z.enum(["approve", "rewrite", "drop", "done", "open"])),
})
export type Card = z.infer<typeof cardSchema>

/** How far the agent is with an owner's message. Sending the same id again retries. */
const answerProgressSchema = z.object({
  state: z.enum(["pending", "given", "failed"]),
  /** An answer that is still pending after this counts as failed. */
  dueBy: instantSchema,
  problem: translationsSchema.optional(),
})
export type AnswerProgress = z.infer<typeof answerProgressSchema>

export const messageSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  role: z.enum(["user", "agent"]),
  text: z.string(),
  cards: knownEntries(cardSchema),
  sentAt: instantSchema,
  state: z.enum(["sending", "sent", "failed"]),
  /** On the agent's messages: what the server noted from the owner's, in its own words. */
  noted: z.array(z.object({ noteId: idSchema, summary: z.string() })).optional(),
  /** Notes from words that may be a stranger's. Each is saved only if the owner says so. */
  offered: z
    .array(
      z.object({ summary: z.string(), note: noteContentSchema.extend({ projectId: idSchema }) }),
    )
    .optional(),
  /** The rest are on the owner's messages only. */
  mediaUrls: z.array(z.string()).optional(),
  media: z.array(mediaSchema).optional(),
  /** The task whose question it answers. */
  questionId: idSchema.optional(),
  /** It only completed the owner's message before it. */
  continues: z.boolean().optional(),
  /** It held somebody else's text, such as a review. */
  pasted: z.boolean().optional(),
  answer: answerProgressSchema.optional(),
  locale: languageSchema.optional(),
  timeZone: z.string().optional(),
})
export type ChatMessage = z.infer<typeof messageSchema>

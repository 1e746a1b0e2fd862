import * as z from "zod"
import { daySchema } from "@domain/values"

/** The part of the agent's memory that serves the website, the strategy, the facts and replies. */
export const sourceMemorySchema = z.object({
  /** A hash of what the strategy was written from. */
  strategyBasis: z.string().optional(),
  /** Too few topics are left, or the website can be read again. */
  needsStrategy: z.boolean().default(false),
  /** The website's pictures, which stories may take. */
  pictures: z.array(z.object({ url: z.string(), alt: z.string() })).default([]),
  judgedPictures: z.array(z.object({ url: z.string(), suits: z.boolean() })).default([]),
  websiteReadOn: daySchema.optional(),
  /** Where the business is. */
  town: z.string().optional(),
  /** Format 1's evaluated posts, with which a project's `ReplyWatch` begins. */
  weighed: z.array(z.object({ id: z.string(), day: daySchema, direct: z.boolean() })).default([]),
})

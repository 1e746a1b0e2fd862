import * as z from "zod"
import { countSchema, daySchema, idSchema, instantSchema } from "./values"

export const SOURCES = ["search", "social", "direct", "referral", "other"] as const
export type Source = (typeof SOURCES)[number]

/** Twice the longest period, so that it can be compared with the one before. */
export const STATS_DAYS = 56

const visitorDaySchema = z.object({
  date: daySchema,
  count: countSchema,
  sources: z.partialRecord(z.enum(SOURCES), countSchema).default({}),
  /** Visitors by the id of the draft whose link brought them. */
  posts: z.record(idSchema, countSchema).default({}),
  /** Visitors by the id of the channel whose profile link brought them. */
  profiles: z.record(idSchema, countSchema).optional(),
  /** The day's allowance of visitors, if it was reached and counting stopped. */
  allowanceReached: countSchema.optional(),
})
export type VisitorDay = z.infer<typeof visitorDaySchema>

const creditedPostSchema = z.object({
  id: idSchema,
  title: z.string(),
  channel: z.string(),
  channelId: idSchema.optional(),
  at: instantSchema,
})
export type CreditedPost = z.infer<typeof creditedPostSchema>

const channelPostsSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Published in the last 7 and 28 days. */
  posts: z.object({ 7: countSchema, 28: countSchema }),
})
export type ChannelPosts = z.infer<typeof channelPostsSchema>

/** One for each project, under the project's id. "All projects" is summed from these. */
export const statsSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  /** The first of the seven days that `sources`, `postsPublished` and `repliesSent` cover. */
  periodStart: daySchema,
  visitorsDaily: z.array(visitorDaySchema),
  sources: z.array(z.object({ name: z.enum(SOURCES), count: countSchema })),
  postsPublished: countSchema,
  repliesSent: countSchema,
  pendingApprovals: countSchema,
  /** The posts that `visitorsDaily` names. */
  creditedPosts: z.array(creditedPostSchema).default([]),
  channels: z.array(channelPostsSchema).optional(),
  channelsCountedOn: daySchema.optional(),
  /** Absent until the project's present website has reported a visit. */
  firstVisitAt: instantSchema.optional(),
  /** Visits before this were another website's. */
  websiteChangedAt: instantSchema.optional(),
})
export type Stats = z.infer<typeof statsSchema>

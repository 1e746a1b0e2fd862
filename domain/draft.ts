import { z } from "zod"
import { channelTypeSchema, lengthRuleSchema, MASTODON_LENGTH } from "./channel"
import { orUnknown } from "./utils/forwardCompatible"
import { countSchema, idSchema, instantSchema, translationsSchema } from "./values"

const draftKindSchema = z.enum(["post", "community", "reply"])
export type DraftKind = z.infer<typeof draftKindSchema>

export const draftStatusSchema = z.enum([
  "waiting",
  "rewriting",
  "approved",
  "dropped",
  "posted",
  "failed",
])
export type DraftStatus = z.infer<typeof draftStatusSchema>

const sourcePostSchema = z.object({
  /** Its id on the channel. */
  id: z.string().optional(),
  author: z.string(),
  text: z.string(),
  url: z.string(),
  postedAt: instantSchema,
})
export type SourcePost = z.infer<typeof sourcePostSchema>

/** Something in the text that neither the facts nor the owner's words support. */
const flagSchema = z.object({
  type: orUnknown(z.enum(["price", "date", "link", "mention"])),
  text: z.string().default(""),
})
export type Flag = z.infer<typeof flagSchema>

const draftFailureSchema = z.object({
  /** `stopped` when the owner stopped it. */
  reason: z.string(),
  translations: translationsSchema,
  /** Where to look whether the post went out after all. */
  url: z.string().optional(),
})
export type DraftFailure = z.infer<typeof draftFailureSchema>

export const draftSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  kind: draftKindSchema,
  status: draftStatusSchema,
  /** Rises whenever what would go out changes. */
  revision: z.int(),

  /** The channel's name. */
  channel: z.string(),
  channelId: idSchema,
  channelType: orUnknown(channelTypeSchema).default("mastodon"),
  channelAccount: z.string().optional(),
  lengthRule: lengthRuleSchema.default(MASTODON_LENGTH),

  /** A few words for lists and the feed; never published. */
  title: z.string().default(""),
  text: z.string(),
  mediaUrls: z.array(z.string()).default([]),
  /** In the order of `mediaUrls`: each picture's description and its content when drafted. */
  media: z.array(z.object({ alt: z.string(), sha256: z.string() })).default([]),
  reason: z.string().optional(),
  sourcePost: sourcePostSchema.optional(),
  flags: z.array(flagSchema).default([]),
  topic: z.string().optional(),
  planItemId: idSchema.optional(),
  /** Marks this draft's links to the owner's site, so that visits are credited to it. */
  linkTag: z.string().optional(),
  /** The agent's own wording, once the owner has changed it. */
  agentText: z.string().optional(),
  /** Why the last rewrite brought no new text. */
  rewriteFailure: translationsSchema.optional(),

  scheduledAt: instantSchema.optional(),
  approvedAt: instantSchema.optional(),
  /** From here on the owner can no longer stop it. */
  sendingSince: instantSchema.optional(),
  /** When a rate limit or an outage first held it up. It is tried again until it is a day late. */
  delayedSince: instantSchema.optional(),
  /** When a manual channel's post fell due and became the owner's task. */
  handedOverAt: instantSchema.optional(),
  postedAt: instantSchema.optional(),
  postUrl: z.string().optional(),
  /** The post's id on the channel. */
  remoteId: z.string().optional(),
  reactions: countSchema.optional(),
  failure: draftFailureSchema.optional(),
  /** The draft that "Draft again" made of this failed one. */
  redraftedAs: idSchema.optional(),
  createdAt: instantSchema.optional(),
  updatedAt: instantSchema,
})
export type Draft = z.infer<typeof draftSchema>

/** The flags that an edit has not removed. What an unknown one is about can't be told, so it stays. */
export function standingFlags({ flags, text }: Pick<Draft, "flags" | "text">): Flag[] {
  return flags.filter((flag) => flag.type === "unknown" || text.includes(flag.text))
}

import * as z from "zod"
import { channelTypeSchema } from "./channel"
import { lengthRuleSchema, MASTODON_LENGTH } from "./lengthRule"
import { mediaSchema } from "./picture"
import { placeSchema } from "./place"
import { orUnknown } from "./utils/forwardCompatible"
import { countSchema, daySchema, idSchema, instantSchema, translationsSchema } from "./values"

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
  /** Empty, like `author`, where the owner pasted the text without one. */
  url: z.string(),
  postedAt: instantSchema,
  /** Its content warning, which the reply carries too. */
  warning: z.string().optional(),
})
export type SourcePost = z.infer<typeof sourcePostSchema>

const flagTypeSchema = z.enum([
  // Claims that no source supports.
  "price",
  "date",
  "link",
  "mention",
  "number",
  "offer",
  "award",
  "rating",
  "quote",
  "address",
  /** "Tomorrow" or its like means another day by the time that the post goes out. */
  "relativeDay",
  /** The business is closed on its day. */
  "closed",
  /** A word that one of the owner's rules forbids. */
  "forbiddenWord",
  /** Its poster states something that its text doesn't. */
  "poster",
])

/** Something that the owner must look at before approving. */
const flagSchema = z.object({
  type: orUnknown(flagTypeSchema),
  /** The words in question. */
  text: z.string().default(""),
  /** The fact or note that comes nearest to them. */
  nearest: z.string().optional(),
})
export type Flag = z.infer<typeof flagSchema>

export const dropReasonSchema = z.enum(["wrongTime", "topic", "untrue", "wording"])
export type DropReason = z.infer<typeof dropReasonSchema>

const draftFailureSchema = z.object({
  /** `stopped` when the owner stopped it. */
  reason: z.string(),
  translations: translationsSchema,
  /** Of format 1 only: where to look whether the post went out after all. */
  url: z.string().optional(),
})

export const draftSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  kind: draftKindSchema,
  status: draftStatusSchema,
  /** Rises whenever what would go out changes. */
  revision: z.int(),

  /** Shared by the drafts that say the same on several channels. See `storyIdOf`. */
  storyId: idSchema.optional(),

  /** The channel's name. */
  channel: z.string(),
  channelId: idSchema,
  channelType: orUnknown(channelTypeSchema).default("mastodon"),
  channelAccount: z.string().optional(),
  /** The channel's public page. */
  channelUrl: z.string().optional(),
  place: orUnknown(placeSchema).optional(),
  lengthRule: lengthRuleSchema.default(MASTODON_LENGTH),

  /** A few words for lists and the feed; never published. */
  title: z.string().default(""),
  text: z.string(),
  mediaUrls: z.array(z.string()).default([]),
  /** In the order of `mediaUrls`: each picture's description and its content when drafted. */
  media: z.array(mediaSchema).default([]),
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

  /** The wish of the rewrite that is under way or has failed. */
  wish: z.string().optional(),
  /** It is `rewriting` because the agent is writing its first text. */
  writing: z.boolean().optional(),
  /** The owner asked for it, so no notification announces it. */
  askedFor: z.boolean().optional(),
  /** What supports this draft's claims besides the facts: the owner's news, wishes and edits, or their article. */
  sources: z.array(z.string()).default([]),
  /** The day from which "tomorrow" and its like in the text are counted. */
  relativeTo: daySchema.optional(),
  dropReason: orUnknown(dropReasonSchema).optional(),

  scheduledAt: instantSchema.optional(),
  /** It has no time of its own, and `scheduledAt` is when it began to wait. */
  onApproval: z.boolean().optional(),
  /** The owner chose its time, so a new rhythm doesn't move it. */
  timeSetByOwner: z.boolean().optional(),
  approvedAt: instantSchema.optional(),
  /** From here on the owner can no longer stop it. */
  sendingSince: instantSchema.optional(),
  /** When a rate limit or an outage first held it up. It is tried again until it is a day late. */
  delayedSince: instantSchema.optional(),
  /** Sending gave no clear result. It stays approved until the owner says whether it went out. */
  unconfirmedAt: instantSchema.optional(),
  /** When a manual channel's post fell due and became the owner's task. */
  handedOverAt: instantSchema.optional(),
  /** When the owner was asked whether to post it after all. They are asked once. */
  askedToLetGoAt: instantSchema.optional(),
  postedAt: instantSchema.optional(),
  postUrl: z.string().optional(),
  /** The post's id on the channel. */
  remoteId: z.string().optional(),
  reactions: countSchema.optional(),
  /** On an unconfirmed draft: why it fails, unless the owner has posted it already. */
  failure: draftFailureSchema.optional(),
  /** The draft that "Draft again" made of this failed one. */
  redraftedAs: idSchema.optional(),
  /** False on a failed draft until it is drafted again or dismissed. */
  dismissed: z.boolean().optional(),
  /** On a copy: when its original was made. The notes since then outrank its text. */
  firstDraftedAt: instantSchema.optional(),
  createdAt: instantSchema.optional(),
  updatedAt: instantSchema,
})
export type Draft = z.infer<typeof draftSchema>

const NOT_ABOUT_THE_TEXT: Flag["type"][] = ["closed", "poster", "unknown"]

/** The flags that an unsent edit has not removed. */
export function standingFlags({ flags, text }: Pick<Draft, "flags" | "text">): Flag[] {
  return flags.filter((flag) => NOT_ABOUT_THE_TEXT.includes(flag.type) || text.includes(flag.text))
}

export function isStopped({ failure }: Pick<Draft, "failure">): boolean {
  return failure?.reason === "stopped"
}

import { z } from "zod"
import { idSchema, instantSchema } from "./values"

export const channelTypeSchema = z.enum(["mastodon", "webhook", "manual"])
export type ChannelType = z.infer<typeof channelTypeSchema>

/** A community's drafts are of the kind `community`, a social channel's of the kind `post`. */
export const audienceSchema = z.enum(["social", "community"])

export const lengthRuleSchema = z.object({
  limit: z.int().positive(),
  /** Set where every link counts as this many characters and a mention's domain as none. */
  linkLength: z.int().positive().optional(),
})
export type LengthRule = z.infer<typeof lengthRuleSchema>

export const MASTODON_LENGTH: LengthRule = { limit: 500, linkLength: 23 }
/** For channels that can't be asked for their limit. */
export const PLAIN_LENGTH: LengthRule = { limit: 5000 }

export const channelSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  type: channelTypeSchema,
  name: z.string(),
  audience: audienceSchema,
  address: z.string().optional(),
  /** Who the posts go out as. An approval holds for this account only. */
  account: z.string(),
  /** The channel's public page. */
  url: z.string().optional(),
  lengthRule: lengthRuleSchema,
  state: z.enum(["connected", "refused"]),
  /** When its access was last given and tried. */
  connectedAt: instantSchema.optional(),
  createdAt: instantSchema,
})
export type Channel = z.infer<typeof channelSchema>

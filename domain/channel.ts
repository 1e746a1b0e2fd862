import * as z from "zod"
import { lengthRuleSchema } from "./lengthRule"
import { type Place, placeSchema } from "./place"
import { orUnknown } from "./utils/forwardCompatible"
import { idSchema, instantSchema } from "./values"

/** In one project. */
export const MOST_CHANNELS = 20

export const channelTypeSchema = z.enum(["manual", "mastodon", "webhook"])
export type ChannelType = z.infer<typeof channelTypeSchema>

interface ChannelTypeTraits {
  /** The owner publishes its posts, and confirms that they did. */
  postedByHand: boolean
  /** Mentions and hashtags can be read there, so the agent drafts replies. */
  readsMentions: boolean
  /** Who makes the token that goes with its address. Without one, nothing is connected. */
  tokenFrom: "channel" | "nodpost" | undefined
  /** Its `account` is a handle that the owner recognises. */
  hasHandle: boolean
  /** Where its posts always appear. For the other types, the owner picks the place. */
  fixedPlace: Place | undefined
  suggestedName: string
}

/** What each type of channel can do. */
export const CHANNEL_TYPES = {
  manual: {
    postedByHand: true,
    readsMentions: false,
    tokenFrom: undefined,
    hasHandle: false,
    fixedPlace: undefined,
    suggestedName: "",
  },
  mastodon: {
    postedByHand: false,
    readsMentions: true,
    tokenFrom: "channel",
    hasHandle: true,
    fixedPlace: "mastodon",
    suggestedName: "Mastodon",
  },
  webhook: {
    postedByHand: false,
    readsMentions: false,
    tokenFrom: "nodpost",
    hasHandle: false,
    fixedPlace: undefined,
    suggestedName: "",
  },
  unknown: {
    postedByHand: false,
    readsMentions: false,
    tokenFrom: undefined,
    hasHandle: false,
    fixedPlace: undefined,
    suggestedName: "",
  },
} as const satisfies Record<ChannelType | "unknown", ChannelTypeTraits>

type TypeWithToken = {
  [Type in ChannelType]: (typeof CHANNEL_TYPES)[Type]["tokenFrom"] extends string ? Type : never
}[ChannelType]

export function needsToken(type: ChannelType): type is TypeWithToken {
  return CHANNEL_TYPES[type].tokenFrom !== undefined
}

/** A community's drafts are of the kind `community`, a social channel's of the kind `post`. */
export const audienceSchema = z.enum(["social", "community"])

export const channelSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  type: orUnknown(channelTypeSchema),
  name: z.string(),
  audience: audienceSchema,
  address: z.string().optional(),
  /** Who the posts go out as. An approval holds for this account only. */
  account: z.string(),
  /** The channel's public page. */
  url: z.string().optional(),
  lengthRule: lengthRuleSchema,
  /** Where its posts appear. Without one, only its `lengthRule` applies. */
  place: orUnknown(placeSchema).optional(),
  /** The RSS or Atom feed in which a by-hand channel's questions are read. */
  feed: z.string().optional(),
  /** Marks the link in its profile, so that visitors are credited to the channel. */
  linkTag: z.string().optional(),
  state: z.enum(["connected", "refused"]),
  /** When its access was last given and tried. */
  connectedAt: instantSchema.optional(),
  createdAt: instantSchema,
})
export type Channel = z.infer<typeof channelSchema>

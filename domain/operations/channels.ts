import * as z from "zod"
import { audienceSchema, channelTypeSchema, MOST_CHANNELS } from "../channel"
import { placeSchema } from "../place"
import { idSchema } from "../values"
import { optionalAddressSchema, webAddressSchema } from "../webAddress"
import { done } from "./common"

const nameSchema = z.string().trim().min(1).max(60)

export const channelOperations = {
  connectChannel: {
    input: z.strictObject({
      projectId: idSchema,
      /** Given to reconnect a channel, which keeps its history. */
      channelId: idSchema.optional(),
      /** Becomes a new channel's id, so that a repeated call adds no second one. */
      id: z.guid().optional(),
      type: channelTypeSchema,
      name: nameSchema,
      audience: audienceSchema.optional(),
      place: placeSchema.optional(),
      /** For a by-hand channel, its link. */
      address: optionalAddressSchema,
      /** A feed, or a page that names one, for a by-hand channel to watch. Blank ends the watch. */
      feed: z.literal("").or(webAddressSchema).optional(),
      /** Mastodon's access token, or a webhook's signing secret. */
      token: z.string().trim().max(1000).optional(),
    }),
    result: z.object({ channelId: idSchema }),
  },
  /** Adds by-hand channels in one write, so that the agent's first stories go to all of them. */
  addPlaces: {
    input: z.strictObject({
      projectId: idSchema,
      channels: z
        .array(z.strictObject({ id: z.guid(), place: placeSchema, name: nameSchema }))
        .min(1)
        .max(MOST_CHANNELS),
    }),
    result: done,
  },
  removeChannel: { input: z.strictObject({ channelId: idSchema }), result: done },
}

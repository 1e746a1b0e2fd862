import { z } from "zod"
import { audienceSchema, channelTypeSchema } from "../channel"
import { idSchema } from "../values"
import { webAddressSchema } from "../webAddress"
import { done } from "./common"

export const channelOperations = {
  connectChannel: {
    input: z.strictObject({
      projectId: idSchema,
      /** Given to reconnect a channel, which keeps its history. */
      channelId: idSchema.optional(),
      type: channelTypeSchema,
      name: z.string().trim().min(1).max(60),
      audience: audienceSchema.optional(),
      address: webAddressSchema.optional(),
      /** Mastodon's access token, or a webhook's signing secret. */
      token: z.string().trim().max(1000).optional(),
    }),
    result: z.object({ channelId: idSchema }),
  },
  removeChannel: { input: z.strictObject({ channelId: idSchema }), result: done },
}

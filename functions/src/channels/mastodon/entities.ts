import * as z from "zod"
import { htmlToText } from "@functions/platform/html/htmlToText"
import { pageUrlSchema } from "../driver/requestChannel"

const count = z.int().min(0).catch(0)

export const accountSchema = z.object({
  id: z.string(),
  username: z.string(),
  /** With the domain, unless the account is on this server. */
  acct: z.string(),
  url: pageUrlSchema,
  bot: z.boolean().catch(false),
  note: z.string().catch(""),
})

/** All that is needed of the answer to a post, so that an odd field casts no doubt on it. */
export const createdSchema = z.object({ id: z.string(), url: pageUrlSchema, uri: pageUrlSchema })
export type Created = z.infer<typeof createdSchema>

export const statusSchema = createdSchema.extend({
  account: accountSchema,
  content: z.string(),
  spoiler_text: z.string().catch(""),
  visibility: z.string(),
  created_at: z.string().pipe(z.coerce.date()),
  edited_at: z.string().nullish(),
  in_reply_to_id: z.string().nullish(),
  reblog: z.object({}).nullish(),
  favourites_count: count,
  reblogs_count: count,
  replies_count: count,
})
export type Status = z.infer<typeof statusSchema>

/** Empty for markup that is refused. */
export function plainText(markup: string): string {
  return htmlToText(markup) ?? ""
}

import * as z from "zod"

export const lengthRuleSchema = z.object({
  limit: z.int().positive(),
  /** Set where every link counts as this many characters and a mention's domain as none. */
  linkLength: z.int().positive().optional(),
  /** Set where an emoji, and any character outside the alphabets, counts as this many. */
  wideLength: z.int().positive().optional(),
})
export type LengthRule = z.infer<typeof lengthRuleSchema>

export const MASTODON_LENGTH: LengthRule = { limit: 500, linkLength: 23 }
/** For channels that can't be asked for their limit. */
export const PLAIN_LENGTH: LengthRule = { limit: 5000 }

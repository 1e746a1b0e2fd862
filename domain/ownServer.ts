import * as z from "zod"
import { LONGEST_PASSWORD } from "./operations/accounts"
import { refusalDetailsSchema } from "./refusal"
import { emailSchema, idSchema } from "./values"
import { webLinkSchema } from "./webAddress"

export const API_VERSION = 1

export const healthSchema = z.object({
  service: z.literal("nodpost"),
  version: z.literal(API_VERSION),
  /** The set-up site that belongs to this server. */
  siteUrl: webLinkSchema.optional(),
})
export type Health = z.infer<typeof healthSchema>

export const passwordGrantSchema = z.strictObject({
  email: emailSchema,
  password: z.string().min(1).max(LONGEST_PASSWORD),
})
export type PasswordGrant = z.infer<typeof passwordGrantSchema>

export const refreshGrantSchema = z.strictObject({ refreshToken: z.string().min(1).max(1000) })

export const tokensSchema = z.object({
  userId: idSchema,
  email: z.string(),
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
})
export type Tokens = z.infer<typeof tokensSchema>

export const changesSchema = z.object({
  /** By collection: an opaque mark that differs after any write there. */
  versions: z.record(z.string(), z.string()),
})
export type Changes = z.infer<typeof changesSchema>

export const errorSchema = z.object({
  error: z.object({ message: z.string(), details: refusalDetailsSchema }),
})

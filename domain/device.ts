import * as z from "zod"
import { idSchema, languageSchema } from "./values"

/** What a phone writes about itself. `firestore.rules` holds it to the same shape. */
export const notificationPrefSchema = z.strictObject({
  enabled: z.boolean(),
  approveInline: z.boolean(),
  /** Empty where the system gave the app none. */
  deviceToken: z.string().max(4096),
  platform: z.enum(["ios", "android"]).optional(),
  language: languageSchema.optional(),
  /** For the quiet hours. */
  timeZone: z.string().max(64).optional(),
})
export type NotificationPref = z.infer<typeof notificationPrefSchema>

export const deviceSchema = z.object({
  id: idSchema,
  ...notificationPrefSchema.shape,
  /** The session that wrote it. An app or a session of format 1 names none. */
  sessionId: idSchema.optional(),
})
export type Device = z.infer<typeof deviceSchema>

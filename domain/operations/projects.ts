import { z } from "zod"
import { idSchema, languageSchema, timeZoneSchema } from "../values"
import { webAddressSchema } from "../webAddress"
import { done } from "./common"

/** A blank field means none. A single word is a slip rather than a host. */
const websiteSchema = z
  .string()
  .transform((typed) => typed.trim() || undefined)
  .pipe(
    webAddressSchema
      .refine((address) => new URL(address).hostname.includes("."), "Not a website's address")
      .optional(),
  )

export const projectOperations = {
  saveProject: {
    input: z.strictObject({
      projectId: idSchema.optional(),
      name: z.string().trim().min(1).max(80),
      description: z.string().trim().min(1).max(2000),
      language: languageSchema,
      timeZone: timeZoneSchema,
      website: websiteSchema.optional(),
    }),
    result: z.object({ projectId: idSchema }),
  },
  setProjectActive: {
    input: z.strictObject({ projectId: idSchema, active: z.boolean() }),
    result: done,
  },
  deleteProject: { input: z.strictObject({ projectId: idSchema }), result: done },
}

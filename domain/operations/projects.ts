import * as z from "zod"
import { colorSchema, idSchema, languageSchema, timeZoneSchema } from "../values"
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
      /** These three stay as they are when left out. A blank `region` removes it. */
      color: colorSchema.optional(),
      country: z.string().trim().toUpperCase().length(2).optional(),
      region: z.string().trim().toUpperCase().max(10).optional(),
    }),
    result: z.object({ projectId: idSchema }),
  },
  previewWebsite: {
    input: z.strictObject({ website: webAddressSchema }),
    result: z.object({
      name: z.string(),
      description: z.string(),
      language: languageSchema,
      color: colorSchema.optional(),
    }),
  },
  /** The countries whose holidays are known, and one country's regions: names by code. */
  listRegions: {
    input: z.strictObject({ locale: languageSchema, country: z.string().max(2).optional() }),
    result: z.object({
      countries: z.record(z.string(), z.string()),
      regions: z.record(z.string(), z.string()),
    }),
  },
  setProjectActive: {
    input: z.strictObject({ projectId: idSchema, active: z.boolean() }),
    result: done,
  },
  deleteProject: { input: z.strictObject({ projectId: idSchema }), result: done },
}

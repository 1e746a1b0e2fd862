import * as z from "zod"

export const webLinkSchema = z.url({ protocol: /^https?$/ })

/** An http(s) address as people type it: spaces around it, capitals, and no scheme for https. */
export const webAddressSchema = z
  .string()
  .trim()
  .max(2000)
  .transform((typed) => (/^[a-z][a-z\d+.-]*:\//i.test(typed) ? typed : `https://${typed}`))
  .pipe(webLinkSchema)
  .transform((address) => new URL(address))
  .refine((url) => !url.username && !url.password, "An address holds no name or password")
  .transform((url) => url.href)

/** A blank field means none. */
export const optionalAddressSchema = z
  .string()
  .transform((typed) => typed.trim() || undefined)
  .pipe(webAddressSchema.optional())
  .optional()

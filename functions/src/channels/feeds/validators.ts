import * as z from "zod"

/** What the last answer gave, by which the server can tell that nothing has changed. */
export const validatorsSchema = z.object({
  etag: z.string().optional(),
  lastModified: z.string().optional(),
})
export type Validators = z.infer<typeof validatorsSchema>

import { z } from "zod"
import { countSchema, idSchema, instantSchema } from "./values"

export const allowancesSchema = z.object({
  projects: countSchema,
  modelCallsPerDay: countSchema,
  transcriptionsPerDay: countSchema,
  /** Stored at one time. */
  pictures: countSchema.default(500),
  /** Operations that make the server call an address that the owner gave. */
  outsideCallsPerDay: countSchema.default(200),
})
export type Allowances = z.infer<typeof allowancesSchema>

export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Rules, operations and jobs all refuse an account that is closing. */
  status: z.enum(["active", "closing"]),
  /** The format of its documents. The server upgrades them before it uses them. */
  format: z.int().min(1).default(1),
  allowances: allowancesSchema,
  createdAt: instantSchema,
})
export type Account = z.infer<typeof accountSchema>

import * as z from "zod"
import { countSchema, idSchema, instantSchema, languageSchema } from "./values"

export const allowancesSchema = z.object({
  projects: countSchema,
  modelCallsPerDay: countSchema,
  transcriptionsPerDay: countSchema,
  /** Stored at one time. */
  pictures: countSchema.default(500),
  /** Operations that make the server call an address that the owner gave. */
  outsideCallsPerDay: countSchema.default(200),
  /** Counted for each website. */
  visitorsPerDay: countSchema.default(5000),
})
export type Allowances = z.infer<typeof allowancesSchema>

/** One sign-in on one phone or browser. */
const sessionSchema = z.object({
  /** A mailed code opens a hosted session, and the password one on the own server. */
  openedWith: z.enum(["code", "password"]),
  /** When it began or, on the own server, last renewed its token. */
  renewedAt: instantSchema,
})
export type SessionRecord = z.infer<typeof sessionSchema>

export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Rules, operations and jobs all refuse an account that is closing. */
  status: z.enum(["active", "closing"]),
  /** The format of its documents. The server upgrades them before it uses them. */
  format: z.int().min(1).default(1),
  allowances: allowancesSchema,
  /** By id. They stand here because the rules and every operation read the account anyway. */
  sessions: z.record(idSchema, sessionSchema).default({}),
  /** From then on, a token that names no session is refused. */
  signedOutEverywhereAt: instantSchema.optional(),
  /** Set while the owner wants the daily mail. */
  dailyMail: z.object({ language: languageSchema, timeZone: z.string() }).optional(),
  dailyMailSentAt: instantSchema.optional(),
  createdAt: instantSchema,
})
export type Account = z.infer<typeof accountSchema>

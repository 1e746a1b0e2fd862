import * as z from "zod"
import { allowancesSchema } from "../account"
import { emailSchema, idSchema, languageSchema, timeZoneSchema } from "../values"
import { done } from "./common"

export const CODE_LENGTH = 6
export const CODE_MINUTES = 10
export const SHORTEST_PASSWORD = 10
export const LONGEST_PASSWORD = 200

/** Mail programs and people add spaces and dashes. */
export const codeSchema = z
  .string()
  .max(32)
  .transform((typed) => typed.replace(/[\s-]/g, ""))
  .pipe(z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`)))

/** Callable without being signed in. */
export const openOperations = {
  requestCode: {
    input: z.strictObject({
      email: emailSchema,
      locale: languageSchema.optional(),
      signUp: z.boolean().optional(),
      /** The mail then says that the code deletes the account. */
      purpose: z.literal("deleteAccount").optional(),
    }),
    result: done,
  },
  verifyCode: {
    input: z.strictObject({ email: emailSchema, code: codeSchema }),
    result: z.object({ token: z.string(), sessionId: idSchema.optional() }),
  },
  /**
   * Signs a phone or a browser out that has dropped its tokens already. The random ids are the
   * proof. A session of format 1 has no id, so it names its device.
   */
  endSession: {
    input: z.strictObject({
      userId: idSchema,
      sessionId: z.guid().optional(),
      deviceId: z.guid().optional(),
    }),
    result: done,
  },
  /** `token` is from the link in the daily mail. */
  stopDailyMail: { input: z.strictObject({ token: z.string().max(300) }), result: done },
}

export const accountOperations = {
  describeServer: {
    input: z.strictObject({}),
    result: z.object({
      /** Whether a push gateway announces new drafts. */
      pushes: z.boolean(),
      ownServer: z.boolean(),
      /** What the owner enters in the app under "Own server". */
      apiUrl: z.string().optional(),
      /** Whether this owner gets the daily mail. */
      dailyMail: z.boolean().optional(),
      /** An own server's `OfferedOperations`. */
      operations: z.record(z.string(), z.array(z.string())).optional(),
      allowances: allowancesSchema.optional().catch(undefined),
    }),
  },
  setPassword: {
    input: z.strictObject({ password: z.string().min(SHORTEST_PASSWORD).max(LONGEST_PASSWORD) }),
    result: done,
  },
  signOutEverywhere: { input: z.strictObject({}), result: done },
  /** One page of the account's documents, by collection. */
  exportAccount: {
    input: z.strictObject({ cursor: z.string().max(500).optional() }),
    result: z.object({
      account: z.looseObject({}),
      collections: z.record(z.string(), z.array(z.looseObject({}))),
      cursor: z.string().optional(),
    }),
  },
  setDailyMail: {
    input: z.strictObject({
      enabled: z.boolean(),
      locale: languageSchema,
      timeZone: timeZoneSchema,
    }),
    result: done,
  },
  deleteAccount: { input: z.strictObject({ code: codeSchema }), result: done },
}

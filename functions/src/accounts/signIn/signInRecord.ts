import { Timestamp } from "firebase-admin/firestore"
import * as z from "zod"
import { DAY_MS, later } from "@domain/utils/days"
import { instantSchema } from "@domain/values"
import { keyedHash } from "@functions/platform/hashing"
import { networkOf } from "@functions/platform/limits/rateLimits"
import type { Runtime } from "@functions/platform/runtime"
import { privateCollection, timestampSchema } from "@functions/platform/store/privateCollection"
import { updateAtomically } from "@functions/platform/store/updateAtomically"

const issuedCodeSchema = z.object({
  hash: z.string(),
  validUntil: instantSchema,
  signUp: z.boolean(),
  forDeletion: z.boolean().default(false),
  askedBy: z.string().optional(),
  wrongTriesBy: z.array(z.string()).default([]),
})
export type IssuedCode = z.infer<typeof issuedCodeSchema>

const guessSchema = z.object({
  of: z.enum(["code", "password"]),
  by: z.string(),
  at: instantSchema,
})
export type Guess = z.infer<typeof guessSchema>

const storedSchema = z.object({
  codes: z.array(issuedCodeSchema).optional(),
  /** Format 1's only code. It counts until `codes` is written. */
  code: issuedCodeSchema.nullish(),
  guesses: z.array(guessSchema).default([]),
  expiresAt: timestampSchema,
})
type Stored = z.infer<typeof storedSchema>

/** One document for each address, so that one write judges a try and counts it. */
interface SignInRecord {
  /** Those that are still valid, newest first. */
  codes: IssuedCode[]
  /** The wrong ones of the last 24 hours, oldest first. */
  guesses: Guess[]
}

/** Who tries to sign in as whom. */
export interface SignInAttempt {
  email: string
  callerAddress: string
}

/** Tells an address's callers apart, and stores no IP address. */
export function callerKey({ settings }: Runtime, { email, callerAddress }: SignInAttempt): string {
  return keyedHash(settings, "caller", `${networkOf(callerAddress)} ${email}`).slice(0, 16)
}

/** Returns the record as `change` saw it. Of racing callers each sees the others' writes. */
export async function updateSignInRecord(
  { store, settings, now }: Runtime,
  email: string,
  change: (record: SignInRecord) => SignInRecord,
): Promise<SignInRecord> {
  const time = now()
  const id = keyedHash(settings, "code address", email)
  const ref = privateCollection(store.db, "codes", storedSchema).doc(id)
  const current = ({
    code,
    codes = code ? [code] : [],
    guesses = [],
  }: Partial<Stored>): SignInRecord => ({
    codes: codes.filter(({ validUntil }) => validUntil > time.toISOString()),
    guesses: guesses.filter(({ at }) => later(at, DAY_MS) > time),
  })
  const expiresAt = Timestamp.fromDate(later(time, DAY_MS))
  return current(
    await updateAtomically(ref, (stored) => ({ ...change(current(stored)), expiresAt })),
  )
}

import { randomInt } from "node:crypto"
import { type DocumentReference, Timestamp } from "firebase-admin/firestore"
import { z } from "zod"
import { CODE_LENGTH } from "@domain/operations/accounts"
import { Refusal } from "@domain/refusal"
import { DAY_MS, later, MINUTE_MS } from "@domain/utils/days"
import { countSchema, instantSchema } from "@domain/values"
import { keyedHash } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import { privateCollection, timestampSchema } from "@functions/platform/store/privateCollection"
import { updateAtomically } from "@functions/platform/store/updateAtomically"

export const CODE_MINUTES = 10
const TRIES_PER_CODE = 5
const WRONG_TRIES_PER_DAY = 20

const issuedCodeSchema = z.object({
  hash: z.string(),
  validUntil: instantSchema,
  triesLeft: countSchema,
  signUp: z.boolean(),
})
type IssuedCode = z.infer<typeof issuedCodeSchema>

/** One document for each address, so that one write judges a try and counts it. */
const codeRecordSchema = z.object({
  /** Null once it is used. */
  code: issuedCodeSchema.nullable(),
  wrongTriesAt: z.array(instantSchema).default([]),
  expiresAt: timestampSchema,
})
type CodeRecord = z.infer<typeof codeRecordSchema>

function recordRef({ store, settings }: Runtime, email: string): DocumentReference<CodeRecord> {
  return privateCollection(store.db, "codes", codeRecordSchema).doc(
    keyedHash(settings, "code address", email),
  )
}

function hashOf({ settings }: Runtime, email: string, code: string): string {
  return keyedHash(settings, "code", `${email} ${code}`)
}

function aDayFromNow({ now }: Runtime): Timestamp {
  return Timestamp.fromDate(later(now(), DAY_MS))
}

export function wrongCode(): Refusal {
  return new Refusal("The code is wrong or has expired", { reason: "wrongCode", field: "code" })
}

export function randomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0")
}

/** Replaces the address's earlier code. Its wrong tries stay counted. */
export async function storeCode(
  runtime: Runtime,
  email: string,
  { code, signUp }: { code: string; signUp: boolean },
): Promise<void> {
  const issued: IssuedCode = {
    hash: hashOf(runtime, email, code),
    validUntil: later(runtime.now(), CODE_MINUTES * MINUTE_MS).toISOString(),
    triesLeft: TRIES_PER_CODE,
    signUp,
  }
  const fields = { code: issued, expiresAt: aDayFromNow(runtime) }
  await recordRef(runtime, email).set(fields, { merge: true })
}

/** Uses the code up and tells whether it was for a sign-up, or counts a wrong try and refuses. */
export async function redeemCode(
  runtime: Runtime,
  email: string,
  typed: string,
): Promise<Pick<IssuedCode, "signUp">> {
  const hash = hashOf(runtime, email, typed)
  const now = runtime.now().toISOString()
  const aDayAgo = later(now, -DAY_MS).toISOString()

  const tried = await updateAtomically<CodeRecord>(recordRef(runtime, email), (stored) => {
    const { code } = stored
    const wrongTriesAt = stored.wrongTriesAt?.filter((at) => at > aDayAgo) ?? []
    if (wrongTriesAt.length >= WRONG_TRIES_PER_DAY) {
      throw new Refusal("Too many wrong codes, try again tomorrow", { reason: "tooManyTries" })
    }
    if (!code || code.validUntil <= now || code.triesLeft === 0) throw wrongCode()

    const expiresAt = aDayFromNow(runtime)
    if (code.hash === hash) return { code: null, wrongTriesAt, expiresAt }
    return {
      code: { ...code, triesLeft: code.triesLeft - 1 },
      wrongTriesAt: [...wrongTriesAt, now],
      expiresAt,
    }
  })
  if (tried.code?.hash !== hash) throw wrongCode()
  return tried.code
}

import { randomBytes } from "node:crypto"
import { type DocumentReference, Timestamp } from "firebase-admin/firestore"
import { z } from "zod"
import { Refusal } from "@domain/refusal"
import { DAY_MS, later } from "@domain/utils/days"
import { idSchema } from "@domain/values"
import { keyedHash } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { privateCollection, timestampSchema } from "@functions/platform/store/privateCollection"
import { readPassword, type StoredPassword } from "./passwords"

const LONGEST_IDLE_MS = 90 * DAY_MS

/** One sign-in on one phone. Its id is a hash of the refresh token, which is stored nowhere. */
export interface Session {
  uid: string
  sessionId: string
}

const sessionRecordSchema = z.object({ passwordSalt: z.string(), expiresAt: timestampSchema })
type SessionRecord = z.infer<typeof sessionRecordSchema>

function sessionRef(
  { store }: Runtime,
  { uid, sessionId }: Session,
): DocumentReference<SessionRecord> {
  return privateCollection(store.account(uid), "sessions", sessionRecordSchema).doc(sessionId)
}

function sessionExpiry({ now }: Runtime): Timestamp {
  return Timestamp.fromDate(later(now(), LONGEST_IDLE_MS))
}

export function signedOut(): Refusal {
  return new Refusal("The token is missing, wrong or no longer valid", { reason: "signedOut" })
}

/** The session that a refresh token names, whether or not there is such a one. */
export function sessionOf({ settings }: Runtime, refreshToken: string): Session {
  const uid = idSchema.safeParse(refreshToken.split(".")[0]).data
  if (!uid) throw signedOut()
  return { uid, sessionId: keyedHash(settings, "refresh token", refreshToken) }
}

/** Returns the refresh token. */
export async function openSession(
  runtime: Runtime,
  uid: string,
  password: StoredPassword,
): Promise<string> {
  const refreshToken = `${uid}.${randomBytes(32).toString("base64url")}`
  const record: SessionRecord = { passwordSalt: password.salt, expiresAt: sessionExpiry(runtime) }
  await sessionRef(runtime, sessionOf(runtime, refreshToken)).create(record)
  return refreshToken
}

/** Refuses a session that was ended, lay idle for too long, or began under an earlier password. */
export async function continueSession(runtime: Runtime, session: Session): Promise<void> {
  const ref = sessionRef(runtime, session)
  const [stored, password] = await Promise.all([
    ref.get(),
    readPassword(runtime.store, session.uid),
  ])
  const record = stored.data()
  const live = record?.passwordSalt === password.salt && record.expiresAt.toDate() > runtime.now()
  if (!live || !(await tryConditionalWrite(ref.update({ expiresAt: sessionExpiry(runtime) }))))
    throw signedOut()
}

export async function endSession(runtime: Runtime, session: Session): Promise<void> {
  await sessionRef(runtime, session).delete()
}

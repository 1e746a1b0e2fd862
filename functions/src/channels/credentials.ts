import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto"
import type { CollectionReference, DocumentSnapshot } from "firebase-admin/firestore"
import * as z from "zod"
import type { Channel } from "@domain/channel"
import { idSchema } from "@domain/values"
import { keyFor } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import { privateCollection } from "@functions/platform/store/privateCollection"
import type { Store, Writer } from "@functions/platform/store/store"

const CIPHER = "aes-256-gcm"
const PURPOSE = "channel credentials"

const credentialsSchema = z.object({
  /** So that a project's deletion finds them. */
  projectId: idSchema,
  nonce: z.instanceof(Buffer),
  sealed: z.instanceof(Buffer),
  tag: z.instanceof(Buffer),
})
export type Credentials = z.infer<typeof credentialsSchema>

/** One document for each channel that has a token, under the channel's id. No client can read it. */
export function credentialsOf(store: Store, uid: string): CollectionReference<Credentials> {
  return privateCollection(store.account(uid), "credentials", credentialsSchema)
}

export function saveToken(
  writer: Writer,
  { store, settings }: Runtime,
  uid: string,
  { id, projectId }: Pick<Channel, "id" | "projectId">,
  token: string,
): void {
  const ref = credentialsOf(store, uid).doc(id)
  const nonce = randomBytes(12)
  // Bound to its path, so that a copy is of no use to another owner or channel.
  const cipher = createCipheriv(CIPHER, keyFor(settings, PURPOSE), nonce)
  cipher.setAAD(Buffer.from(ref.path))
  const sealed = Buffer.concat([cipher.update(token), cipher.final()])
  const credentials: Credentials = { projectId, nonce, sealed, tag: cipher.getAuthTag() }
  writer.set(ref, credentials, {})
}

/** The token, unless there is none or it was sealed with another server secret. */
export function decryptToken(
  { settings }: Runtime,
  stored: DocumentSnapshot<Credentials>,
): string | undefined {
  const credentials = stored.data()
  if (!credentials) return undefined
  const { nonce, sealed, tag } = credentials
  const decipher = createDecipheriv(CIPHER, keyFor(settings, PURPOSE), nonce)
  decipher.setAAD(Buffer.from(stored.ref.path)).setAuthTag(tag)
  try {
    return Buffer.concat([decipher.update(sealed), decipher.final()]).toString()
  } catch {
    return undefined
  }
}

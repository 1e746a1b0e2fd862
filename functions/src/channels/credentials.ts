import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto"
import type { CollectionReference, DocumentSnapshot } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import { keyFor } from "../runtime/keys"
import type { Runtime } from "../runtime/runtime"
import type { Store, Writer } from "../runtime/store"

const CIPHER = "aes-256-gcm"
const PURPOSE = "channel credentials"

interface Credentials {
  /** So that a project's deletion finds them. */
  projectId: string
  nonce: Buffer
  sealed: Buffer
  tag: Buffer
}

/** One document for each channel that has a token, under the channel's id. No client can read it. */
export function credentialsOf(store: Store, uid: string): CollectionReference {
  return store.account(uid).collection("credentials")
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
export function tokenIn({ settings }: Runtime, stored: DocumentSnapshot): string | undefined {
  if (!stored.exists) return undefined
  const { nonce, sealed, tag } = stored.data() as Credentials
  const decipher = createDecipheriv(CIPHER, keyFor(settings, PURPOSE), nonce)
  decipher.setAAD(Buffer.from(stored.ref.path)).setAuthTag(tag)
  try {
    return Buffer.concat([decipher.update(sealed), decipher.final()]).toString()
  } catch {
    return undefined
  }
}

import { randomBytes, scrypt, type ScryptOptions, timingSafeEqual } from "node:crypto"
import { promisify } from "node:util"
import type { DocumentReference } from "firebase-admin/firestore"
import * as z from "zod"
import { privateCollection } from "@functions/platform/store/privateCollection"
import type { Store } from "@functions/platform/store/store"

/** 32 MiB a hash, so that several sign-ins at once fit into a function's memory. */
const COST = { N: 2 ** 15, r: 8, p: 3, maxmem: 2 ** 26 }
const HASH_BYTES = 32

const storedPasswordSchema = z.object({
  /** New with every password, so it also tells one password from the next. */
  salt: z.string(),
  hash: z.string(),
  cost: z.object({ N: z.int(), r: z.int(), p: z.int(), maxmem: z.int() }),
})
type StoredPassword = z.infer<typeof storedPasswordSchema>

/** Checked where there is no password, so that the answer takes as long. */
const DUMMY_PASSWORD: StoredPassword = { salt: "", hash: "00".repeat(HASH_BYTES), cost: COST }

const deriveKey = promisify<string, string, number, ScryptOptions, Buffer>(scrypt)

function hashOf(password: string, salt: string, cost: ScryptOptions): Promise<Buffer> {
  // Keyboards differ in whether "ü" is one code point or two.
  return deriveKey(password.normalize("NFKC"), salt, HASH_BYTES, cost)
}

function passwordRef(store: Store, uid: string): DocumentReference<StoredPassword> {
  return privateCollection(store.account(uid), "passwords", storedPasswordSchema).doc("current")
}

export async function storePassword(store: Store, uid: string, password: string): Promise<void> {
  const salt = randomBytes(16).toString("hex")
  const hash = (await hashOf(password, salt, COST)).toString("hex")
  await passwordRef(store, uid).set({ salt, hash, cost: COST })
}

export async function readPassword(store: Store, uid: string): Promise<StoredPassword> {
  return (await passwordRef(store, uid).get()).data() ?? DUMMY_PASSWORD
}

export async function matches(typed: string, stored: StoredPassword): Promise<boolean> {
  const hash = await hashOf(typed, stored.salt, stored.cost)
  return timingSafeEqual(hash, Buffer.from(stored.hash, "hex"))
}

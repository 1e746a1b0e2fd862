import { randomBytes } from "node:crypto"
import type { DocumentReference } from "firebase-admin/firestore"
import { COLLECTIONS } from "@domain/collections"
import { type Changes, changesSchema } from "@domain/ownServer"
import { isApiOn } from "@functions/platform/ownServerSwitch"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { privateCollection } from "@functions/platform/store/privateCollection"
import type { Store } from "@functions/platform/store/store"
import { type Caller, requireOwner } from "./owner"

/** Exists from an owner's first check for changes until their account is shut. */
export function changesRef(store: Store, uid: string): DocumentReference<Changes["versions"]> {
  return privateCollection(store.db, "changes", changesSchema.shape.versions).doc(uid)
}

/** Random rather than a time, so that an event that comes late can't bring back an earlier mark. */
function newVersion(): string {
  return randomBytes(6).toString("base64url")
}

export async function noteChange(
  { store, settings }: Runtime,
  { params }: { params: Record<"uid" | "collection", string> },
): Promise<void> {
  if (!isApiOn(settings) || !Object.hasOwn(COLLECTIONS, params.collection)) return
  await tryConditionalWrite(
    changesRef(store, params.uid).update({ [params.collection]: newVersion() }),
  )
}

export async function readChanges(runtime: Runtime, caller: Required<Caller>): Promise<Changes> {
  const ref = changesRef(runtime.store, caller.uid)
  const versions = (await ref.get()).data()
  if (versions) return { versions }

  await requireOwner(runtime, caller)
  const first = Object.fromEntries(Object.keys(COLLECTIONS).map((name) => [name, newVersion()]))
  return (await tryConditionalWrite(ref.create(first)))
    ? { versions: first }
    : readChanges(runtime, caller)
}

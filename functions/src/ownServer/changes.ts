import { randomBytes } from "node:crypto"
import type { DocumentReference } from "firebase-admin/firestore"
import { COLLECTIONS } from "@domain/collections"
import type { Changes } from "@domain/ownServer"
import type { Caller } from "../operations/handler"
import { requireOwner } from "../operations/owner"
import { wins } from "../runtime/races"
import type { Runtime } from "../runtime/runtime"
import type { Store } from "../runtime/store"
import { isApiOn } from "./apiSwitch"

/** Exists from an owner's first check for changes until their account is shut. */
export function changesRef(store: Store, uid: string): DocumentReference {
  return store.db.collection("changes").doc(uid)
}

/** Random rather than a time, so that an event that comes late can't bring back an earlier mark. */
function freshMark(): string {
  return randomBytes(6).toString("base64url")
}

export async function noteChange(
  { store, settings }: Runtime,
  { params }: { params: Record<"uid" | "collection", string> },
): Promise<void> {
  if (!isApiOn(settings) || !Object.hasOwn(COLLECTIONS, params.collection)) return
  await wins(changesRef(store, params.uid).update({ [params.collection]: freshMark() }))
}

export async function readChanges(store: Store, caller: Required<Caller>): Promise<Changes> {
  const ref = changesRef(store, caller.uid)
  const versions = (await ref.get()).data()
  if (versions) return { versions }

  await requireOwner(store, caller)
  const first = Object.fromEntries(Object.keys(COLLECTIONS).map((name) => [name, freshMark()]))
  return (await wins(ref.create(first))) ? { versions: first } : readChanges(store, caller)
}

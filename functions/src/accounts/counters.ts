import { FieldValue, Timestamp, type DocumentReference } from "firebase-admin/firestore"
import type { Refusal } from "@domain/refusal"
import { wins } from "../runtime/races"
import type { Runtime } from "../runtime/runtime"
import type { Store } from "../runtime/store"
import { revise } from "./revise"

interface Counter {
  count: number
  expiresAt: Timestamp
}

interface Quota {
  most: number
  /** When a count that begins now is forgotten. */
  until: Date
  refusal: Refusal
}

function counterRef(store: Store, id: string): DocumentReference {
  return store.db.collection("counters").doc(id)
}

/** Counts one use, or throws the quota's refusal. Racing callers never get past the quota. */
export async function countUse({ store, now }: Runtime, id: string, quota: Quota): Promise<void> {
  await revise<Counter>(counterRef(store, id), ({ count = 0, expiresAt }) => {
    const counter =
      expiresAt && expiresAt.toDate() > now()
        ? { count: count + 1, expiresAt }
        : { count: 1, expiresAt: Timestamp.fromDate(quota.until) }
    if (counter.count > quota.most) throw quota.refusal
    return counter
  })
}

export async function takeBackUse({ store }: Runtime, id: string): Promise<void> {
  await wins(counterRef(store, id).update({ count: FieldValue.increment(-1) }))
}

import { type DocumentReference, FieldValue, Timestamp } from "firebase-admin/firestore"
import * as z from "zod"
import { Refusal } from "@domain/refusal"
import { SECOND_MS } from "@domain/utils/days"
import type { Runtime } from "../runtime"
import { tryConditionalWrite } from "../store/conditionalWrite"
import { privateCollection, timestampSchema } from "../store/privateCollection"
import type { Store } from "../store/store"
import { updateAtomically } from "../store/updateAtomically"

const counterSchema = z.object({ count: z.int(), expiresAt: timestampSchema })
type Counter = z.infer<typeof counterSchema>

interface Quota {
  most: number
  /** When a count that begins now is forgotten. */
  until: Date
  /** Without one, the refusal is `tooManyTries`. */
  refusal?: Refusal
}

export function tooManyTries(now: Date, until: Date): Refusal {
  const waitSeconds = Math.ceil((until.getTime() - now.getTime()) / SECOND_MS)
  const message = `Too many tries, try again in ${waitSeconds} seconds`
  return new Refusal(message, { reason: "tooManyTries", waitSeconds })
}

function counterRef(store: Store, id: string): DocumentReference<Counter> {
  return privateCollection(store.db, "counters", counterSchema).doc(id)
}

/** Counts one use, or throws the quota's refusal. Racing callers never get past the quota. */
export async function countUse({ store, now }: Runtime, id: string, quota: Quota): Promise<void> {
  await updateAtomically<Counter>(counterRef(store, id), ({ count = 0, expiresAt }) => {
    const counter =
      expiresAt && expiresAt.toDate() > now()
        ? { count: count + 1, expiresAt }
        : { count: 1, expiresAt: Timestamp.fromDate(quota.until) }
    if (counter.count > quota.most) {
      throw quota.refusal ?? tooManyTries(now(), counter.expiresAt.toDate())
    }
    return counter
  })
}

export async function refundUse({ store }: Runtime, id: string): Promise<void> {
  await tryConditionalWrite(counterRef(store, id).update({ count: FieldValue.increment(-1) }))
}

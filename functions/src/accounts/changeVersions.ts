import { randomBytes } from "node:crypto"
import { FieldValue } from "firebase-admin/firestore"
import { COLLECTIONS } from "@domain/collections"
import { type Changes, changesSchema } from "@domain/ownServer"
import { isApiOn } from "@functions/platform/ownServerSwitch"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { type Caller, requireOwner } from "./owner"
import { changeMarksRef } from "./sessions/changeMarks"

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
    changeMarksRef(store, params.uid).update({ [params.collection]: newVersion() }),
  )
}

/** Costs one document read, except at a session's first check. */
export async function readChanges(runtime: Runtime, caller: Required<Caller>): Promise<Changes> {
  const ref = changeMarksRef(runtime.store, caller.uid)
  const { sessionIds, ...marks } = (await ref.get()).data() ?? {}
  if (sessionIds?.includes(caller.sessionId)) return changesSchema.parse({ versions: marks })

  await requireOwner(runtime, caller)
  const versions = Object.fromEntries(Object.keys(COLLECTIONS).map((name) => [name, newVersion()]))
  await ref.set(
    { ...versions, sessionIds: FieldValue.arrayUnion(caller.sessionId) },
    { merge: true },
  )
  try {
    // The session may have ended just before that write.
    await requireOwner(runtime, caller)
  } catch (error) {
    await ref.delete()
    throw error
  }
  return { versions }
}

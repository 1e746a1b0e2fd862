import { signOut } from "firebase/auth"
import {
  disableNetwork,
  doc,
  type DocumentReference,
  enableNetwork,
  onSnapshot,
  setDoc,
  updateDoc,
} from "firebase/firestore"
import type { OperationInput } from "@domain/operations"
import type { Identity } from "@/models/SessionStore"
import type { Connection } from "../server/connection"
import { afterFailedRenewal, type Outcome, refusalOf, sessionEndOf } from "../server/outcome"
import type { SignOutQueue } from "../server/SignOutQueue"
import type { Firebase } from "./firebase"
import { callables, firebaseRequest } from "./firebaseRequest"
import { firestoreLists } from "./firestoreLists"

export function hostedConnection(
  { auth, firestore, functions }: Firebase,
  { userId, sessionId }: Identity,
  signOuts: SignOutQueue<OperationInput<"endSession">>,
): Connection {
  const call = callables(() => functions)
  const own = (...path: string[]): DocumentReference => doc(firestore, "users", userId, ...path)
  let refreshing: Promise<Outcome> | undefined

  /** A 401 gets one silent refresh, which requests that are refused together share. */
  async function withRefresh<Value>(
    request: () => Promise<Outcome<Value>>,
  ): Promise<Outcome<Value>> {
    await auth.authStateReady()
    const user = auth.currentUser
    if (user?.uid !== userId) return { kind: "expired" }
    const first = await request()
    // Auth drops a revoked user on its own, and the rules then refuse what they would have taken.
    if (first.kind !== "ok" && !auth.currentUser) return { kind: "expired" }
    if (first.kind !== "expired") return first
    refreshing ??= firebaseRequest(() => user.getIdToken(true)).finally(
      () => (refreshing = undefined),
    )
    const refresh = await refreshing
    return refresh.kind === "ok" ? request() : afterFailedRenewal(refresh)
  }

  async function signedIn<Value>(request: () => Promise<Outcome<Value>>): Promise<Outcome<Value>> {
    const outcome = await withRefresh(request)
    if (outcome.kind !== "expired" || auth.currentUser) return outcome
    // Auth drops a deleted user without saying why.
    const ended = await call("endSession", { userId, sessionId })
    return ended.kind === "refused" && sessionEndOf(ended) ? ended : outcome
  }

  async function write(work: () => Promise<void>): Promise<Outcome> {
    const outcome = await signedIn(() => firebaseRequest(work))
    if (refusalOf(outcome)?.reason !== "notFound") return outcome
    // The rules refuse an ended session as they do a bad write, and only the latter may be dropped.
    const described = await signedIn(() => call("describeServer", {}))
    return sessionEndOf(described) ? described : outcome
  }

  return {
    ...firestoreLists(firestore, userId),
    call: (name, input) => signedIn(() => call(name, input)),
    tick: (taskId, { done, doneAt = null }) =>
      write(() => updateDoc(own("tasks", taskId), { done, doneAt })),
    saveDevice: (deviceId, pref) =>
      write(() => setDoc(own("devices", deviceId), { ...pref, ...(sessionId && { sessionId }) })),
    // The rules end a listener when its documents change, and ending a session changes the account.
    watchSession: (onDoubt) => onSnapshot(own(), { error: onDoubt }),
    async reconnect() {
      await disableNetwork(firestore)
      await enableNetwork(firestore)
    },
    async signOut(deviceId) {
      await Promise.all([signOuts.add({ userId, sessionId, deviceId }), signOut(auth)])
    },
  }
}

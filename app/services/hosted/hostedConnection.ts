import { signOut } from "firebase/auth"
import {
  deleteDoc,
  disableNetwork,
  doc,
  type DocumentReference,
  enableNetwork,
  setDoc,
  updateDoc,
} from "firebase/firestore"
import type { Connection } from "../server/connection"
import { afterFailedRenewal, type Outcome } from "../server/outcome"
import type { Firebase } from "./firebase"
import { callables, firebaseRequest } from "./firebaseRequest"
import { firestoreLists } from "./firestoreLists"

export function hostedConnection(
  { auth, firestore, functions }: Firebase,
  userId: string,
): Connection {
  const call = callables(() => functions)
  const own = (...path: string[]): DocumentReference => doc(firestore, "users", userId, ...path)
  let refreshing: Promise<Outcome> | undefined

  /** A 401 gets one silent refresh, which requests that are refused together share. */
  async function signedIn<Value>(request: () => Promise<Outcome<Value>>): Promise<Outcome<Value>> {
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

  const write = (work: () => Promise<void>): Promise<Outcome> =>
    signedIn(() => firebaseRequest(work))

  return {
    ...firestoreLists(firestore, userId),
    call: (name, input) => signedIn(() => call(name, input)),
    tick: (taskId, { done, doneAt = null }) =>
      write(() => updateDoc(own("tasks", taskId), { done, doneAt })),
    saveDevice: (deviceId, pref) => write(() => setDoc(own("devices", deviceId), pref)),
    removeDevice: (deviceId) => write(() => deleteDoc(own("devices", deviceId))),
    async reconnect() {
      await disableNetwork(firestore)
      await enableNetwork(firestore)
    },
    signOut: () => signOut(auth),
  }
}

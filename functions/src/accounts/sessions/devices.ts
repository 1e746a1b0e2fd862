import type { QueryDocumentSnapshot } from "firebase-admin/firestore"
import type { Account } from "@domain/account"
import type { Runtime } from "@functions/platform/runtime"
import { readActiveAccount } from "@functions/platform/store/activeAccount"
import { isLive } from "./sessions"

/** As many as gorush takes in one request. */
const MOST_DEVICES = 100

/** The devices that have a token and whose session has not ended. */
export async function listPushableDevices(
  { store, now }: Runtime,
  uid: string,
): Promise<QueryDocumentSnapshot[]> {
  const withToken = { filters: [["deviceToken", ">", ""]], limit: MOST_DEVICES } as const
  const [account, devices] = await Promise.all([
    readActiveAccount(store, uid),
    store.query(store.collection(uid, "devices"), withToken).get(),
  ])
  return devices.docs.filter((device) => {
    const sessionId: string | undefined = device.get("sessionId")
    return account && (!sessionId || isLive(account, sessionId, now()))
  })
}

/** Removes the devices of ended sessions, and asks `isEnded` about each that names no session. */
export async function removeEndedDevices(
  { store, now }: Runtime,
  account: Account,
  isEnded: (deviceId: string) => boolean,
): Promise<void> {
  const { docs } = await store.collection(account.id, "devices").select("sessionId").get()
  const ended = docs.filter((device) => {
    const sessionId: string | undefined = device.get("sessionId")
    return sessionId ? !isLive(account, sessionId, now()) : isEnded(device.id)
  })
  await Promise.all(ended.map(({ ref }) => ref.delete()))
}

import type { Runtime } from "@functions/platform/runtime"
import { removeEndedDevices } from "./devices"
import { changeSessions } from "./sessions"

export async function endHostedSession(
  runtime: Runtime,
  uid: string,
  { sessionId, deviceId }: { sessionId?: string; deviceId?: string },
): Promise<void> {
  const { account } = await changeSessions(runtime, uid, (live) =>
    live.filter(([id]) => id !== sessionId),
  )
  await removeEndedDevices(runtime, account, (id) => id === deviceId)
}

/** Ends that session of the own server, or all of them. */
export async function endPasswordSessions(
  runtime: Runtime,
  uid: string,
  sessionId?: string,
): Promise<void> {
  const { account, anyEnded } = await changeSessions(runtime, uid, (live) =>
    live.filter(([id, { openedWith }]) =>
      sessionId ? id !== sessionId : openedWith !== "password",
    ),
  )
  // A device that names no session may be the ended one's. A live one registers again at its start.
  await removeEndedDevices(runtime, account, () => anyEnded)
}

export async function endAllSessions(runtime: Runtime, uid: string): Promise<void> {
  const signedOutEverywhereAt = runtime.now().toISOString()
  const { account } = await changeSessions(runtime, uid, () => [], { signedOutEverywhereAt })
  await removeEndedDevices(runtime, account, () => true)
}

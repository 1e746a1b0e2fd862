import { type Stop, stopAll } from "@/utils/stop"
import type { Connection } from "./connection"

/** Takes requests at once, and passes them on when the connection has been opened. */
export function pendingConnection(opening: Promise<Connection>): Connection {
  let open: Connection | undefined
  void opening.then((connection) => (open = connection))

  function watching(begin: (connection: Connection) => Stop | undefined): Stop {
    if (open) return begin(open) ?? stopAll()
    let stopped = false
    let stop: Stop | undefined
    void opening.then((connection) => {
      if (!stopped) stop = begin(connection)
    })
    return () => {
      stopped = true
      stop?.()
    }
  }

  return {
    call: async (name, input) => (await opening).call(name, input),
    read: async (name, params) => (await opening).read(name, params),
    tick: async (taskId, tick) => (await opening).tick(taskId, tick),
    saveDevice: async (deviceId, pref) => (await opening).saveDevice(deviceId, pref),
    reconnect: async () => (await opening).reconnect?.(),
    signOut: async (deviceId) => (await opening).signOut(deviceId),
    watch: (name, params, report) =>
      watching((connection) => connection.watch(name, params, report)),
    watchSession: (onDoubt) => watching((connection) => connection.watchSession?.(onDoubt)),
  }
}

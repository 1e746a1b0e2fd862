import { reaction } from "mobx"
import type { Identity } from "@/models/SessionStore"
import { browserPersistence } from "@/services/hosted/persistence"
import { watchNetwork, type WatchNetwork } from "@/services/network/watchNetwork"
import { ownServerService } from "@/services/ownServer/ownServerService"
import type { Connection } from "@/services/server/connection"
import type { Services } from "@/services/services"
import type { TokenStorage } from "@/services/storage/tokenStorage"
import { stopAll } from "@/utils/stop"
import { browserSystem } from "./browserSystem"
import { emulatedHosted } from "./emulatedHosted"
import type { FakePush } from "./FakePush"
import { phone } from "./simulatedPhone"

const tokenStorage: TokenStorage = {
  read: async () => localStorage.getItem("vault"),
  write: async (value) => localStorage.setItem("vault", value),
  erase: async () => localStorage.removeItem("vault"),
}

const watchSimulatedNetwork: WatchNetwork = (report) =>
  stopAll(
    watchNetwork((hasNetwork) => report(hasNetwork && !phone.offline)),
    reaction(
      () => phone.offline,
      (offline) => report(!offline && navigator.onLine),
    ),
  )

/** While the panel has the phone offline, no call gets through. */
function cutWhenOffline<Service extends { connect: (identity: Identity) => Connection }>(
  service: Service,
): Service {
  function connect(identity: Identity): Connection {
    const { call, read, ...rest } = service.connect(identity)
    const lost = { kind: "unreachable" } as const
    return {
      ...rest,
      call: async (name, input) => (phone.offline ? lost : call(name, input)),
      read: async (name, params) => (phone.offline ? lost : read(name, params)),
    }
  }
  return { ...service, connect }
}

export function browserServices(push: FakePush): Services {
  return {
    hosted: cutWhenOffline(emulatedHosted(location.hostname, browserPersistence())),
    ownServer: cutWhenOffline(ownServerService(tokenStorage)),
    push,
    notifier: push,
    system: browserSystem,
    watchNetwork: watchSimulatedNetwork,
  }
}

import type { HostedService } from "./hosted/hostedService"
import type { WatchNetwork } from "./network/watchNetwork"
import type { OwnServerService } from "./ownServer/ownServerService"
import type { LocalNotifier } from "./push/LocalNotifier"
import type { PushChannel } from "./push/PushChannel"
import type { System } from "./system/system"

/** The outside parts, which an entry point builds and hands in. */
export interface Services {
  hosted: HostedService
  ownServer: OwnServerService
  push: PushChannel
  notifier: LocalNotifier
  system: System
  watchNetwork: WatchNetwork
}

import type { HostedService } from "./hosted/hostedService"
import { watchNetwork } from "./network/watchNetwork"
import { ownServerService } from "./ownServer/ownServerService"
import { deviceNotifier } from "./push/deviceNotifier"
import { devicePush } from "./push/devicePush"
import type { Services } from "./services"
import { secureTokenStorage } from "./storage/tokenStorage"
import { phoneSystem } from "./system/phoneSystem"

export function phoneServices(hosted: HostedService): Services {
  return {
    hosted,
    ownServer: ownServerService(secureTokenStorage()),
    push: devicePush(),
    notifier: deviceNotifier,
    system: phoneSystem,
    watchNetwork,
  }
}

import type { HostedService } from "./hosted/hostedService"
import { watchNetwork } from "./network/watchNetwork"
import { ownServerService } from "./ownServer/ownServerService"
import { devicePush } from "./push/devicePush"
import type { Services } from "./services"
import { deviceVault } from "./storage/vault"
import { phoneSystem } from "./system/phoneSystem"

export function phoneServices(hosted: HostedService): Services {
  return {
    hosted,
    ownServer: ownServerService(deviceVault()),
    push: devicePush(),
    system: phoneSystem,
    watchNetwork,
  }
}

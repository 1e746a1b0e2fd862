import { lookup } from "node:dns"
import { initializeApp } from "firebase-admin/app"
import { isPublicHttps, type ServerDependencies } from "@functions/platform/runtime"
import { Store } from "@functions/platform/store/store"
import { addressesAt, EMULATOR_ENVIRONMENT, LOOPBACK, PROJECT_ID } from "../addresses"

/** The server's dependencies on the emulators, where the stand-ins can be reached too. */
export function devDependencies(settings: Record<string, string | undefined>): ServerDependencies {
  Object.assign(process.env, EMULATOR_ENVIRONMENT)
  const app = initializeApp({ projectId: PROJECT_ID })
  const standInRanges = settings.LAN_HOST ? ["loopback", "private"] : ["loopback"]
  const { functions, ownServer } = addressesAt(settings.LAN_HOST || LOOPBACK)
  return {
    app,
    store: new Store(app),
    readSetting: (name) => settings[name],
    addresses: {
      permits: (target) => isPublicHttps(target) || standInRanges.includes(target.range),
      lookup,
    },
    now: () => new Date(),
    functionsUrl: functions,
    apiUrl: ownServer,
  }
}

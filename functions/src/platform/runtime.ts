import type { LookupFunction } from "node:net"
import type { App } from "firebase-admin/app"
import { type SecretName, Settings, type SettingSource } from "./settings"
import type { Store } from "./store/store"

/** Which of the addresses that owners give the server may connect to. */
export interface AddressPolicy {
  /** `range` is ipaddr.js's name for the kind of address, such as `unicast` or `loopback`. */
  permits: (target: { protocol: string; range: string }) => boolean
  lookup: LookupFunction
}

export const isPublicHttps: AddressPolicy["permits"] = ({ protocol, range }) =>
  protocol === "https:" && range === "unicast"

/** What an entry point hands in. */
export interface ServerDependencies {
  app: App
  store: Store
  readSetting: SettingSource
  addresses: AddressPolicy
  now: () => Date
  /** Where the deployed functions answer, without a closing slash. */
  functionsUrl: string
  /** Where the own-server API answers. */
  apiUrl: string
}

/** What a handler or a job works with. */
export interface Runtime extends Omit<ServerDependencies, "readSetting"> {
  settings: Settings
}

export function runtimeFor(
  { readSetting, ...shared }: ServerDependencies,
  secrets: readonly SecretName[] = [],
): Runtime {
  return { ...shared, settings: new Settings(readSetting, secrets) }
}

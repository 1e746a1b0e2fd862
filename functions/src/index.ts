import { lookup } from "node:dns"
import { initializeApp } from "firebase-admin/app"
import { createFunctions } from "./entry/createFunctions"
import { isPublicHttps } from "./platform/runtime"
import { Store } from "./platform/store/store"

/** Secret Manager stores no empty value, so this one stands for a secret that isn't needed. */
const UNSET = "none"

const app = initializeApp()

module.exports = createFunctions({
  app,
  store: new Store(app),
  readSetting: (name) => (process.env[name]?.trim() === UNSET ? undefined : process.env[name]),
  addresses: { permits: isPublicHttps, lookup },
  now: () => new Date(),
  bindSecrets: (names) => names,
  awaitTrigger: (work) => work,
})

import { lookup } from "node:dns"
import { initializeApp } from "firebase-admin/app"
import { createFunctions } from "./createFunctions"
import { isPublicHttps } from "./runtime/runtime"
import { Store } from "./runtime/store"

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
  carry: (work) => work,
})

import { lookup } from "node:dns"
import { initializeApp } from "firebase-admin/app"
import { defineString } from "firebase-functions/params"
import { FUNCTIONS_REGION } from "@domain/operations"
import { createFunctions } from "./entry/createFunctions"
import { isPublicHttps } from "./platform/runtime"
import { Store } from "./platform/store/store"

const app = initializeApp()
const functionsUrl = `https://${FUNCTIONS_REGION}-${app.options.projectId}.cloudfunctions.net`

module.exports = createFunctions({
  app,
  store: new Store(app),
  readSetting: (name) => process.env[name],
  addresses: { permits: isPublicHttps, lookup },
  now: () => new Date(),
  functionsUrl,
  apiUrl: `${functionsUrl}/api`,
  ownServerOff: defineString("OWN_SERVER", { default: "off" }).notEquals("on"),
  bindSecrets: (names) => names,
  awaitTrigger: (work) => work,
})

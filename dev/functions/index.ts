import { type HttpsFunction, onRequest } from "firebase-functions/https"
import { FUNCTIONS_REGION } from "@domain/operations"
import { TRIGGERS } from "@functions/entry/triggers"
import { functions } from "./devFunctions"

module.exports = {
  ...Object.fromEntries(Object.keys(TRIGGERS).map((name) => [name, functions[name]])),
  // The emulator gives each function a process of 150 MB, so all that answer HTTP share this one.
  http: onRequest({ region: FUNCTIONS_REGION }, async (request, response) => {
    const [, name = "", rest] = /^\/(\w+)\/?(.*)$/.exec(request.url) ?? []
    if (!Object.hasOwn(functions, name) || name in TRIGGERS) return void response.sendStatus(404)
    request.url = `/${rest}`
    await (functions[name] as HttpsFunction)(request, response)
  }),
}

import { Router } from "express"
import {
  API_VERSION,
  type Health,
  passwordGrantSchema,
  refreshGrantSchema,
} from "@domain/ownServer"
import { parseOrRefuse } from "@domain/refusal"
import { webAddressSchema } from "@domain/webAddress"
import { grantForPassword, grantForRefreshToken } from "@functions/accounts/grants"
import { endPasswordSessions } from "@functions/accounts/sessions/endSessions"
import { sessionOf } from "@functions/accounts/sessions/refreshTokens"
import { callerAddress } from "@functions/platform/http/callerAddress"
import type { Runtime } from "@functions/platform/runtime"
import { readActiveAccount } from "@functions/platform/store/activeAccount"
import { jsonBody } from "./middleware"

/** The routes that need no access token. */
export function openRoutes(runtime: Runtime): Router {
  const routes = Router()

  routes.get("/health", (_request, response) => {
    const siteUrl = webAddressSchema.safeParse(runtime.settings.optional("SITE_URL")).data
    response.json({ service: "nodpost", version: API_VERSION, siteUrl } satisfies Health)
  })

  routes.post("/token", async (request, response) => {
    const body = jsonBody(request) ?? {}
    if (Object.hasOwn(body, "refreshToken")) {
      const { refreshToken } = parseOrRefuse(refreshGrantSchema, body)
      response.json(await grantForRefreshToken(runtime, refreshToken))
    } else {
      const grant = parseOrRefuse(passwordGrantSchema, body)
      response.json(await grantForPassword(runtime, callerAddress(request), grant))
    }
  })

  routes.post("/revoke", async (request, response) => {
    const { refreshToken } = parseOrRefuse(refreshGrantSchema, jsonBody(request))
    const { uid, sessionId } = sessionOf(runtime, refreshToken)
    if (await readActiveAccount(runtime.store, uid))
      await endPasswordSessions(runtime, uid, sessionId)
    response.json({})
  })

  return routes
}

import { API_VERSION, healthSchema, tokensSchema } from "@domain/ownServer"
import type { Identity } from "@/models/SessionStore"
import type { Connection } from "../server/connection"
import { type Failure, ok, type Outcome, parseOutcome } from "../server/outcome"
import { SignOutQueue } from "../server/SignOutQueue"
import type { TokenStorage } from "../storage/tokenStorage"
import { httpClient } from "./http"
import { ownServerConnection } from "./ownServerConnection"
import { type OwnServerSignOut, SavedTokens } from "./SavedTokens"

export type SignInFailure = Failure | { kind: "notNodpost" } | { kind: "wrongPassword" }

export interface OwnServerService {
  signIn: (
    serverUrl: string,
    email: string,
    password: string,
  ) => Promise<Outcome<Identity> | SignInFailure>
  connect: (identity: Identity) => Connection
}

async function endSession({
  serverUrl,
  refreshToken,
  deviceId,
}: OwnServerSignOut): Promise<Outcome> {
  const send = httpClient(serverUrl)
  const data = { refreshToken }
  // An older server doesn't end a device with its session.
  if (deviceId) {
    const tokens = parseOutcome(tokensSchema, await send({ method: "POST", url: "/token", data }))
    if (tokens.kind !== "ok") return tokens
    const url = `/v${API_VERSION}/devices/${deviceId}`
    const removed = await send({ method: "DELETE", url }, tokens.value.accessToken)
    if (removed.kind === "unreachable") return removed
  }
  return send({ method: "POST", url: "/revoke", data })
}

export function ownServerService(tokenStorage: TokenStorage): OwnServerService {
  const saved = new SavedTokens(tokenStorage)
  const signOuts = new SignOutQueue(
    {
      read: async () => (await saved.read()).signOuts,
      write: (entries) => saved.update({ signOuts: entries }),
    },
    endSession,
  )

  return {
    async signIn(serverUrl, email, password) {
      const send = httpClient(serverUrl)
      // The password goes to no address that hasn't shown itself to be Nodpost.
      const health = parseOutcome(healthSchema, await send({ method: "GET", url: "/health" }))
      if (health.kind === "unreachable") return health
      if (health.kind === "refused" && health.details.reason === "notConfigured") return health
      if (health.kind !== "ok") return { kind: "notNodpost" }

      const answer = await send({ method: "POST", url: "/token", data: { email, password } })
      const tokens = parseOutcome(tokensSchema, answer)
      if (tokens.kind === "expired") return { kind: "wrongPassword" }
      if (tokens.kind !== "ok") return tokens

      await saved.update({ session: { ...tokens.value, serverUrl } })
      const { userId } = tokens.value
      return ok({ mode: "self", serverUrl, userId, email, siteUrl: health.value.siteUrl })
    },
    connect: (identity) =>
      ownServerConnection(httpClient(identity.serverUrl), saved, identity, signOuts),
  }
}

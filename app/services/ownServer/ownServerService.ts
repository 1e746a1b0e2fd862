import { healthSchema, tokensSchema } from "@domain/ownServer"
import type { Identity } from "@/models/SessionStore"
import type { Connection } from "../server/connection"
import { type Failure, ok, type Outcome, parseOutcome } from "../server/outcome"
import type { TokenStorage } from "../storage/tokenStorage"
import { httpClient } from "./http"
import { ownServerConnection } from "./ownServerConnection"
import { saveTokens } from "./TokenManager"

export type SignInFailure = Failure | { kind: "notNodpost" } | { kind: "wrongPassword" }

export interface OwnServerService {
  signIn: (
    serverUrl: string,
    email: string,
    password: string,
  ) => Promise<Outcome<Identity> | SignInFailure>
  connect: (identity: Identity) => Connection
}

export function ownServerService(tokenStorage: TokenStorage): OwnServerService {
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

      await saveTokens(tokenStorage, serverUrl, tokens.value)
      const { userId } = tokens.value
      return ok({ mode: "self", serverUrl, userId, email, siteUrl: health.value.siteUrl })
    },
    connect: (identity) =>
      ownServerConnection(httpClient(identity.serverUrl), tokenStorage, identity),
  }
}

import { healthSchema, tokensSchema } from "@domain/ownServer"
import type { Connection, Identity } from "../server/connection"
import { checked, ok, type Failure, type Outcome } from "../server/outcome"
import type { Vault } from "../storage/vault"
import { httpClient } from "./http"
import { ownServerConnection } from "./ownServerConnection"
import { keepTokens } from "./TokenKeeper"

export type SignInFailure = Failure | { kind: "notNodpost" } | { kind: "wrongPassword" }

export interface OwnServerService {
  signIn: (
    serverUrl: string,
    email: string,
    password: string,
  ) => Promise<Outcome<Identity> | SignInFailure>
  connect: (identity: Identity) => Connection
}

export function ownServerService(vault: Vault): OwnServerService {
  return {
    async signIn(serverUrl, email, password) {
      const send = httpClient(serverUrl)
      // The password goes to no address that hasn't shown itself to be Nodpost.
      const health = checked(healthSchema, await send({ method: "GET", url: "/health" }))
      if (health.kind === "unreachable") return health
      if (health.kind === "refused" && health.details.reason === "notConfigured") return health
      if (health.kind !== "ok") return { kind: "notNodpost" }

      const answer = await send({ method: "POST", url: "/token", data: { email, password } })
      const tokens = checked(tokensSchema, answer)
      if (tokens.kind === "expired") return { kind: "wrongPassword" }
      if (tokens.kind !== "ok") return tokens

      await keepTokens(vault, serverUrl, tokens.value)
      const { userId } = tokens.value
      return ok({ mode: "self", serverUrl, userId, email, siteUrl: health.value.siteUrl })
    },
    connect: (identity) => ownServerConnection(httpClient(identity.serverUrl), vault, identity),
  }
}

import { randomUUID } from "node:crypto"
import express from "express"
import { Pool } from "undici"
import { listen } from "@dev/standIns/listen"
import { tokensSchema } from "@domain/ownServer"
import { createAccount } from "@functions/accounts/createAccount"
import { signAccessToken } from "@functions/accounts/sessions/accessTokens"
import { openSession } from "@functions/accounts/sessions/sessions"
import { createApi } from "@functions/entry/ownServer/createApi"
import { readActiveAccount } from "@functions/platform/store/activeAccount"
import type { World } from "../support/world"

export const PASSWORD = "rye rests overnight"

interface Sent {
  token?: string
  body?: unknown
  headers?: Record<string, string>
}

export type Api = Awaited<ReturnType<typeof startApi>>

/** The world's API, behind the body parsers that Cloud Functions puts in front of it. */
export async function startApi(world: World) {
  world.settings.OWN_SERVER = "on"
  const limit = "32mb"
  const parsers = [express.json({ limit }), express.raw({ limit, type: "*/*" })]
  const server = await listen(express().use(parsers, createApi(world.dependencies)))
  // Unlike fetch, it sends a path with ".." as it is.
  const pool = new Pool(server.url)

  /** `route` is a method and a path. */
  async function send(route: string, { token, body, headers }: Sent = {}) {
    const [method, path] = route.split(" ") as [string, string]
    const answer = await pool.request({
      method,
      path,
      body: JSON.stringify(body),
      headers: {
        "content-type": "application/json",
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    })
    const text = await answer.body.text()
    const json = text ? JSON.parse(text) : undefined
    /** Such as "200" or "401 signedOut". */
    const outcome = [answer.statusCode, json?.error?.details?.reason].join(" ").trim()
    return { outcome, json, headers: answer.headers }
  }

  async function signIn(email: string, password = PASSWORD) {
    return tokensSchema.parse((await send("POST /token", { body: { email, password } })).json)
  }

  return {
    send,
    signIn,
    outcome: async (route: string, sent?: Sent) => (await send(route, sent)).outcome,
    async addOwnerWithPassword(uid: string) {
      await createAccount(world.runtime, `${uid}@example.com`, uid)
      await world.call(uid, "setPassword", { password: PASSWORD })
    },
    /** Spares a test the slow password hash. Without an active account, it opens no session. */
    async tokenFor(uid: string) {
      const { runtime, store } = world
      const session = { uid, sessionId: randomUUID() }
      if (await readActiveAccount(store, uid)) await openSession(runtime, session, "password")
      return signAccessToken(runtime, session)
    },
    close: () => pool.destroy().then(server.close),
  }
}

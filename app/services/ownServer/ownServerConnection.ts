import { z } from "zod"
import { LISTS } from "@domain/lists"
import { API_VERSION, changesSchema } from "@domain/ownServer"
import {
  checkedResult,
  patienceFor,
  soundRows,
  type Connection,
  type Identity,
} from "../server/connection"
import { checked, ok, type Outcome } from "../server/outcome"
import type { Vault } from "../storage/vault"
import { ChangePoller } from "./ChangePoller"
import type { ApiRequest, Send } from "./http"
import { TokenKeeper } from "./TokenKeeper"

const listSchema = z.object({ rows: z.array(z.unknown()) })

export function ownServerConnection(send: Send, vault: Vault, identity: Identity): Connection {
  const tokens = new TokenKeeper(send, vault, identity)
  const api = (request: ApiRequest): Promise<Outcome> =>
    tokens.sendSigned({ ...request, url: `/v${API_VERSION}/${request.url}` })
  const poller = new ChangePoller(async () =>
    checked(changesSchema, await api({ method: "GET", url: "changes" })),
  )
  const write = (request: ApiRequest): Promise<Outcome> =>
    api(request).finally(() => poller.hurry())

  const read: Connection["read"] = async (name, params) => {
    const list = checked(listSchema, await api({ method: "GET", url: `lists/${name}`, params }))
    return list.kind === "ok" ? ok(soundRows(name, list.value.rows)) : list
  }

  return {
    read,
    watch: (name, params, report) =>
      poller.watch({ collection: LISTS[name].collection, read: () => read(name, params), report }),
    async call(name, data) {
      const url = `operations/${name}`
      return checkedResult(
        name,
        await write({ method: "POST", url, data, timeout: patienceFor(name) }),
      )
    },
    tick: (taskId, data) => write({ method: "PATCH", url: `tasks/${taskId}`, data }),
    saveDevice: (deviceId, data) => write({ method: "PUT", url: `devices/${deviceId}`, data }),
    removeDevice: (deviceId) => write({ method: "DELETE", url: `devices/${deviceId}` }),
    signOut: () => tokens.signOut(),
  }
}

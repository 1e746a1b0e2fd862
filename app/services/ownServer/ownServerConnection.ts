import { z } from "zod"
import type { NotificationPref } from "@domain/device"
import { LISTS } from "@domain/lists"
import { isOffered, REQUIRED_OPERATIONS } from "@domain/offeredOperations"
import { API_VERSION, changesSchema } from "@domain/ownServer"
import type { Identity } from "@/models/SessionStore"
import {
  type Call,
  type Connection,
  parseResult,
  parseValidRows,
  timeoutFor,
} from "../server/connection"
import { ok, type Outcome, parseOutcome, refusalOf } from "../server/outcome"
import type { SignOutQueue } from "../server/SignOutQueue"
import { ChangePoller } from "./ChangePoller"
import type { ApiRequest, Send } from "./http"
import type { OwnServerSignOut, SavedTokens } from "./SavedTokens"
import { TokenManager } from "./TokenManager"

const listSchema = z.object({ rows: z.array(z.unknown()) })

export function ownServerConnection(
  send: Send,
  saved: SavedTokens,
  identity: Identity,
  signOuts: SignOutQueue<OwnServerSignOut>,
): Connection {
  const tokens = new TokenManager(send, saved, identity)
  const api = (request: ApiRequest): Promise<Outcome> =>
    tokens.sendSigned({ ...request, url: `/v${API_VERSION}/${request.url}` })
  const poller = new ChangePoller(async () =>
    parseOutcome(changesSchema, await api({ method: "GET", url: "changes" })),
  )
  const write = (request: ApiRequest): Promise<Outcome> =>
    api(request).finally(() => poller.pollSoon())

  const read: Connection["read"] = async (name, params) => {
    const list = parseOutcome(
      listSchema,
      await api({ method: "GET", url: `lists/${name}`, params }),
    )
    if (refusalOf(list)?.reason === "notFound") return { kind: "unsupported" }
    return list.kind === "ok" ? ok(parseValidRows(name, list.value.rows)) : list
  }

  let offered = REQUIRED_OPERATIONS

  const post: Call = async (name, data) => {
    const url = `operations/${name}`
    const answer = await write({ method: "POST", url, data, timeout: timeoutFor(name) })
    const description =
      name === "describeServer" ? parseResult("describeServer", answer) : undefined
    if (description?.kind === "ok")
      offered = { ...REQUIRED_OPERATIONS, ...description.value.operations }
    return parseResult(name, answer)
  }

  /** Asks before it sends, since a server may ignore a field that it doesn't know. */
  const call: Call = async (name, input) => {
    if (isOffered(offered, name, input)) return post(name, input)
    const description = await post("describeServer", {})
    if (description.kind !== "ok") return description
    return isOffered(offered, name, input) ? post(name, input) : { kind: "unsupported" }
  }

  return {
    call,
    read,
    watch: (name, params, report) =>
      poller.watch({ collection: LISTS[name].collection, read: () => read(name, params), report }),
    tick: (taskId, data) => write({ method: "PATCH", url: `tasks/${taskId}`, data }),
    async saveDevice(deviceId, pref) {
      const put = (data: NotificationPref): Promise<Outcome> =>
        write({ method: "PUT", url: `devices/${deviceId}`, data })
      const outcome = await put(pref)
      // An older server knows no quiet hours.
      return refusalOf(outcome)?.field === "timeZone"
        ? put({ ...pref, timeZone: undefined })
        : outcome
    },
    signOut: (deviceId) =>
      tokens.signOut((refreshToken) =>
        signOuts.add({ serverUrl: identity.serverUrl, refreshToken, deviceId }),
      ),
  }
}

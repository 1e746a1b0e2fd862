import * as logger from "firebase-functions/logger"
import * as z from "zod"
import { SECOND_MS } from "@domain/utils/days"
import type { Push } from "./pushFor"

const TIMEOUT_MS = 15 * SECOND_MS
/** Apple's and Google's words for a token that will never work again. */
const DEAD_TOKEN = /Unregistered|ExpiredToken|NotRegistered|Requested entity was not found/i
/** With these, nothing reached the gateway. After any other failure, the pushes may be out. */
const UNAVAILABLE_STATUSES = [429, 502, 503]
const UNAVAILABLE_CODES: unknown[] = ["ECONNREFUSED", "EAI_AGAIN", "UND_ERR_CONNECT_TIMEOUT"]

/** gorush answers "ok" whatever happens, and lists the failures only if it runs with `core.sync`. */
const answerSchema = z.object({
  logs: z.array(z.object({ notif_id: z.string(), error: z.string() })).nullish(),
})

interface Delivery {
  /** The gateway took nothing, so sending again doubles nothing. */
  unavailable: boolean
  /** The `notif_id` of each push whose token is dead. */
  dead: string[]
}

export function postToGateway(gatewayUrl: string, notifications: object[]): Promise<Response> {
  const { origin, pathname, username, password } = new URL(gatewayUrl)
  // For the proxy in front of the gateway: fetch takes no credentials in an address.
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString("base64")
  return fetch(`${origin}${pathname.replace(/(\/api\/push)?\/*$/, "")}/api/push`, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      ...(username && { Authorization: `Basic ${credentials}` }),
    },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  })
}

export async function sendPushes(gatewayUrl: string, pushes: Push[]): Promise<Delivery> {
  try {
    const response = await postToGateway(gatewayUrl, pushes)
    const answer = await response.text()
    if (!response.ok) {
      logger.error(`The gateway at PUSH_URL answered ${response.status}`)
      return { unavailable: UNAVAILABLE_STATUSES.includes(response.status), dead: [] }
    }
    const failures = answerSchema.parse(JSON.parse(answer)).logs ?? []
    if (failures.length > 0) logger.warn("Some pushes failed", { failures })
    const dead = failures.filter(({ error }) => DEAD_TOKEN.test(error))
    return { unavailable: false, dead: dead.map((failure) => failure.notif_id) }
  } catch (error) {
    logger.error(`The gateway at PUSH_URL failed: ${String(error)}`)
    const { cause } = error as { cause?: NodeJS.ErrnoException }
    return { unavailable: UNAVAILABLE_CODES.includes(cause?.code), dead: [] }
  }
}

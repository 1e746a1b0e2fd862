import { Agent, fetch, type Headers, type RequestInit, type Response } from "undici"
import { SECOND_MS } from "@domain/utils/days"
import type { Runtime } from "../runtime"
import { BlockedAddress, guardedConnector } from "./addressGuard"

export const MEGABYTE = 1024 * 1024

export interface FetchOptions extends Pick<RequestInit, "method" | "body" | "redirect"> {
  headers?: Record<string, string>
  /** Of the unpacked body. */
  maxBytes?: number
  /** A larger body yields its first part instead of a failure. */
  mayCut?: boolean
  /** For the whole exchange, with its redirects and the body. */
  timeoutMs?: number
}

export interface Fetched {
  ok: boolean
  status: number
  /** Where the redirects ended. */
  url: string
  headers: Headers
  body: Buffer
  isCut: boolean
}

/** Says nothing of the request, whose address and headers may hold secrets. */
export class FetchFailure extends Error {
  /** With `unreachable` no connection came about, so the request is known not to have arrived. */
  constructor(readonly kind: "blocked" | "unreachable" | "noAnswer" | "tooLarge") {
    super(`The request failed: ${kind}`)
  }
}

/** The one client for addresses that an owner gives. Any status is an answer; the rest throws. */
export async function guardedFetch(
  { addresses }: Pick<Runtime, "addresses">,
  url: string,
  { maxBytes = 2 * MEGABYTE, timeoutMs = 20 * SECOND_MS, mayCut, ...request }: FetchOptions = {},
): Promise<Fetched> {
  if (!/^https?:/i.test(url)) throw new FetchFailure("blocked")

  let failure: FetchFailure["kind"] = "unreachable"
  const connect = guardedConnector(addresses)
  // No socket is kept for later: when a stale one breaks, nobody knows whether the post arrived.
  const dispatcher = new Agent({
    connect: (target, done) =>
      connect(target, (...outcome) => {
        const [error] = outcome
        if (!error) failure = "noAnswer"
        if (error instanceof BlockedAddress) failure = "blocked"
        done(...outcome)
      }),
  })

  try {
    const response = await fetch(url, {
      ...request,
      headers: { "user-agent": "Nodpost", ...request.headers },
      signal: AbortSignal.timeout(timeoutMs),
      dispatcher,
    })
    const { ok, status, headers } = response
    const content = await readUpTo(maxBytes, response)
    if (content.isCut && !mayCut) throw new FetchFailure("tooLarge")
    return { ok, status, headers, url: response.url, ...content }
  } catch (error) {
    throw error instanceof FetchFailure ? error : new FetchFailure(failure)
  } finally {
    await dispatcher.destroy()
  }
}

async function readUpTo(
  maxBytes: number,
  { body }: Response,
): Promise<Pick<Fetched, "body" | "isCut">> {
  const chunks: Uint8Array[] = []
  let size = 0
  for await (const chunk of body ?? []) {
    size += chunk.length
    chunks.push(chunk)
    if (size > maxBytes) break
  }
  return { body: Buffer.concat(chunks, Math.min(size, maxBytes)), isCut: size > maxBytes }
}

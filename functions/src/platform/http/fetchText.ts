import { decodeBuffer } from "encoding-sniffer"
import { SECOND_MS } from "@domain/utils/days"
import type { Runtime } from "../runtime"
import { type Fetched, FetchFailure, guardedFetch } from "./guardedFetch"

const TIMEOUT_MS = 8 * SECOND_MS

export interface FetchedText extends Omit<Fetched, "body"> {
  text: string
}

async function tryFetchText(
  runtime: Pick<Runtime, "addresses">,
  address: string,
  headers: Record<string, string>,
): Promise<FetchedText | FetchFailure> {
  try {
    const options = { headers, timeoutMs: TIMEOUT_MS, mayCut: true }
    const { body, ...fetched } = await guardedFetch(runtime, address, options)
    const charset = fetched.headers.get("content-type")?.match(/charset="?([\w-]+)/i)?.[1]
    const encoding = { transportLayerEncodingLabel: charset, defaultEncoding: "utf-8" }
    return { ...fetched, text: decodeBuffer(body, { ...encoding, maxBytes: 16_384 }) }
  } catch (error) {
    if (error instanceof FetchFailure) return error
    throw error
  }
}

/** A page or a feed, or the first 2 MB of it. An address with `http://` is tried as https first. */
export async function fetchText(
  runtime: Pick<Runtime, "addresses">,
  address: string,
  headers: Record<string, string>,
): Promise<FetchedText | FetchFailure> {
  const secure = address.replace(/^http:/i, "https:")
  const fetched = await tryFetchText(runtime, secure, headers)
  if (secure === address || !(fetched instanceof FetchFailure)) return fetched
  return tryFetchText(runtime, address, headers)
}

import { fetchText } from "@functions/platform/http/fetchText"
import { FetchFailure } from "@functions/platform/http/guardedFetch"
import type { Runtime } from "@functions/platform/runtime"
import { type FeedEntry, parseFeed } from "./parseFeed"
import type { Validators } from "./validators"

const ACCEPT_FEEDS = "application/rss+xml, application/atom+xml, */*;q=0.8"

type FeedReading =
  | { status: "read"; entries: FeedEntry[]; validators: Validators }
  | { status: "unchanged" }
  | { status: "broken" }

export async function readFeed(
  runtime: Pick<Runtime, "addresses">,
  url: string,
  { etag, lastModified }: Validators = {},
): Promise<FeedReading> {
  const fetched = await fetchText(runtime, url, {
    accept: ACCEPT_FEEDS,
    ...(etag && { "if-none-match": etag }),
    ...(lastModified && { "if-modified-since": lastModified }),
    // Without this, fetch adds "no-cache" to a conditional request, and many servers send it all.
    "cache-control": "max-age=0",
  })
  if (fetched instanceof FetchFailure) return { status: "broken" }
  if (fetched.status === 304) return { status: "unchanged" }
  const entries = fetched.ok ? parseFeed(fetched.text, fetched.url) : undefined
  if (!entries) return { status: "broken" }
  const validators = {
    etag: fetched.headers.get("etag") ?? undefined,
    lastModified: fetched.headers.get("last-modified") ?? undefined,
  }
  return { status: "read", entries, validators }
}

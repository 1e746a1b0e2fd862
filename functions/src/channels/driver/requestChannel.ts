import * as z from "zod"
import { later, SECOND_MS } from "@domain/utils/days"
import { webLinkSchema } from "@domain/webAddress"
import {
  type Fetched,
  FetchFailure,
  type FetchOptions,
  guardedFetch,
} from "@functions/platform/http/guardedFetch"
import { clip, parseForeignJson } from "@functions/platform/text"
import type { ChannelDependencies } from "./driver"
import { ChannelProblem, type ProblemKind } from "./problem"

const LONGEST_EXPLANATION = 200

const BY_FAILURE: Record<FetchFailure["kind"], ProblemKind> = {
  blocked: "blocked",
  unreachable: "unavailable",
  noAnswer: "unclear",
  tooLarge: "unclear",
}

const BY_STATUS: Record<number, ProblemKind> = {
  401: "token",
  403: "token",
  // Like a 5xx, this can come from a proxy after the server behind it took the post.
  408: "unclear",
  429: "unavailable",
}

const explanationSchema = z
  .object({ error: z.string() })
  .transform(({ error }) => clip(error, LONGEST_EXPLANATION))

/** A link from a channel's answer. The app opens these, so anything but http(s) is left out. */
export const pageUrlSchema = webLinkSchema.max(2000).optional().catch(undefined)

/** One request to a channel. Returns the JSON of a 2xx, if it holds any. */
export async function requestChannel(
  dependencies: ChannelDependencies,
  url: string,
  request: FetchOptions,
): Promise<unknown> {
  // Following a redirect would hand the post to an address that the owner never named.
  const answer = await guardedFetch(dependencies, url, { ...request, redirect: "manual" }).catch(
    (error: unknown) => {
      throw error instanceof FetchFailure ? new ChannelProblem(BY_FAILURE[error.kind]) : error
    },
  )
  if (answer.ok) return jsonOf(answer)

  const { status } = answer
  const refused = status >= 400 && status < 500
  throw new ChannelProblem(BY_STATUS[status] ?? (refused ? "rejected" : "unclear"), {
    status,
    retryAt: retryTime(answer, dependencies.now()),
    words: explanationSchema.safeParse(jsonOf(answer)).data,
  })
}

function jsonOf({ body }: Fetched): unknown {
  try {
    return parseForeignJson(body.toString())
  } catch {
    return undefined
  }
}

/** `Retry-After` holds seconds or a date. Mastodon sends an ISO time in a header of its own. */
function retryTime({ status, headers }: Fetched, now: Date): Date | undefined {
  const asked = headers.get("retry-after") ?? (status === 429 && headers.get("x-ratelimit-reset"))
  if (!asked) return undefined
  const time = /^\d+$/.test(asked) ? later(now, Number(asked) * SECOND_MS) : new Date(asked)
  return time > now ? time : undefined
}

import * as z from "zod"
import { type LengthRule, MASTODON_LENGTH } from "@domain/lengthRule"
import type { Refusal } from "@domain/refusal"
import { causeOf, channelRefused, requireAccess } from "../driver/connectRefusals"
import type { Access, ChannelDependencies, Identity } from "../driver/driver"
import { catchChannelProblem, ChannelProblem } from "../driver/problem"
import { MastodonApi } from "./api"
import { readOwnAccount } from "./reading"

const NEEDED_SCOPES = ["read:statuses", "read:notifications", "write:statuses", "write:media"]

const appSchema = z.object({ scopes: z.array(z.string()).min(1) })
const upTo = (most: number): z.ZodType<number | undefined> =>
  z.int().positive().max(most).optional().catch(undefined)
const instanceSchema = z.object({
  configuration: z
    .object({
      statuses: z
        .object({ max_characters: upTo(1e9), characters_reserved_per_url: upTo(1000) })
        .optional(),
    })
    .optional(),
  /** Where Pleroma and its forks state the limit. */
  max_toot_chars: upTo(1e9),
})

export async function identify(
  dependencies: ChannelDependencies,
  typed: Access,
): Promise<Identity> {
  const { address, token } = requireAccess(typed)
  // People paste their profile's address as often as the server's.
  const server = new URL("/", address)
  const api = new MastodonApi(dependencies, { address: server.href, token })
  try {
    const { username, url } = await readOwnAccount(api)
    if (await lacksScope(api)) throw channelRefused("scope")
    return {
      address: server.href,
      account: `${username}@${server.host}`,
      url: url ?? server.href,
      lengthRule: await readLengthRule(api),
    }
  } catch (error) {
    throw error instanceof ChannelProblem ? refusalFor(error) : error
  }
}

function refusalFor(problem: ChannelProblem): Refusal {
  const { status } = problem.details
  if (status === 403) return channelRefused("scope")
  const somethingElseAnswered = problem.kind === "rejected" || (status && status < 400)
  return channelRefused(somethingElseAnswered ? "notMastodon" : causeOf(problem))
}

/** Not every server tells a token's scopes. There, a missing one shows with the first post. */
async function lacksScope(api: MastodonApi): Promise<boolean> {
  const app = await catchChannelProblem(api.get("v1/apps/verify_credentials", appSchema))
  if (app instanceof ChannelProblem) return false
  return !NEEDED_SCOPES.every((needed) =>
    app.scopes.some((granted) => needed === granted || needed.startsWith(`${granted}:`)),
  )
}

async function readLengthRule(api: MastodonApi): Promise<LengthRule> {
  const instance =
    (await api.find("v2/instance", instanceSchema)) ??
    (await api.find("v1/instance", instanceSchema))
  const stated = instance?.configuration?.statuses
  const limit = stated?.max_characters ?? instance?.max_toot_chars ?? MASTODON_LENGTH.limit
  return { limit, linkLength: stated?.characters_reserved_per_url ?? MASTODON_LENGTH.linkLength }
}

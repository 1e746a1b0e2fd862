import { z } from "zod"
import { knownEntries } from "@domain/utils/forwardCompatible"
import type { FoundPost, Identity } from "../driver/driver"
import { catchChannelProblem, ChannelProblem } from "../driver/problem"
import type { MastodonApi } from "./api"
import { accountSchema, plainText, type Status, statusSchema } from "./entities"

const mentionsSchema = knownEntries(z.object({ type: z.literal("mention"), status: statusSchema }))

export async function readOwnAccount(api: MastodonApi): Promise<z.infer<typeof accountSchema>> {
  const account = await catchChannelProblem(
    api.get("v1/accounts/verify_credentials", accountSchema),
  )
  if (!(account instanceof ChannelProblem)) return account
  // 422 is snac's answer to an unknown token, and Mastodon's to one that belongs to no user.
  throw account.details.status === 422 ? new ChannelProblem("token") : account
}

export function readStatus(api: MastodonApi, id: string): Promise<Status | undefined> {
  return api.find(`v1/statuses/${encodeURIComponent(id)}`, statusSchema)
}

export async function readMentions(api: MastodonApi): Promise<Status[]> {
  const mentions = await api.get("v1/notifications?types[]=mention&limit=80", mentionsSchema)
  return mentions.map(({ status }) => status)
}

export function readHashtag(api: MastodonApi, tag: string): Promise<Status[]> {
  return api.get(`v1/timelines/tag/${encodeURIComponent(tag)}?limit=40`, knownEntries(statusSchema))
}

export async function readReactions(api: MastodonApi, id: string): Promise<number | undefined> {
  const status = await readStatus(api, id)
  return status && status.favourites_count + status.reblogs_count + status.replies_count
}

/** Leaves out boosts, and posts without a page at which the owner could read them. */
export function foundPosts(statuses: Status[], channel: Identity): FoundPost[] {
  return statuses.flatMap(({ account, ...status }) => {
    const url = status.url ?? status.uri
    if (status.reblog || !url) return []
    return {
      id: status.id,
      author: `@${account.acct}`,
      text: plainText(status.content),
      url,
      postedAt: status.created_at.toISOString(),
      bot: account.bot,
      nobot: /#nobots?\b/i.test(plainText(account.note)),
      private: status.visibility !== "public" && status.visibility !== "unlisted",
      own:
        channel.account.startsWith(`${account.acct}@`) ||
        (account.url !== undefined && account.url === channel.url),
    }
  })
}

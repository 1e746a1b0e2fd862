import * as z from "zod"
import { HOUR_MS, later } from "@domain/utils/days"
import { knownEntries } from "@domain/utils/forwardCompatible"
import type { FoundPost, Identity } from "../driver/driver"
import { catchChannelProblem, ChannelProblem } from "../driver/problem"
import type { MastodonApi } from "./api"
import { accountSchema, plainText, type Status, statusSchema } from "./entities"

const mentionSchema = z.object({ id: z.string(), type: z.literal("mention"), status: statusSchema })
type Mention = z.infer<typeof mentionSchema>

const MENTIONS_PER_PAGE = 80
const MOST_PAGES = 5
/** Longer than the pause between two readings. */
const BURST_MS = 3 * HOUR_MS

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

/** Reads on while a burst fills whole pages, so that a flood can't hide a customer's mention. */
export async function readMentions(api: MastodonApi): Promise<Status[]> {
  const mentions: Mention[] = []
  const path = `v1/notifications?types[]=mention&limit=${MENTIONS_PER_PAGE}`
  for (let pages = 0, older = ""; pages < MOST_PAGES; pages++) {
    const page = await api.get(path + older, z.array(z.unknown()))
    mentions.push(...knownEntries(mentionSchema).parse(page))
    const [newest, oldest] = [mentions[0], mentions.at(-1)]
    if (!newest || !oldest || page.length !== MENTIONS_PER_PAGE) break
    if (later(oldest.status.created_at, BURST_MS) < newest.status.created_at) break
    older = `&max_id=${encodeURIComponent(oldest.id)}`
  }
  return mentions.map(({ status }) => status)
}

export function readHashtag(api: MastodonApi, tag: string): Promise<Status[]> {
  return api.get(`v1/timelines/tag/${encodeURIComponent(tag)}?limit=40`, knownEntries(statusSchema))
}

export async function readReactions(api: MastodonApi, id: string): Promise<number | undefined> {
  const status = await readStatus(api, id)
  return status && status.favourites_count + status.reblogs_count + status.replies_count
}

/** Leaves out boosts, and posts without a text or a page at which the owner could read them. */
export function foundPosts(statuses: Status[], channel: Identity): FoundPost[] {
  return statuses.flatMap(({ account, ...status }) => {
    const url = status.url ?? status.uri
    const text = plainText(status.content)
    if (status.reblog || !url || !text) return []
    return {
      id: status.id,
      author: `@${account.acct}`,
      text,
      warning: status.spoiler_text.trim() || undefined,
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

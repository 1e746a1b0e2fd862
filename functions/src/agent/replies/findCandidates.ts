import type { Channel } from "@domain/channel"
import { HOUR_MS, later } from "@domain/utils/days"
import type { FoundPost } from "@functions/channels/driver/driver"
import { catchChannelProblem, ChannelProblem } from "@functions/channels/driver/problem"
import { openChannel } from "@functions/channels/openChannel"
import { stableId } from "@functions/platform/hashing"
import type { AgentRun } from "../run/AgentRun"
import { asksSomething, complains } from "./intent"

const OLDEST_MS = 48 * HOUR_MS
/** Some servers set no limit, and a draft must hold the whole post. */
const LONGEST_POST = 10_000

/** A stranger's post that may be worth a reply. */
export interface Candidate {
  /** The id that its draft would have. It comes from the post's address, so there is only ever one. */
  id: string
  channel: Channel
  post: FoundPost
  /** It mentions the business. */
  direct: boolean
}

/** A channel that can't be read now is read again at the next run. */
async function readChannel(
  { runtime, uid, project }: AgentRun,
  channel: Channel,
): Promise<Candidate[]> {
  const client = await catchChannelProblem(openChannel(runtime, uid, channel))
  if (client instanceof ChannelProblem) return []
  const read = async (reading: Promise<FoundPost[]>, direct: boolean): Promise<Candidate[]> => {
    const posts = await catchChannelProblem(reading)
    if (posts instanceof ChannelProblem) return []
    return posts.map((post) => ({ id: stableId(project.id, post.url), channel, post, direct }))
  }
  const found = await Promise.all([
    read(client.mentions(), true),
    ...(project.strategy?.hashtags ?? []).map((hashtag) => read(client.hashtag(hashtag), false)),
  ])
  return found.flat()
}

function urgency({ direct, post }: Candidate): number {
  if (!direct) return 0
  return asksSomething(post.text) || complains(post.text) ? 2 : 1
}

/** The posts not yet evaluated: questions and complaints to the business first, then the newest. */
export async function findCandidates(run: AgentRun, channels: Channel[]): Promise<Candidate[]> {
  const since = later(run.runtime.now(), -OLDEST_MS).toISOString()
  const ownHandles = run.channels.map(({ account }) => `@${account}`)
  const found = (await Promise.all(channels.map((channel) => readChannel(run, channel)))).flat()
  const settled = new Set(
    [...run.memory.weighed, ...found.filter(({ post }) => post.own)].map(({ id }) => id),
  )

  return found
    .filter(({ post }) => !post.bot && !post.nobot && !post.private && post.postedAt >= since)
    .filter(({ id, post }) => !settled.has(id) && !ownHandles.includes(post.author))
    .filter(({ post }) => post.text.length <= LONGEST_POST)
    .filter(({ direct, post }) => direct || asksSomething(post.text))
    .sort((a, b) => urgency(b) - urgency(a) || b.post.postedAt.localeCompare(a.post.postedAt))
    .filter(({ id }, at, all) => all.findIndex((other) => other.id === id) === at)
}

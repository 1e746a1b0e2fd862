import type { SourcePost } from "@domain/draft"
import type { FoundPost } from "@functions/channels/driver/driver"
import { catchChannelProblem, ChannelProblem } from "@functions/channels/driver/problem"
import { readConnection } from "@functions/channels/openChannel"
import { stableId } from "@functions/platform/hashing"
import { asksSomething, complains, isRecentPost } from "./intent"
import type { ReplyWatch } from "./ReplyWatch"

/** Some servers set no limit, and a draft must hold the whole post. */
const LONGEST_POST = 10_000
const LONGEST_AUTHOR = 300

interface Found {
  channelId: string
  post: SourcePost & Partial<FoundPost>
  foundBy: "mention" | "hashtag" | "forum"
}

/** A stranger's post that may be worth a reply. */
export interface Candidate extends Found {
  /** The id that its draft would have. It comes from the post's address, so there is only ever one. */
  id: string
}

/** A channel that can't be read now is read again at the next poll. */
async function readChannel(
  { runtime, uid, targets }: ReplyWatch,
  channelId: string,
  hasRoom: boolean,
): Promise<Found[]> {
  const connection = await catchChannelProblem(readConnection(runtime, uid, channelId))
  if (connection instanceof ChannelProblem || connection?.channel.state !== "connected") return []
  const { client } = connection
  const read = async (
    reading: Promise<FoundPost[]>,
    foundBy: Found["foundBy"],
  ): Promise<Found[]> => {
    const posts = await catchChannelProblem(reading)
    return posts instanceof ChannelProblem
      ? []
      : posts.map((post) => ({ channelId, post, foundBy }))
  }
  const found = await Promise.all([
    read(client.mentions(), "mention"),
    ...(hasRoom ? targets.hashtags : []).map((hashtag) => read(client.hashtag(hashtag), "hashtag")),
  ])
  return found.flat()
}

function urgency({ foundBy, post }: Found): number {
  if (foundBy !== "mention") return 0
  if (complains(post.text)) return 3
  return asksSomething(post.text) ? 2 : 1
}

/** The posts not yet dealt with: complaints and questions to the business first, then the newest. */
export async function findCandidates(watch: ReplyWatch): Promise<Candidate[]> {
  const { runtime, targets, state } = watch
  const now = runtime.now()
  const hasRoom = (state.noRoomUntil ?? "") <= now.toISOString()
  const onChannels = await Promise.all(
    targets.channelIds.map((id) => readChannel(watch, id, hasRoom)),
  )
  const onForums = (hasRoom ? state.feeds : []).flatMap(({ channelId, questions }) =>
    questions.map((post): Found => ({ channelId, post, foundBy: "forum" })),
  )
  const found = [...onChannels.flat(), ...onForums].map((one) => ({
    ...one,
    id: stableId(state.projectId, one.post.url),
  }))
  const settled = new Set(
    [
      ...state.evaluated,
      ...state.unread.filter(({ day, forGood }) => forGood || day === targets.day),
      ...found.filter(({ post }) => post.own),
    ].map(({ id }) => id),
  )

  return found
    .filter(({ post }) => !post.bot && !post.nobot && !post.private && isRecentPost(post, now))
    .filter(({ id, post }) => !settled.has(id) && !targets.ownNames.includes(post.author))
    .filter(({ post }) => post.text.length <= LONGEST_POST && post.author.length <= LONGEST_AUTHOR)
    .filter(
      ({ foundBy, post }) => foundBy === "mention" || (!post.warning && asksSomething(post.text)),
    )
    .map((candidate) => ({ ...candidate, urgency: urgency(candidate) }))
    .sort((a, b) => b.urgency - a.urgency || b.post.postedAt.localeCompare(a.post.postedAt))
    .filter(({ id }, at, all) => all.findIndex((other) => other.id === id) === at)
}

import { type Channel, CHANNEL_TYPES } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { postVisitors } from "@domain/figures"
import { STATS_DAYS } from "@domain/stats"
import { clockIn, DAY_MS, later } from "@domain/utils/days"
import type { Filter } from "@domain/utils/query"
import { sum } from "@domain/utils/sum"
import { catchChannelProblem } from "@functions/channels/driver/problem"
import { openChannel } from "@functions/channels/openChannel"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import type { AgentRun } from "../run/AgentRun"
import type { PostResult } from "./comparePosts"

const MOST_READ = 150
/** Reactions come in the first days. */
const FRESH_DAYS = 7

/** The posts of the last days, newest first, each with its reactions as of now. */
async function postsWithReactions(
  run: AgentRun,
  days: number,
  ...only: Filter[]
): Promise<Draft[]> {
  const { runtime, uid, project } = run
  const posted = await runtime.store.find(uid, "drafts", {
    filters: [
      ["projectId", "==", project.id],
      ["status", "==", "posted"],
      ...only,
      ["postedAt", ">=", later(runtime.now(), -days * DAY_MS).toISOString()],
    ],
    order: ["postedAt", "desc"],
    limit: MOST_READ,
  })
  const counts = new Map<string, number>()
  for (const channel of readableChannels(run)) {
    const posts = posted.filter(({ channelId, remoteId }) => channelId === channel.id && remoteId)
    if (posts.length > 0) await catchChannelProblem(countReactions(run, channel, posts, counts))
  }
  // Where the channel can't tell, the last known count stands.
  return posted.map((post) => ({ ...post, reactions: counts.get(post.id) ?? post.reactions }))
}

function readableChannels({ channels }: AgentRun): Channel[] {
  return channels.filter(
    ({ type, state }) => CHANNEL_TYPES[type].readsMentions && state === "connected",
  )
}

async function countReactions(
  { runtime, uid }: AgentRun,
  channel: Channel,
  posts: Draft[],
  counts: Map<string, number>,
): Promise<void> {
  const client = await openChannel(runtime, uid, { id: channel.id })
  await Promise.all(
    posts.map(async ({ id, remoteId = "", reactions: known }) => {
      const reactions = await catchChannelProblem(client.reactions(remoteId))
      if (typeof reactions !== "number" || reactions === known) return
      counts.set(id, reactions)
      await tryConditionalWrite(runtime.store.doc(uid, "drafts", id).update({ reactions }))
    }),
  )
}

/** Keeps the counts on the latest Posted cards current. */
export async function collectReactions(run: AgentRun): Promise<void> {
  for (const { id } of readableChannels(run))
    await postsWithReactions(run, FRESH_DAYS, ["channelId", "==", id])
}

/** The results of the posts that the figures still cover, as far as they can be measured. */
export async function readResults(run: AgentRun): Promise<PostResult[]> {
  const { runtime, uid, project } = run
  const [posts, stats] = await Promise.all([
    postsWithReactions(run, STATS_DAYS),
    runtime.store.read(uid, "stats", project.id),
  ])
  const measured = posts
    .map((post) => ({ ...post, visitors: stats && postVisitors([stats], post) }))
    .filter(
      ({ kind, visitors, reactions }) => kind !== "reply" && (visitors ?? reactions) !== undefined,
    )
  // A post that has only one of the two measures is taken to be average in the other.
  const average = (measure: "visitors" | "reactions"): number => {
    const known = measured.filter((post) => post[measure] !== undefined)
    return sum(known, (post) => post[measure]) / Math.max(known.length, 1)
  }
  return measured.map(({ channelId, topic, visitors, reactions, updatedAt, postedAt }) => ({
    channelId,
    topic,
    time: clockIn(postedAt ?? updatedAt, project.timeZone),
    points: (visitors ?? average("visitors")) + (reactions ?? average("reactions")),
  }))
}

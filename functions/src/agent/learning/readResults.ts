import type { Draft } from "@domain/draft"
import { STATS_DAYS } from "@domain/stats"
import { clockIn, DAY_MS, later } from "@domain/utils/days"
import { sum } from "@domain/utils/sum"
import { catchChannelProblem } from "@functions/channels/driver/problem"
import { openChannel } from "@functions/channels/openChannel"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import type { AgentRun } from "../run/AgentRun"
import type { PostResult } from "./comparePosts"

const MOST_READ = 150
const MOST_COMPARED = 40

/** The posts that the figures still cover, newest first. */
export async function recentPosts({ runtime, uid, project }: AgentRun): Promise<Draft[]> {
  const since = later(runtime.now(), -STATS_DAYS * DAY_MS).toISOString()
  const posted = await runtime.store.list(uid, "posted", { scope: project.id, limit: MOST_READ })
  return posted
    .filter(({ kind, postedAt = "" }) => kind !== "reply" && postedAt >= since)
    .slice(0, MOST_COMPARED)
}

/** Asks the channel. If it can't tell, the last known count stands. */
async function reactionsTo({ runtime, uid }: AgentRun, post: Draft): Promise<number> {
  const { id, channelId, remoteId, reactions: known = 0 } = post
  if (!remoteId) return known
  const reactions = await catchChannelProblem(
    openChannel(runtime, uid, { id: channelId }).then((client) => client.reactions(remoteId)),
  )
  if (typeof reactions !== "number") return known
  if (reactions !== post.reactions)
    await tryConditionalWrite(runtime.store.doc(uid, "drafts", id).update({ reactions }))
  return reactions
}

export async function readResults(run: AgentRun, posts: Draft[]): Promise<PostResult[]> {
  const { runtime, uid, project } = run
  const days = (await runtime.store.read(uid, "stats", project.id))?.visitorsDaily ?? []
  return Promise.all(
    posts.map(async (post) => {
      const visitors = sum(days, (day) => day.posts[post.id])
      return {
        channelId: post.channelId,
        topic: post.topic,
        time: clockIn(post.postedAt ?? post.updatedAt, project.timeZone),
        points: visitors + (await reactionsTo(run, post)),
      }
    }),
  )
}

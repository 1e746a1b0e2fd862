import { clockIn, DAY_MS, later } from "@domain/days"
import type { Draft } from "@domain/draft"
import { STATS_DAYS } from "@domain/stats"
import { sum } from "@domain/sum"
import { openChannel } from "../../channels/openChannel"
import { orProblem } from "../../channels/problem"
import { wins } from "../../runtime/races"
import type { Assignment } from "../assignment"
import type { PostResult } from "./comparePosts"

const MOST_READ = 150
const MOST_COMPARED = 40

/** The posts that the figures still cover, newest first. */
export async function recentPosts({ runtime, uid, project }: Assignment): Promise<Draft[]> {
  const since = later(runtime.now(), -STATS_DAYS * DAY_MS).toISOString()
  const posted = await runtime.store.list(uid, "posted", { scope: project.id, limit: MOST_READ })
  return posted
    .filter(({ kind, postedAt = "" }) => kind !== "reply" && postedAt >= since)
    .slice(0, MOST_COMPARED)
}

/** Asks the channel. If it can't tell, the last known count stands. */
async function reactionsTo({ runtime, uid }: Assignment, post: Draft): Promise<number> {
  const { id, channelId, remoteId, reactions: known = 0 } = post
  if (!remoteId) return known
  const reactions = await orProblem(
    openChannel(runtime, uid, { id: channelId }).then((client) => client.reactions(remoteId)),
  )
  if (typeof reactions !== "number") return known
  if (reactions !== post.reactions)
    await wins(runtime.store.doc(uid, "drafts", id).update({ reactions }))
  return reactions
}

export async function readResults(assignment: Assignment, posts: Draft[]): Promise<PostResult[]> {
  const { runtime, uid, project } = assignment
  const days = (await runtime.store.read(uid, "stats", project.id))?.visitorsDaily ?? []
  return Promise.all(
    posts.map(async (post) => {
      const visitors = sum(days, (day) => day.posts[post.id])
      return {
        channelId: post.channelId,
        topic: post.topic,
        time: clockIn(post.postedAt ?? post.updatedAt, project.timeZone),
        points: visitors + (await reactionsTo(assignment, post)),
      }
    }),
  )
}

import { type Period, periodStart, WEEK } from "@domain/figures"
import { describeList, LONGEST_LIST } from "@domain/lists"
import type { Project } from "@domain/project"
import type { ChannelPosts } from "@domain/stats"
import { dayIn, dayStart } from "@domain/utils/days"
import type { Filter, QueryShape } from "@domain/utils/query"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"

const POSTS: Filter = ["kind", "in", ["post", "community"]]
const REPLIES: Filter = ["kind", "==", "reply"]

/**
 * Brings the draft counts in Stats up to date. It ends only on finding them right, so whichever
 * of several racing calls writes last also checks last.
 */
export async function countDrafts(runtime: Runtime, uid: string, projectId: string): Promise<void> {
  const { store, now } = runtime
  const project = await store.read(uid, "projects", projectId)
  if (!project) return
  const drafts = new DraftCounter(runtime, uid, project)

  for (;;) {
    const stats = await store.doc(uid, "stats", projectId).get()
    if (!stats.exists) return
    const [postsPublished, repliesSent, pendingApprovals] = await Promise.all([
      drafts.posted(WEEK, POSTS),
      drafts.posted(WEEK, REPLIES),
      drafts.waiting(),
    ])
    const isStored = (fields: object): boolean =>
      Object.entries(fields).every(([field, value]) => stats.get(field) === value)
    const posts = { postsPublished, channelsCountedOn: dayIn(now(), project.timeZone) }
    const counts = { ...posts, repliesSent, pendingApprovals }
    if (isStored(counts)) return

    const channels = isStored(posts) ? undefined : await drafts.postsByChannel()
    await tryConditionalWrite(
      stats.ref.update({ ...counts, channels }, { lastUpdateTime: stats.updateTime }),
    )
  }
}

/** Firestore bills a count as one read, however many drafts it covers. */
class DraftCounter {
  constructor(
    private readonly runtime: Runtime,
    private readonly uid: string,
    private readonly project: Project,
  ) {}

  /** The very list that the app shows, so that the strip agrees with it. */
  waiting(): Promise<number> {
    return this.count(describeList("waiting", { scope: this.project.id, limit: LONGEST_LIST }))
  }

  posted(period: Period, ...filters: Filter[]): Promise<number> {
    const { id, timeZone } = this.project
    const since = dayStart(periodStart(dayIn(this.runtime.now(), timeZone), period), timeZone)
    return this.count({
      filters: [
        ["projectId", "==", id],
        ["status", "==", "posted"],
        ...filters,
        ["postedAt", ">=", since.toISOString()],
      ],
    })
  }

  async postsByChannel(): Promise<ChannelPosts[]> {
    const channels = await this.runtime.store.list(this.uid, "channels", { scope: this.project.id })
    return Promise.all(
      channels.map(async ({ id, name }) => {
        const postsIn = (period: Period): Promise<number> =>
          this.posted(period, POSTS, ["channelId", "==", id])
        return { id, name, posts: { 7: await postsIn(7), 28: await postsIn(28) } }
      }),
    )
  }

  private async count(shape: QueryShape): Promise<number> {
    const { store } = this.runtime
    return (await store.query(store.collection(this.uid, "drafts"), shape).count().get()).data()
      .count
  }
}

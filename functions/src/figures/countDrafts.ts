import type { DocumentReference } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import { type Period, periodStart, WEEK } from "@domain/figures"
import { describeList, LONGEST_LIST } from "@domain/lists"
import type { ChannelPosts, Stats } from "@domain/stats"
import { dayIn, dayStart } from "@domain/utils/days"
import type { Filter, QueryShape } from "@domain/utils/query"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import type { Store } from "@functions/platform/store/store"

const POSTS: Filter = ["kind", "in", ["post", "community"]]
const REPLIES: Filter = ["kind", "==", "reply"]

/** Brings all the draft counts in Stats up to date. */
export async function countDrafts(runtime: Runtime, uid: string, projectId: string): Promise<void> {
  const { store, now } = runtime
  const project = await store.read(uid, "projects", projectId)
  if (!project) return
  const today = dayIn(now(), project.timeZone)

  const posted = (period: Period, ...only: Filter[]): Promise<number> => {
    const since = dayStart(periodStart(today, period), project.timeZone).toISOString()
    return count(store, uid, {
      filters: [
        ["projectId", "==", projectId],
        ["status", "==", "posted"],
        ...only,
        ["postedAt", ">=", since],
      ],
    })
  }
  const postsOf = async ({ id, name }: Channel): Promise<ChannelPosts> => {
    const postsIn = (period: Period): Promise<number> =>
      posted(period, POSTS, ["channelId", "==", id])
    return { id, name, posts: { 7: await postsIn(7), 28: await postsIn(28) } }
  }

  await countPending(runtime, uid, projectId)
  await correctStats(store.doc(uid, "stats", projectId), async (isStored) => {
    const posts = { postsPublished: await posted(WEEK, POSTS), channelsCountedOn: today }
    const counts = { ...posts, repliesSent: await posted(WEEK, REPLIES) }
    if (isStored(posts)) return counts
    const channels = await store.list(uid, "channels", { scope: projectId })
    return { ...counts, channels: await Promise.all(channels.map(postsOf)) }
  })
}

/** Enough where nothing was posted. It counts the very list that the app shows. */
export function countPending({ store }: Runtime, uid: string, projectId: string): Promise<void> {
  const waiting = describeList("waiting", { scope: projectId, limit: LONGEST_LIST })
  return correctStats(store.doc(uid, "stats", projectId), async () => ({
    pendingApprovals: await count(store, uid, waiting),
  }))
}

/** Ends only on finding the counts right, so whichever racing call writes last also checks last. */
async function correctStats(
  ref: DocumentReference,
  recount: (isStored: (fields: Partial<Stats>) => boolean) => Promise<Partial<Stats>>,
): Promise<void> {
  const stats = await ref.get()
  if (!stats.exists) return
  const isStored = (fields: Partial<Stats>): boolean =>
    Object.entries(fields).every(([field, value]) => stats.get(field) === value)
  const counts = await recount(isStored)
  if (isStored(counts)) return
  await tryConditionalWrite(ref.update(counts, { lastUpdateTime: stats.updateTime }))
  await correctStats(ref, recount)
}

/** Firestore bills a count of up to 1,000 drafts as one read. */
async function count(store: Store, uid: string, shape: QueryShape): Promise<number> {
  return (await store.query(store.collection(uid, "drafts"), shape).count().get()).data().count
}

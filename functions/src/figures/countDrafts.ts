import { periodStart, WEEK } from "@domain/figures"
import { describeList, LONGEST_LIST } from "@domain/lists"
import type { Project } from "@domain/project"
import type { Stats } from "@domain/stats"
import { dayIn, dayStart } from "@domain/utils/days"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"

type DraftCounts = Pick<Stats, "postsPublished" | "repliesSent" | "pendingApprovals">

/**
 * Brings the draft counts in Stats up to date. It ends only on finding them right, so whichever
 * of several racing calls writes last also checks last.
 */
export async function countDrafts(runtime: Runtime, uid: string, projectId: string): Promise<void> {
  const { store } = runtime
  const [project, stats] = await Promise.all([
    store.read(uid, "projects", projectId),
    store.doc(uid, "stats", projectId).get(),
  ])
  if (!project || !stats.exists) return

  const counts = await readCounts(runtime, uid, project)
  if (Object.entries(counts).every(([field, count]) => stats.get(field) === count)) return
  await tryConditionalWrite(stats.ref.update(counts, { lastUpdateTime: stats.updateTime }))
  await countDrafts(runtime, uid, projectId)
}

/** Counts the very lists that the app shows, so that the strip agrees with them. */
async function readCounts(
  { store, now }: Runtime,
  uid: string,
  { id: scope, timeZone }: Project,
): Promise<DraftCounts> {
  const drafts = store.collection(uid, "drafts")
  const everything = { scope, limit: LONGEST_LIST }
  const weekStart = dayStart(periodStart(dayIn(now(), timeZone), WEEK), timeZone)
  const [waiting, posted] = await Promise.all([
    store.query(drafts, describeList("waiting", everything)).count().get(),
    store
      .query(drafts, describeList("posted", everything))
      .endAt(weekStart.toISOString())
      .select("kind")
      .get(),
  ])
  const repliesSent = posted.docs.filter((draft) => draft.get("kind") === "reply").length
  return {
    postsPublished: posted.size - repliesSent,
    repliesSent,
    pendingApprovals: waiting.data().count,
  }
}

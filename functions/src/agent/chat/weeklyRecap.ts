import type { Draft } from "@domain/draft"
import { visitorsOfWeekBefore, WEEK } from "@domain/figures"
import type { ChatMessage } from "@domain/message"
import type { Stats } from "@domain/stats"
import { dayIn, dayStart, shiftDay } from "@domain/utils/days"
import { ALL_PROJECTS, isInScope, type Translations } from "@domain/values"
import { mondayOf } from "@functions/drafts/text/dayNames"
import { stableId } from "@functions/platform/hashing"
import { translate } from "@functions/platform/texts"
import type { AgentRun } from "../run/AgentRun"
import { memoryRef } from "../run/memory"
import { describeWeek, type PastWeek } from "./describeWeek"
import { nextSentAt } from "./thread"

/** What this week's reviews have changed in all of the owner's projects so far. */
async function changesInAllProjects({
  runtime: { store },
  uid,
  today,
}: AgentRun): Promise<Translations[]> {
  const projects = await store.list(uid, "projects", {})
  const changes = projects.map(async ({ id, name }) => {
    const { reviewedOn = "", reviewChanges = [] } =
      (await memoryRef(store, uid, id).get()).data() ?? {}
    const lead = projects.length > 1 ? `${name}: ` : ""
    return reviewedOn < mondayOf(today)
      ? []
      : reviewChanges.map((change) => translate((_, language) => lead + change[language]))
  })
  return (await Promise.all(changes)).flat()
}

interface Results {
  stats: Stats[]
  /** Last week's, of all projects. */
  published: Draft[]
}

async function readLastWeek({
  runtime: { store },
  uid,
  project,
  today,
}: AgentRun): Promise<Results> {
  const start = (day: string): string => dayStart(day, project.timeZone).toISOString()
  const [stats, published] = await Promise.all([
    store.list(uid, "stats", {}),
    store.find(uid, "drafts", {
      filters: [
        ["status", "==", "posted"],
        ["postedAt", ">=", start(shiftDay(mondayOf(today), -WEEK))],
        ["postedAt", "<", start(mondayOf(today))],
      ],
      order: ["postedAt", "desc"],
    }),
  ])
  return { stats, published }
}

/** In the language that the owner last wrote in, or else the project's. */
async function recapFor(
  { runtime, uid, project, today }: AgentRun,
  scope: string,
  { stats, published }: Results,
  changes: Translations[],
): Promise<ChatMessage> {
  const thread = await runtime.store.list(uid, "messages", { scope, limit: 6 })
  const inScope = ({ projectId }: { projectId: string }): boolean => isInScope(projectId, scope)
  const week: PastWeek = {
    published: published.filter(inScope),
    visitors: visitorsOfWeekBefore(stats, scope, mondayOf(today)),
    draftsWait: stats.filter(inScope).some(({ pendingApprovals }) => pendingApprovals > 0),
    changes,
  }
  return {
    id: stableId("recap", scope, mondayOf(today)),
    projectId: scope,
    role: "agent",
    state: "sent",
    sentAt: await nextSentAt(runtime, uid, scope),
    ...describeWeek(week, thread.find(({ locale }) => locale)?.locale ?? project.language),
  }
}

/**
 * On Monday, says in the chat what the last week brought. It asks no model. The
 * "all" thread gets one recap a week, which each project's morning brings up to date.
 */
export async function sendWeeklyRecap(run: AgentRun): Promise<void> {
  const {
    runtime: { store },
    uid,
    project,
    memory,
    today,
  } = run
  const monday = mondayOf(today)
  // Tuesday makes up for a Monday on which the job could not run.
  if (today > shiftDay(monday, 1)) return
  if ((memory.recappedOn ?? dayIn(project.createdAt, project.timeZone)) >= monday) return

  const results = await readLastWeek(run)
  const recaps = [
    await recapFor(run, project.id, results, memory.reviewChanges),
    await recapFor(run, ALL_PROJECTS, results, await changesInAllProjects(run)),
  ]
  await run.commit((batch) => {
    for (const recap of recaps) batch.set(store.doc(uid, "messages", recap.id), recap)
    run.updateMemory(batch, { recappedOn: today })
    run.logActivity(
      batch,
      `recap ${monday}`,
      translate((t) => t.chat.recap.sent),
    )
  })
}

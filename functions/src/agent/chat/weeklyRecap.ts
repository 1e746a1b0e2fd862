import { type Figures, figuresFor, WEEK } from "@domain/figures"
import type { ChatMessage, FigureName } from "@domain/message"
import type { Stats } from "@domain/stats"
import { dayIn, shiftDay } from "@domain/utils/days"
import { ALL_PROJECTS, type Language, type Translations } from "@domain/values"
import { mondayOf } from "@functions/drafts/text/dayNames"
import { stableId } from "@functions/platform/hashing"
import { TEXTS, translate } from "@functions/platform/texts"
import type { AgentRun } from "../run/AgentRun"
import { memoryRef } from "../run/memory"
import { figureCard } from "./cards"
import { nextSentAt } from "./thread"

function describePublished(
  { postsPublished, repliesSent, pendingApprovals }: Figures,
  language: Language,
): string {
  const { recap } = TEXTS[language].chat
  const counted = [
    ...(postsPublished > 0 ? [recap.posts(postsPublished)] : []),
    ...(repliesSent > 0 ? [recap.replies(repliesSent)] : []),
  ]
  if (counted.length > 0) return recap.wentOut(counted)
  return pendingApprovals > 0 ? `${recap.nothingOut} ${recap.draftsWait}` : recap.nothingOut
}

function describeWeek(figures: Figures, changes: Translations[], language: Language): string {
  const { recap } = TEXTS[language].chat
  const {
    reported,
    total,
    change,
    posts: [best],
  } = figures
  const percent = Math.round((change ?? 0) * 100)
  const results = [
    describePublished(figures, language),
    reported && recap.visitors(total),
    percent !== 0 && recap[percent > 0 ? "more" : "fewer"](Math.abs(percent)),
    best && recap.best(best.title, best.channel, best.visitors),
  ]
  const outlook = changes.map((lesson) => lesson[language]).join(" ") || recap.noChange
  return `${results.filter(Boolean).join(" ")}\n\n${outlook}`
}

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

/** In the language that the owner last wrote in, or else the project's. */
async function recapFor(
  run: AgentRun,
  scope: string,
  stats: Stats[],
  changes: Translations[],
): Promise<ChatMessage> {
  const { runtime, uid, project, today } = run
  const thread = await runtime.store.list(uid, "messages", { scope, limit: 6 })
  const language = thread.find(({ locale }) => locale)?.locale ?? project.language
  const figures = figuresFor(stats, scope, today, WEEK)
  const shown: FigureName[] = figures.reported
    ? ["visitors", "postsPublished"]
    : ["postsPublished", "repliesSent"]
  return {
    id: stableId("recap", scope, mondayOf(today)),
    projectId: scope,
    role: "agent",
    state: "sent",
    sentAt: await nextSentAt(runtime, uid, scope),
    text: describeWeek(figures, changes, language),
    cards: shown.map((name) => figureCard(name, language)),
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

  const stats = await store.list(uid, "stats", {})
  const recaps = [
    await recapFor(run, project.id, stats, memory.reviewChanges),
    await recapFor(run, ALL_PROJECTS, stats, await changesInAllProjects(run)),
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

import { type Figures, figuresFor, WEEK } from "@domain/figures"
import type { ChatMessage, FigureName } from "@domain/message"
import { dayIn } from "@domain/utils/days"
import type { Language, Translations } from "@domain/values"
import { stableId } from "@functions/platform/hashing"
import { TEXTS, translate } from "@functions/platform/texts"
import { mondayOf } from "../calendar/dayNames"
import type { AgentRun } from "../run/AgentRun"
import { figureCard } from "./cards"
import { nextSentAt } from "./thread"

function describeWeek(figures: Figures, changes: Translations[], language: Language): string {
  const { recap } = TEXTS[language].chat
  const {
    reported,
    total,
    change,
    posts: [best],
    postsPublished,
    repliesSent,
  } = figures
  const percent = Math.round((change ?? 0) * 100)
  const results = [
    recap.wentOut(postsPublished, repliesSent),
    reported && recap.visitors(total),
    percent !== 0 && recap[percent > 0 ? "more" : "fewer"](Math.abs(percent)),
    best && recap.best(best.title, best.channel, best.visitors),
  ]
  const outlook = changes.map((lesson) => lesson[language]).join(" ") || recap.noChange
  return `${results.filter(Boolean).join(" ")}\n\n${outlook}`
}

/** On a week's first morning, says in the chat what the last one brought. It asks no model. */
export async function sendWeeklyRecap(run: AgentRun): Promise<void> {
  const { runtime, uid, project, memory, today } = run
  const { store } = runtime
  const monday = mondayOf(today)
  if ((memory.recappedOn ?? dayIn(project.createdAt, project.timeZone)) >= monday) return

  const [stats, thread, sentAt] = await Promise.all([
    store.read(uid, "stats", project.id),
    store.list(uid, "messages", { scope: project.id, limit: 6 }),
    nextSentAt(runtime, uid, project.id),
  ])
  const language = thread.find(({ locale }) => locale)?.locale ?? project.language
  const figures = figuresFor(stats ? [stats] : [], project.id, today, WEEK)
  const shown: FigureName[] = figures.reported
    ? ["visitors", "postsPublished"]
    : ["postsPublished", "repliesSent"]
  const message: ChatMessage = {
    id: stableId("recap", project.id, monday),
    projectId: project.id,
    role: "agent",
    state: "sent",
    sentAt,
    text: describeWeek(figures, memory.reviewChanges, language),
    cards: shown.map((name) => figureCard(name, language)),
  }

  await run.commit((batch) => {
    batch.set(store.doc(uid, "messages", message.id), message)
    run.updateMemory(batch, { recappedOn: today })
    run.logActivity(
      batch,
      `recap ${monday}`,
      translate((t) => t.chat.recap.sent),
    )
  })
}

import { isUndecided } from "@domain/draftStates"
import { figuresFor, WEEK } from "@domain/figures"
import type { Card } from "@domain/message"
import type { Stats } from "@domain/stats"
import { minutesLeft } from "@domain/todaysTasks"
import { clockIn, dayIn, daysFrom, shiftDay } from "@domain/utils/days"
import { clip } from "@functions/platform/text"
import type { Briefing } from "./briefing"
import type { ChatContext } from "./readChatContext"
import type { OwnerMessage } from "./thread"

const LONGEST = { name: 80, remark: 180, post: 240, message: 600 }

const weekdays = new Intl.DateTimeFormat("en", { weekday: "long", timeZone: "UTC" })

/** Describes the owner's data for the model, in the message's language and time zone. */
export function writeBriefing(context: ChatContext, message: OwnerMessage): Briefing {
  const { now, projects, waiting, tasks } = context
  const { locale, timeZone } = message
  const today = dayIn(now, timeZone)
  const when = (instant: Date | string): string =>
    `${namedDay(dayIn(instant, timeZone))} ${clockIn(instant, timeZone)}`
  const projectOf = ({ projectId }: { projectId: string }): string | undefined =>
    projects.size > 1 ? shortIdOf(projects, projectId) : undefined
  const nameOf = ({ type, refId, title }: Card): string =>
    shortIdOf(type === "task" ? tasks : waiting, refId) ?? clip(title, LONGEST.name)

  return {
    now: when(now),
    comingDays: daysFrom(shiftDay(today, 1), WEEK).map(namedDay),
    ...describeFigures(context.stats, message.projectId, today),
    openTasks: {
      count: tasks.size,
      minutes: minutesLeft([...tasks.values()]),
    },
    projects: [...projects].map(([id, { name, language, active }]) => ({
      id,
      name,
      language,
      paused: !active || undefined,
    })),
    strategies: [...projects].map(([project, { description, strategy, agent }]) => ({
      project,
      about: clip(description, LONGEST.remark),
      audience: remark(strategy?.audience),
      tone: remark(strategy?.tone),
      topics: remark(strategy?.topics.join(", ")),
      learned: remark(agent.lessons.map((lesson) => lesson[locale]).join(" ")),
    })),
    waiting: [...waiting].map(([id, draft]) => ({
      id,
      project: projectOf(draft),
      kind: draft.kind,
      channel: draft.channel,
      due: draft.scheduledAt && when(draft.scheduledAt),
      title: clip(draft.title, LONGEST.name),
      text: clip(draft.text, LONGEST.post),
      reason: remark(draft.reason),
      replyTo: draft.sourcePost && {
        author: clip(draft.sourcePost.author, LONGEST.name),
        text: clip(draft.sourcePost.text, LONGEST.remark),
      },
      beingRewritten: draft.status === "rewriting" || undefined,
    })),
    tasks: [...tasks].map(([id, task]) => ({
      id,
      project: projectOf(task),
      title: clip(task.translations?.[locale] ?? task.title, LONGEST.name),
      minutes: task.minutes,
    })),
    plan: context.plan
      .map((item) => ({
        project: projectOf(item),
        due: when(item.at),
        channel: item.channel,
        title: clip(item.title, LONGEST.name),
        status: item.draftStatus ?? item.status,
        reason: remark(item.reason),
      }))
      .filter(({ status }) => !isUndecided(status) && status !== "dropped"),
    recentWork: context.activity.map(({ translations, summary }) =>
      clip(translations?.[locale] ?? summary, LONGEST.remark),
    ),
    earlierMessages: context.earlier.map(({ role, text, cards }) => ({
      from: role === "user" ? "owner" : "you",
      text: clip(text, LONGEST.message),
      cards: cards.length > 0 ? cards.map(nameOf) : undefined,
    })),
  }
}

function describeFigures(
  stats: Stats[],
  scope: string,
  today: string,
): Pick<Briefing, "week" | "visitors"> {
  const { reported, total, change, days, sources, posts, ...counts } = figuresFor(
    stats,
    scope,
    today,
    WEEK,
  )
  if (!reported) return { week: { visitors: null, ...counts } }
  const [best] = posts
  return {
    week: {
      visitors: total,
      percentChange: change === undefined ? undefined : Math.round(change * 100),
      sources: Object.fromEntries(sources.map(({ name, count }) => [name, count])),
      bestPost: best && { title: clip(best.title, LONGEST.name), visitors: best.visitors },
      ...counts,
    },
    visitors: {
      today: days.at(-1)?.count ?? 0,
      yesterday: days.at(-2)?.count ?? 0,
      last28Days: figuresFor(stats, scope, today, 28).total,
    },
  }
}

function namedDay(day: string): string {
  return `${weekdays.format(new Date(day))} ${day}`
}

function remark(text: string | undefined): string | undefined {
  return text ? clip(text, LONGEST.remark) : undefined
}

function shortIdOf(rows: Map<string, { id: string }>, id: string): string | undefined {
  return [...rows].find(([, row]) => row.id === id)?.[0]
}

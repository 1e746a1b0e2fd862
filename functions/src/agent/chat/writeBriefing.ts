import { isUndecided } from "@domain/draftStates"
import { figuresFor, WEEK } from "@domain/figures"
import type { Card } from "@domain/message"
import { holdsOn } from "@domain/note"
import type { Stats } from "@domain/stats"
import { groupByStory } from "@domain/story"
import { minutesLeft } from "@domain/todaysTasks"
import { clockIn, dayIn, daysFrom, shiftDay } from "@domain/utils/days"
import { channelNames } from "@functions/drafts/mirrors/describeDraft"
import { namedDay } from "@functions/drafts/text/dayNames"
import { clip } from "@functions/platform/text"
import { knownOn } from "../writing/knowledge"
import type { Briefing } from "./briefing"
import type { ChatContext } from "./readChatContext"
import type { OwnerMessage } from "./thread"

const LONGEST = { name: 80, remark: 180, post: 240, message: 600 }

/** Describes the owner's data for the model, in the message's language and time zone. */
export function writeBriefing(context: ChatContext, message: OwnerMessage): Briefing {
  const { now, projects, tasks } = context
  const waiting = new Map(
    [...context.waiting].flatMap(([id, story]) =>
      oneRow(story).map((draft) => [id, draft] as const),
    ),
  )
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
    projects: [...projects].map(([id, project]) => ({
      id,
      name: project.name,
      language: project.language,
      channels: context.channels
        .filter(({ projectId }) => projectId === project.id)
        .map(({ name }) => name),
      paused: !project.active || undefined,
    })),
    yourQuestion: context.question?.question?.[locale],
    photos: message.media?.length,
    ...describeKnowledge(context, message.text, today),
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
    plan: groupByStory(
      context.plan.filter(
        ({ draftStatus, status }) =>
          !isUndecided(draftStatus ?? status) && draftStatus !== "dropped",
      ),
    )
      .flatMap(oneRow)
      .map((item) => ({
        project: projectOf(item),
        due: when(item.at),
        channel: item.channel,
        title: clip(item.title, LONGEST.name),
        status: item.draftStatus ?? item.status,
        reason: remark(item.reason),
      })),
    recentWork: context.activity.map(({ translations, summary }) =>
      clip(translations?.[locale] ?? summary, LONGEST.remark),
    ),
    earlierMessages: context.earlier.map(({ role, text, cards, pasted }) => ({
      from: role === "user" ? (pasted ? "stranger" : "owner") : "you",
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
  const {
    reported,
    total,
    change,
    days,
    sources,
    posts,
    postsPublished,
    repliesSent,
    pendingApprovals,
  } = figuresFor(stats, scope, today, WEEK)
  const counts = { postsPublished, repliesSent, pendingApprovals }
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

/** The notes that hold or are still to come, and the facts that fit the message. */
function describeKnowledge(
  { projects, notes }: ChatContext,
  subject: string,
  today: string,
): Pick<Briefing, "ownerRules" | "notes" | "facts"> {
  const known = [...projects].map(([id, project]) => {
    const own = notes.filter(({ projectId }) => projectId === project.id)
    return {
      id,
      ...knownOn({ project, notes: own }, today, subject, ({ until }) => holdsOn({ until }, today)),
    }
  })
  // In turns, so that shortening the lists takes from every project alike.
  const listed = (part: "ownerRules" | "notes" | "facts"): string[] =>
    known
      .flatMap((project) =>
        project[part].map((text, rank) => ({
          rank,
          line: projects.size > 1 ? `${project.id}: ${text}` : text,
        })),
      )
      .sort((a, b) => a.rank - b.rank)
      .map(({ line }) => line)
  return { ownerRules: listed("ownerRules"), notes: listed("notes"), facts: listed("facts") }
}

/** One row for each story, which names all its channels. */
function oneRow<Row extends { channel: string }>(story: Row[]): Row[] {
  return story
    .slice(0, 1)
    .map((row) => ({ ...row, channel: clip(channelNames(story), LONGEST.name) }))
}

function remark(text: string | undefined): string | undefined {
  return text ? clip(text, LONGEST.remark) : undefined
}

function shortIdOf(rows: Map<string, { id: string }>, id: string): string | undefined {
  return [...rows].find(([, row]) => row.id === id)?.[0]
}

import type { Draft } from "./draft"
import { LINK_TAG_PARAMETER } from "./linkTag"
import type { FigureName } from "./message"
import { placeRules } from "./place"
import {
  type CreditedPost,
  type Source,
  SOURCES,
  type Stats,
  STATS_DAYS,
  type VisitorDay,
} from "./stats"
import { daysFrom, shiftDay } from "./utils/days"
import { sum } from "./utils/sum"
import { isInScope } from "./values"

export const PERIODS = [7, 28] as const
export type Period = (typeof PERIODS)[number]
/** "The week" of the strip, the draft counts and chat's figure cards. */
export const WEEK: Period = 7

const MOST_POSTS = 5

export interface Figures {
  /** Whether the present website of some project in scope has reported a visit. */
  reported: boolean
  total: number
  /** Against the period before: 0.18 is 18% more. Absent where no honest comparison exists. */
  change?: number
  /** Every day of the period, oldest first. */
  days: { date: string; count: number }[]
  /** All five, adding up to `total`. */
  sources: { name: Source; count: number }[]
  /** The posts that brought the most visitors, best first. */
  posts: (CreditedPost & { visitors: number })[]
  /** Best first. Their visitors are absent where the project's website doesn't report. */
  channels: { id: string; projectId: string; name: string; posts: number; visitors?: number }[]
  /** The period's last day on which a website reached its allowance of visitors. */
  allowanceReached?: { date: string; allowance: number }
  /** These two cover the week, whatever the period. */
  postsPublished: number
  repliesSent: number
  pendingApprovals: number
}

/** The first day of a period that ends with today. */
export function periodStart(today: string, length: number): string {
  return shiftDay(today, 1 - length)
}

/** The figures of one project, or of all summed, for the period that ends with today. */
export function figuresFor(
  stats: Stats[],
  scope: string,
  localToday: string,
  period: Period,
): Figures {
  const projects = stats.filter(({ projectId }) => isInScope(projectId, scope))
  // A project's time zone may be a day ahead of the reader's.
  const tomorrow = shiftDay(localToday, 1)
  const today = daysBetween(projects, tomorrow, tomorrow).length > 0 ? tomorrow : localToday
  const start = periodStart(today, period)
  const days = daysBetween(projects, start, today)
  const total = visitorsOn(days)
  return {
    reported: projects.some(isReporting),
    total,
    // Whole days only, since today isn't over.
    change: changeBefore(projects, start, shiftDay(today, -1), period),
    days: daysFrom(start, period).map((date) => ({
      date,
      count: visitorsOn(days.filter((day) => day.date === date)),
    })),
    sources: sourcesOf(days),
    posts: bestPosts(projects, days),
    channels: projects
      .flatMap((project) => channelsOf(project, today, period))
      .sort((a, b) => (b.visitors ?? 0) - (a.visitors ?? 0) || b.posts - a.posts),
    allowanceReached: days
      .flatMap(({ date, allowanceReached: allowance }) =>
        allowance === undefined ? [] : { date, allowance },
      )
      .sort((a, b) => b.date.localeCompare(a.date))[0],
    postsPublished: sum(projects, (project) => project.postsPublished),
    repliesSent: sum(projects, (project) => project.repliesSent),
    pendingApprovals: sum(projects, (project) => project.pendingApprovals),
  }
}

export type WeekVisitors = Pick<Figures, "reported" | "total" | "change" | "posts">

/** The visitors of the seven whole days before this one. */
export function visitorsOfWeekBefore(stats: Stats[], scope: string, day: string): WeekVisitors {
  const projects = stats.filter(({ projectId }) => isInScope(projectId, scope))
  const [first, last] = [shiftDay(day, -WEEK), shiftDay(day, -1)]
  const days = daysBetween(projects, first, last)
  return {
    reported: projects.some(isReporting),
    total: visitorsOn(days),
    change: changeBefore(projects, first, last, WEEK),
    posts: bestPosts(projects, days),
  }
}

export function figureValue(figures: Figures, name: FigureName): number {
  return name === "visitors" ? figures.total : figures[name]
}

/** The visitors that a posted draft's link brought, or undefined where that can't be known. */
export function postVisitors(stats: Stats[], draft: Draft): number | undefined {
  const project = stats.find(({ projectId }) => projectId === draft.projectId)
  const postedOn = draft.postedAt?.slice(0, 10)
  if (!project || !postedOn) return undefined
  if (postedOn < shiftDay(project.periodStart, WEEK - STATS_DAYS)) return undefined

  const visitors = sum(project.visitorsDaily, (day) => day.posts[draft.id])
  const hasLink =
    placeRules(draft).links && draft.text.includes(`${LINK_TAG_PARAMETER}=${draft.linkTag}`)
  const countedSince = firstCountedDay(project)
  const isMeasured = hasLink && countedSince !== undefined && countedSince <= postedOn
  return visitors > 0 || isMeasured ? visitors : undefined
}

function visitorsOn(days: VisitorDay[]): number {
  return sum(days, (day) => day.count)
}

function daysBetween(projects: Stats[], first: string, last: string): VisitorDay[] {
  return projects
    .flatMap((project) => project.visitorsDaily)
    .filter(({ date }) => date >= first && date <= last)
}

/** Of the project's present website. */
function firstCountedDay({
  firstVisitAt,
  websiteChangedAt,
  visitorsDaily,
}: Stats): string | undefined {
  const visited = visitorsDaily.filter((day) => day.count > 0 && !websiteChangedAt)
  return [firstVisitAt?.slice(0, 10), ...visited.map((day) => day.date)].sort()[0]
}

function isReporting(project: Stats): boolean {
  return firstCountedDay(project) !== undefined
}

/**
 * Compares the days with the same weekdays a period earlier. A website that began to report in that
 * time would pass for growth.
 */
function changeBefore(
  projects: Stats[],
  first: string,
  last: string,
  period: Period,
): number | undefined {
  const earlierStart = shiftDay(first, -period)
  const joinedLate = projects.some(
    (project) => (firstCountedDay(project) ?? project.websiteChangedAt ?? "") > earlierStart,
  )
  const before = visitorsOn(daysBetween(projects, earlierStart, shiftDay(last, -period)))
  if (joinedLate || before === 0) return undefined
  return (visitorsOn(daysBetween(projects, first, last)) - before) / before
}

/** A channel's visitors came through its posts' links or through the link in its profile. */
function channelsOf(project: Stats, today: string, period: Period): Figures["channels"] {
  const { projectId, channels = [], creditedPosts } = project
  const days = daysBetween([project], periodStart(today, period), today)
  const reports = isReporting(project)
  return channels.map(({ id, name, posts }) => {
    const own = creditedPosts.filter((post) =>
      post.channelId ? post.channelId === id : post.channel === name,
    )
    const brought = sum(
      days,
      (day) => (day.profiles?.[id] ?? 0) + sum(own, (post) => day.posts[post.id]),
    )
    return {
      id,
      projectId,
      name,
      posts: posts[period],
      visitors: reports || brought > 0 ? brought : undefined,
    }
  })
}

/** Visitors whose source is not recorded count as "other", so that the five add up. */
function sourcesOf(days: VisitorDay[]): Figures["sources"] {
  const named = SOURCES.filter((name) => name !== "other").map((name) => ({
    name,
    count: sum(days, (day) => day.sources[name]),
  }))
  const rest = visitorsOn(days) - sum(named, (source) => source.count)
  return [...named, { name: "other", count: Math.max(rest, 0) }]
}

function bestPosts(projects: Stats[], days: VisitorDay[]): Figures["posts"] {
  return projects
    .flatMap((project) => project.creditedPosts)
    .map((post) => ({ ...post, visitors: sum(days, (day) => day.posts[post.id]) }))
    .filter((post) => post.visitors > 0)
    .sort((a, b) => b.visitors - a.visitors || Date.parse(b.at) - Date.parse(a.at))
    .slice(0, MOST_POSTS)
}

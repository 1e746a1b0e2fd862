import type { FigureName } from "./message"
import { type CreditedPost, type Source, SOURCES, type Stats, type VisitorDay } from "./stats"
import { daysFrom, shiftDay } from "./utils/days"
import { sum } from "./utils/sum"
import { isInScope } from "./values"

export const PERIODS = [7, 28] as const
export type Period = (typeof PERIODS)[number]
/** "The week" of the strip, the draft counts and chat's figure cards. */
export const WEEK: Period = 7

const MOST_POSTS = 5

export interface Figures {
  /** Whether some website in scope has ever reported a visit. */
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
export function figuresFor(stats: Stats[], scope: string, today: string, period: Period): Figures {
  const projects = stats.filter(({ projectId }) => isInScope(projectId, scope))
  const start = periodStart(today, period)
  const days = daysBetween(projects, start, today)
  const total = visitorsOn(days)
  return {
    reported: projects.some((project) => firstCountedDay(project) !== undefined),
    total,
    change: changeSince(projects, start, period, total),
    days: daysFrom(start, period).map((date) => ({
      date,
      count: visitorsOn(days.filter((day) => day.date === date)),
    })),
    sources: sourcesOf(days),
    posts: bestPosts(projects, days),
    postsPublished: sum(projects, (project) => project.postsPublished),
    repliesSent: sum(projects, (project) => project.repliesSent),
    pendingApprovals: sum(projects, (project) => project.pendingApprovals),
  }
}

export function figureValue(figures: Figures, name: FigureName): number {
  return name === "visitors" ? figures.total : figures[name]
}

function visitorsOn(days: VisitorDay[]): number {
  return sum(days, (day) => day.count)
}

function daysBetween(projects: Stats[], first: string, last: string): VisitorDay[] {
  return projects
    .flatMap((project) => project.visitorsDaily)
    .filter(({ date }) => date >= first && date <= last)
}

function firstCountedDay({ firstVisitAt, visitorsDaily }: Stats): string | undefined {
  const visited = visitorsDaily.filter((day) => day.count > 0).map((day) => day.date)
  return [firstVisitAt?.slice(0, 10), ...visited].sort()[0]
}

/** A website that began to report after the earlier period began would pass for growth. */
function changeSince(
  projects: Stats[],
  start: string,
  period: Period,
  total: number,
): number | undefined {
  const earlierStart = shiftDay(start, -period)
  const joinedLate = projects.some((project) => (firstCountedDay(project) ?? "") > earlierStart)
  const before = visitorsOn(daysBetween(projects, earlierStart, shiftDay(start, -1)))
  return joinedLate || before === 0 ? undefined : (total - before) / before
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

import { figuresFor, periodStart, WEEK } from "@domain/figures"
import { STATS_DAYS, type Stats, type VisitorDay } from "@domain/stats"
import type { CreditedVisit } from "./creditVisits"

/** Keeps Stats small even if someone calls up every link that was ever posted. */
const MOST_POSTS_PER_DAY = 40

/** Stats as of today: with these visits added to what it holds, and without days that are too old. */
export function addVisits(stats: Stats, visits: CreditedVisit[], today: string): Stats {
  const days = new Map(structuredClone(stats.visitorsDaily).map((day) => [day.date, day]))
  const posts = new Map(stats.creditedPosts.map((post) => [post.id, post]))
  for (const visit of visits) {
    const day = days.get(visit.day) ?? { date: visit.day, count: 0, sources: {}, posts: {} }
    days.set(day.date, day)
    tally(day, visit)
    if (visit.post) posts.set(visit.post.id, visit.post)
  }

  const visitorsDaily = [...days.values()]
    .filter((day) => day.date >= periodStart(today, STATS_DAYS))
    .sort((a, b) => a.date.localeCompare(b.date))
  return {
    ...stats,
    periodStart: periodStart(today, WEEK),
    visitorsDaily,
    sources: figuresFor([{ ...stats, visitorsDaily }], stats.projectId, today, WEEK).sources,
    creditedPosts: [...posts.values()].filter(({ id }) =>
      visitorsDaily.some((day) => day.posts[id]),
    ),
    firstVisitAt: stats.firstVisitAt ?? visits[0]?.at,
  }
}

function tally(day: VisitorDay, { source: referredBy, returnOf, post }: CreditedVisit): void {
  if (!returnOf) {
    const source = post ? "social" : referredBy
    day.count += 1
    day.sources[source] = (day.sources[source] ?? 0) + 1
  }
  if (post && (post.id in day.posts || Object.keys(day.posts).length < MOST_POSTS_PER_DAY)) {
    day.posts[post.id] = (day.posts[post.id] ?? 0) + 1
  }
}

import { figuresFor, periodStart, WEEK } from "@domain/figures"
import { type Stats, STATS_DAYS, type VisitorDay } from "@domain/stats"
import { later } from "@domain/utils/days"
import type { CreditedVisit } from "./creditVisits"
import { SITE_CACHE_MS } from "./sites"

/** Keeps Stats small even if someone calls up every link that was ever posted. */
const MOST_POSTS_PER_DAY = 40

/** Stats as of today: with these visits added to what it holds, and without days that are too old. */
export function addVisits(
  stats: Stats,
  visits: CreditedVisit[],
  today: string,
  allowance: number,
): Stats {
  const days = new Map(structuredClone(stats.visitorsDaily).map((day) => [day.date, day]))
  const posts = new Map(stats.creditedPosts.map((post) => [post.id, post]))
  const channels = new Map(stats.channels?.map((channel) => [channel.id, channel]))
  for (const visit of visits) {
    const day = days.get(visit.day) ?? { date: visit.day, count: 0, sources: {}, posts: {} }
    days.set(day.date, day)
    if (day.count < allowance) tally(day, visit)
    if (day.count >= allowance) day.allowanceReached = allowance
    const { post, profile } = visit
    if (post) posts.set(post.id, post)
    if (profile && !channels.has(profile.id))
      channels.set(profile.id, { ...profile, posts: { 7: 0, 28: 0 } })
  }

  const visitorsDaily = [...days.values()]
    .filter((day) => day.date >= periodStart(today, STATS_DAYS))
    .sort((a, b) => a.date.localeCompare(b.date))
  // Instances of the visit function go on taking the former website's visits for a moment.
  const ownSince = stats.websiteChangedAt
    ? later(stats.websiteChangedAt, SITE_CACHE_MS).toISOString()
    : ""
  return {
    ...stats,
    periodStart: periodStart(today, WEEK),
    visitorsDaily,
    sources: figuresFor([{ ...stats, visitorsDaily }], stats.projectId, today, WEEK).sources,
    creditedPosts: [...posts.values()].filter(({ id }) =>
      visitorsDaily.some((day) => day.posts[id]),
    ),
    channels: [...channels.values()],
    firstVisitAt: stats.firstVisitAt ?? visits.find(({ at }) => at >= ownSince)?.at,
  }
}

function tally(
  day: VisitorDay,
  { source: referredBy, returnOf, post, profile }: CreditedVisit,
): void {
  if (!returnOf) {
    const source = post || profile ? "social" : referredBy
    day.count += 1
    day.sources[source] = (day.sources[source] ?? 0) + 1
  }
  if (profile)
    day.profiles = { ...day.profiles, [profile.id]: (day.profiles?.[profile.id] ?? 0) + 1 }
  if (post && (post.id in day.posts || Object.keys(day.posts).length < MOST_POSTS_PER_DAY)) {
    day.posts[post.id] = (day.posts[post.id] ?? 0) + 1
  }
}

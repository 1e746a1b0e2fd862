import type { Draft } from "@domain/draft"
import { figuresFor, periodStart, WEEK } from "@domain/figures"
import { placeRules } from "@domain/place"
import { type Stats, STATS_DAYS, type VisitorDay } from "@domain/stats"
import { DAY_MS, dayIn, daysFrom } from "@domain/utils/days"
import { registerSite } from "@functions/figures/sites"
import { channelId, put, type SeedContext } from "./seedContext"

/** From Sunday on. */
const BY_WEEKDAY = [0.7, 0.9, 1, 1.1, 1, 1.2, 1.15]
/** A post's visitors on its own day and the next ones, as shares of an ordinary day's. */
const VISITORS_AFTER_POST = [0.5, 0.25, 0.1]

function visitorsOn(
  { business, project }: SeedContext,
  date: string,
  index: number,
  posts: Draft[],
): VisitorDay {
  const growth = 0.9 + (0.2 * index) / STATS_DAYS
  const wobble = 1 + 0.15 * Math.sin(index * 2.4 + business.visitors)
  const usual = business.visitors * growth * wobble * (BY_WEEKDAY[new Date(date).getUTCDay()] ?? 1)

  const brought = posts.flatMap(({ id, postedAt = "", text }): [string, number][] => {
    const age = (Date.parse(date) - Date.parse(dayIn(postedAt, project.timeZone))) / DAY_MS
    const visitors = Math.round((usual * (VISITORS_AFTER_POST[age] ?? 0) * text.length) / 100)
    return visitors > 0 ? [[id, visitors]] : []
  })
  const profiles = Object.fromEntries(
    business.channels
      .filter(({ type, audience }) => type === "manual" && audience === "social")
      .map((channel, at) => [channelId(business, channel), Math.floor((usual * 0.07) / 2 ** at)]),
  )
  const sources = {
    search: Math.round(usual * 0.45),
    social: brought.reduce((sum, [, visitors]) => sum + visitors, Math.round(usual * 0.15)),
    direct: Math.round(usual * 0.25),
    referral: Math.round(usual * 0.1),
    other: Math.round(usual * 0.03),
  }
  const count = Object.values(sources).reduce((sum, visitors) => sum + visitors)
  return { date, count, sources, profiles, posts: Object.fromEntries(brought) }
}

/** Sample traffic that grows slowly and jumps after each post. The drafts are counted afterwards. */
export function seedStats(seed: SeedContext, posted: Draft[]): void {
  const { stack, batch, uid, project, today } = seed
  const posts = posted.filter((post) => post.kind !== "reply" && placeRules(post).links)
  const days = daysFrom(periodStart(today, STATS_DAYS), STATS_DAYS)
  const stats: Stats = {
    id: project.id,
    projectId: project.id,
    periodStart: periodStart(today, WEEK),
    visitorsDaily: days.map((date, index) => visitorsOn(seed, date, index, posts)),
    sources: [],
    postsPublished: 0,
    repliesSent: 0,
    pendingApprovals: 0,
    creditedPosts: posts.map(({ id, title, channel, postedAt: at = "" }) => ({
      id,
      title,
      channel,
      at,
    })),
    firstVisitAt: project.createdAt,
  }
  registerSite(batch, stack.runtime, uid, project, true)
  put(seed, "stats", { ...stats, sources: figuresFor([stats], project.id, today, WEEK).sources })
}

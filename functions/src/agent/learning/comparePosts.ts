import type { Rhythm } from "@domain/strategy"
import { sum } from "@domain/utils/sum"
import type { TopicWeights } from "../run/memory"

/** Smaller differences between a handful of posts are chance. */
const CLEARLY_MORE = 1.5
const FEWEST_POINTS_AHEAD = 2
const FEWEST_PER_TIME = 2
const TRIAL_TIMES = { morning: "09:00", evening: "17:30" }

export interface PostResult {
  channelId: string
  topic?: string
  /** When it went out, as `HH:mm` in the project's time zone. */
  time: string
  /** Its visitors and its reactions together. */
  points: number
}

interface Group {
  key: string
  posts: PostResult[]
}

function mean(posts: PostResult[]): number {
  return sum(posts, ({ points }) => points) / posts.length
}

function beats(these: PostResult[], those: PostResult[]): boolean {
  return mean(these) >= Math.max(mean(those) * CLEARLY_MORE, mean(those) + FEWEST_POINTS_AHEAD)
}

/** The best first. */
function ranked(results: PostResult[], keyOf: (post: PostResult) => string | undefined): Group[] {
  return [...new Set(results.flatMap((post) => keyOf(post) ?? []))]
    .map((key) => ({ key, posts: results.filter((post) => keyOf(post) === key) }))
    .sort((a, b) => mean(b.posts) - mean(a.posts))
}

/** Doubles the topic that clearly beats the others, and halves the one that they clearly beat. */
export function weighTopics(results: PostResult[], topics: string[]): TopicWeights {
  const [best, ...others] = ranked(results, ({ topic }) => topic).filter(({ key }) =>
    topics.includes(key),
  )
  const worst = others.pop()
  if (!best || !worst) return []
  const middle = others.flatMap(({ posts }) => posts)
  return [
    ...(beats(best.posts, [...middle, ...worst.posts]) ? [{ topic: best.key, weight: 2 }] : []),
    ...(beats(middle, worst.posts) ? [{ topic: worst.key, weight: 0.5 }] : []),
  ]
}

export interface TimeShift {
  time: string
  /** There was nothing to compare the usual time with, so another gets a try. */
  isTrial: boolean
}

export function shiftTime(results: PostResult[], rhythm: Rhythm): TimeShift | undefined {
  const hourOf = ({ time }: { time: string }): string => time.slice(0, 2)
  const onChannel = results.filter(({ channelId }) => channelId === rhythm.channelId)
  const tried = ranked(onChannel, hourOf).filter(({ posts }) => posts.length >= FEWEST_PER_TIME)
  const [best] = tried
  const usual = tried.find(({ key }) => key === hourOf(rhythm))
  if (!best || !usual || mean(best.posts) === 0) return undefined

  if (tried.length === 1) {
    return {
      time: rhythm.time < "14:00" ? TRIAL_TIMES.evening : TRIAL_TIMES.morning,
      isTrial: true,
    }
  }
  if (!beats(best.posts, usual.posts)) return undefined
  const minutes = best.posts.every(({ time }) => time >= `${best.key}:30`) ? "30" : "00"
  return { time: `${best.key}:${minutes}`, isTrial: false }
}

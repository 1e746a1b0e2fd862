import type { SourcePost } from "@domain/draft"
import { DAY_MS, HOUR_MS, later } from "@domain/utils/days"
import type { FeedEntry } from "@functions/channels/feeds/parseFeed"
import { addActivity } from "@functions/feed/activity"
import { stableId } from "@functions/platform/hashing"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { clip } from "@functions/platform/text"
import { translate } from "@functions/platform/texts"
import { asksSomething, isRecentPost } from "./intent"
import type { ReplyWatch } from "./ReplyWatch"
import type { FeedState, Targets } from "./watchState"

/** Of all of a project's forums together, since they share one document. */
const MOST_QUESTIONS = 40
const LONGEST_QUESTION = 3000

function postOf({ author, title, text, url, publishedAt }: FeedEntry, readAt: string): SourcePost {
  const whole = text.startsWith(title) ? text : `${title}\n\n${text}`.trim()
  return {
    author,
    url,
    text: whole.length > LONGEST_QUESTION ? clip(whole, LONGEST_QUESTION) : whole,
    postedAt: publishedAt && publishedAt < readAt ? publishedAt : readAt,
  }
}

async function readForum(
  { runtime, targets }: ReplyWatch,
  { id: channelId, feed: url }: Targets["forums"][number],
  last: FeedState | undefined,
): Promise<FeedState> {
  const now = runtime.now()
  if (last && later(last.readAt, HOUR_MS) > now) return last
  const readAt = now.toISOString()
  const state: FeedState = {
    channelId,
    url,
    validators: {},
    seen: [],
    questions: [],
    ...last,
    readAt,
  }
  const { readFeed } = await import("@functions/channels/feeds/readFeed")
  const reading = await readFeed(runtime, url, state.validators)
  if (reading.status === "broken") return { ...state, brokenSince: state.brokenSince ?? readAt }
  if (reading.status === "unchanged") return { ...state, brokenSince: undefined }

  const { entries, validators } = reading
  const asked = entries
    // At the first reading, only its date can tell that an entry is new.
    .filter((entry) => !state.seen.includes(stableId(entry.url)))
    .filter(({ publishedAt }) => publishedAt !== undefined || state.seen.length > 0)
    .map((entry) => postOf(entry, readAt))
    .filter(({ text }) => asksSomething(text))
  const questions = [...asked, ...state.questions]
    .filter((post) => isRecentPost(post, now))
    .slice(0, MOST_QUESTIONS / targets.forums.length)
  return {
    channelId,
    url,
    readAt,
    validators,
    questions,
    seen: entries.map((entry) => stableId(entry.url)),
  }
}

function isLongBroken(feed: FeedState | undefined): boolean {
  return feed?.brokenSince !== undefined && later(feed.brokenSince, DAY_MS) <= new Date(feed.readAt)
}

/** Reads each watched feed that is due, and keeps its new questions. */
export async function readForums(watch: ReplyWatch): Promise<void> {
  const { runtime, uid, targets, state } = watch
  const readings = await Promise.all(
    targets.forums.map(async (forum) => {
      const last = state.feeds.find(
        ({ channelId, url }) => channelId === forum.id && url === forum.feed,
      )
      return { name: forum.name, last, next: await readForum(watch, forum, last) }
    }),
  )
  if (readings.length === state.feeds.length && readings.every(({ last, next }) => last === next))
    return

  const feeds = readings.map(({ next }) => next)
  // An update fails once the project has been deleted.
  const batch = runtime.store.db.batch().update(watch.ref, { feeds })
  for (const { name, last, next } of readings) {
    if (!isLongBroken(next) || isLongBroken(last)) continue
    addActivity(batch, runtime, uid, {
      event: `feedBroken ${next.channelId} ${next.brokenSince}`,
      project: { id: state.projectId, language: targets.language },
      summary: translate((t) => t.replies.feedBroken(name)),
    })
  }
  if (await tryConditionalWrite(batch.commit())) watch.state = { ...state, feeds }
}

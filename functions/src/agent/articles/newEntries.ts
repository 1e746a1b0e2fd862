import type { FeedEntry } from "@functions/channels/feeds/parseFeed"
import { pageKey } from "@functions/drafts/text/links"
import { wordsOf } from "@functions/drafts/text/words"
import { stableId } from "@functions/platform/hashing"
import type { Memory } from "../run/memory"

export type SeenEntry = NonNullable<Memory["articles"]>["seen"][number]

/**
 * Whether an entry was in the feed before. Editing or renumbering can change its link too; it is
 * then known by the id or the title of one whose link has left the feed.
 */
export function wasSeen(entry: SeenEntry, seen: SeenEntry[], feed: SeenEntry[]): boolean {
  return seen.some(
    ({ id, link, title }) =>
      link === entry.link ||
      ((id === entry.id || title === entry.title) && !feed.some((other) => other.link === link)),
  )
}

export type Articles = NonNullable<Memory["articles"]>

export function asSeen({ id, url, title }: FeedEntry): SeenEntry {
  const hash = (text: string): string => stableId(text).slice(0, 12)
  return {
    id: hash(id),
    link: hash(pageKey(new URL(url)) + new URL(url).hash),
    title: hash(wordsOf(title).join(" ") || url),
  }
}

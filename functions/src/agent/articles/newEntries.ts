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

import { announcedDrafts, type Announcement, isOutstanding } from "@domain/push"
import { type Stop, stopAll } from "@/utils/stop"
import type { LiveLists } from "../lists/LiveLists"
import type { LocalNotifier } from "./LocalNotifier"

/** Judges by what the server reports from now on, since a saved copy may be older than the push. */
function withdrawOnceHandled(
  lists: LiveLists,
  notifier: LocalNotifier,
  announcement: Announcement,
): Stop {
  const ids = announcedDrafts(announcement).map(({ draftId }) => draftId)
  const outstanding = new Set(ids)
  const follow = (id: string): Stop =>
    lists.follow("draft", { id }, ([draft]) => {
      if (!isOutstanding(announcement, draft) && outstanding.delete(id) && outstanding.size === 0) {
        notifier.withdraw(announcement).catch(console.warn)
      }
    })
  return stopAll(...ids.map(follow))
}

/** Withdraws a notification when all its drafts are handled, on this phone or elsewhere. */
export function withdrawHandled(lists: LiveLists, notifier: LocalNotifier): Stop {
  const watched = new Map<string, Stop>()

  function watch(shown: Announcement[]): void {
    const standing = new Map(shown.map((each) => [JSON.stringify(each), each]))
    for (const [key, stop] of watched) {
      if (!standing.has(key) && watched.delete(key)) stop()
    }
    for (const [key, announcement] of standing) {
      if (!watched.has(key)) watched.set(key, withdrawOnceHandled(lists, notifier, announcement))
    }
  }

  return stopAll(notifier.watchShown(watch), () => watch([]))
}

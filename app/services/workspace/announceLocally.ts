import type { Draft } from "@domain/draft"
import { PAGE_SIZE } from "@domain/lists"
import { announcementFor } from "@domain/push"
import { currentLanguage } from "@/i18n"
import { autorunWithCleanup } from "@/utils/autorunWithCleanup"
import { type Stop, stopAll } from "@/utils/stop"
import type { Workspace } from "./workspace"

/** By id, since drafts that are written side by side don't arrive in the order of their times. */
function arrivals(before: Draft[], now: Draft[]): Draft[] {
  // An old draft moves up into a full list when another is deleted.
  const oldest = before[PAGE_SIZE - 1]?.createdAt ?? ""
  return now.filter(
    ({ id, createdAt = "" }) => createdAt > oldest && before.every((seen) => seen.id !== id),
  )
}

function watchForNewDrafts({ identity, state, server, notifier }: Workspace): Stop {
  const { lists } = server
  let seen: Draft[] | undefined

  /** Judged by the device's document, as the server judges it, so that only one of them notifies. */
  function serverAnnounces(): boolean {
    const device = lists.cache.find("devices", state.notifications.deviceId ?? "")
    return server.description?.pushes !== false && Boolean(device?.enabled && device.deviceToken)
  }

  function announce(draft: Draft): Promise<void> {
    return notifier.show(
      announcementFor(draft, {
        userId: identity.userId,
        projectName: lists.cache.find("projects", draft.projectId)?.name ?? draft.channel,
        language: currentLanguage(),
        approveInline: state.notifications.approveInline,
        now: new Date(),
      }),
    )
  }

  return stopAll(
    lists.follow("devices", {}),
    lists.follow("projects", {}),
    lists.follow("newestDrafts", {}, (drafts) => {
      // The first answer is what was there already.
      const arrived = arrivals(seen ?? drafts, drafts)
      seen = drafts
      if (serverAnnounces()) return
      arrived.filter(({ status }) => status === "waiting").forEach((draft) => void announce(draft))
    }),
  )
}

/** Where no push can come, for lack of a gateway or a token, the running app announces drafts. */
export function announceLocally(workspace: Workspace): Stop {
  return autorunWithCleanup(() =>
    workspace.state.notifications.enabled ? watchForNewDrafts(workspace) : stopAll(),
  )
}

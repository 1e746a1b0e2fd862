import type { Draft } from "@domain/draft"
import { announcementFor } from "@domain/push"
import { currentLanguage } from "@/i18n"
import { stopAll, type Stop } from "@/utils/stop"
import { whileWatching } from "@/utils/whileWatching"
import type { Workspace } from "./workspace"

function watchForNewDrafts({ identity, state, server, push }: Workspace): Stop {
  const { lists } = server
  let newestSeen: string | undefined

  /** Judged by the device's document, as the server judges it, so that just one of them speaks. */
  function serverAnnounces(): boolean {
    const device = lists.cache.find("devices", state.notifications.deviceId ?? "")
    return server.description?.pushes !== false && Boolean(device?.enabled && device.deviceToken)
  }

  function announce(draft: Draft): Promise<void> {
    return push.show(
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
    lists.follow("newestDrafts", {}, (drafts) => {
      const since = newestSeen
      newestSeen = drafts[0]?.createdAt ?? ""
      // The first answer is what was there already.
      if (since === undefined || serverAnnounces()) return
      drafts
        .filter(({ status, createdAt = "" }) => status === "waiting" && createdAt > since)
        .forEach((draft) => void announce(draft))
    }),
  )
}

/** Where no push can come, for lack of a gateway or a token, the running app announces drafts. */
export function announceLocally(workspace: Workspace): Stop {
  return whileWatching(() =>
    workspace.state.notifications.enabled ? watchForNewDrafts(workspace) : stopAll(),
  )
}

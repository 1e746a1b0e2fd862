import { loadAsync as loadFonts } from "expo-font"
import { t } from "i18next"
import { autorun } from "mobx"
import { z } from "zod"
import { announcedDrafts, type Announcement, isOutstanding } from "@domain/push"
import { setLanguage } from "@/i18n"
import { type DeviceState, DeviceStateModel } from "@/models/DeviceState"
import { quietAtNight } from "@/services/push/quietAtNight"
import type { Services } from "@/services/services"
import { persistStores } from "@/services/storage/persistStores"
import { ScopedStorage } from "@/services/storage/ScopedStorage"
import { approveFromNotification } from "@/services/workspace/approveFromNotification"
import { Sessions } from "@/services/workspace/Sessions"
import type { Workspace } from "@/services/workspace/workspace"
import { fontFiles } from "@/theme"
import { onAppState } from "@/utils/foreground"
import { reviewScreen } from "@/utils/stories"

// A compiled parser costs more at start than it saves on lists of twenty rows.
z.config({ jitless: true })

/** The running app, without its screens. */
export interface Nodpost {
  services: Services
  state: DeviceState
  sessions: Sessions
}

async function restore(services: Services): Promise<Nodpost> {
  const state = DeviceStateModel.create()
  await persistStores(new ScopedStorage(), { session: state.session, language: state.language })

  function applyLanguage(): void {
    setLanguage(state.language.locale)
    void services.notifier.setLabels({
      approve: t("draft.approve"),
      approveAll: t("push.approveAll"),
      channels: t("push.channels", { returnObjects: true }),
    })
  }
  autorun(applyLanguage)
  // Android changes the system's language without restarting the app.
  onAppState("active", applyLanguage)

  const sessions = new Sessions(services, state)
  await sessions.resume()
  return { services, state, sessions }
}

/** Of a story, the first draft that is known to need the owner. */
function draftToOpen(
  workspace: Workspace | undefined,
  announcement: Announcement,
): string | undefined {
  const outstanding = announcedDrafts(announcement).find(({ draftId }) => {
    const known = workspace?.server.lists.cache.find("drafts", draftId)
    return known && isOutstanding(announcement, known)
  })
  return (outstanding ?? announcement).draftId
}

/** Starts all that needs no screen, so that a notification can be handled with none mounted. */
export function launch(services: Services): Promise<Nodpost> {
  const { push, notifier } = services
  // They load while the saved data is read. AppProviders waits for them.
  loadFonts(fontFiles).catch(console.warn)
  const launching = restore(services)

  async function addressedTo({ userId }: Announcement): Promise<Nodpost | undefined> {
    const app = await launching
    await app.sessions.goLive()
    return app.state.session.identity?.userId === userId ? app : undefined
  }

  push.onReceive(async (announcement) => {
    const app = await addressedTo(announcement)
    if (app?.sessions.workspace && app.state.notifications.enabled)
      await notifier.show(quietAtNight(announcement))
  })

  push.onAction(async ({ action, announcement }) => {
    const app = await addressedTo(announcement)
    if (!app) return
    const { workspace } = app.sessions
    if (action === "approve" && announcement.approvable) {
      await approveFromNotification(workspace, announcement, notifier)
    } else {
      const waiting = announcement.kind ? [] : announcedDrafts(announcement)
      app.state.review.askToOpen(draftToOpen(workspace, announcement), reviewScreen(waiting.length))
    }
  })

  return launching
}

import { t } from "i18next"
import { autorun } from "mobx"
import { z } from "zod"
import type { Announcement } from "@domain/push"
import { speak } from "@/i18n"
import { DeviceStateModel, type DeviceState } from "@/models/DeviceState"
import { keepSaved } from "@/models/keepSaved"
import type { Services } from "@/services/services"
import { Shelf } from "@/services/storage/Shelf"
import { approveFromNotification } from "@/services/workspace/approveFromNotification"
import { Sessions } from "@/services/workspace/Sessions"
import { whenAppTurns } from "@/utils/foreground"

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
  await keepSaved(new Shelf(), { session: state.session, language: state.language })

  function applyLanguage(): void {
    speak(state.language.locale)
    void services.push.setWords({ approve: t("draft.approve"), channel: t("push.channel") })
  }
  autorun(applyLanguage)
  // Android changes the system's language without restarting the app.
  whenAppTurns("active", applyLanguage)

  const sessions = new Sessions(services, state)
  await sessions.resume()
  return { services, state, sessions }
}

/** Starts all that needs no screen, so that a notification can be handled with none mounted. */
export function launch(services: Services): Promise<Nodpost> {
  const { push } = services
  const launching = restore(services)

  async function addressedTo({ userId }: Announcement): Promise<Nodpost | undefined> {
    const app = await launching
    return app.state.session.identity?.userId === userId ? app : undefined
  }

  push.onReceive(async (announcement) => {
    const app = await addressedTo(announcement)
    if (app?.sessions.workspace && app.state.notifications.enabled) await push.show(announcement)
  })

  push.onAction(async ({ action, announcement }) => {
    const app = await addressedTo(announcement)
    if (!app) return
    if (action === "open") return app.state.round.askToOpen(announcement.draftId)
    await approveFromNotification(app.sessions.workspace, announcement, push)
  })

  return launching
}

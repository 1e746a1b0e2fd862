import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { type Announcement, notificationId, readAnnouncement } from "@domain/push"
import { later, MINUTE_MS, SECOND_MS } from "@domain/utils/days"
import { onAppState } from "@/utils/foreground"
import { stopAll } from "@/utils/stop"
import { setReminders } from "./deviceReminders"
import type { LocalNotifier } from "./LocalNotifier"
import { setLabels } from "./notificationLabels"
import { readPermission } from "./notificationPermission"
import { scheduleNotification } from "./scheduleNotification"

/** The session's, of which there is one at a time. */
let watcher: ((shown: Announcement[]) => void) | undefined

/** By the system's identifier, which for a push on iOS is not ours. */
async function readShown(): Promise<[string, Announcement][]> {
  return (await Notifications.getPresentedNotificationsAsync()).flatMap(({ request }) => {
    const announcement = readAnnouncement(request.content.data)
    return announcement ? [[request.identifier, announcement]] : []
  })
}

function reportShown(): void {
  readShown()
    .then((shown) => watcher?.(shown.map(([, each]) => each)))
    .catch(console.warn)
}

export const deviceNotifier: LocalNotifier = {
  platform: Platform.OS === "ios" ? "ios" : "android",
  permission: readPermission,
  setLabels,
  setReminders,

  async show(notice) {
    await scheduleNotification(notice)
    // The system presents it a moment after it has taken it.
    setTimeout(reportShown, SECOND_MS)
  },
  async showLater(notice) {
    await scheduleNotification(notice, later(new Date(), MINUTE_MS))
    return {
      async cancel() {
        await Notifications.cancelScheduledNotificationAsync(notificationId(notice))
        await Notifications.dismissNotificationAsync(notificationId(notice))
      },
    }
  },

  watchShown(report) {
    watcher = report
    reportShown()
    return stopAll(
      onAppState("active", reportShown),
      onAppState("background", reportShown),
      () => (watcher = undefined),
    )
  },
  async withdraw(announcement) {
    for (const [identifier, shown] of await readShown()) {
      const isSame =
        notificationId(shown) === notificationId(announcement) && shown.kind === announcement.kind
      if (isSame) await Notifications.dismissNotificationAsync(identifier)
    }
  },

  async reset() {
    await setReminders([])
    await Notifications.dismissAllNotificationsAsync()
    // Android needs the network for this, and signing out must not wait for it.
    Notifications.unregisterForNotificationsAsync().catch(console.warn)
  },
}

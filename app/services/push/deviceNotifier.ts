import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { type Announcement, announcementData, NOTIFICATION_CATEGORY } from "@domain/push"
import type { LocalNotifier } from "./LocalNotifier"
import { APPROVE_ACTION } from "./notificationEvents"
import { readPermission } from "./notificationPermission"

const ANDROID_CHANNEL = "drafts"
const LATER_SECONDS = 60

async function schedule(
  announcement: Announcement,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: announcement.draftId,
    content: {
      title: announcement.heading,
      body: announcement.text,
      data: announcementData(announcement),
      ...(announcement.approvable && { categoryIdentifier: NOTIFICATION_CATEGORY }),
    },
    trigger,
  })
}

export const deviceNotifier: LocalNotifier = {
  platform: Platform.OS === "ios" ? "ios" : "android",
  permission: readPermission,

  show: (announcement) =>
    schedule(announcement, Platform.OS === "android" ? { channelId: ANDROID_CHANNEL } : null),
  async showLater(announcement) {
    const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL
    await schedule(announcement, { type, seconds: LATER_SECONDS, channelId: ANDROID_CHANNEL })
    return {
      async cancel() {
        await Notifications.cancelScheduledNotificationAsync(announcement.draftId)
        await Notifications.dismissNotificationAsync(announcement.draftId)
      },
    }
  },
  async setLabels({ approve, channel }) {
    if (Platform.OS === "android") {
      const importance = Notifications.AndroidImportance.DEFAULT
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
        name: channel,
        importance,
      })
    }
    await Notifications.setNotificationCategoryAsync(NOTIFICATION_CATEGORY, [
      {
        identifier: APPROVE_ACTION,
        buttonTitle: approve,
        options: { opensAppToForeground: false, isAuthenticationRequired: true },
      },
    ])
  },

  async reset() {
    await Notifications.dismissAllNotificationsAsync()
    // Android needs the network for this, and signing out must not wait for it.
    Notifications.unregisterForNotificationsAsync().catch(console.warn)
  },
}

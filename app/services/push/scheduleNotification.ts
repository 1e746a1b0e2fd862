import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { announcementData, categoryOf, notificationId } from "@domain/push"
import type { LocalNotice } from "./LocalNotifier"
import { androidChannelOf } from "./notificationLabels"

function triggerFor(notice: LocalNotice, date?: Date): Notifications.NotificationTriggerInput {
  const channelId = androidChannelOf(notice)
  if (date) return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }
  return Platform.OS === "android" ? { channelId } : null
}

/** Has the system show it at that time, or at once. */
export async function scheduleNotification(notice: LocalNotice, at?: Date): Promise<void> {
  const categoryIdentifier = categoryOf(notice)
  await Notifications.scheduleNotificationAsync({
    identifier: notificationId(notice),
    content: {
      title: notice.heading,
      body: notice.text,
      data: announcementData(notice),
      sound: !notice.silent,
      ...(categoryIdentifier && { categoryIdentifier }),
    },
    trigger: triggerFor(notice, at),
  })
}

import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { announcementData, NOTIFICATION_CATEGORY, type Announcement } from "@domain/push"
import { APPROVE_ACTION, listenToNotifications, type Handlers } from "./notificationEvents"
import type { Permission, PushChannel } from "./PushChannel"

const ANDROID_CHANNEL = "drafts"
const LATER_SECONDS = 60

/** Android can hold the permission as `granted` while notifications are switched off. */
function isAllowed({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === "granted"
}

async function permission(): Promise<Permission> {
  const answer = await Notifications.getPermissionsAsync()
  if (isAllowed(answer)) return "granted"
  // Android 13 reports "denied" before it has ever asked.
  return answer.canAskAgain && !answer.granted ? "undetermined" : "denied"
}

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

async function deviceToken(): Promise<string> {
  try {
    return (await Notifications.getDevicePushTokenAsync()).data
  } catch (error) {
    console.warn("No push token, so only the running app announces drafts", error)
    return ""
  }
}

/** Call this while the bundle loads: a press on a killed app runs no component. */
export function devicePush(): PushChannel {
  const handlers: Handlers = {}
  const replayLastPress = listenToNotifications(handlers)

  return {
    platform: Platform.OS === "ios" ? "ios" : "android",
    permission,
    async register() {
      // On Android even a needless request can pause the app, whose return would register again.
      const granted =
        (await permission()) === "granted" ||
        isAllowed(await Notifications.requestPermissionsAsync())
      return granted
        ? { permission: "granted", token: await deviceToken() }
        : { permission: "denied", token: "" }
    },
    async unregister() {
      await Notifications.dismissAllNotificationsAsync()
      // Android needs the network for this, and signing out must not wait for it.
      Notifications.unregisterForNotificationsAsync().catch(console.warn)
    },
    onReceive(handler) {
      handlers.receive = handler
    },
    onAction(handler) {
      handlers.press = handler
      replayLastPress()
    },
    show: (announcement) =>
      schedule(announcement, Platform.OS === "android" ? { channelId: ANDROID_CHANNEL } : null),
    async showLater(announcement) {
      const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL
      await schedule(announcement, { type, seconds: LATER_SECONDS, channelId: ANDROID_CHANNEL })
      return {
        async callOff() {
          await Notifications.cancelScheduledNotificationAsync(announcement.draftId)
          await Notifications.dismissNotificationAsync(announcement.draftId)
        },
      }
    },
    async setWords({ approve, channel }) {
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
  }
}

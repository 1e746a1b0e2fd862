import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { announcementData, NOTIFICATION_CATEGORY } from "@domain/push"
import { APPROVE_ACTION, listenToNotifications, type Handlers } from "./notificationEvents"
import type { Permission, PushChannel } from "./PushChannel"

const ANDROID_CHANNEL = "drafts"

function permissionOf(status: Notifications.NotificationPermissionsStatus): Permission {
  if (status.granted) return "granted"
  // Android 13 reports "denied" before it has ever asked.
  return status.canAskAgain ? "undetermined" : "denied"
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
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
    async register() {
      const { granted } = await Notifications.requestPermissionsAsync()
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
    async show(announcement) {
      await Notifications.scheduleNotificationAsync({
        identifier: announcement.draftId,
        content: {
          title: announcement.heading,
          body: announcement.text,
          data: announcementData(announcement),
          ...(announcement.approvable && { categoryIdentifier: NOTIFICATION_CATEGORY }),
        },
        trigger: Platform.OS === "android" ? { channelId: ANDROID_CHANNEL } : null,
      })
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

import * as Notifications from "expo-notifications"
import { type Handlers, listenToNotifications } from "./notificationEvents"
import { isAllowed, readPermission } from "./notificationPermission"
import type { PushChannel } from "./PushChannel"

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
    async register() {
      // On Android even a needless request can pause the app, whose return would register again.
      const granted =
        (await readPermission()) === "granted" ||
        isAllowed(await Notifications.requestPermissionsAsync())
      return granted
        ? { permission: "granted", token: await deviceToken() }
        : { permission: "denied", token: "" }
    },
    onReceive(handler) {
      handlers.receive = handler
    },
    onAction(handler) {
      handlers.press = handler
      replayLastPress()
    },
  }
}

import * as Notifications from "expo-notifications"
import { defineTask } from "expo-task-manager"
import { Platform } from "react-native"
import { type Announcement, readAnnouncement } from "@domain/push"
import { APPROVE_ACTION } from "./notificationLabels"
import type { Press } from "./PushChannel"

const BACKGROUND_TASK = "nodpost.notifications"

export interface Handlers {
  receive?: (announcement: Announcement) => Promise<void>
  press?: (press: Press) => Promise<void>
}

/** A listener gets the custom data parsed. The background task gets it as text. */
function announcementIn(content: {
  data?: unknown
  dataString?: string
}): Announcement | undefined {
  return readAnnouncement(content.data ?? JSON.parse(content.dataString ?? "null"))
}

/**
 * Gathers the system's several ways of telling about a push or a press into one call each.
 * Returns a function that delivers the press which started the app, if one did.
 */
export function listenToNotifications(handlers: Handlers): () => void {
  // One press can arrive through the task, the listener and as the last response.
  const presses = new Map<string, Promise<void>>()

  async function handlePress(response: Notifications.NotificationResponse): Promise<void> {
    const { identifier, content } = response.notification.request
    const announcement = announcementIn(content)
    if (!announcement) return
    Notifications.clearLastNotificationResponse()
    const action = response.actionIdentifier === APPROVE_ACTION ? "approve" : "open"
    // Android leaves a notification standing after a press on its button. It goes first, since a
    // notice about the press takes the same identifier.
    await Notifications.dismissNotificationAsync(identifier).catch(console.warn)
    await handlers.press?.({ action, announcement })
  }

  function onPress(response: Notifications.NotificationResponse): Promise<void> {
    const { request, date } = response.notification
    const press = [request.identifier, date, response.actionIdentifier].join()
    const handling = presses.get(press) ?? handlePress(response)
    presses.set(press, handling)
    return handling
  }

  async function onPush(announcement: Announcement | undefined): Promise<void> {
    if (announcement) await handlers.receive?.(announcement)
  }

  Notifications.addNotificationResponseReceivedListener((response) => void onPress(response))

  Notifications.setNotificationHandler({
    async handleNotification({ request: { trigger, content } }) {
      // The app shows a push itself, once it has checked whom it is for.
      const isPush = trigger !== null && "type" in trigger && trigger.type === "push"
      if (isPush && Platform.OS === "ios") void onPush(announcementIn(content))
      return {
        shouldShowBanner: !isPush,
        shouldShowList: !isPush,
        shouldPlaySound: Boolean(content.sound) && announcementIn(content)?.kind === "reminder",
        shouldSetBadge: false,
      }
    },
  })

  if (Platform.OS === "android") {
    defineTask<Notifications.NotificationTaskPayload>(BACKGROUND_TASK, ({ data: payload }) =>
      "actionIdentifier" in payload ? onPress(payload) : onPush(announcementIn(payload.data)),
    )
    Notifications.registerTaskAsync(BACKGROUND_TASK).catch(console.warn)
  }

  return () => {
    const last = Notifications.getLastNotificationResponse()
    // On Android, Approve reaches the task when it is pressed. Read here, it may be days old.
    const isForTask = Platform.OS === "android" && last?.actionIdentifier === APPROVE_ACTION
    if (last && !isForTask) void onPress(last)
  }
}

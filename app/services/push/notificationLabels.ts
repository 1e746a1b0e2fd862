import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { NOTIFICATION_CATEGORY, STORY_CATEGORY } from "@domain/push"
import type { LocalNotice, NotificationLabels } from "./LocalNotifier"

type AndroidChannel = keyof NotificationLabels["channels"]

/**
 * On iOS, Approve opens the app: a killed app runs no JavaScript for a background action, so the
 * press would be lost or take effect days later. A press on the background action "approve", which
 * earlier versions registered there, only opens its draft.
 */
const OPENS_APP = Platform.OS === "ios"
export const APPROVE_ACTION = OPENS_APP ? "approveInApp" : "approve"

/** On Android the channel decides the sound. */
export function androidChannelOf({ kind, silent }: LocalNotice): AndroidChannel {
  if (silent) return "night"
  if (kind === "reminder") return "reminders"
  return kind === "problem" ? "problems" : "drafts"
}

export async function setLabels({
  approve,
  approveAll,
  channels,
}: NotificationLabels): Promise<void> {
  if (Platform.OS === "android") {
    const { LOW, DEFAULT, HIGH } = Notifications.AndroidImportance
    const importance = { drafts: DEFAULT, problems: DEFAULT, reminders: HIGH, night: LOW }
    for (const id of Object.keys(channels) as AndroidChannel[]) {
      await Notifications.setNotificationChannelAsync(id, {
        name: channels[id],
        importance: importance[id],
      })
    }
  }
  const options = { opensAppToForeground: OPENS_APP, isAuthenticationRequired: true }
  const titles = { [NOTIFICATION_CATEGORY]: approve, [STORY_CATEGORY]: approveAll }
  for (const [category, buttonTitle] of Object.entries(titles)) {
    await Notifications.setNotificationCategoryAsync(category, [
      { identifier: APPROVE_ACTION, buttonTitle, options },
    ])
  }
}

import * as Notifications from "expo-notifications"
import { notificationId, readAnnouncement } from "@domain/push"
import type { Reminder } from "./LocalNotifier"
import { scheduleNotification } from "./scheduleNotification"

/** iOS keeps 64 scheduled notifications for an app, and an approval under way needs one. */
const MOST_SCHEDULED = 60

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  // One whose time has just passed stays, since Android may deliver it some minutes late.
  const wanted = reminders.map(notificationId)
  const coming = reminders
    .filter(({ at }) => new Date(at) > new Date())
    .sort((one, other) => one.at.localeCompare(other.at))
  const tooFar = coming.splice(MOST_SCHEDULED).map(notificationId)

  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const isReminder = readAnnouncement(content.data)?.kind === "reminder"
    if (isReminder && (!wanted.includes(identifier) || tooFar.includes(identifier))) {
      await Notifications.cancelScheduledNotificationAsync(identifier)
    }
  }
  for (const reminder of coming) {
    // iOS refuses a time that has passed meanwhile, which must not cost the later ones.
    await scheduleNotification(reminder, new Date(reminder.at)).catch(console.warn)
  }
}

let replacing = Promise.resolve()

/** In order, so that an earlier set can't land on top of a later one or of a sign-out. */
export function setReminders(reminders: Reminder[]): Promise<void> {
  replacing = replacing.then(() => replaceReminders(reminders)).catch(console.warn)
  return replacing
}

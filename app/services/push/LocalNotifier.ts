import type { Announcement } from "@domain/push"
import type { Permission } from "@/models/NotificationStore"
import type { Stop } from "@/utils/stop"

export interface LocalNotice extends Announcement {
  silent?: boolean
}

export interface Reminder extends Announcement {
  at: string
}

export interface NotificationLabels {
  approve: string
  approveAll: string
  /** Android lists these in the system's settings. */
  channels: Record<"drafts" | "problems" | "reminders" | "night", string>
}

/** The phone's notification centre, for the notices that the app raises itself. */
export interface LocalNotifier {
  readonly platform: "ios" | "android"
  /** Never asks the owner. */
  permission: () => Promise<Permission>
  /** Shows a notification, in the place of an earlier one with its id. */
  show: (notice: LocalNotice) => Promise<void>
  /** Has the system show it in a minute, unless the app is still running to cancel it. */
  showLater?: (notice: LocalNotice) => Promise<{ cancel: () => Promise<void> }>
  /** Reports the notifications that stand, pushes included, now and when they may have changed. */
  watchShown: (report: (shown: Announcement[]) => void) => Stop
  withdraw: (announcement: Announcement) => Promise<void>
  /** Cancels all other reminders, and has the system show those whose time is still to come. */
  setReminders: (reminders: Reminder[]) => Promise<void>
  /** The system stores these labels, so they are set again in each new language. */
  setLabels: (labels: NotificationLabels) => Promise<void>
  /** For a sign-out: removes every notification and reminder, and gives up the push token. */
  reset: () => Promise<void>
}

import type { Announcement } from "@domain/push"
import type { Permission } from "@/models/NotificationStore"

/** The phone's notification centre, for the notices that the app raises itself. */
export interface LocalNotifier {
  readonly platform: "ios" | "android"
  /** Never asks the owner. */
  permission: () => Promise<Permission>
  /** Shows a notification, in the place of an earlier one about the same draft. */
  show: (announcement: Announcement) => Promise<void>
  /** Has the system show it in a minute, unless the app is still running to cancel it. */
  showLater?: (announcement: Announcement) => Promise<{ cancel: () => Promise<void> }>
  /** The system stores these labels, so they are set again in each new language. */
  setLabels: (labels: { approve: string; channel: string }) => Promise<void>
  /** For a sign-out: removes every notification and gives up the push token. */
  reset: () => Promise<void>
}

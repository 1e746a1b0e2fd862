import type { Announcement } from "@domain/push"
import type { Permission } from "@/models/NotificationStore"

export interface Press {
  action: "open" | "approve"
  announcement: Announcement
}

/** How new drafts reach the owner while they aren't looking at the app. */
export interface PushChannel {
  /** Asks for permission where that is still open. The token is empty if the system gives none. */
  register: () => Promise<{ permission: Permission; token: string }>
  /** For a push that the system has not shown by itself. */
  onReceive: (handler: (announcement: Announcement) => Promise<void>) => void
  /** Called once for each press, also when the press started the app. */
  onAction: (handler: (press: Press) => Promise<void>) => void
}

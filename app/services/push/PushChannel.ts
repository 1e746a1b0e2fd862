import type { Announcement } from "@domain/push"

export type Permission = "granted" | "denied" | "undetermined"

export interface Press {
  action: "open" | "approve"
  announcement: Announcement
}

/** How new drafts reach the owner while they aren't looking at the app. */
export interface PushChannel {
  readonly platform: "ios" | "android"
  permission: () => Promise<Permission>
  /** Asks for permission where that is still open. The token is empty if the system gives none. */
  register: () => Promise<{ permission: Permission; token: string }>
  /** Gives up the token and removes every notification shown. */
  unregister: () => Promise<void>
  /** For a push that the system has not shown by itself. */
  onReceive: (handler: (announcement: Announcement) => Promise<void>) => void
  /** Called once for each press, also when the press started the app. */
  onAction: (handler: (press: Press) => Promise<void>) => void
  /** Shows a notification, in the place of an earlier one about the same draft. */
  show: (announcement: Announcement) => Promise<void>
  /** Leaves it with the system to show in a minute, unless the app lives to call it off. */
  showLater?: (announcement: Announcement) => Promise<{ callOff: () => Promise<void> }>
  /** The system stores these words, so they are set again in each new language. */
  setWords: (words: { approve: string; channel: string }) => Promise<void>
}

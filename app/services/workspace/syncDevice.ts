import { autorun, reaction } from "mobx"
import type { NotificationPref } from "@domain/device"
import { languageFor } from "@/i18n"
import { onAppState } from "@/utils/foreground"
import { type Stop, stopAll } from "@/utils/stop"
import type { Workspace } from "./workspace"

/** Keeps this phone's document on the server in step with its settings, token and language. */
export function syncDevice({
  state: { notifications, language },
  server,
  push,
  notifier,
}: Workspace): Stop {
  /** Never asks the owner: that happens when they turn notifications on. */
  async function refreshPermission(): Promise<void> {
    const permission = await notifier.permission()
    if (!notifications.enabled) return notifications.setAccess({ permission, token: "" })
    notifications.setAccess(
      permission === "granted" ? await push.register() : { permission: "denied", token: "" },
    )
  }

  // In order, so that an earlier setting can't land on top of a later one.
  let saving: Promise<unknown> = Promise.resolve()

  function save(): void {
    const { deviceId, enabled, approveInline, token } = notifications
    if (!deviceId || token === undefined || !server.online) return
    const pref: NotificationPref = {
      enabled,
      approveInline,
      deviceToken: token,
      platform: notifier.platform,
      language: languageFor(language.locale),
    }
    saving = saving.then(() =>
      server.request((connection) => connection.saveDevice(deviceId, pref)),
    )
  }

  void refreshPermission()
  return stopAll(
    autorun(save),
    onAppState("active", () => void refreshPermission()),
    // The system needs the network to issue a token.
    reaction(
      () => server.online,
      (online) => online && void refreshPermission(),
    ),
  )
}

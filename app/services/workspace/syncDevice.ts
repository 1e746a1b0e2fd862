import { autorun, observable, reaction, runInAction } from "mobx"
import type { NotificationPref } from "@domain/device"
import { languageFor } from "@/i18n"
import { deviceTimeZone } from "@/utils/deviceDays"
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

  const timeZone = observable.box(deviceTimeZone())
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
      timeZone: timeZone.get(),
    }
    saving = saving.then(() =>
      server.request((connection) => connection.saveDevice(deviceId, pref)),
    )
  }

  void refreshPermission()
  return stopAll(
    autorun(save),
    onAppState("active", () => runInAction(() => timeZone.set(deviceTimeZone()))),
    onAppState("active", () => void refreshPermission()),
    // The system needs the network to issue a token.
    reaction(
      () => server.online,
      (online) => online && void refreshPermission(),
    ),
  )
}

import { types } from "mobx-state-tree"

export type Permission = "granted" | "denied" | "undetermined"

export const NotificationStore = types
  .model("Notifications", {
    /** Names this phone's document on the server, from the first time they were turned on. */
    deviceId: types.maybe(types.string),
    enabled: false,
    approveInline: false,
    /** Whether a by-hand approval has offered to turn them on. */
    offered: false,
  })
  .volatile(() => ({
    permission: "undetermined" as Permission,
    /** Undefined until the system has been asked. */
    token: undefined as string | undefined,
  }))
  .actions((self) => ({
    enable(newDeviceId: string): void {
      self.deviceId ??= newDeviceId
      self.enabled = true
    },
    takeOffer(): boolean {
      const isFirst = !self.offered
      self.offered = true
      return isFirst
    },
    disable(): void {
      self.enabled = false
    },
    allowInlineApproval(approveInline: boolean): void {
      self.approveInline = approveInline
    },
    setAccess({ permission, token }: { permission: Permission; token: string }): void {
      self.permission = permission
      self.token = token
    },
  }))

import { observable, runInAction } from "mobx"
import type { Announcement } from "@domain/push"
import type { Permission } from "@/models/NotificationStore"
import type { LocalNotifier } from "@/services/push/LocalNotifier"
import type { Press, PushChannel } from "@/services/push/PushChannel"

/** A phone's notifications, for the browser and for tests. */
export class FakePush implements PushChannel, LocalNotifier {
  readonly platform = "android"
  /** By draft. */
  readonly shown = observable.map<string, Announcement>({}, { deep: false })
  /** What the owner answers when the system asks. */
  answer: Permission = "granted"
  registered = false
  private receiver?: (announcement: Announcement) => Promise<void>
  private actor?: (press: Press) => Promise<void>

  constructor(readonly token: string) {}

  /** The "new draft" event. */
  async receive(announcement: Announcement): Promise<void> {
    await this.receiver?.(announcement)
  }

  async press(action: Press["action"], announcement: Announcement): Promise<void> {
    this.dismiss(announcement)
    await this.actor?.({ action, announcement })
  }

  dismiss({ draftId }: Announcement): void {
    runInAction(() => this.shown.delete(draftId))
  }

  async permission(): Promise<Permission> {
    return this.answer
  }

  async register(): ReturnType<PushChannel["register"]> {
    this.registered = this.answer === "granted"
    return { permission: this.answer, token: this.registered ? this.token : "" }
  }

  async reset(): Promise<void> {
    this.registered = false
    runInAction(() => this.shown.clear())
  }

  onReceive(handler: typeof this.receiver): void {
    this.receiver = handler
  }

  onAction(handler: typeof this.actor): void {
    this.actor = handler
  }

  async show(announcement: Announcement): Promise<void> {
    runInAction(() => this.shown.set(announcement.draftId, announcement))
  }

  /** The tray takes its words from the app's language. */
  async setLabels(): Promise<void> {}
}

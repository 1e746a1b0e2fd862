import { observable, reaction, runInAction } from "mobx"
import { type Announcement, notificationId } from "@domain/push"
import type { Permission } from "@/models/NotificationStore"
import type { LocalNotice, LocalNotifier, Reminder } from "@/services/push/LocalNotifier"
import type { Press, PushChannel } from "@/services/push/PushChannel"
import type { Stop } from "@/utils/stop"

/** A phone's notifications, for the browser and for tests. */
export class FakePush implements PushChannel, LocalNotifier {
  readonly platform = "android"
  /** By id, which is mostly the draft's. */
  readonly shown = observable.map<string, LocalNotice>({}, { deep: false })
  /** Those that have not been shown yet. */
  readonly reminders = observable.array<Reminder>([], { deep: false })
  /** What the owner answers when the system asks. */
  answer: Permission = "granted"
  registered = false
  /** In a browser a closed app keeps running, but like a real one it must withdraw nothing. */
  isAppClosed = (): boolean => false
  private receiver?: (announcement: Announcement) => Promise<void>
  private actor?: (press: Press) => Promise<void>

  constructor(readonly token: string) {}

  /** The "new draft" event. */
  async receive(announcement: Announcement): Promise<void> {
    await this.receiver?.(announcement)
  }

  async press(action: Press["action"], announcement: Announcement): Promise<void> {
    await this.withdraw(announcement)
    await this.actor?.({ action, announcement })
  }

  /** Shows the reminders that are due by that time. */
  ring(time = new Date()): void {
    for (const reminder of this.reminders.filter(({ at }) => new Date(at) <= time)) {
      runInAction(() => this.reminders.remove(reminder))
      void this.show(reminder)
    }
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
    await this.setReminders([])
    runInAction(() => this.shown.clear())
  }

  onReceive(handler: typeof this.receiver): void {
    this.receiver = handler
  }

  onAction(handler: typeof this.actor): void {
    this.actor = handler
  }

  async show(notice: LocalNotice): Promise<void> {
    runInAction(() => this.shown.set(notificationId(notice), notice))
  }

  watchShown(report: (shown: Announcement[]) => void): Stop {
    const seenByApp = (): Announcement[] => (this.isAppClosed() ? [] : [...this.shown.values()])
    return reaction(seenByApp, (shown) => report(shown), { fireImmediately: true })
  }

  async withdraw(announcement: Announcement): Promise<void> {
    runInAction(() => this.shown.delete(notificationId(announcement)))
  }

  async setReminders(reminders: Reminder[]): Promise<void> {
    runInAction(() => {
      const pending = this.reminders.map(notificationId)
      this.reminders.replace(
        reminders.filter(
          (each) => new Date(each.at) > new Date() || pending.includes(notificationId(each)),
        ),
      )
    })
  }

  /** The tray takes its words from the app's language. */
  async setLabels(): Promise<void> {}
}

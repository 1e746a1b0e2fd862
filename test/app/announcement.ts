import { announcementFor, type Announcement } from "@domain/push"
import { aDraft, NOW } from "../support/rows"

/** What the server pushes about `aDraft()` where "Approve from notification" is on. */
export function anAnnouncement(fields: Partial<Announcement> = {}): Announcement {
  const occasion = {
    userId: "owner",
    projectName: "Bakery",
    approveInline: true,
    now: new Date(NOW),
  }
  return { ...announcementFor(aDraft(), { ...occasion, language: "en" }), ...fields }
}

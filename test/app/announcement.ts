import type { Draft } from "@domain/draft"
import type { Announcement } from "@domain/push"
import { announcementFor } from "@domain/pushContent"
import { aDraft, NOW } from "../support/rows"

/** What the server pushes about `aDraft()` where "Approve from notification" is on. */
export function anAnnouncement(
  fields: Partial<Announcement> = {},
  siblings: Draft[] = [],
): Announcement {
  const occasion = {
    userId: "owner",
    projectName: "Bakery",
    timeZone: "Europe/Berlin",
    approveInline: true,
    now: new Date(NOW),
  }
  return { ...announcementFor(aDraft(), { ...occasion, language: "en" }, siblings), ...fields }
}

import { type Announcement, isQuietAt } from "@domain/push"
import { formatTime } from "@/i18n/format"
import type { LocalNotice } from "./LocalNotifier"

export function quietAtNight(announcement: Announcement): LocalNotice {
  return { ...announcement, silent: isQuietAt(formatTime(new Date().toISOString())) }
}

import * as logger from "firebase-functions/logger"
import type { Device } from "@domain/device"
import { type Announcement, announcementData, categoryOf } from "@domain/push"
import type { Settings } from "@functions/platform/settings"

const PLATFORM_NUMBERS = { ios: 1, android: 2 }

/** One notification in gorush's format. */
export interface Push {
  /** Comes back with a failure, whose token is masked. */
  notif_id: string
  tokens: [string]
  platform: number
  priority: "high"
  /** expo-notifications surfaces custom data from `body`: an object on iOS, JSON on Android. */
  data: { body: object | string }
  topic?: string
  title?: string
  message?: string
  sound?: string
  category?: string
}

export function pushFor(
  settings: Settings,
  device: Device,
  announcement: Announcement,
  { silent }: { silent: boolean },
): Push {
  const target = {
    notif_id: device.id,
    tokens: [device.deviceToken],
    priority: "high",
  } satisfies Partial<Push>
  const body = announcementData(announcement)

  // Android draws no buttons on a message that it shows itself, so the app gets data to show.
  if (device.platform === "android") {
    return { ...target, platform: PLATFORM_NUMBERS.android, data: { body: JSON.stringify(body) } }
  }

  const topic = settings.optional("PUSH_TOPIC")
  if (!topic) logger.error("The setting PUSH_TOPIC, the iOS app's bundle id, is missing")
  return {
    ...target,
    platform: PLATFORM_NUMBERS.ios,
    data: { body },
    topic,
    title: announcement.heading,
    message: announcement.text,
    sound: silent ? undefined : "default",
    category: categoryOf(announcement),
  }
}

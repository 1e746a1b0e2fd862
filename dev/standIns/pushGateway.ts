import { randomUUID } from "node:crypto"
import express from "express"
import { z } from "zod"
import { type Announcement, readAnnouncement } from "@domain/push"
import { listen, type ListenOptions, type Running } from "./listen"

const IOS = 1
const ANDROID = 2
const LARGEST_PAYLOAD = 4096

const notificationSchema = z.looseObject({
  notif_id: z.string().optional(),
  tokens: z.array(z.string()).min(1),
  platform: z.literal([IOS, ANDROID]),
  topic: z.string().optional(),
  title: z.string().optional(),
  message: z.string().optional(),
  sound: z.string().optional(),
  category: z.string().optional(),
  data: z.record(z.string(), z.unknown()).default({}),
})
type Notification = z.infer<typeof notificationSchema>

const requestSchema = z.object({ notifications: z.array(notificationSchema).min(1).max(100) })

export interface DeliveredPush {
  id: string
  token: string
  platform: "ios" | "android"
  /** What the app would read from it. */
  announcement?: Announcement
  /** As the server sent it. */
  notification: Notification
}

export interface PushGateway extends Running {
  /** Newest first. */
  pushes: DeliveredPush[]
  /** Add a token to have its app uninstalled. */
  deadTokens: Set<string>
}

/** Why Apple or Google would not deliver it, in their words. */
function rejectionReason(notification: Notification, isDead: boolean): string | undefined {
  const { platform, topic, title, message, sound, category, data } = notification
  const aps = platform === IOS ? { alert: { title, body: message }, sound, category } : undefined
  // Go's JSON writer spends six bytes on each of these.
  const payload = JSON.stringify({ aps, ...data }).replace(/[<>&]/g, "\\u00XX")
  const isTooLarge = Buffer.byteLength(payload) > LARGEST_PAYLOAD

  if (platform === IOS && !topic) return "MissingTopic"
  if (isDead) return platform === IOS ? "Unregistered" : "Requested entity was not found."
  if (isTooLarge) return platform === IOS ? "PayloadTooLarge" : "Android message is too big"
  return undefined
}

function announcementIn({ platform, data }: Notification): Announcement | undefined {
  const isJsonText = platform === ANDROID && typeof data.body === "string"
  return readAnnouncement(isJsonText ? JSON.parse(String(data.body)) : data.body)
}

/** gorush's HTTP API, as it answers with `core.sync: true`. */
export async function startPushGateway(place?: ListenOptions): Promise<PushGateway> {
  const pushes: DeliveredPush[] = []
  const deadTokens = new Set<string>()

  const app = express().post("/api/push", express.json({ limit: "1mb" }), (request, response) => {
    const { data, error } = requestSchema.safeParse(request.body)
    if (error) return response.status(400).json({ code: 400, message: z.prettifyError(error) })

    const logs = []
    let counts = 0
    for (const notification of data.notifications) {
      const { notif_id, tokens, message = "" } = notification
      const platform = notification.platform === IOS ? "ios" : "android"
      for (const token of tokens) {
        counts++
        const error = rejectionReason(notification, deadTokens.has(token))
        if (error) {
          const masked = "*".repeat(token.length)
          logs.push({ notif_id, type: "failed-push", platform, token: masked, message, error })
        } else {
          const announcement = announcementIn(notification)
          pushes.unshift({ id: randomUUID(), token, platform, announcement, notification })
        }
      }
    }
    return response.json({ success: "ok", counts, logs })
  })

  return { ...(await listen(app, place)), pushes, deadTokens }
}

import { Timestamp } from "firebase-admin/firestore"
import * as z from "zod"
import { type Announcement, isQuietAt } from "@domain/push"
import type { AnnouncementContext } from "@domain/pushContent"
import { clockIn, DAY_MS, later } from "@domain/utils/days"
import { timeZoneSchema } from "@domain/values"
import { listPushableDevices } from "@functions/accounts/sessions/devices"
import { stableId } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { privateCollection, timestampSchema } from "@functions/platform/store/privateCollection"
import { rowOf } from "@functions/platform/store/store"
import { sendPushes } from "./gateway"
import { pushFor } from "./pushFor"
import { removeToken } from "./removeToken"

/** Longer than a trigger is retried. */
const REMEMBERED_MS = 8 * DAY_MS

/** Whoever creates this document sends the pushes. */
const claimSchema = z.object({ expiresAt: timestampSchema })

interface Occasion {
  /** Names what happened within its account. */
  id: string
  projectId: string
  /** Reads what there is to say, if anything, and returns how to say it to one phone. */
  prepare: () => Promise<((context: AnnouncementContext) => Announcement) | undefined>
}

/**
 * Tells the owner's phones, once however often it is called. It throws only while the gateway is
 * unreachable, so that the calling trigger is retried.
 */
export async function pushOnce(runtime: Runtime, uid: string, occasion: Occasion): Promise<void> {
  const { store, settings, now } = runtime
  const gatewayUrl = settings.optional("PUSH_URL")
  if (!gatewayUrl) return

  const docs = await listPushableDevices(runtime, uid)
  const devices = docs
    .flatMap((snapshot) => rowOf("devices", snapshot) ?? [])
    .filter(({ enabled, platform }) => enabled && platform)
  if (devices.length === 0) return

  const [project, announcementIn] = await Promise.all([
    store.read(uid, "projects", occasion.projectId),
    occasion.prepare(),
  ])
  if (!project || !announcementIn) return
  const pushes = devices.map((device) => {
    const timeZone = timeZoneSchema.safeParse(device.timeZone).data ?? project.timeZone
    const context = {
      userId: uid,
      projectName: project.name,
      language: device.language ?? project.language,
      timeZone,
      approveInline: device.approveInline,
      now: now(),
    }
    return pushFor(settings, device, announcementIn(context), {
      silent: isQuietAt(clockIn(now(), timeZone)),
    })
  })

  const claims = privateCollection(store.db, "announcements", claimSchema)
  const claim = claims.doc(stableId(uid, occasion.id))
  const expiresAt = Timestamp.fromDate(later(now(), REMEMBERED_MS))
  if (!(await tryConditionalWrite(claim.create({ expiresAt })))) return

  const { unavailable, dead } = await sendPushes(gatewayUrl, pushes)
  if (unavailable) {
    await claim.delete()
    throw new Error(`The push gateway is away, so ${occasion.id} is not announced yet`)
  }
  await Promise.all(docs.filter(({ id }) => dead.includes(id)).map(removeToken))
}

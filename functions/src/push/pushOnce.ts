import { Timestamp } from "firebase-admin/firestore"
import { z } from "zod"
import type { Announcement, AnnouncementContext } from "@domain/push"
import { DAY_MS, later } from "@domain/utils/days"
import { stableId } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { privateCollection, timestampSchema } from "@functions/platform/store/privateCollection"
import { rowOf } from "@functions/platform/store/store"
import { sendPushes } from "./gateway"
import { pushFor } from "./pushFor"
import { removeToken } from "./removeToken"

/** As many as gorush takes in one request. */
const MOST_DEVICES = 100
/** Longer than a trigger is retried. */
const REMEMBERED_MS = 8 * DAY_MS

/** Whoever creates this document sends the pushes. */
const claimSchema = z.object({ expiresAt: timestampSchema })

interface Occasion {
  /** Names what happened within its account. */
  id: string
  projectId: string
  /** Reads what there is to say, and returns how to say it to one phone. */
  prepare: () => Promise<(context: AnnouncementContext) => Announcement>
}

/**
 * Tells the owner's phones, once however often it is called. It throws only while the gateway is
 * unreachable, so that the calling trigger is retried.
 */
export async function pushOnce(runtime: Runtime, uid: string, occasion: Occasion): Promise<void> {
  const { store, settings, now } = runtime
  const gatewayUrl = settings.optional("PUSH_URL")
  if (!gatewayUrl) return

  const withToken = { filters: [["deviceToken", ">", ""]], limit: MOST_DEVICES } as const
  const { docs } = await store.query(store.collection(uid, "devices"), withToken).get()
  const devices = docs
    .flatMap((snapshot) => rowOf("devices", snapshot) ?? [])
    .filter(({ enabled, platform }) => enabled && platform)
  if (devices.length === 0) return

  const [project, announcementIn] = await Promise.all([
    store.read(uid, "projects", occasion.projectId),
    occasion.prepare(),
  ])
  if (!project) return
  const pushes = devices.map((device) => {
    const context = {
      userId: uid,
      projectName: project.name,
      language: device.language ?? project.language,
      approveInline: device.approveInline,
      now: now(),
    }
    return pushFor(settings, device, announcementIn(context))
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

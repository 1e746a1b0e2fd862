import { Timestamp } from "firebase-admin/firestore"
import { z } from "zod"
import type { Draft } from "@domain/draft"
import { announcementFor } from "@domain/push"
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

/**
 * Tells the owner's phones of a new draft, once however often it is called. It throws only while
 * the gateway is unreachable, so that the calling trigger is retried.
 */
export async function announceDraft(runtime: Runtime, uid: string, draft: Draft): Promise<void> {
  const { store, settings, now } = runtime
  const gatewayUrl = settings.optional("PUSH_URL")
  if (!gatewayUrl || draft.status !== "waiting") return

  const withToken = { filters: [["deviceToken", ">", ""]], limit: MOST_DEVICES } as const
  const [project, devices] = await Promise.all([
    store.read(uid, "projects", draft.projectId),
    store.query(store.collection(uid, "devices"), withToken).get(),
  ])
  if (!project) return

  const pushes = devices.docs.flatMap((snapshot) => {
    const device = rowOf("devices", snapshot)
    if (!device?.enabled || !device.platform) return []
    const announcement = announcementFor(draft, {
      userId: uid,
      projectName: project.name,
      language: device.language ?? project.language,
      approveInline: device.approveInline,
      now: now(),
    })
    return pushFor(settings, device, announcement)
  })
  if (pushes.length === 0) return

  const claim = privateCollection(store.db, "announcements", claimSchema).doc(
    stableId(uid, draft.id),
  )
  const expiresAt = Timestamp.fromDate(later(now(), REMEMBERED_MS))
  if (!(await tryConditionalWrite(claim.create({ expiresAt })))) return

  const { unavailable, dead } = await sendPushes(gatewayUrl, pushes)
  if (unavailable) {
    await claim.delete()
    throw new Error(`The push gateway is away, so draft ${draft.id} is not announced yet`)
  }
  await Promise.all(devices.docs.filter(({ id }) => dead.includes(id)).map(removeToken))
}

import { Timestamp } from "firebase-admin/firestore"
import { DAY_MS, later } from "@domain/days"
import type { Draft } from "@domain/draft"
import { announcementFor } from "@domain/push"
import { stableId } from "../runtime/keys"
import { wins } from "../runtime/races"
import type { Runtime } from "../runtime/runtime"
import { rowOf } from "../runtime/store"
import { deliver } from "./gateway"
import { pushFor } from "./pushFor"
import { removeToken } from "./removeToken"

/** As many as gorush takes in one request. */
const MOST_DEVICES = 100
/** Longer than a trigger is retried. */
const REMEMBERED_MS = 8 * DAY_MS

/**
 * Tells the owner's phones of a new draft, once however often it is called. It throws only while
 * the gateway is away, so that the calling trigger is retried.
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

  const claim = store.db.collection("announcements").doc(stableId(uid, draft.id))
  const expiresAt = Timestamp.fromDate(later(now(), REMEMBERED_MS))
  if (!(await wins(claim.create({ expiresAt })))) return

  const { away, dead } = await deliver(gatewayUrl, pushes)
  if (away) {
    await claim.delete()
    throw new Error(`The push gateway is away, so draft ${draft.id} is not announced yet`)
  }
  await Promise.all(devices.docs.filter(({ id }) => dead.includes(id)).map(removeToken))
}

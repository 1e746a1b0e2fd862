import type { Query } from "firebase-admin/firestore"
import * as logger from "firebase-functions/logger"
import { HOUR_MS, later, MINUTE_MS } from "@domain/days"
import type { Worker } from "../jobs/job"

const DELETES_PER_BATCH = 400

/** Longer than any function runs: a second pass then finds what work in flight still wrote. */
export const SECOND_PASS_AFTER_MS = 10 * MINUTE_MS

export async function deleteAll(query: Query): Promise<void> {
  const { docs } = await query.select().limit(DELETES_PER_BATCH).get()
  if (docs.length === 0) return
  const batch = query.firestore.batch()
  for (const { ref } of docs) batch.delete(ref)
  await batch.commit()
  await deleteAll(query)
}

/** A deletion is never given up. Only the operator can help, so the log says so. */
export const keepTrying: Worker["giveUp"] = async ({ now }, job) => {
  logger.error("A deletion keeps failing and will be tried again in an hour", job)
  return later(now(), HOUR_MS)
}

import * as logger from "firebase-functions/logger"
import { HOUR_MS, later, MINUTE_MS } from "@domain/utils/days"
import type { Worker } from "@functions/platform/jobs/job"

/** Longer than any function runs: a second pass then finds what work in flight still wrote. */
export const SECOND_PASS_AFTER_MS = 10 * MINUTE_MS

/** A deletion is never given up. Only the operator can help, so the log says so. */
export const retryDeletionLater: Worker["giveUp"] = async ({ now }, job) => {
  logger.error("A deletion keeps failing and will be tried again in an hour", job)
  return later(now(), HOUR_MS)
}

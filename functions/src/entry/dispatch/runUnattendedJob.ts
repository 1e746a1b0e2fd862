import { setTimeout as pause } from "node:timers/promises"
import type { DocumentSnapshot } from "firebase-admin/firestore"
import { SECOND_MS } from "@domain/utils/days"
import { JOB_KINDS } from "@functions/platform/jobs/kinds"
import { modelSlotCount, ModelSlots } from "@functions/platform/jobs/modelSlots"
import { JOB_TIMEOUT_SECONDS, SLOT_WAIT_SECONDS } from "@functions/platform/jobs/timeouts"
import type { Runtime } from "@functions/platform/runtime"
import { runJob, runnableJob } from "./runJob"

const slotsOf = new WeakMap<Runtime, ModelSlots>()

/** A job that needs the model first waits for a slot. Without one it stays due, and unclaimed. */
export async function runUnattendedJob(
  runtime: Runtime,
  snapshot: DocumentSnapshot,
): Promise<void> {
  const record = runnableJob(runtime, snapshot)
  if (!record || !JOB_KINDS[record.kind].needsModelSlot) return runJob(runtime, snapshot)

  const slots = slotsOf.get(runtime) ?? new ModelSlots(modelSlotCount(runtime.settings))
  slotsOf.set(runtime, slots)
  const awaited = record.awaited ?? false
  if (!(await slots.acquire({ awaited, waitMs: SLOT_WAIT_SECONDS * SECOND_MS }))) return

  const running = runJob(runtime, snapshot)
  // The platform ends the request of a job that hangs, but not its promise.
  const timedOut = pause(JOB_TIMEOUT_SECONDS * SECOND_MS, undefined, { ref: false })
  await Promise.race([running, timedOut]).finally(() => slots.release())
}

import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Timestamp,
} from "firebase-admin/firestore"
import * as logger from "firebase-functions/logger"
import { later, MINUTE_MS, SECOND_MS } from "@domain/utils/days"
import { type JobRecord, jobRecordSchema, jobRef } from "@functions/platform/jobs/job"
import { JOB_TIMEOUT_SECONDS } from "@functions/platform/jobs/timeouts"
import { upgradeAccount } from "@functions/platform/migrations/upgradeAccount"
import type { Runtime } from "@functions/platform/runtime"
import { activeAccount } from "@functions/platform/store/activeAccount"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { WORKERS } from "./workers"

/** Longer than the function may run, so that a claim outlives its worker. */
export const CLAIM_MS = JOB_TIMEOUT_SECONDS * SECOND_MS + MINUTE_MS
export const MOST_CRASHES = 5
const PAUSE_AFTER_CRASH_MS = 10 * SECOND_MS

interface Claim {
  ref: DocumentReference<JobRecord>
  claimedUntil: string
  /** The job's last known write. */
  writtenAt?: Timestamp
  /** A run that someone has asked for since the claim. */
  requestedFor?: string
}

/** The job in a snapshot, if it is due and nobody holds it. */
export function runnableJob({ now }: Runtime, snapshot: DocumentSnapshot): JobRecord | undefined {
  const record = jobRecordSchema.optional().parse(snapshot.data())
  const at = now().toISOString()
  return record && record.dueAt <= at && (record.claimedUntil ?? at) <= at ? record : undefined
}

/** Runs a job if it is due and free. Any number of callers may try at once; one gets it. */
export async function runJob(runtime: Runtime, snapshot: DocumentSnapshot): Promise<void> {
  const record = runnableJob(runtime, snapshot)
  if (!record) return

  const { store } = runtime
  const { uid, kind, targetId } = record
  const { worker } = await WORKERS[kind]()
  const ref = jobRef(store, record)
  const attempts = (record.attempts ?? 0) + 1
  const claimedUntil = later(runtime.now(), CLAIM_MS).toISOString()
  const claiming = ref.update(
    { dueAt: claimedUntil, claimedUntil, attempts },
    { lastUpdateTime: snapshot.updateTime },
  )
  const [claimed, readAhead] = await Promise.all([
    tryConditionalWrite(claiming),
    store.db.getAll(store.account(uid), ...(worker.readsAhead?.(store, record) ?? [])),
  ])
  // The schedule marks a due job every minute, which would void each event that takes longer.
  if (!claimed) return runJob(runtime, await ref.get())

  const claim = { ref, claimedUntil, writtenAt: (await claiming).writeTime }
  try {
    const account = activeAccount(readAhead[0])
    const step = attempts > MOST_CRASHES ? worker.giveUp : worker.run
    const upgraded = account && (await upgradeAccount(runtime, account))
    const admitted = account !== undefined || kind === "closeAccount"
    const next = admitted
      ? await step(runtime, { uid, kind, targetId }, upgraded ? [] : readAhead)
      : undefined
    await release(runtime, claim, next ?? undefined, 0)
  } catch (error) {
    logger.error(`Job ${ref.id} crashed on attempt ${attempts}`, error)
    const next = later(runtime.now(), attempts * PAUSE_AFTER_CRASH_MS)
    await release(runtime, claim, next, attempts)
  }
}

/** Gives up the claim, keeping a run that someone asked for in the meantime. */
async function release(
  runtime: Runtime,
  claim: Claim,
  next: Date | undefined,
  attempts: number,
): Promise<void> {
  const { ref, claimedUntil } = claim
  const [dueAt] = [claim.requestedFor, next?.toISOString()].sort()
  // An owner waits for work that goes on at once, but not for tomorrow's.
  const goesOn = dueAt !== undefined && dueAt <= runtime.now().toISOString()
  const ended = {
    claimedUntil: FieldValue.delete(),
    ...(!goesOn && { awaited: FieldValue.delete() }),
  }
  const unchanged = { lastUpdateTime: claim.writtenAt }
  const write = dueAt ? ref.update({ dueAt, attempts, ...ended }, unchanged) : ref.delete(unchanged)
  if (await tryConditionalWrite(write)) return

  const snapshot = await ref.get()
  const record = snapshot.data()
  if (record?.claimedUntil !== claimedUntil) return
  const requestedFor = record.dueAt === claimedUntil ? undefined : record.dueAt
  await release(runtime, { ...claim, writtenAt: snapshot.updateTime, requestedFor }, next, attempts)
}

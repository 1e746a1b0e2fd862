import type { QueryDocumentSnapshot } from "firebase-admin/firestore"
import * as logger from "firebase-functions/logger"
import type { Runtime } from "../runtime"
import { tryConditionalWrite } from "../store/conditionalWrite"
import type { Store } from "../store/store"
import { findJobs, type JobRecord, jobRecordSchema, jobRef, requestJob } from "./job"
import { JOB_KINDS } from "./kinds"

/** Marks in one run. Jobs that need the model can only wait, so more of them would be wasted. */
export const MOST_MARKS = { publishing: 2000, attended: 2000, unattended: 2000, model: 100 }

interface DueJob {
  snapshot: QueryDocumentSnapshot
  record: JobRecord
}

/** The schedule: touches the jobs that are due, and the trigger on that write does the work. */
export async function markDueJobs({ store, now }: Pick<Runtime, "store" | "now">): Promise<void> {
  const markedAt = now().toISOString()
  const docs = await findJobs(store, "dueAt", "<=", markedAt)
  const left = { ...MOST_MARKS }
  const chosen = docs
    .flatMap(parseJob)
    .sort((a, b) => Number(b.record.awaited ?? false) - Number(a.record.awaited ?? false))
    .filter(({ record }) => {
      const { lane, needsModelSlot } = JOB_KINDS[record.kind]
      return left[needsModelSlot ? "model" : lane]-- > 0
    })
  await Promise.all(chosen.map((job) => tryConditionalWrite(mark(store, job, markedAt))))
}

function parseJob(snapshot: QueryDocumentSnapshot): DueJob[] {
  const { data: record, error } = jobRecordSchema.safeParse(snapshot.data())
  if (error) logger.error(`Malformed job ${snapshot.ref.path}`, { issues: error.issues })
  return record ? [{ snapshot, record }] : []
}

/** A job that lies outside its lane, as all of format 1 do, is moved there instead. */
function mark(store: Store, { snapshot, record }: DueJob, markedAt: string): Promise<unknown> {
  const { ref, updateTime: lastUpdateTime } = snapshot
  if (ref.path === jobRef(store, record).path) return ref.update({ markedAt }, { lastUpdateTime })
  const batch = store.db.batch().delete(ref, { lastUpdateTime })
  requestJob(batch, store, record, new Date(record.dueAt))
  return batch.commit()
}

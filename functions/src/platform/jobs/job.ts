import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
} from "firebase-admin/firestore"
import * as z from "zod"
import { countSchema, idSchema, instantSchema } from "@domain/values"
import type { Runtime } from "../runtime"
import { privateCollection } from "../store/privateCollection"
import type { Store, Writer } from "../store/store"
import { JOB_KINDS, type JobKind } from "./kinds"

const jobKindSchema = z.enum(Object.keys(JOB_KINDS) as JobKind[])

/** Background work on one document: a draft, a project, a message or the account. */
const jobSchema = z.object({
  uid: idSchema,
  kind: jobKindSchema,
  targetId: idSchema,
  /** An owner is waiting for this run of an unattended job, so it goes before the others. */
  awaited: z.literal(true).optional(),
  /** Where a draft belongs, so that all that its sending needs can be read in one round trip. */
  route: z.object({ projectId: idSchema, channelId: idSchema }).optional(),
})
export type Job = z.infer<typeof jobSchema>

/** Each step may return the time to run again; without one the job is over. */
export interface Worker {
  /** Documents to read with the account while the job is being claimed. The steps get them all. */
  readsAhead?: (store: Store, job: Job) => DocumentReference[]
  /** Runs at least once, so it must be safe to repeat. A throw counts as a crash. */
  run: (runtime: Runtime, job: Job, readAhead?: DocumentSnapshot[]) => Promise<Date | void>
  /** Tells the owner, after too many crashes in a row. */
  giveUp: Worker["run"]
}

/** Kept apart from its document, so that claims wake none of the owner's listeners. */
export const jobRecordSchema = jobSchema.extend({
  dueAt: instantSchema,
  /** When the schedule last found it due. */
  markedAt: instantSchema.optional(),
  /** The deadline of the worker that holds it. */
  claimedUntil: instantSchema.optional(),
  /** Runs begun since the last one that ended well. */
  attempts: countSchema.optional(),
})
export type JobRecord = z.infer<typeof jobRecordSchema>

/** The jobs of all lanes, and those that format 1 left in `jobs/`. */
export function jobsOf(store: Store): Query {
  return store.db.collectionGroup("jobs")
}

/** These two fields have an index across the lanes. A range comes in ascending order. */
export async function findJobs(
  store: Store,
  field: "dueAt" | "uid",
  operator: "==" | "<=",
  value: string,
): Promise<QueryDocumentSnapshot[]> {
  // eslint-disable-next-line no-restricted-properties -- store.query takes no collection group
  return (await jobsOf(store).where(field, operator, value).get()).docs
}

export function jobRef(store: Store, { uid, kind, targetId }: Job): DocumentReference<JobRecord> {
  const lane = store.db.doc(`lanes/${JOB_KINDS[kind].lane}`)
  return privateCollection(lane, "jobs", jobRecordSchema).doc(`${uid}.${kind}.${targetId}`)
}

/** Asks for a run at `dueAt`, along with the writer's other changes. A run in progress ends first. */
export function requestJob(writer: Writer, store: Store, job: Job, dueAt: Date): void {
  const { uid, kind, targetId, awaited, route } = job
  const record: JobRecord = { uid, kind, targetId, dueAt: dueAt.toISOString() }
  writer.set(
    jobRef(store, job),
    { ...record, ...(awaited && { awaited }), ...(route && { route }) },
    { merge: true },
  )
}

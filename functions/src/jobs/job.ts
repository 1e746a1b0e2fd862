import type { CollectionReference, DocumentReference } from "firebase-admin/firestore"
import type { Runtime } from "../runtime/runtime"
import type { Store, Writer } from "../runtime/store"

export type JobKind =
  | "publish"
  | "rewrite"
  | "plan"
  | "replies"
  | "figures"
  | "answer"
  | "removeProject"
  | "closeAccount"

/** Background work on one document: a draft, a project, a message or the account. */
export interface Job {
  uid: string
  kind: JobKind
  targetId: string
}

/** Each step may answer with the time to run again; without one the job is over. */
export interface Worker {
  /** Runs at least once, so it must be safe to repeat. A throw counts as a crash. */
  run: (runtime: Runtime, job: Job) => Promise<Date | void>
  /** Tells the owner, after too many crashes in a row. */
  giveUp: (runtime: Runtime, job: Job) => Promise<Date | void>
}

/** Kept apart from its document, so that claims wake none of the owner's listeners. */
export interface JobRecord extends Job {
  dueAt: string
  /** When the schedule last found it due. */
  markedAt?: string
  /** The deadline of the worker that holds it. */
  claimedUntil?: string
  /** Runs begun since the last one that ended well. */
  attempts?: number
}

export function jobsOf(store: Store): CollectionReference {
  return store.db.collection("jobs")
}

export function jobRef(store: Store, { uid, kind, targetId }: Job): DocumentReference {
  return jobsOf(store).doc(`${uid}.${kind}.${targetId}`)
}

/** Asks for a run at `dueAt`, along with the writer's other changes. A run in progress ends first. */
export function requestJob(writer: Writer, store: Store, job: Job, dueAt: Date): void {
  const { uid, kind, targetId } = job
  const record: JobRecord = { uid, kind, targetId, dueAt: dueAt.toISOString() }
  writer.set(jobRef(store, job), record, { merge: true })
}

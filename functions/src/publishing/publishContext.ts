import { setTimeout as pause } from "node:timers/promises"
import type { DocumentReference, DocumentSnapshot } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import type { DraftMove } from "@domain/draftStates"
import type { Project } from "@domain/project"
import { type Connection, connectionFrom, connectionRefs } from "@functions/channels/openChannel"
import { type Change, tryChangeDraft } from "@functions/drafts/moveDraft"
import type { Job } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import { activeAccount } from "@functions/platform/store/activeAccount"
import { intactRow, type Store } from "@functions/platform/store/store"
import { Outcomes } from "./outcomes"
import { type SendRecord, sendRecordRef } from "./sendRecords"

const PAUSES_BETWEEN_WRITES_MS = [50, 500, 2000, 8000]

/** What the job does after a run. With `runAgain` it starts over at once, from the stored draft. */
export type NextStep = "done" | "runAgain" | { runAt: Date }

/** All that one run of the publish job works with. */
export interface PublishContext {
  runtime: Runtime
  uid: string
  /** The draft as this run found it. A write on that condition loses against Stop or a second run. */
  read: DocumentSnapshot
  draft: Draft
  sendRecord?: SendRecord
  project: Project
  account: DocumentSnapshot
  /** Missing if the channel was removed. */
  connection?: Connection
  outcomes: Outcomes
}

function contextRefs(
  store: Store,
  { uid, targetId }: Job,
  route: NonNullable<Job["route"]>,
): DocumentReference[] {
  return [
    store.doc(uid, "drafts", targetId),
    sendRecordRef(store, uid, targetId),
    store.doc(uid, "projects", route.projectId),
    ...connectionRefs(store, uid, route.channelId),
  ]
}

export function publishReadsAhead(store: Store, job: Job): DocumentReference[] {
  return job.route ? contextRefs(store, job, job.route) : []
}

/** The account and then `contextRefs`, as they were at one instant. */
type Documents = [
  DocumentSnapshot,
  DocumentSnapshot,
  DocumentSnapshot<SendRecord>,
  DocumentSnapshot,
  ...DocumentSnapshot[],
]

async function readDocuments(
  store: Store,
  job: Job,
  readAhead: DocumentSnapshot[],
): Promise<Documents | undefined> {
  if (readAhead.length > 1) return readAhead as Documents
  const draft = await store.readIntact(job.uid, "drafts", job.targetId)
  return (
    draft &&
    ((await store.db.getAll(
      store.account(job.uid),
      ...contextRefs(store, job, draft),
    )) as Documents)
  )
}

/** Undefined, unless the draft is approved and not waiting for the owner's word. */
export async function readPublishContext(
  runtime: Runtime,
  job: Job,
  readAhead: DocumentSnapshot[] = [],
): Promise<PublishContext | undefined> {
  const { uid } = job
  const documents = await readDocuments(runtime.store, job, readAhead)
  if (!documents) return undefined
  const [account, read, record, storedProject, ...channel] = documents
  const draft = intactRow("drafts", read)
  if (draft?.status !== "approved" || draft.unconfirmedAt) return undefined

  const project = intactRow("projects", storedProject)
  const connection = connectionFrom(runtime, uid, channel)
  if (!project || !activeAccount(account)) return undefined
  const outcomes = new Outcomes(runtime, uid, project)
  const sendRecord = record.data()
  return { runtime, uid, read, draft, sendRecord, project, account, connection, outcomes }
}

/** Writes the change, unless the draft was written since this run read it. */
export async function recordOutcome(
  { runtime, read }: PublishContext,
  change: Change,
  move?: DraftMove,
): Promise<NextStep> {
  return (await tryChangeDraft(runtime, read, change, move)) ? "done" : "runAgain"
}

/** Records a channel's answer. Only this process knows it, so a write that fails is tried again. */
export async function recordAnswer(
  context: PublishContext,
  change: Change,
  move?: DraftMove,
): Promise<NextStep> {
  const pauses = [...PAUSES_BETWEEN_WRITES_MS]
  let read: DocumentSnapshot | undefined
  for (;;) {
    try {
      // Read once: a write that only seemed to fail must not be repeated on a later run's try.
      read ??= await context.read.ref.get()
      if (read.get("status") !== "approved") return "done"
      // The owner has been asked, and only a final answer may replace that question.
      if (read.get("unconfirmedAt") && !move) return "done"
      return await recordOutcome({ ...context, read }, change, move)
    } catch (error) {
      if (pauses.length === 0) throw error
      await pause(pauses.shift())
    }
  }
}

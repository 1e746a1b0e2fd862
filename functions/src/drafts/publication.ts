import { setTimeout as pause } from "node:timers/promises"
import type { DocumentSnapshot } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import type { DraftMove } from "@domain/draftStates"
import type { Project } from "@domain/project"
import { readConnection, type Connection } from "../channels/openChannel"
import type { Job } from "../jobs/job"
import type { Runtime } from "../runtime/runtime"
import { intactRow } from "../runtime/store"
import { changeUntouched, type Change } from "./moveDraft"
import { Outcomes } from "./outcomes"

const PAUSES_BETWEEN_WRITES_MS = [50, 500, 2000, 8000]

/** All that one run of the publish job works with. */
export interface Publication {
  runtime: Runtime
  uid: string
  /** The draft as this run found it. A write on that condition loses against Stop or a second run. */
  read: DocumentSnapshot
  draft: Draft
  project: Project
  /** Missing if the channel was removed. */
  connection?: Connection
  outcomes: Outcomes
}

/** Nothing, unless the draft is approved and still the server's to send. */
export async function readPublication(
  runtime: Runtime,
  { uid, targetId }: Job,
): Promise<Publication | undefined> {
  const read = await runtime.store.doc(uid, "drafts", targetId).get()
  const draft = intactRow("drafts", read)
  if (draft?.status !== "approved" || draft.handedOverAt) return undefined

  const [project, connection] = await Promise.all([
    runtime.store.readIntact(uid, "projects", draft.projectId),
    readConnection(runtime, uid, draft.channelId),
  ])
  if (!project) return undefined
  const outcomes = new Outcomes(runtime, uid, project)
  return { runtime, uid, read, draft, project, connection, outcomes }
}

/** Acts on the draft as it was found. If it has changed since, asks for a fresh run instead. */
export async function conclude(
  { runtime, read }: Publication,
  change: Change,
  move?: DraftMove,
): Promise<Date | undefined> {
  return (await changeUntouched(runtime, read, change, move)) ? undefined : runtime.now()
}

/** Records a channel's answer. Only this process knows it, so a write that fails is tried again. */
export async function recordAnswer(
  publication: Publication,
  change: Change,
  move?: DraftMove,
): Promise<Date | undefined> {
  const pauses = [...PAUSES_BETWEEN_WRITES_MS]
  let read: DocumentSnapshot | undefined
  for (;;) {
    try {
      // Read once: a write that only seemed to fail must not be repeated on a later run's try.
      read ??= await publication.read.ref.get()
      if (read.get("status") !== "approved") return undefined
      return await conclude({ ...publication, read }, change, move)
    } catch (error) {
      if (pauses.length === 0) throw error
      await pause(pauses.shift())
    }
  }
}

import { FieldValue } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import { later, MINUTE_MS, SECOND_MS } from "@domain/utils/days"
import type { Translations } from "@domain/values"
import { addDraftChange, type Change } from "@functions/drafts/moveDraft"
import { type ContentChange, reviseContent } from "@functions/drafts/reviseContent"
import { markPicturesUsed } from "@functions/pictures/attachPictures"
import type { Job, Worker } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import { retryOnConflict, tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { translate } from "@functions/platform/texts"
import { agentFailureOf, CRASH, FAULTY } from "./run/agentFailure"
import { AgentRun } from "./run/AgentRun"
import { RunTimeExceeded } from "./run/askWithRetry"
import type { Knowledge } from "./writing/knowledge"
import { currentDraftContext, readKnowledge } from "./writing/readKnowledge"

const TIMEOUT_MS = 2 * MINUTE_MS
const PAUSE_MS = 20 * SECOND_MS

/** By the drafts' ids. */
type Changes = Map<string, ContentChange & Pick<Draft, "reason">>

/** Drafts that are `rewriting`, and how they get their text. */
interface AwaitedTexts {
  drafts: Draft[]
  askedAt: string
  /** Their changes, or why there are none. */
  write: (run: AgentRun, knowledge: Knowledge, deadline: Date) => Promise<Changes | Translations>
  /** The feed's line once they have it. */
  summary: Translations
}

/** A job that the owner waits for. Each draft ends up waiting: with a new text, or with the reason why not. */
export function awaitedTextsWorker(
  read: (runtime: Runtime, job: Job) => Promise<AwaitedTexts>,
): Worker {
  return {
    async run(runtime, job) {
      const { drafts, askedAt, write, summary } = await read(runtime, job)
      const fail = (why: Translations): Promise<void> => failRewrites(runtime, job.uid, drafts, why)
      const run = drafts[0] && (await AgentRun.open(runtime, job.uid, drafts[0].projectId))
      if (!run) return fail(CRASH.why)

      const deadline = later(askedAt, TIMEOUT_MS)
      try {
        const written = await write(run, await readKnowledge(run), deadline)
        return await (written instanceof Map
          ? storeTexts(run, drafts, written, summary)
          : fail(written))
      } catch (error) {
        const { cause, why } = error instanceof RunTimeExceeded ? FAULTY : agentFailureOf(error)
        if (cause === "crash") throw error
        if (cause !== "down" || runtime.now() >= deadline) return fail(why)
        return new Date(Math.min(later(runtime.now(), PAUSE_MS).getTime(), deadline.getTime()))
      }
    },

    giveUp: async (runtime, job) =>
      failRewrites(runtime, job.uid, (await read(runtime, job)).drafts, CRASH.why),
  }
}

/** In one write, so that a story's card never shows half of the change. */
async function endRewrites(
  runtime: Runtime,
  uid: string,
  drafts: Draft[],
  change: Change,
): Promise<void> {
  const { store } = runtime
  await retryOnConflict(async () => {
    const batch = store.db.batch()
    for (const stored of await Promise.all(
      drafts.map(({ id }) => store.doc(uid, "drafts", id).get()),
    )) {
      if (stored.get("status") === "rewriting")
        await addDraftChange(batch, runtime, stored, change, "endRewrite")
    }
    return tryConditionalWrite(batch.commit())
  })
}

async function storeTexts(
  run: AgentRun,
  drafts: Draft[],
  changes: Changes,
  summary: Translations,
): Promise<void> {
  const { runtime, uid } = run
  const context = await currentDraftContext(run)
  await endRewrites(runtime, uid, drafts, (draft, batch) => {
    const change = changes.get(draft.id)
    markPicturesUsed(
      batch,
      runtime,
      uid,
      change?.attachments?.media.flatMap(({ pictureId }) => pictureId ?? []) ?? [],
    )
    if (draft.id === drafts[0]?.id)
      run.logActivity(batch, `wrote ${draft.id} ${draft.revision}`, summary)
    return {
      ...reviseContent(batch, context, draft, change),
      reason: change?.reason,
      wish: FieldValue.delete(),
      writing: FieldValue.delete(),
      rewriteFailure: FieldValue.delete(),
    }
  })
}

async function failRewrites(
  runtime: Runtime,
  uid: string,
  drafts: Draft[],
  why: Translations,
): Promise<void> {
  if (!drafts[0]) return
  const run = await AgentRun.open(runtime, uid, drafts[0].projectId)
  const context = run && (await currentDraftContext(run))
  await endRewrites(runtime, uid, drafts, (draft, batch) => ({
    // A draft that was waiting for its first text has not been checked yet.
    ...(context && draft.writing && reviseContent(batch, context, draft)),
    writing: FieldValue.delete(),
    rewriteFailure: translate(
      (t, language) => `${why[language]} ${t.writing[draft.writing ? "unwritten" : "unchanged"]}`,
    ),
  }))
}

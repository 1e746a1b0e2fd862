import { FieldValue } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import { later, MINUTE_MS, SECOND_MS } from "@domain/utils/days"
import type { Translations } from "@domain/values"
import { tryMoveDraft } from "@functions/drafts/moveDraft"
import { latestRewriteRequest } from "@functions/drafts/rewriteRequests"
import type { Job, Worker } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import { translate } from "@functions/platform/texts"
import { readHistory } from "./learning/history"
import { learnFromOwner } from "./learning/learnFromOwner"
import { LONGEST_REWRITTEN } from "./prompts/rewrite"
import { agentFailureOf, CRASH, FAULTY } from "./run/agentFailure"
import { AgentRun } from "./run/AgentRun"
import type { CheckedText } from "./writing/checkText"
import { rewriteText } from "./writing/rewriteText"

const TIMEOUT_MS = 2 * MINUTE_MS
const PAUSE_MS = 20 * SECOND_MS

const TOO_LONG = translate((t) => t.writing.tooLongToRewrite)

/** Ends every rewrite: with a new text, or with the earlier one and the reason. */
export const worker: Worker = {
  async run(runtime, job) {
    const { store, now } = runtime
    const draft = await store.readIntact(job.uid, "drafts", job.targetId)
    if (draft?.status !== "rewriting") return undefined
    const [run, request] = await Promise.all([
      AgentRun.open(runtime, job.uid, draft.projectId),
      latestRewriteRequest(store, job.uid, draft.id),
    ])
    if (!run || !request) return failRewrite(runtime, job, CRASH.why)
    if (JSON.stringify(draft.text).length > LONGEST_REWRITTEN)
      return failRewrite(runtime, job, TOO_LONG)

    // The new text will replace the owner's edit, so this is the last chance to learn from it.
    const history = await readHistory(run)
    await learnFromOwner(run, history)

    const deadline = later(request.createdAt, TIMEOUT_MS)
    try {
      const written = await rewriteText(run, history.preferences, draft, { ...request, deadline })
      return await (written
        ? storeRewrite(run, draft, written)
        : failRewrite(runtime, job, FAULTY.why))
    } catch (error) {
      const { cause, why } = agentFailureOf(error)
      if (cause === "crash") throw error
      if (cause !== "down" || now() >= deadline) return failRewrite(runtime, job, why)
      return new Date(Math.min(later(now(), PAUSE_MS).getTime(), deadline.getTime()))
    }
  },

  giveUp: (runtime, job) => failRewrite(runtime, job, CRASH.why),
}

async function storeRewrite(run: AgentRun, { id }: Draft, written: CheckedText): Promise<void> {
  const { runtime, uid } = run
  await tryMoveDraft(runtime, { uid }, id, "endRewrite", ({ revision, channel }, batch) => {
    run.logActivity(
      batch,
      `rewrote ${id} ${revision}`,
      translate((t) => t.writing.rewritten(channel)),
    )
    return {
      ...written,
      revision: revision + 1,
      agentText: FieldValue.delete(),
      rewriteFailure: FieldValue.delete(),
    }
  })
}

async function failRewrite(
  runtime: Runtime,
  { uid, targetId }: Job,
  why: Translations,
): Promise<void> {
  const rewriteFailure = translate((t, language) => `${why[language]} ${t.writing.unchanged}`)
  await tryMoveDraft(runtime, { uid }, targetId, "endRewrite", () => ({ rewriteFailure }))
}

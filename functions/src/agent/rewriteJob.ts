import { FieldValue } from "firebase-admin/firestore"
import { later, MINUTE_MS, SECOND_MS } from "@domain/days"
import type { Draft } from "@domain/draft"
import type { Translations } from "@domain/values"
import { moveDraftIfAble } from "../drafts/moveDraft"
import { latestRewriteRequest } from "../drafts/rewriteRequests"
import type { Job, Worker } from "../jobs/job"
import { CRASH, FAULTY, setbackOf } from "../model/setback"
import type { Runtime } from "../runtime/runtime"
import { Assignment } from "./assignment"
import { readHistory } from "./history"
import { learnFromOwner } from "./learning/learnFromOwner"
import { LONGEST_REWRITTEN } from "./prompts/rewrite"
import type { CheckedText } from "./writing/checkText"
import { rewriteText } from "./writing/rewriteText"

const PATIENCE_MS = 2 * MINUTE_MS
const PAUSE_MS = 20 * SECOND_MS

const TOO_LONG: Translations = {
  de: "Der Text ist zu lang, um ihn umzuschreiben.",
  en: "The text is too long to rewrite.",
}

/** Ends every rewrite: with a new text, or with the earlier one and the reason. */
export const worker: Worker = {
  async run(runtime, job) {
    const { store, now } = runtime
    const draft = await store.readIntact(job.uid, "drafts", job.targetId)
    if (draft?.status !== "rewriting") return undefined
    const [assignment, request] = await Promise.all([
      Assignment.open(runtime, job.uid, draft.projectId),
      latestRewriteRequest(store, job.uid, draft.id),
    ])
    if (!assignment || !request) return handBack(runtime, job, CRASH.why)
    if (JSON.stringify(draft.text).length > LONGEST_REWRITTEN)
      return handBack(runtime, job, TOO_LONG)

    // The new text will replace the owner's edit, so this is the last chance to learn from it.
    const history = await readHistory(assignment)
    await learnFromOwner(assignment, history)

    const deadline = later(request.createdAt, PATIENCE_MS)
    try {
      const written = await rewriteText(assignment, history.taste, draft, { ...request, deadline })
      return await (written
        ? deliver(assignment, draft, written)
        : handBack(runtime, job, FAULTY.why))
    } catch (error) {
      const { cause, why } = setbackOf(error)
      if (cause === "crash") throw error
      if (cause !== "down" || now() >= deadline) return handBack(runtime, job, why)
      return new Date(Math.min(later(now(), PAUSE_MS).getTime(), deadline.getTime()))
    }
  },

  giveUp: (runtime, job) => handBack(runtime, job, CRASH.why),
}

async function deliver(assignment: Assignment, { id }: Draft, written: CheckedText): Promise<void> {
  const { runtime, uid } = assignment
  await moveDraftIfAble(runtime, { uid }, id, "endRewrite", ({ revision, channel }, batch) => {
    assignment.tell(batch, `rewrote ${id} ${revision}`, {
      de: `Einen Entwurf für ${channel} nach deinem Wunsch umgeschrieben`,
      en: `Rewrote a draft for ${channel} as you wished`,
    })
    return {
      ...written,
      revision: revision + 1,
      agentText: FieldValue.delete(),
      rewriteFailure: FieldValue.delete(),
    }
  })
}

async function handBack(
  runtime: Runtime,
  { uid, targetId }: Job,
  why: Translations,
): Promise<void> {
  const rewriteFailure = {
    de: `${why.de} Der Text ist unverändert.`,
    en: `${why.en} The text is unchanged.`,
  }
  await moveDraftIfAble(runtime, { uid }, targetId, "endRewrite", () => ({ rewriteFailure }))
}

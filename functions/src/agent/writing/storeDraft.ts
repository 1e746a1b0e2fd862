import type { WriteBatch } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import type { Translations } from "@domain/values"
import { addDraft, composeDraft, type NewDraft } from "@functions/drafts/createDraft"
import { translate } from "@functions/platform/texts"
import type { AgentRun } from "../run/AgentRun"

function drafted({ sourcePost, title, channel }: Draft): Translations {
  return translate((t) =>
    sourcePost ? t.replies.drafted(sourcePost.author) : t.writing.drafted(title, channel),
  )
}

/** Stores a waiting draft with its task and feed line, unless it exists or its channel is gone. */
export async function storeDraft(
  run: AgentRun,
  content: Omit<NewDraft, "project">,
  alongWith: (batch: WriteBatch) => void,
): Promise<Draft | undefined> {
  const { runtime, uid, project } = run
  const draft = await composeDraft(runtime, { ...content, project })
  const stored = await run.commit((batch) => {
    batch.update(runtime.store.doc(uid, "channels", draft.channelId), { id: draft.channelId })
    addDraft(batch, runtime, uid, project, draft)
    run.logActivity(batch, `drafted ${draft.id}`, drafted(draft))
    alongWith(batch)
  })
  return stored ? draft : undefined
}

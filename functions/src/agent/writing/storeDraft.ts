import type { WriteBatch } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import type { Translations } from "@domain/values"
import { addDraft, composeDraft, type NewDraft } from "../../drafts/createDraft"
import type { Assignment } from "../assignment"

function drafted({ sourcePost, title, channel }: Draft): Translations {
  return sourcePost
    ? {
        de: `Antwort an ${sourcePost.author} entworfen`,
        en: `Drafted a reply to ${sourcePost.author}`,
      }
    : { de: `„${title}“ für ${channel} entworfen`, en: `Drafted “${title}” for ${channel}` }
}

/** Stores a waiting draft with its task and feed line, unless it exists or its channel is gone. */
export async function storeDraft(
  assignment: Assignment,
  content: Omit<NewDraft, "project">,
  alongWith: (batch: WriteBatch) => void,
): Promise<Draft | undefined> {
  const { runtime, uid, project } = assignment
  const draft = await composeDraft(runtime, { ...content, project })
  const stored = await assignment.commit((batch) => {
    batch.update(runtime.store.doc(uid, "channels", draft.channelId), { id: draft.channelId })
    addDraft(batch, runtime, uid, project, draft)
    assignment.tell(batch, `drafted ${draft.id}`, drafted(draft))
    alongWith(batch)
  })
  return stored ? draft : undefined
}

import { addStory, composeStory, type NewStory } from "@functions/drafts/createStory"
import type { DraftContext } from "@functions/drafts/draftContext"
import { requestJob } from "@functions/platform/jobs/job"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"

/**
 * Stores a story that the owner asked for. With `writing`, the agent then supplies its text. False
 * if one of its drafts exists already, or a channel or a picture is gone.
 */
export function storeRequestedStory(context: DraftContext, story: NewStory): Promise<boolean> {
  const {
    runtime: { store, now },
    uid,
    project,
  } = context
  const batch = store.db.batch().update(store.doc(uid, "projects", project.id), { id: project.id })
  addStory(batch, context, composeStory(context, { ...story, askedFor: true }))
  if (story.writing) requestJob(batch, store, { uid, kind: "write", targetId: story.id }, now())
  return tryConditionalWrite(batch.commit())
}

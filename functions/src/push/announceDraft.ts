import type { Draft } from "@domain/draft"
import { announcementFor } from "@domain/pushContent"
import { storyIdOf } from "@domain/story"
import type { Runtime } from "@functions/platform/runtime"
import { pushOnce } from "./pushOnce"

/** Announces a new draft's story. Each of its drafts may call this; the phones hear of it once. */
export async function announceDraft(runtime: Runtime, uid: string, draft: Draft): Promise<void> {
  if (draft.status !== "waiting" || draft.askedFor) return
  await pushOnce(runtime, uid, {
    id: storyIdOf(draft),
    projectId: draft.projectId,
    async prepare() {
      const story = draft.storyId
        ? await runtime.store.list(uid, "story", { id: draft.storyId })
        : []
      const siblings = story.filter(({ id, status }) => id !== draft.id && status === "waiting")
      return (context) => announcementFor(draft, context, siblings)
    },
  })
}

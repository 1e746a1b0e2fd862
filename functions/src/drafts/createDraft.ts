import type { WriteBatch } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import { type Draft, draftSchema } from "@domain/draft"
import type { Project } from "@domain/project"
import { loadAvailablePictures, type PictureLink } from "@functions/pictures/loadPictures"
import type { Runtime } from "@functions/platform/runtime"
import { channelFields } from "./channelFields"
import { describeDraftEvent } from "./mirrors/describeDraft"
import { addDraftTask } from "./mirrors/draftTasks"

export interface NewDraft
  extends
    Pick<Draft, "id" | "title" | "text">,
    Partial<Pick<Draft, "reason" | "sourcePost" | "flags" | "topic" | "planItemId" | "linkTag">> {
  project: Pick<Project, "id">
  channel: Channel
  scheduledAt: Date | string
  pictures?: PictureLink[]
}

export { channelFields } from "./channelFields"

/** A waiting draft, not yet stored. Loads its pictures, since an approval covers their content. */
export async function composeDraft(runtime: Runtime, added: NewDraft): Promise<Draft> {
  const { project, channel, scheduledAt, pictures = [], ...content } = added
  const loaded = await loadAvailablePictures(runtime, pictures)
  const now = runtime.now().toISOString()
  return draftSchema.parse({
    ...content,
    ...channelFields(channel, content),
    projectId: project.id,
    status: "waiting",
    revision: 1,
    mediaUrls: loaded.map(({ url }) => url),
    media: loaded.map(({ alt, sha256 }) => ({ alt, sha256 })),
    scheduledAt: new Date(scheduledAt).toISOString(),
    createdAt: now,
    updatedAt: now,
  })
}

/** Adds the draft and its review task. If the draft exists already, the whole batch fails. */
export function addDraft(
  batch: WriteBatch,
  runtime: Runtime,
  uid: string,
  project: Pick<Project, "id" | "timeZone" | "language">,
  draft: Draft,
): void {
  batch.create(runtime.store.doc(uid, "drafts", draft.id), draft)
  addDraftTask(batch, runtime, uid, draft, {
    kind: draft.kind === "reply" ? "reviewReply" : "reviewPost",
    project,
    title: describeDraftEvent(draft, "review"),
  })
}

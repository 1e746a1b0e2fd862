import type { WriteBatch } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import { carryEditOver } from "@domain/fitText"
import type { CheckedInput } from "@domain/operations"
import { type Attachments, attachmentsOf, mediaId } from "@domain/picture"
import { type Attachment, joinAttachments, listAttachments } from "@functions/drafts/attachments"
import { changeStory } from "@functions/drafts/changeStory"
import type { DraftContext } from "@functions/drafts/draftContext"
import { requireUsableText } from "@functions/drafts/draftRefusals"
import { type ContentChange, reviseContent } from "@functions/drafts/reviseContent"
import { requireSchedulable } from "@functions/drafts/schedulableTime"
import { markPicturesUsed, requirePictures } from "@functions/pictures/attachPictures"
import type { Handler } from "./handler"

type Input = CheckedInput<"reviseDraft">

export const reviseDraft: Handler<"reviseDraft"> = async (runtime, owner, input) => {
  const { text, pictureIds, alts } = input
  let { revision } = input
  const result = await changeStory(runtime, owner, input, async ({ context, named }, batch) => {
    if (text !== undefined) requireUsableText(text, named.lengthRule)
    const time = timeOf(input, runtime.now())
    const chosen = pictureIds && (await choosePictures(batch, context, named, pictureIds))

    return (draft) => {
      const isNamed = draft.id === named.id
      const editedText =
        isNamed || text === undefined ? text : carryEditOver(named.text, text, draft)
      const attachments = (chosen ?? alts) && withAlts(chosen ?? listAttachments(draft), alts)
      const changes = reviseContent(batch, context, draft, { editedText, time, attachments })
      if (isNamed) revision = Number(changes.revision ?? draft.revision)
      return changes
    }
  })
  return { revision, ...result }
}

function timeOf({ scheduledAt, onApproval }: Input, now: Date): ContentChange["time"] {
  if (onApproval) return { scheduledAt: now.toISOString(), onApproval, timeSetByOwner: true }
  if (!scheduledAt) return undefined
  requireSchedulable(scheduledAt, now)
  return { scheduledAt, timeSetByOwner: true }
}

/** A picture that the draft has already keeps its description. */
async function choosePictures(
  batch: WriteBatch,
  { runtime, uid }: DraftContext,
  draft: Draft,
  pictureIds: string[],
): Promise<Attachment[]> {
  const addedIds = pictureIds.filter((id) => !draft.media.map(mediaId).includes(id))
  const added = attachmentsOf(await requirePictures(runtime.store, uid, draft.projectId, addedIds))
  markPicturesUsed(batch, runtime, uid, addedIds)

  const available = [...listAttachments(draft), ...listAttachments(added)]
  return [...new Set(pictureIds)].flatMap(
    (id) => available.find((each) => mediaId(each) === id) ?? [],
  )
}

function withAlts(attachments: Attachment[], alts: Input["alts"]): Attachments {
  return joinAttachments(
    attachments.map((each) => ({ ...each, alt: alts?.[mediaId(each)] ?? each.alt })),
  )
}

import { isDeepStrictEqual } from "node:util"
import { FieldValue } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import type { Draft, Flag } from "@domain/draft"
import { withLinkTag } from "@domain/linkTag"
import type { Attachments } from "@domain/picture"
import type { Writer } from "@functions/platform/store/store"
import { channelFields, sourcePostOn } from "./channelFields"
import type { DraftContext } from "./draftContext"
import { findFlags, newFlags, relativeToFor } from "./flags/findFlags"
import { statedByEdit } from "./flags/ownerStatements"
import { setPlanItem } from "./mirrors/mirrorToPlan"
import type { DraftChanges } from "./moveDraft"
import { requestRecheck } from "./requestRecheck"

/** Characters in all of a draft's sources, so that one which is edited for ever fits its document. */
const LONGEST_SOURCES = 100_000

/** A change to what would go out. Whatever is left out stays. */
export interface ContentChange {
  /** A text that the owner typed, or that follows from their edit of a sibling. */
  editedText?: string
  /** A text that the agent wrote. */
  writtenText?: string
  /** More of the owner's words that support it, such as a wish. */
  sources?: string[]
  attachments?: Attachments
  time?: Pick<Draft, "scheduledAt" | "onApproval" | "timeSetByOwner">
  channel?: Channel
}

/**
 * The one way to change what would go out. It checks the claims again, raises the revision if the
 * owner has anything new to see, and keeps the plan item in step. Returns the draft's changed fields.
 */
export function reviseContent(
  writer: Writer,
  context: DraftContext,
  draft: Draft,
  change: ContentChange = {},
): DraftChanges {
  const { runtime, uid, project } = context
  const revised = checkedRevision(context, draft, change)
  const isNew =
    !isDeepStrictEqual(outgoing(draft), outgoing(revised)) ||
    newFlags(revised.flags, draft.flags).length > 0
  if (isNew) revised.revision += 1

  if (change.time || change.channel) setPlanItem(writer, runtime.store, uid, project, revised)
  if (isNew && revised.relativeTo) requestRecheck(writer, runtime, uid, project.id)
  return changedFields(draft, revised)
}

/**
 * A flag that an approval's own edit or new time would raise, and that the owner hasn't seen: a wrong
 * "tomorrow", a poster that the text contradicts, or a claim whose note doesn't hold on the new day.
 */
export function flagRaisedByApproval(
  context: DraftContext,
  draft: Draft,
  change: ContentChange,
): Flag | undefined {
  const { flags } = checkedRevision(context, draft, change)
  const atItsOwnTime = checkedRevision(context, draft, { ...change, time: undefined }).flags
  // "Post now" during a closure is the owner's own request.
  const raisedByTime = newFlags(flags, atItsOwnTime).filter(({ type }) => type !== "closed")
  return newFlags(flags, draft.flags).find(
    (flag) => flag.type === "relativeDay" || flag.type === "poster" || raisedByTime.includes(flag),
  )
}

function checkedRevision(context: DraftContext, draft: Draft, change: ContentChange): Draft {
  const now = context.runtime.now()
  const changed = applyChange(draft, change)
  const dated = { ...changed, relativeTo: relativeToFor(draft, changed, context.project, now) }
  return { ...dated, flags: findFlags(dated, context, now) }
}

function applyChange(
  draft: Draft,
  { editedText, writtenText, sources = [], attachments, time, channel }: ContentChange,
): Draft {
  const isEdit = editedText !== undefined && editedText !== draft.text
  const stated = isEdit ? statedByEdit(draft, editedText) : []
  return {
    ...draft,
    ...attachments,
    ...(isEdit && { text: editedText, agentText: draft.agentText ?? draft.text }),
    ...(writtenText !== undefined && {
      text: withLinkTag(writtenText, draft.linkTag),
      agentText: undefined,
    }),
    ...(time && { onApproval: undefined, ...time }),
    ...(channel && { ...channelFields(channel, draft), sourcePost: sourcePostOn(channel, draft) }),
    sources: newestThatFit([...new Set([...draft.sources, ...sources, ...stated])]),
  }
}

function newestThatFit(sources: string[]): string[] {
  let room = LONGEST_SOURCES
  return sources.slice(sources.findLastIndex(({ length }) => (room -= length) < 0) + 1)
}

function outgoing({ text, mediaUrls, media, scheduledAt, channelAccount }: Draft): unknown[] {
  return [text, mediaUrls, media.map(({ alt }) => alt), scheduledAt, channelAccount]
}

function changedFields(before: Draft, after: Draft): DraftChanges {
  return Object.fromEntries(
    Object.entries(after)
      .filter(([field, value]) => !isDeepStrictEqual(value, before[field as keyof Draft]))
      .map(([field, value]) => [field, value ?? FieldValue.delete()]),
  )
}

import * as z from "zod"
import { MOST_CHANNELS } from "../channel"
import { dropReasonSchema } from "../draft"
import { idSchema, instantSchema } from "../values"
import { optionalAddressSchema } from "../webAddress"
import { altSchema, done, pictureIdsSchema } from "./common"

export const LONGEST_WISH = 200
export const wishSchema = z.string().trim().min(1).max(LONGEST_WISH)
const LONGEST_PASTED_TEXT = 4000
const LONGEST_TEXT = 64_000

/** An instant with any offset; yields it in UTC. */
const timeSchema = z.iso
  .datetime({ offset: true })
  .transform((time) => new Date(time).toISOString())

const aDraft = z.strictObject({ draftId: idSchema })
/** `revision` is the one on screen. */
const aRevision = aDraft.extend({ revision: z.int() })
export type SeenRevision = z.infer<typeof aRevision>
/** `text` is the owner's edit of that revision. */
const anEdit = aRevision.extend({ text: z.string().max(LONGEST_TEXT).optional() })
/** The story's other drafts that get the same change. */
const siblings = z.array(aRevision).max(MOST_CHANNELS).optional()
/** The siblings that had changed or were no longer waiting, and were left alone. */
const skipped = z.array(idSchema).optional()
const aNewDraft = z.object({ draftId: idSchema })

export const draftOperations = {
  approveDraft: {
    input: anEdit.extend({ now: z.boolean().optional() }),
    result: z.object({ goesOutAt: instantSchema }),
  },
  rewriteDraft: {
    input: anEdit.extend({ wish: wishSchema, siblings }),
    result: z.object({ skipped }),
  },
  dropDraft: {
    input: aDraft.extend({ revision: z.int().optional(), reason: dropReasonSchema.optional() }),
    result: done,
  },
  /** Changes what would go out. The draft stays waiting. */
  reviseDraft: {
    input: anEdit.extend({
      scheduledAt: timeSchema.optional(),
      /** In the place of `scheduledAt`: it goes out as soon as it is approved. */
      onApproval: z.literal(true).optional(),
      /** All of its pictures, in order. See `mediaId`. */
      pictureIds: pictureIdsSchema.optional(),
      /** New descriptions, by the ids in `pictureIds`. */
      alts: z.record(idSchema, altSchema).optional(),
      siblings,
    }),
    result: z.object({ revision: z.int(), skipped }),
  },
  /** Stops an approved post before sending begins. */
  stopDraft: { input: aDraft, result: done },
  /** Stops an approved post, and makes a waiting draft with its text, pictures and time. */
  editApproved: { input: aDraft, result: aNewDraft },
  /** "I posted it" on a by-hand channel, and "Yes" to "Did it go out?". */
  confirmPosted: { input: aDraft, result: done },
  /** "No" to "Did it go out?". */
  confirmNotPosted: { input: aDraft, result: done },
  /** Makes a new waiting draft from a failed one. */
  draftAgain: { input: aDraft, result: aNewDraft },
  /** Takes a failed draft off the list `unpublished`. */
  dismissDraft: { input: aDraft, result: done },
  /** "Also post on…": adds a waiting draft to this draft's story. */
  addStoryChannel: { input: aDraft.extend({ channelId: idSchema }), result: aNewDraft },
  /** `id` becomes the story's. With `agentWrites`, its drafts are `rewriting` until their text is there. */
  createPost: {
    input: z.strictObject({
      id: z.guid(),
      projectId: idSchema,
      channelIds: z.array(idSchema).min(1).max(MOST_CHANNELS),
      text: z.string().max(LONGEST_TEXT),
      scheduledAt: timeSchema.optional(),
      pictureIds: pictureIdsSchema.optional(),
      agentWrites: z.boolean().optional(),
    }),
    result: z.object({ draftIds: z.array(idSchema) }),
  },
  /** `text` is a stranger's. `id` becomes the draft's, which is `rewriting` until its text is there. */
  draftReply: {
    input: z.strictObject({
      id: z.guid(),
      projectId: idSchema,
      channelId: idSchema,
      text: z.string().trim().min(1).max(LONGEST_PASTED_TEXT),
      author: z.string().trim().max(100).optional(),
      url: optionalAddressSchema,
    }),
    result: aNewDraft,
  },
}

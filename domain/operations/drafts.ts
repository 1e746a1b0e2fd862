import { z } from "zod"
import { idSchema, instantSchema } from "../values"
import { done } from "./common"

export const LONGEST_WISH = 200
export const wishSchema = z.string().trim().min(1).max(LONGEST_WISH)

const aDraft = z.strictObject({ draftId: idSchema })
/** `revision` is the one on screen, and `text` the owner's edit of it. */
const aDraftAsSeen = aDraft.extend({ revision: z.int(), text: z.string().max(20_000).optional() })

export const draftOperations = {
  approveDraft: {
    input: aDraftAsSeen.extend({ now: z.boolean().optional() }),
    result: z.object({ goesOutAt: instantSchema }),
  },
  rewriteDraft: { input: aDraftAsSeen.extend({ wish: wishSchema }), result: done },
  dropDraft: { input: aDraft, result: done },
  /** Stops an approved post before sending begins. */
  stopDraft: { input: aDraft, result: done },
  /** "I posted it", on a manual channel. */
  confirmPosted: { input: aDraft, result: done },
  /** Makes a new waiting draft from a failed one. */
  draftAgain: { input: aDraft, result: z.object({ draftId: idSchema }) },
}

import * as z from "zod"
import { LONGEST_NOTE, noteKindSchema } from "../note"
import { daySchema, idSchema } from "../values"
import { done } from "./common"

const aPlanItem = z.strictObject({ planItemId: idSchema })

export const planOperations = {
  /** These two apply to the item's story on that day. */
  writePlanItem: { input: aPlanItem, result: z.object({ draftIds: z.array(idSchema) }) },
  skipPlanItem: { input: aPlanItem, result: done },
  saveNote: {
    input: z.strictObject({
      projectId: idSchema,
      noteId: idSchema.optional(),
      kind: noteKindSchema,
      text: z.string().trim().min(1).max(LONGEST_NOTE),
      from: daySchema.optional(),
      until: daySchema.optional(),
      words: z.array(z.string().trim().min(1).max(60)).max(20).optional(),
    }),
    result: z.object({ noteId: idSchema }),
  },
  deleteNote: { input: z.strictObject({ noteId: idSchema }), result: done },
}

import * as z from "zod"
import { LONGEST_POSTER_WORDS, pictureSchema, posterLayoutSchema } from "../picture"
import { idSchema } from "../values"
import { altSchema, done } from "./common"

const aNewPicture = z.object({ pictureId: idSchema, picture: pictureSchema })

export const pictureOperations = {
  addPicture: {
    input: z.strictObject({
      projectId: idSchema,
      /** Base64, of at most `LARGEST_PICTURE_BYTES`. */
      data: z.string().min(1),
      alt: altSchema.optional(),
      inLibrary: z.boolean().optional(),
    }),
    result: aNewPicture,
  },
  makePoster: {
    input: z.strictObject({
      projectId: idSchema,
      words: z.string().trim().min(1).max(LONGEST_POSTER_WORDS),
      layout: posterLayoutSchema.optional(),
    }),
    result: aNewPicture,
  },
  /** Changes the library's entry. Drafts keep the description that they have. */
  updatePicture: {
    input: z.strictObject({
      pictureId: idSchema,
      alt: altSchema.optional(),
      inLibrary: z.boolean().optional(),
      agentMayUse: z.boolean().optional(),
    }),
    result: done,
  },
}

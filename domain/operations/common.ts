import * as z from "zod"
import { LONGEST_ALT, MOST_PICTURES } from "../picture"
import { idSchema } from "../values"

/** The result of an operation that has nothing to report. */
export const done = z.object({})

export const pictureIdsSchema = z.array(idSchema).max(MOST_PICTURES)
export const altSchema = z.string().trim().max(LONGEST_ALT)

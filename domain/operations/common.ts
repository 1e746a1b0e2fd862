import { z } from "zod"

/** The result of an operation that has nothing to report. */
export const done = z.object({})

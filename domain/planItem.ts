import * as z from "zod"
import { draftStatusSchema } from "./draft"
import { clockIn, dayIn } from "./utils/days"
import { clockSchema, daySchema, idSchema, instantSchema } from "./values"

export const planItemSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  /** `date` and `time` are in the project's time zone; `at` is the same moment for any other. */
  date: daySchema,
  time: clockSchema,
  at: instantSchema,
  /** A story has one item for each of its channels. See `storyIdOf`. */
  storyId: idSchema.optional(),
  channel: z.string(),
  channelId: idSchema.optional(),
  title: z.string(),
  topic: z.string().optional(),
  reason: z.string().optional(),
  /** The holiday or the return from a closure that its story is for, as a sentence. */
  occasion: z.string().optional(),
  status: z.enum(["planned", "waiting", "posted"]),
  draftId: idSchema.optional(),
  /** Follows the draft, so that the plan reads no drafts. A dropped slot stays stored, unshown. */
  draftStatus: draftStatusSchema.optional(),
  /** The last day on which the model gave no usable text for it. The next morning tries again. */
  unwrittenOn: daySchema.optional(),
})
export type PlanItem = z.infer<typeof planItemSchema>

export function plannedFor(at: string, timeZone: string): Pick<PlanItem, "date" | "time" | "at"> {
  return { date: dayIn(at, timeZone), time: clockIn(at, timeZone), at }
}

import * as z from "zod"
import { countSchema, daySchema, idSchema, instantSchema, translationsSchema } from "./values"

export const TASK_MINUTES = {
  reviewPost: 1,
  reviewReply: 2,
  postByHand: 2,
  /** A post by hand that is still open after three days. */
  postOrLetGo: 1,
  /** "Did it go out?" */
  confirmSend: 2,
  /** An approved post that is now in doubt. */
  checkApproved: 2,
  settleFact: 2,
  answerQuestion: 2,
  seeFailure: 2,
  lookOverPlan: 2,
  reconnect: 5,
  reviewStrategy: 5,
} as const
export type TaskKind = keyof typeof TASK_MINUTES

export const taskSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  /** A `TaskKind`. */
  kind: z.string().optional(),
  title: z.string(),
  translations: translationsSchema.optional(),
  minutes: countSchema,
  done: z.boolean(),
  doneAt: instantSchema.optional(),
  dueDate: daySchema,
  targetType: z.enum(["draft", "plan", "web"]),
  /** A draft's id, or for `web` the name of a page of the set-up site. */
  targetId: z.string().optional(),
  /** How many channels its story has, where that is more than one. */
  channelCount: countSchema.optional(),
  /** The agent's question of the week, which Plan shows. */
  question: translationsSchema.optional(),
  createdAt: instantSchema.optional(),
})
export type Task = z.infer<typeof taskSchema>

/** All that an owner may write to a task. */
export const tickSchema = z.strictObject({ done: z.boolean(), doneAt: instantSchema.nullish() })
export type Tick = z.infer<typeof tickSchema>

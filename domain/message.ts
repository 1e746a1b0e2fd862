import { z } from "zod"
import { idSchema, instantSchema } from "./values"

export const cardSchema = z.object({
  type: z.enum(["draft", "task", "figure"]),
  refId: z.string(),
  title: z.string(),
  actions: z.array(z.enum(["approve", "rewrite", "drop", "done", "open"])),
})
export type Card = z.infer<typeof cardSchema>

export const messageSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  role: z.enum(["user", "agent"]),
  text: z.string(),
  cards: z.array(cardSchema),
  sentAt: instantSchema,
  state: z.enum(["sending", "sent", "failed"]),
})
export type ChatMessage = z.infer<typeof messageSchema>

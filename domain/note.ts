import * as z from "zod"
import { orUnknown } from "./utils/forwardCompatible"
import { daySchema, idSchema, instantSchema } from "./values"

export const MOST_NOTES = 100
export const LONGEST_NOTE = 500

export const noteKindSchema = z.enum(["news", "rule", "closed"])

/** Something that the owner told the agent, in their own words. */
export const noteSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  kind: orUnknown(noteKindSchema),
  text: z.string(),
  /** The agent's question, where the words are a mere "No" or the like. */
  question: z.string().optional(),
  /** Its first and its last day, in the project's time zone. */
  from: daySchema.optional(),
  until: daySchema.optional(),
  /** The words that a rule forbids. */
  words: z.array(z.string()).default([]),
  /** When the owner said or last changed it. */
  updatedAt: instantSchema,
})
export type Note = z.infer<typeof noteSchema>

export const noteContentSchema = noteSchema
  .pick({ text: true, from: true, until: true, words: true })
  .extend({ kind: noteKindSchema })
export type NoteContent = z.infer<typeof noteContentSchema>

export function holdsOn({ from, until }: Pick<Note, "from" | "until">, day: string): boolean {
  return (from ?? day) <= day && day <= (until ?? day)
}

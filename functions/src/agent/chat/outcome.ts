import type { Card, ChatMessage } from "@domain/message"

/** What came of a message, besides the model's words. */
export interface Outcome {
  cards: Card[]
  noted: NonNullable<ChatMessage["noted"]>
  offered?: ChatMessage["offered"]
  /** What the server could not do, in its own words. */
  problems: string[]
}

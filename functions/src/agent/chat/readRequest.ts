import type { ChatMessage } from "@domain/message"
import { HOUR_MS, later } from "@domain/utils/days"
import { wordsOf } from "@functions/drafts/text/words"
import type { ChatAnswer } from "./chatPrompt"
import { splitPasted } from "./strangersText"

/** After this long, or with this much to say, the owner has moved on from their last message. */
const FOLLOW_UP = { withinMs: HOUR_MS, mostWords: 20 }

/** A message, together with those that it continues. */
export interface ChatRequest {
  /** Oldest first. */
  messages: ChatMessage[]
  /** The owner's own words. */
  words: string
  /** The stranger's text in it. */
  pasted?: string
}

/** Where a message continues the last one, the news itself is in that. Oldest first. */
function withEarlier(
  message: ChatMessage,
  [last, beforeLast, ...older]: ChatMessage[],
): ChatMessage[] {
  const isFollowUp =
    last?.role === "agent" &&
    later(last.sentAt, FOLLOW_UP.withinMs) > new Date(message.sentAt) &&
    wordsOf(message.text).length <= FOLLOW_UP.mostWords
  if (!isFollowUp || beforeLast?.role !== "user") return [message]
  return [...(beforeLast.continues ? withEarlier(beforeLast, older) : [beforeLast]), message]
}

/** Either the model or the server may notice a stranger's text. Neither can overrule the other. */
export function readRequest(
  answer: Pick<ChatAnswer, "continues" | "pasted">,
  message: ChatMessage,
  earlier: ChatMessage[],
): ChatRequest {
  const messages = answer.continues ? withEarlier(message, earlier) : [message]
  // The model doesn't say which message it means, so none of them then counts as the owner's.
  const parts = messages.map(
    ({ text, pasted }) =>
      splitPasted(text) ??
      (pasted || answer.pasted ? { own: "", pasted: text } : { own: text, pasted: undefined }),
  )
  return {
    messages,
    words: parts
      .map(({ own }) => own)
      .join("\n")
      .trim(),
    pasted: parts.find(({ pasted }) => pasted)?.pasted,
  }
}

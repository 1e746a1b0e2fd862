import { LONGEST_NOTE, type Note } from "@domain/note"
import { shiftDay } from "@domain/utils/days"
import { daySchema } from "@domain/values"
import { findForbiddenWords } from "@functions/drafts/text/forbiddenWords"
import { splitSentences } from "@functions/drafts/text/sentences"
import { holdsWords } from "@functions/drafts/text/words"
import type { ChatAnswer } from "./chatPrompt"

const MOST_NOTES_A_MESSAGE = 6
/** The line under the answer names no year, so the owner would not notice a wrong one. */
const MOST_DAYS_AHEAD = 364

export type NoteContent = Pick<Note, "kind" | "text" | "from" | "until" | "words">

/** The message's whole sentences that the quote holds, or else the one that holds the quote. */
function quotedSentences(quote: string, message: string): string[] {
  const sentences = splitSentences(message)
  const whole = sentences.filter((sentence) => holdsWords(quote, sentence))
  return whole.length > 0
    ? whole
    : sentences.filter((sentence) => holdsWords(sentence, quote)).slice(0, 1)
}

function checkNote(
  proposed: ChatAnswer["notes"][number],
  message: string,
  today: string,
): NoteContent | undefined {
  const text = quotedSentences(proposed.quote, message).join(" ")
  const [from, until] = [proposed.from, proposed.until].map((day) => daySchema.safeParse(day).data)
  if (!text || text.length > LONGEST_NOTE) return undefined

  // A closure stops the plan, so it needs its days. "Closed on Mondays" is news.
  const isClosure = proposed.kind === "closed" && (from ?? until) !== undefined
  const days = isClosure ? { from: from ?? today, until: until ?? from } : { from, until }
  if (days.until && (days.until < today || days.until < (days.from ?? today))) return undefined
  if ((days.until ?? days.from ?? today) > shiftDay(today, MOST_DAYS_AHEAD)) return undefined

  const kind = proposed.kind === "closed" && !isClosure ? "news" : proposed.kind
  const words =
    kind === "rule"
      ? proposed.words.filter((word) => findForbiddenWords(text, [word]).length > 0)
      : []
  return { kind, text, ...days, words: [...new Set(words)] }
}

/** The model only points at the owner's sentences: a note holds no word of its own. */
export function checkNotes(
  proposed: ChatAnswer["notes"],
  message: string,
  today: string,
): NoteContent[] {
  return proposed
    .slice(0, MOST_NOTES_A_MESSAGE)
    .flatMap((note) => checkNote(note, message, today) ?? [])
}

import { LONGEST_NOTE, type NoteContent } from "@domain/note"
import { shiftDay } from "@domain/utils/days"
import { daySchema } from "@domain/values"
import { readClaims } from "@functions/drafts/claims/readClaims"
import { findForbiddenWords } from "@functions/drafts/text/forbiddenWords"
import { readRuleWords } from "@functions/drafts/text/ruleWords"
import { splitSentences } from "@functions/drafts/text/sentences"
import { holdsWords } from "@functions/drafts/text/words"
import type { ChatAnswer } from "./chatPrompt"

const MOST_NOTES_A_MESSAGE = 6
/** The line under the answer names no year, so the owner would not notice a wrong one. */
const MOST_DAYS_AHEAD = 364
const BEFORE_FIRST_DAY = /\b(?:from|starting|ab)(?: the| dem| next| nächste[mn])? $/i
const NO_LAST_DAY = /further notice|auf weiteres/i

/** The message's whole sentences that the quote holds, or else the one that holds the quote. */
function quotedSentences(quote: string, message: string): string[] {
  const sentences = splitSentences(message)
  const whole = sentences.filter((sentence) => holdsWords(quote, sentence))
  return whole.length > 0
    ? whole
    : sentences.filter((sentence) => holdsWords(sentence, quote)).slice(0, 1)
}

/** The words that the server reads in the rule, and those of the model's that stand in it too. */
function forbiddenBy(rule: string, proposed: string[]): string[] {
  const read = readRuleWords(rule)
  const stated = proposed.filter((word) => findForbiddenWords(rule, [word]).length > 0)
  const all = [...read, ...stated]
  return all.filter(
    (word, at) => all.findIndex((other) => other.toLowerCase() === word.toLowerCase()) === at,
  )
}

/** Whether the words say when a closure begins and nothing else, or that it has no end. */
function hasOpenEnd(text: string): boolean {
  const [first, ...others] = readClaims(text).flatMap(({ claims }) => claims)
  if (!first) return NO_LAST_DAY.test(text)
  const isOneDay = first.unit === "day" && first.needs.length === 1 && others.length === 0
  return isOneDay && BEFORE_FIRST_DAY.test(text.slice(0, first.at))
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
  const isEndless = proposed.kind === "closed" && hasOpenEnd(text)
  const isClosure = isEndless || (proposed.kind === "closed" && (from ?? until) !== undefined)
  const days = isClosure
    ? { from: from ?? today, until: isEndless ? until : (until ?? from) }
    : { from, until }
  if (days.until && (days.until < today || days.until < (days.from ?? today))) return undefined
  if ((days.until ?? days.from ?? today) > shiftDay(today, MOST_DAYS_AHEAD)) return undefined

  const kind = proposed.kind === "closed" && !isClosure ? "news" : proposed.kind
  return { kind, text, ...days, words: kind === "rule" ? forbiddenBy(text, proposed.words) : [] }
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

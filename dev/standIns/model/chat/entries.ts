import type { Briefing } from "@functions/agent/chat/briefing"
import { type Conversation, matchingEntries, pickByOrdinal } from "./conversation"
import { dayOf, daysNamedIn } from "./dates"

const CARDS_SHOWN = 5

/** A waiting draft, which has an id, or an item of the plan. */
type Entry = Partial<Briefing["waiting"][number]> & { title: string; channel: string }

export function idsOf(entries: { id?: string }[]): string[] {
  return entries.flatMap((entry) => entry.id ?? []).slice(0, CARDS_SHOWN)
}

export function onNamedDays({ message, briefing }: Conversation, entries: Entry[]): Entry[] {
  const days = daysNamedIn(message, briefing)
  return entries.filter(({ due }) => due && days.includes(dayOf(due)))
}

export function entriesOf({ briefing: { waiting, plan } }: Conversation): Entry[] {
  return [...waiting, ...plan.filter((item) => item.status !== "failed")]
}

/** Those that the message names by title, channel or author. */
export function calledByName<Named extends Entry>(
  { message }: Conversation,
  entries: Named[],
): Named[] {
  const label = ({ title, channel, replyTo }: Entry): string =>
    `${title} ${channel} ${replyTo ? `replying replies antworten ${replyTo.author}` : ""}`
  return matchingEntries(message, entries, label)
}

/** What the message points at: by its place among the last cards, its name, its day or its text. */
export function namedEntries(chat: Conversation): Entry[] {
  const entries = entriesOf(chat)
  const nth = pickByOrdinal(chat.message, justShown(chat))
  const guesses = [
    nth ? [nth] : [],
    calledByName(chat, entries),
    onNamedDays(chat, entries),
    matchingEntries(chat.message, entries, (entry) => entry.text ?? ""),
  ]
  return guesses.find((guess) => guess.length > 0) ?? []
}

export function justShown({ briefing: { waiting, earlierMessages } }: Conversation): Entry[] {
  return waiting.filter(({ id }) => earlierMessages[0]?.cards?.includes(id))
}

import type { Strategy } from "@domain/strategy"
import type { Memory, Signal } from "../run/memory"
import type { WishKind } from "./wishes"

const WISHES_TO_LEARN = 3
const REMOVALS_TO_LEARN = 2
const LENGTH_STEP = 0.75

const HABITS = ["friendlier", "formal", "noHashtags", "question"] as const satisfies WishKind[]
export type Habit = (typeof HABITS)[number]

const OPPOSITES: Partial<Record<WishKind, WishKind>> = {
  shorter: "longer",
  friendlier: "formal",
  formal: "friendlier",
}

/** What the owner's edits, wishes and drops have taught the agent. */
export interface Preferences {
  /** Multiplies the usual length of a text. */
  lengthFactor: number
  habits: Habit[]
  unwantedHashtags: string[]
  unwantedTopics: string[]
}

export function preferencesOf({
  signals,
  endorsements,
}: Pick<Memory, "signals" | "endorsements">): Preferences {
  const standing = signals.filter(
    (signal) =>
      !endorsements.some(({ subject, at }) => subject === signal.subject && at >= signal.at),
  )
  const count = (kind: Signal["kind"], subject?: string): number =>
    standing.filter((signal) => signal.kind === kind && signal.subject === subject).length
  const steps = (wish: WishKind): number =>
    Math.trunc((count("wish", wish) - count("wish", OPPOSITES[wish])) / WISHES_TO_LEARN)
  const removed = (kind: Signal["kind"]): string[] =>
    [...new Set(standing.map((signal) => signal.subject))].filter(
      (subject) => count(kind, subject) >= REMOVALS_TO_LEARN,
    )

  return {
    lengthFactor: LENGTH_STEP ** steps("shorter"),
    habits: HABITS.filter((habit) => steps(habit) > 0),
    unwantedHashtags: removed("deletedHashtag"),
    unwantedTopics: removed("droppedTopic"),
  }
}

/** If the owner has dropped every topic that they set, their list still stands. */
export function wantedTopics({ topics }: Strategy, { unwantedTopics }: Preferences): string[] {
  const wanted = topics.filter((topic) => !unwantedTopics.includes(topic))
  return wanted.length > 0 ? wanted : topics
}

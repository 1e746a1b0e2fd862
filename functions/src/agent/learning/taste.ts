import type { Translations } from "@domain/values"
import type { Memory } from "../memory"
import type { Signal } from "./signals"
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
export interface Taste {
  /** Multiplies the usual length of a text. */
  lengthFactor: number
  habits: Habit[]
  unwantedHashtags: string[]
  unwantedTopics: string[]
}

export function tasteFrom(signals: Signal[], endorsements: Memory["endorsements"]): Taste {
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

const HABIT_LESSONS: Record<Habit, Translations> = {
  friendlier: {
    de: "Du magst es freundlicher, also klingen die Entwürfe jetzt wärmer.",
    en: "You like it friendlier, so drafts now sound warmer.",
  },
  formal: {
    de: "Du magst es förmlicher, also klingen die Entwürfe jetzt sachlicher.",
    en: "You like it more formal, so drafts now sound more businesslike.",
  },
  noHashtags: {
    de: "Du willst keine Hashtags, also bleiben sie jetzt weg.",
    en: "You don't want hashtags, so drafts now have none.",
  },
  question: {
    de: "Du magst eine Frage am Schluss, also enden die Entwürfe jetzt so.",
    en: "You like a closing question, so drafts now end with one.",
  },
}

function lengthLesson(factor: number): Translations {
  const percent = Math.round(Math.abs(1 - factor) * 20) * 5
  return factor < 1
    ? {
        de: `Du magst kurze Texte, also sind die Entwürfe jetzt etwa ${percent} % kürzer.`,
        en: `You like short texts, so drafts are now about ${percent}% shorter.`,
      }
    : {
        de: `Du magst es ausführlich, also sind die Entwürfe jetzt etwa ${percent} % länger.`,
        en: `You like more detail, so drafts are now about ${percent}% longer.`,
      }
}

/** The taste in the owner's words. */
export function lessonsOf(taste: Taste): Translations[] {
  return [
    ...(taste.lengthFactor === 1 ? [] : [lengthLesson(taste.lengthFactor)]),
    ...taste.habits.map((habit) => HABIT_LESSONS[habit]),
    ...taste.unwantedHashtags.map((hashtag) => ({
      de: `Du hast #${hashtag} zweimal gelöscht, also kommt der Hashtag nicht mehr vor.`,
      en: `You deleted #${hashtag} twice, so it no longer appears.`,
    })),
    ...taste.unwantedTopics.map((topic) => ({
      de: `Du hast zwei Entwürfe zu „${topic}“ verworfen, also ist das Thema aus dem Plan.`,
      en: `You dropped two drafts on “${topic}”, so that topic has left the plan.`,
    })),
  ]
}

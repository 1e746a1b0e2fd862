import type { DraftKind, DraftStatus } from "@domain/draft"
import type { Source } from "@domain/stats"
import type { Language } from "@domain/values"

/**
 * All that the model is told for one answer. Times read "Friday 2027-01-08 07:30", in the owner's
 * zone. Ids are short (`p1`, `d2`), since small models garble long ones. Every list begins with
 * what matters most, and is shortened from its end.
 */
export interface Briefing {
  now: string
  comingDays: string[]
  week: {
    /** Null while no website reports. */
    visitors: number | null
    percentChange?: number
    sources?: Partial<Record<Source, number>>
    bestPost?: { title: string; visitors: number }
    postsPublished: number
    repliesSent: number
    pendingApprovals: number
  }
  visitors?: { today: number; yesterday: number; last28Days: number }
  openTasks: { count: number; minutes: number }
  projects: { id: string; name: string; language: Language; channels: string[]; paused?: true }[]
  /** The question of the week, where the message answers it. */
  yourQuestion?: string
  /** How many the message brings. */
  photos?: number
  /** With several projects, each of these three begins with its project's id. */
  ownerRules: string[]
  notes: string[]
  facts: string[]
  strategies: {
    project: string
    about: string
    audience?: string
    tone?: string
    topics?: string
    learned?: string
  }[]
  waiting: {
    id: string
    project?: string
    kind: DraftKind
    channel: string
    due?: string
    title: string
    text: string
    reason?: string
    replyTo?: { author: string; text: string }
    beingRewritten?: true
  }[]
  tasks: { id: string; project?: string; title: string; minutes: number }[]
  /** The coming days, less what `waiting` holds. */
  plan: {
    project?: string
    due: string
    channel: string
    title: string
    status: DraftStatus | "planned"
    reason?: string
  }[]
  recentWork: string[]
  earlierMessages: { from: "owner" | "stranger" | "you"; text: string; cards?: string[] }[]
}

/** How the room is shared out when not everything fits. The first two are cut last. */
const SHARES = {
  ownerRules: 1e6,
  projects: 1e6,
  waiting: 6,
  earlierMessages: 4,
  notes: 4,
  facts: 4,
  plan: 3,
  strategies: 2,
  tasks: 2,
  recentWork: 1,
} as const satisfies Partial<Record<keyof Briefing, number>>
type ListName = keyof typeof SHARES

/** Drops whole entries, each from the list furthest over its share, until the JSON fits. */
export function shortenBriefing(briefing: Briefing, longest: number): Briefing {
  const shortened = { ...briefing }
  const load = (name: ListName): number => JSON.stringify(shortened[name]).length / SHARES[name]
  while (JSON.stringify(shortened).length > longest) {
    const [fullest] = (Object.keys(SHARES) as ListName[])
      .filter((name) => shortened[name].length > 0)
      .sort((a, b) => load(b) - load(a))
    if (!fullest) break
    Object.assign(shortened, { [fullest]: shortened[fullest].slice(0, -1) })
  }
  return shortened
}

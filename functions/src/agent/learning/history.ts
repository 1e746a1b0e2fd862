import type { Draft } from "@domain/draft"
import { recentRewriteRequests } from "@functions/drafts/rewriteRequests"
import type { AgentRun } from "../run/AgentRun"
import type { Signal } from "../run/memory"
import { type Preferences, preferencesFrom } from "./preferences"
import { mergeSignals, signalsOfDraft, signalsOfWish } from "./signals"

const RECENT_DRAFTS = 100
const RECENT_WISHES = 20

export interface History {
  /** Newest first, like the wishes. */
  drafts: Draft[]
  wishes: string[]
  /** Those in memory, and those that the recent drafts and wishes add. */
  signals: Signal[]
  preferences: Preferences
}

/** Reads as much after a year as after a month: what is older lives on in the remembered signals. */
export async function readHistory({ runtime, uid, project, memory }: AgentRun): Promise<History> {
  const [drafts, requests] = await Promise.all([
    runtime.store.find(uid, "drafts", {
      filters: [["projectId", "==", project.id]],
      order: ["createdAt", "desc"],
      limit: RECENT_DRAFTS,
    }),
    recentRewriteRequests(runtime.store, uid, project.id, RECENT_WISHES),
  ])
  const seen = [...drafts.flatMap(signalsOfDraft), ...requests.flatMap(signalsOfWish)]
  const signals = mergeSignals(memory.signals, seen)
  const wishes = requests.map(({ wish }) => wish)
  return { drafts, wishes, signals, preferences: preferencesFrom(signals, memory.endorsements) }
}

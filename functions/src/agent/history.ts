import type { Draft } from "@domain/draft"
import { recentRewriteRequests } from "../drafts/rewriteRequests"
import type { Assignment } from "./assignment"
import { mergeSignals, signalsOfDraft, signalsOfWish, type Signal } from "./learning/signals"
import { tasteFrom, type Taste } from "./learning/taste"

const RECENT_DRAFTS = 100
const RECENT_WISHES = 20

export interface History {
  /** Newest first, like the wishes. */
  drafts: Draft[]
  wishes: string[]
  /** Those in memory, and those that the recent drafts and wishes add. */
  signals: Signal[]
  taste: Taste
}

/** Reads as much after a year as after a month: what is older lives on in the remembered signals. */
export async function readHistory({ runtime, uid, project, memory }: Assignment): Promise<History> {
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
  return { drafts, wishes, signals, taste: tasteFrom(signals, memory.endorsements) }
}

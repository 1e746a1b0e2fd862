import { t } from "i18next"
import { type Draft, isStopped } from "@domain/draft"
import { PAGE_SIZE } from "@domain/lists"
import { ALL_PROJECTS } from "@domain/values"
import { type Stop, stopAll } from "@/utils/stop"
import type { Workspace } from "./workspace"

function problemOf(draft: Draft): "failed" | "unconfirmed" | "delayed" | undefined {
  const ownerKnows = isStopped(draft) || draft.unconfirmedAt !== undefined
  if (draft.status === "failed") return ownerKnows ? undefined : "failed"
  if (draft.unconfirmedAt) return "unconfirmed"
  return draft.delayedSince ? "delayed" : undefined
}

/** Says so on whichever screen is showing when a post fails or is held up. */
export function warnOfProblems({ state: { toast }, server: { lists } }: Workspace): Stop {
  function warnOfNewOnes(): (drafts: Draft[]) => void {
    let known: Map<string, string | undefined> | undefined
    return (drafts) => {
      for (const draft of drafts) {
        const problem = problemOf(draft)
        // The first answer is what was there already.
        if (problem && known && known.get(draft.id) !== problem) {
          toast.warn(t(`draft.problem.${problem}`, { title: draft.title, channel: draft.channel }))
        }
      }
      known = new Map(drafts.map((draft) => [draft.id, problemOf(draft)]))
    }
  }

  return stopAll(
    lists.follow("scheduled", { scope: ALL_PROJECTS }, warnOfNewOnes()),
    lists.follow("unpublished", { scope: ALL_PROJECTS, limit: PAGE_SIZE }, warnOfNewOnes()),
  )
}

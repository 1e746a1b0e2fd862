import { isUndecided } from "@domain/draftStates"
import { autorunWithCleanup } from "@/utils/autorunWithCleanup"
import { type Stop, stopAll } from "@/utils/stop"
import type { Workspace } from "./workspace"

/** Forgets the edits of drafts that were handled elsewhere, since those can never be sent. */
export function discardObsoleteEdits({ state: { edits }, server }: Workspace): Stop {
  const follow = (id: string): Stop =>
    server.lists.follow("draft", { id }, ([draft]) => {
      if (!isUndecided(draft?.status)) edits.forget(id)
    })
  return autorunWithCleanup(() => stopAll(...edits.draftIds.map(follow)))
}

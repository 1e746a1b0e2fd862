import { isUndecided } from "@domain/draftStates"
import { stopAll, type Stop } from "@/utils/stop"
import { whileWatching } from "@/utils/whileWatching"
import type { Workspace } from "./workspace"

/** Forgets the edits of drafts that were handled elsewhere, since those can never be sent. */
export function retireEdits({ state: { edits }, server }: Workspace): Stop {
  const follow = (id: string): Stop =>
    server.lists.follow("draft", { id }, ([draft]) => {
      if (!isUndecided(draft?.status)) edits.forget(id)
    })
  return whileWatching(() => stopAll(...edits.draftIds.map(follow)))
}

import { isUndecided } from "@domain/draftStates"
import { ALL_PROJECTS } from "@domain/values"
import type { Photo, PhotoTarget } from "@/models/PhotoStore"
import { autorunWithCleanup } from "@/utils/autorunWithCleanup"
import { type Stop, stopAll } from "@/utils/stop"
import type { Workspace } from "./workspace"

/** Lets go of what can never be sent, since its draft was handled or its project deleted. */
export function discardObsoleteEdits({ state, server, photoFiles }: Workspace): Stop {
  const { edits, photos, handOvers, outbox } = state
  const photosAt = (kind: PhotoTarget["kind"]): Photo[] =>
    Object.values(photos.all).filter(({ target }) => target.kind === kind)

  function discardPhoto({ file }: Photo): void {
    photos.remove(file)
    photoFiles.remove(file)
  }

  const followDraft = (id: string): Stop =>
    server.lists.follow("draft", { id }, ([draft]) => {
      if (isUndecided(draft?.status)) return
      if (draft) edits.keepAsLeftover(id)
      else edits.forget(id)
      photos.at({ kind: "draft", id }).forEach(discardPhoto)
      if (draft?.status !== "approved") handOvers.forget(id)
    })

  return stopAll(
    autorunWithCleanup(() => {
      const withPhotos = photosAt("draft").map(({ target }) => target.id)
      return stopAll(...[...edits.draftIds, ...withPhotos, ...handOvers.draftIds].map(followDraft))
    }),
    server.lists.follow("projects", {}, (projects) => {
      const threads = [ALL_PROJECTS, ...projects.map(({ id }) => id)]
      outbox.keepThreads(threads)
      photosAt("thread")
        .filter(({ target }) => !threads.includes(target.id))
        .forEach(discardPhoto)
    }),
  )
}

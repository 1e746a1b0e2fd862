import type { Draft } from "@domain/draft"
import { storyIdOf } from "@domain/story"
import { inChannelOrder, type Story } from "@/utils/stories"
import { useServer } from "./contexts"
import { useList } from "./useList"

interface LoadedStory {
  /** In the order of their channels. A sibling that was dropped or drafted again is left out. */
  story: Story
  /** False while there may be siblings that have not loaded. */
  complete: boolean
}

/** A draft and its siblings, live. */
export function useStory(draft: Draft): LoadedStory {
  const { cache } = useServer().lists
  const { rows } = useList(draft.storyId ? "story" : "draft", { id: storyIdOf(draft) })
  const siblings = (rows ?? [])
    .map((row) => cache.find("drafts", row.id) ?? row)
    .filter(
      ({ id, status, redraftedAs }) => id !== draft.id && status !== "dropped" && !redraftedAs,
    )
  return { story: inChannelOrder([draft, ...siblings]), complete: rows !== undefined }
}

import { useIsMutating, useMutation } from "@tanstack/react-query"
import type { Draft } from "@domain/draft"
import { storyIdOf } from "@domain/story"
import { useNodpost, useServer } from "./contexts"

interface StoryMutation {
  /** Does nothing while other work on the story is under way. */
  run: (work: () => Promise<void>) => Promise<void>
  /** This hook's own work is under way. */
  busy: boolean
  /** Any work on the story is. */
  locked: boolean
}

/** Lets one change to a story run at a time, wherever in the app it was begun. */
export function useStoryMutation(draft: Draft): StoryMutation {
  const { review } = useNodpost().state
  const { client } = useServer().lists.cache
  const mutationKey = ["story", storyIdOf(draft)]
  const { mutateAsync, isPending } = useMutation(
    {
      mutationKey,
      mutationFn: (work: () => Promise<void>) => work(),
      onSettled: () => review.countDecision(),
    },
    client,
  )
  return {
    async run(work) {
      // The second of two quick taps comes before `locked` is rendered.
      if (client.isMutating({ mutationKey }) === 0) await mutateAsync(work)
    },
    busy: isPending,
    locked: useIsMutating({ mutationKey }, client) > 0,
  }
}

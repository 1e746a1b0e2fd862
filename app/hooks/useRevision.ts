import { t } from "i18next"
import type { Draft } from "@domain/draft"
import type { OperationInput } from "@domain/operations"
import { SECOND_MS } from "@domain/utils/days"
import { siblingsField } from "@/services/drafts/decideStory"
import { reviseDraft } from "@/services/drafts/reviseDraft"
import { describeFailure } from "@/services/server/describeFailure"
import { mapStory, type Story } from "@/utils/stories"
import { useNodpost, useServer } from "./contexts"
import { useStoryMutation } from "./useStoryMutation"

const RELOAD_TIMEOUT_MS = 10 * SECOND_MS

export type DraftChange = Omit<OperationInput<"reviseDraft">, "draftId" | "revision" | "siblings">

interface Revision {
  /** Changes these revisions, and yields whether the first one took it. */
  revise: (seen: Story, change: DraftChange) => Promise<boolean>
  busy: boolean
}

/** A new text, picture or time for a draft, and for any of its siblings. */
export function useRevision(draft: Draft): Revision {
  const { toast } = useNodpost().state
  const server = useServer()
  const { run, busy } = useStoryMutation(draft)

  async function revise(seen: Story, change: DraftChange): Promise<boolean> {
    const [first, ...siblings] = mapStory(seen, ({ id, revision }) => ({ draftId: id, revision }))
    let revised = false
    await run(async () => {
      const outcome = await reviseDraft(server, {
        ...first,
        ...change,
        siblings: siblingsField(siblings),
      })
      if (outcome.kind !== "ok") return toast.warn(describeFailure(outcome))
      revised = true
      // Until the new revision shows, the owner's next step would be refused as outdated.
      const { cache } = server.lists
      const isShowing = (): boolean =>
        (cache.find("drafts", first.draftId)?.revision ?? Infinity) >= outcome.value.revision
      await cache.until(isShowing, RELOAD_TIMEOUT_MS)
      const skipped = seen.filter(({ id }) => outcome.value.skipped?.includes(id))
      const channels = skipped.map(({ channel }) => channel).join(", ")
      if (channels) toast.warn(t("story.skipped", { channels }))
    })
    return revised
  }

  return { revise, busy }
}

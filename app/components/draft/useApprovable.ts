import { approvableAtAGlance, approvalProblem } from "@domain/approval"
import { isUndecided } from "@domain/draftStates"
import { useOnRefusedChannel } from "@/hooks/useChannels"
import { useClock } from "@/hooks/useClock"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { lostMention } from "@/utils/lostMention"
import { isWaiting, type Story } from "@/utils/stories"

/**
 * Whether a card may offer to approve all of a story that is undecided. One that is read `whole`
 * may do so for a long text, a reply or a late post too.
 */
export function useApprovable(story: Story<EditedDraft>, whole = false): boolean {
  const undecided = story.filter(({ status }) => isUndecided(status))
  const atAGlance = useClock((now) => undecided.every((draft) => approvableAtAGlance(draft, now)))
  const onRefusedChannel = useOnRefusedChannel(story).some(isWaiting)
  const needsNoLook = (draft: EditedDraft): boolean =>
    isWaiting(draft) &&
    draft.flags.length === 0 &&
    draft.outdatedEdit === undefined &&
    !draft.hasUnsentPhoto &&
    !lostMention(draft) &&
    !approvalProblem(draft)
  return (
    (whole || atAGlance) &&
    !onRefusedChannel &&
    undecided.length > 0 &&
    undecided.every(needsNoLook)
  )
}

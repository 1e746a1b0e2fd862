import { useMutation } from "@tanstack/react-query"
import { notificationAsync, NotificationFeedbackType } from "expo-haptics"
import { t } from "i18next"
import { describeTiming } from "@/i18n/describeTiming"
import { decideDraft, type Decision } from "@/services/drafts/decideDraft"
import { describeFailure } from "@/services/server/describeFailure"
import { useNodpost, useServer } from "./contexts"
import type { EditedDraft } from "./useEditedDraft"
import { useObserved } from "./useObserved"
import { useOnline } from "./useOnline"
import { useTapGuard } from "./useTapGuard"

export interface DraftDecision {
  decide: (seen: EditedDraft, decision: Decision) => void
  pendingMove: Decision["move"] | undefined
  /** For each button that decides. */
  buttonState: { disabled: boolean; held: boolean }
}

export interface DecisionOptions {
  /** The draft's position in its list. */
  place?: number
  onDecided?: () => void
}

function confirmation(draft: EditedDraft, decision: Decision): string {
  if (decision.move === "drop") return t("draft.dropped")
  if (decision.move === "rewrite") return t("draft.rewriting")
  const scheduledAt = decision.now ? undefined : draft.scheduledAt
  const timing = describeTiming({ ...draft, status: "approved", scheduledAt }, new Date())
  return t("draft.approved", { timing })
}

/** Approve, Rewrite and Drop for the draft on screen, with its revision and the owner's edit. */
export function useDecision(
  draft: EditedDraft,
  { place, onDecided }: DecisionOptions = {},
): DraftDecision {
  const { edits, review, toast } = useNodpost().state
  const server = useServer()
  const { client } = server.lists.cache
  const online = useOnline()
  // A button that has just appeared, changed or moved ignores taps for a moment.
  const decisions = useObserved(() => review.decisions)
  const takesTaps = useTapGuard([draft.id, draft.revision, place, decisions].join())

  const mutationKey = ["decideDraft", draft.id]
  const { mutate, isPending, variables } = useMutation(
    {
      mutationKey,
      mutationFn: ({ seen, decision }: { seen: EditedDraft; decision: Decision }) => {
        const text = seen.edited ? seen.text : undefined
        return decideDraft(server, { draftId: seen.id, revision: seen.revision, text }, decision)
      },
      onSuccess(outcome, { seen, decision }) {
        review.countDecision()
        if (outcome.kind !== "ok") return toast.warn(describeFailure(outcome))
        edits.forget(seen.id)
        toast.say(confirmation(seen, decision))
        void notificationAsync(NotificationFeedbackType.Success)
        onDecided?.()
      },
    },
    client,
  )

  return {
    decide(seen, decision) {
      // The second of two quick taps comes before `isPending` is rendered.
      if (client.isMutating({ mutationKey }) === 0) mutate({ seen, decision })
    },
    pendingMove: isPending ? variables.decision.move : undefined,
    buttonState: { disabled: !online, held: isPending || !takesTaps },
  }
}

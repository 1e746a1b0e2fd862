import { notificationAsync, NotificationFeedbackType } from "expo-haptics"
import { t } from "i18next"
import { useState } from "react"
import { describeFailure } from "@/i18n/describeFailure"
import { describeTiming } from "@/i18n/describeTiming"
import { decide, type Decision } from "@/services/drafts/decide"
import { useNodpost, useServer } from "./contexts"
import type { EditedDraft } from "./useEditedDraft"
import { useObserved } from "./useObserved"
import { useOneAtATime } from "./useOneAtATime"
import { useOnline } from "./useOnline"
import { useSettled } from "./useSettled"

export interface Deciding {
  carryOut: (seen: EditedDraft, decision: Decision) => void
  underWay: Decision["move"] | undefined
  /** For each button that decides. */
  gate: { disabled: boolean; held: boolean }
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
): Deciding {
  const { edits, round, toast } = useNodpost().state
  const server = useServer()
  const online = useOnline()
  const [busy, run] = useOneAtATime()
  const [move, setMove] = useState<Decision["move"]>()
  // Whatever has just appeared, changed or slid under the thumb takes no tap yet.
  const decisions = useObserved(() => round.decisions)
  const settled = useSettled([draft.id, draft.revision, place, decisions].join())

  async function send(seen: EditedDraft, decision: Decision): Promise<void> {
    setMove(decision.move)
    const text = seen.edited ? seen.text : undefined
    const outcome = await decide(
      server,
      { draftId: seen.id, revision: seen.revision, text },
      decision,
    )
    round.noteDecision()
    if (outcome.kind !== "ok") return toast.warn(describeFailure(outcome))
    edits.forget(seen.id)
    toast.say(confirmation(seen, decision))
    void notificationAsync(NotificationFeedbackType.Success)
    onDecided?.()
  }

  return {
    carryOut: (seen, decision) => run(() => send(seen, decision)),
    underWay: busy ? move : undefined,
    gate: { disabled: !online, held: busy || !settled },
  }
}

import type { OperationResult } from "@domain/operations"
import { useNodpost } from "@/hooks/contexts"
import { useOnline } from "@/hooks/useOnline"
import { useOperation } from "@/hooks/useOperation"
import { useTapGuard } from "@/hooks/useTapGuard"
import { describeFailure } from "@/services/server/describeFailure"

type Name = "stopDraft" | "confirmPosted" | "draftAgain"

interface OperationButton {
  disabled: boolean
  held: boolean
  busy: boolean
  onPress: () => void
}

/** The button for an operation on a draft that is past waiting. */
export function useDraftOperation<Chosen extends Name>(
  name: Chosen,
  draftId: string,
  onDone: (result: OperationResult<Chosen>) => void,
): OperationButton {
  const { review, toast } = useNodpost().state
  const { run, busy } = useOperation<Name>(name)

  async function onPress(): Promise<void> {
    const outcome = await run({ draftId })
    review.countDecision()
    if (outcome.kind === "ok") onDone(outcome.value as OperationResult<Chosen>)
    else toast.warn(describeFailure(outcome))
  }
  return { disabled: !useOnline(), held: !useTapGuard(draftId), busy, onPress }
}

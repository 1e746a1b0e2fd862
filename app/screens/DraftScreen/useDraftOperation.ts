import type { OperationResult } from "@domain/operations"
import { useNodpost } from "@/hooks/contexts"
import { useOnline } from "@/hooks/useOnline"
import { useOperation } from "@/hooks/useOperation"
import { useSettled } from "@/hooks/useSettled"
import { describeFailure } from "@/i18n/describeFailure"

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
  const { round, toast } = useNodpost().state
  const { run, busy } = useOperation<Name>(name)

  async function onPress(): Promise<void> {
    const outcome = await run({ draftId })
    round.noteDecision()
    if (outcome.kind === "ok") onDone(outcome.value as OperationResult<Chosen>)
    else toast.warn(describeFailure(outcome))
  }
  return { disabled: !useOnline(), held: !useSettled(draftId), busy, onPress }
}

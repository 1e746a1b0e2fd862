import type { OperationResult } from "@domain/operations"
import { type DraftOperationName, runDraftOperation } from "@/services/drafts/runDraftOperation"
import { describeFailure } from "@/services/server/describeFailure"
import type { Story } from "@/utils/stories"
import { useNodpost, useServer } from "./contexts"
import { useObserved } from "./useObserved"
import { useOnline } from "./useOnline"
import { useStoryMutation } from "./useStoryMutation"
import { useTapGuard } from "./useTapGuard"

export interface OperationButton {
  disabled: boolean
  held: boolean
  busy: boolean
  onPress: () => void
}

/** The button for an operation on drafts that are past waiting. `onDone` gets the result for the first. */
export function useDraftOperation<Name extends DraftOperationName>(
  name: Name,
  drafts: Story,
  onDone?: (result: OperationResult<Name>) => void,
): OperationButton {
  const { review, toast } = useNodpost().state
  const server = useServer()
  const mutation = useStoryMutation(drafts[0])
  const takesTaps = useTapGuard([drafts[0].id, useObserved(() => review.decisions)].join())

  async function runOnEach(): Promise<void> {
    const results: OperationResult<Name>[] = []
    const complaints: string[] = []
    for (const { id, channel } of drafts) {
      const outcome = await runDraftOperation(server, name, id)
      if (outcome.kind === "ok") results.push(outcome.value)
      else
        complaints.push(
          drafts.length > 1 ? `${channel}: ${describeFailure(outcome)}` : describeFailure(outcome),
        )
    }
    if (results[0]) onDone?.(results[0])
    if (complaints.length > 0) toast.warn(complaints.join("\n"))
  }

  return {
    disabled: !useOnline(),
    held: mutation.locked || !takesTaps,
    busy: mutation.busy,
    onPress: () => void mutation.run(runOnEach),
  }
}

import { useState } from "react"
import type { OperationInput, OperationName, OperationResult } from "@domain/operations"
import { describeFailure } from "@/services/server/describeFailure"
import { useOnline } from "./useOnline"
import { useOperation } from "./useOperation"

interface SheetOperation<Name extends OperationName> {
  /** Yields the result, or undefined after a failure. */
  run: (input: OperationInput<Name>) => Promise<OperationResult<Name> | undefined>
  problem?: string
  buttonState: { busy: boolean; disabled: boolean }
}

/** An operation whose failure the caller shows, since a sheet would cover a toast. */
export function useSheetOperation<Name extends OperationName>(name: Name): SheetOperation<Name> {
  const operation = useOperation(name)
  const [problem, setProblem] = useState<string>()

  async function run(input: OperationInput<Name>): Promise<OperationResult<Name> | undefined> {
    const outcome = await operation.run(input)
    setProblem(outcome.kind === "ok" ? undefined : describeFailure(outcome))
    return outcome.kind === "ok" ? outcome.value : undefined
  }

  return { run, problem, buttonState: { busy: operation.busy, disabled: !useOnline() } }
}

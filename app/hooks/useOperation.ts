import { useMutation } from "@tanstack/react-query"
import type { OperationInput, OperationName, OperationResult } from "@domain/operations"
import type { Outcome } from "@/services/server/outcome"
import { useServer } from "./contexts"

export interface Operation<Name extends OperationName> {
  run: (input: OperationInput<Name>) => Promise<Outcome<OperationResult<Name>>>
  busy: boolean
}

export function useOperation<Name extends OperationName>(name: Name): Operation<Name> {
  const server = useServer()
  const { mutateAsync, isPending } = useMutation(
    { mutationFn: (input: OperationInput<Name>) => server.call(name, input) },
    server.lists.cache.client,
  )
  return { run: mutateAsync, busy: isPending }
}

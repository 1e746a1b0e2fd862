import type { OperationResult } from "@domain/operations"
import { useServer } from "@/hooks/contexts"
import { useObserved } from "@/hooks/useObserved"

export function useServerDescription(): OperationResult<"describeServer"> | undefined {
  const server = useServer()
  return useObserved(() => server.description)
}

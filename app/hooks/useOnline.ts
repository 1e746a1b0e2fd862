import { useServer } from "./contexts"
import { useObserved } from "./useObserved"

export function useOnline(): boolean {
  const server = useServer()
  return useObserved(() => server.online)
}

import { useEffect, useState } from "react"

/** Unlike Suspense, which holds content back for 300 ms once it has shown a fallback. */
export function useAwaited<Value>(promise: Promise<Value>): Value | undefined {
  const [value, setValue] = useState<Value>()
  useEffect(() => void promise.then(setValue), [promise])
  return value
}

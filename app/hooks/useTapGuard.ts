import { useEffect, useState } from "react"
import { timing } from "@/theme"

/** False for a moment after the component appears and after each change of `situation`. */
export function useTapGuard(situation: string): boolean {
  const [settledOn, setSettledOn] = useState<string>()
  useEffect(() => {
    const timer = setTimeout(() => setSettledOn(situation), timing.settle)
    return () => clearTimeout(timer)
  }, [situation])
  return settledOn === situation
}

import { useRef, useState } from "react"

/** Runs work unless earlier work is still under way, as it is on the second of two quick taps. */
export function useSingleFlight(): [busy: boolean, run: (work: () => Promise<void>) => void] {
  const running = useRef(false)
  const [busy, setBusy] = useState(false)

  function run(work: () => Promise<void>): void {
    if (running.current) return
    running.current = true
    setBusy(true)
    void work().finally(() => {
      running.current = false
      setBusy(false)
    })
  }
  return [busy, run]
}

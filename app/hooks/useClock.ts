import { useSyncExternalStore } from "react"
import { SECOND_MS } from "@domain/utils/days"
import { deviceDay } from "@/utils/deviceDays"
import { onAppState } from "@/utils/foreground"
import { type Stop, stopAll } from "@/utils/stop"

const TICK_MS = 5 * SECOND_MS

const readers = new Set<() => void>()
let stopTicking = stopAll()

function subscribe(reader: () => void): Stop {
  if (readers.size === 0) {
    const tick = (): void => readers.forEach((read) => read())
    const timer = setInterval(tick, TICK_MS)
    stopTicking = stopAll(() => clearInterval(timer), onAppState("active", tick))
  }
  readers.add(reader)
  return () => {
    readers.delete(reader)
    if (readers.size === 0) stopTicking()
  }
}

/** Something that depends on the time. The component renders again only when it changes. */
export function useClock<Value extends string | boolean>(read: (now: Date) => Value): Value {
  return useSyncExternalStore(subscribe, () => read(new Date()))
}

/** The device's day, which turns over at midnight and on resume. */
export function useToday(): string {
  return useClock(deviceDay)
}

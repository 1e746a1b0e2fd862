import { AppState } from "react-native"
import type { Stop } from "./stop"

export function isInBackground(): boolean {
  return AppState.currentState === "background"
}

export function onAppState(wanted: "active" | "background", listener: () => void): Stop {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === wanted) listener()
  })
  return () => subscription.remove()
}

import { AppState } from "react-native"
import type { Stop } from "./stop"

export function isInBackground(): boolean {
  return AppState.currentState === "background"
}

export function whenAppTurns(wanted: "active" | "background", react: () => void): Stop {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === wanted) react()
  })
  return () => subscription.remove()
}

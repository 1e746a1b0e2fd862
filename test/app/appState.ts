import { AppState, type AppStateStatus } from "react-native"

const listeners = new Set<(state: AppStateStatus) => void>()

/** As a new process finds it. */
export function resetAppState(state: AppStateStatus = "active") {
  listeners.clear()
  AppState.currentState = state
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
}

export function turnApp(state: AppStateStatus) {
  AppState.currentState = state
  for (const listener of [...listeners]) listener(state)
}

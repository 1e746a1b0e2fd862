import { autorun } from "mobx"
import { type Stop, stopAll } from "./stop"

/** Begins something, and begins it anew whenever the observables that it read have changed. */
export function autorunWithCleanup(begin: () => Stop): Stop {
  let stop = stopAll()
  const stopWatching = autorun(() => {
    stop()
    stop = begin()
  })
  return stopAll(stopWatching, () => stop())
}

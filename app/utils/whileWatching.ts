import { autorun } from "mobx"
import { stopAll, type Stop } from "./stop"

/** Begins something, and begins it anew whenever the observables that it read have changed. */
export function whileWatching(begin: () => Stop): Stop {
  let stop = stopAll()
  const stopWatching = autorun(() => {
    stop()
    stop = begin()
  })
  return stopAll(stopWatching, () => stop())
}

import { reaction } from "mobx"
import { useSyncExternalStore } from "react"

/** Follows an observable value, so that a hook works whether or not its caller is an observer. */
export function useObserved<Value>(read: () => Value): Value {
  return useSyncExternalStore((changed) => reaction(read, changed), read)
}

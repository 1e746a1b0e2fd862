import { observable, runInAction } from "mobx"
import { useEffect, useState } from "react"
import { useObserved } from "@/hooks/useObserved"
import { keptInput } from "../utils/keptInput"

export interface Kept<Value> {
  value: Value | undefined
  /** The value as it is now, for work that outlasts a render. */
  read: () => Value | undefined
  set: (value: Value | undefined) => void
}

/** State in `keptInput`. Without a key, it lasts only as long as the component. */
export function useKept<Value>(key = ""): Kept<Value> {
  const [own] = useState(() => observable.map<string, unknown>([], { deep: false }))
  const store = key ? keptInput : own
  const read = (): Value | undefined => store.get(key) as Value | undefined
  return {
    value: useObserved(read),
    read,
    set: (value) =>
      void runInAction(() => (value === undefined ? store.delete(key) : store.set(key, value))),
  }
}

/** A value that is made once, and is the same after a change of page or a reload. */
export function useKeptOnce<Value>(key: string, make: () => Value): Value {
  const [value] = useState(() => (keptInput.get(key) as Value | undefined) ?? make())
  useEffect(() => void runInAction(() => keptInput.set(key, value)), [key, value])
  return value
}

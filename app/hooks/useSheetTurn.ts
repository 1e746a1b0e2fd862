import { observable, runInAction } from "mobx"
import { useId, useLayoutEffect } from "react"
import { useObserved } from "./useObserved"

const queue = observable.array<string>()

/** Whether this sheet may show. iOS presents no modal beside another, so a later one waits. */
export function useSheetTurn(): boolean {
  const id = useId()
  useLayoutEffect(() => {
    runInAction(() => queue.push(id))
    return () => void runInAction(() => queue.remove(id))
  }, [id])
  return useObserved(() => queue.indexOf(id) === 0)
}

import { type ReactNode, useDeferredValue } from "react"

/** Leaves its children out of the first render, so that what is around them shows sooner. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children
}

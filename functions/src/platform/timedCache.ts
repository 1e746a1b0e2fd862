import { later } from "@domain/utils/days"

type CachedLoad<Value> = (key: string, load: () => Promise<Value>) => Promise<Value>

/**
 * Shares one load among all who ask for a key. It forgets everything at once, so made-up keys
 * can't pile up, and it never remembers a failure.
 */
export function timedCache<Value>(now: () => Date, milliseconds: number): CachedLoad<Value> {
  const loads = new Map<string, Promise<Value>>()
  let forgetAt = now()
  return (key, load) => {
    if (now() >= forgetAt) {
      loads.clear()
      forgetAt = later(now(), milliseconds)
    }
    const remembered = loads.get(key)
    if (remembered) return remembered
    const loading = load()
    loads.set(key, loading)
    loading.catch(() => loads.delete(key))
    return loading
  }
}

import { applySnapshot, getType, type IAnyStateTreeNode, onSnapshot } from "mobx-state-tree"
import { type Stop, stopAll } from "@/utils/stop"
import type { ScopedStorage } from "./ScopedStorage"

/**
 * Loads each store from storage under its name, and saves it after every change.
 * Stopping leaves storage as it is and empties the stores.
 */
export async function persistStores(
  storage: ScopedStorage,
  stores: Record<string, IAnyStateTreeNode>,
): Promise<Stop> {
  const stops = Object.entries(stores).map(async ([name, store]) => {
    const saved = await storage.read(name)
    applySnapshot(store, getType(store).is(saved) ? saved : {})
    const stopSaving = onSnapshot(store, (snapshot) => storage.write(name, snapshot))
    return stopAll(stopSaving, () => applySnapshot(store, {}))
  })
  return stopAll(...(await Promise.all(stops)))
}

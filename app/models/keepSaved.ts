import { applySnapshot, getType, onSnapshot, type IAnyStateTreeNode } from "mobx-state-tree"
import type { Shelf } from "@/services/storage/Shelf"
import { stopAll, type Stop } from "@/utils/stop"

/**
 * Loads each store from the shelf under its name, and saves it after every change.
 * Stopping leaves the shelf as it is and empties the stores.
 */
export async function keepSaved(
  shelf: Shelf,
  stores: Record<string, IAnyStateTreeNode>,
): Promise<Stop> {
  const stops = Object.entries(stores).map(async ([name, store]) => {
    const saved = await shelf.read(name)
    applySnapshot(store, getType(store).is(saved) ? saved : {})
    const stopSaving = onSnapshot(store, (snapshot) => shelf.write(name, snapshot))
    return stopAll(stopSaving, () => applySnapshot(store, {}))
  })
  return stopAll(...(await Promise.all(stops)))
}

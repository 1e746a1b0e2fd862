import type { CollectionName } from "@domain/collections"
import { DAY_MS, later } from "@domain/utils/days"
import type { Filter } from "@domain/utils/query"
import type { Runtime } from "@functions/platform/runtime"
import { deleteAll } from "@functions/platform/store/deleteAll"

const KEPT_MS = 90 * DAY_MS

/**
 * Deletes old feed lines, plan items and done tasks. A TTL policy would miss those of format 1,
 * and the tasks that owners tick themselves.
 */
export async function deleteExpiredRows({ store, now }: Runtime, uid: string): Promise<void> {
  const oldest = later(now(), -KEPT_MS).toISOString()
  const expire = (name: CollectionName, ...filters: Filter[]): Promise<void> =>
    deleteAll(store.query(store.collection(uid, name), { filters }))
  await Promise.all([
    expire("activity", ["at", "<", oldest]),
    expire("planItems", ["at", "<", oldest]),
    expire("tasks", ["done", "==", true], ["dueDate", "<", oldest.slice(0, 10)]),
  ])
}

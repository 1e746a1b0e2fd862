import { z } from "zod"
import { type ListName, LISTS } from "@domain/lists"
import { DAY_MS } from "@domain/utils/days"
import type { Stop } from "@/utils/stop"
import { parseValidRows } from "../server/connection"
import type { ScopedStorage } from "../storage/ScopedStorage"
import type { ListCache, ListKey } from "./ListCache"

/** Android can't read back a stored value of more than about 2 MB. */
const MOST_ROWS = 200
/** Single documents would pile up for ever otherwise. */
const KEEP_DOCUMENTS_MS = 7 * DAY_MS
const ON_FIRST_SCREEN: ListName[] = ["projects", "openTasks", "doneTasks"]

const savedListSchema = z.object({
  key: z.tuple([z.enum(Object.keys(LISTS) as ListName[]), z.string()]),
  rows: z.array(z.unknown()),
  loadedAt: z.number(),
})

function isOutdated({ key: [name], loadedAt }: z.infer<typeof savedListSchema>): boolean {
  return ["draft", "story", "task"].includes(name) && loadedAt < Date.now() - KEEP_DOCUMENTS_MS
}

/** Fills the cache with the saved lists that the first screen shows, or with the others. */
export async function restoreLists(
  { client }: ListCache,
  storage: ScopedStorage,
  part: "firstScreen" | "others",
): Promise<void> {
  const isWanted = (name: string): boolean =>
    ON_FIRST_SCREEN.some((list) => name.startsWith(`${list}:`)) === (part === "firstScreen")
  for (const [name, saved] of await storage.readAll(isWanted)) {
    const { data: list } = savedListSchema.safeParse(saved)
    const rows = list && !isOutdated(list) ? parseValidRows(list.key[0], list.rows) : undefined
    if (list && rows?.length === list.rows.length) {
      // After the clock was set back, a saved list would pass for newer than a live one.
      client.setQueryData(list.key, rows, { updatedAt: Math.min(list.loadedAt, Date.now() - 1) })
    } else {
      void storage.remove(name)
    }
  }
}

/** Saves each list whenever it changes. */
export function saveLists({ client }: ListCache, storage: ScopedStorage): Stop {
  return client.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success") return
    const key = event.query.queryKey as ListKey
    const { data, dataUpdatedAt: loadedAt } = event.query.state
    storage.write(key.join(":"), { key, rows: (data as unknown[]).slice(0, MOST_ROWS), loadedAt })
  })
}

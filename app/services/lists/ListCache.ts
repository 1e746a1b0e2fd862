import { QueryClient } from "@tanstack/react-query"
import type { CollectionName, Row } from "@domain/collections"
import { type ListName, type ListParams, type ListRow, LISTS, PAGE_SIZE } from "@domain/lists"
import { ALL_PROJECTS } from "@domain/values"

/** A list's name, and the project or document that it is about. */
export type ListKey = readonly [name: ListName, subject: string]

/** Limits and dates are left out, so that a list keeps its rows while it grows or the day turns. */
export function listKey(name: ListName, params: ListParams<ListName>): ListKey {
  const { scope, id } = params as { scope?: string; id?: string }
  return [name, scope ?? id ?? ""]
}

/** The lists as they were last loaded. Listeners fill it; nothing in it goes stale or refetches. */
export class ListCache {
  readonly client = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, staleTime: Infinity },
      // A call is made now or fails now. React Query would hold it until the network is back.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  })

  loadedAt(key: ListKey): number {
    return this.client.getQueryState(key)?.dataUpdatedAt ?? 0
  }

  /** The most recently loaded copy of a document, from whichever list has one. */
  find<Name extends CollectionName>(collection: Name, id: string): Row<Name> | undefined {
    return this.listsOf(collection)
      .sort(([one], [other]) => this.loadedAt(other) - this.loadedAt(one))
      .flatMap(([, rows]) => rows)
      .find((row) => row.id === id)
  }

  /** Waits until the loaded lists meet the condition, but no longer than that. */
  until(condition: () => boolean, timeoutMs: number): Promise<void> {
    if (condition()) return Promise.resolve()
    return new Promise((resolve) => {
      const timer = setTimeout(end, timeoutMs)
      const unsubscribe = this.client.getQueryCache().subscribe(() => condition() && end())
      function end(): void {
        clearTimeout(timer)
        unsubscribe()
        resolve()
      }
    })
  }

  /** Shows a change that the server has confirmed, ahead of its listener. */
  updateRow<Name extends CollectionName>(
    collection: Name,
    id: string,
    change: (row: Row<Name>) => Row<Name>,
  ): void {
    for (const [key, rows] of this.listsOf(collection)) {
      if (!rows.some((row) => row.id === id)) continue
      const amended = rows.map((row) => (row.id === id ? change(row) : row))
      this.client.setQueryData(key, amended, { updatedAt: this.loadedAt(key) })
    }
  }

  /** A project's share of the "All projects" list, to show until its own list has loaded. */
  filterFromAllProjects<Name extends ListName>(
    name: Name,
    projectId: string,
  ): ListRow<Name>[] | undefined {
    const all = this.client.getQueryData<ListRow<Name>[]>([name, ALL_PROJECTS])
    if (!all || name === "messages") return undefined
    const share = all.filter((row) => "projectId" in row && row.projectId === projectId)
    // Part of a list is its beginning, but part of a plan would show days as free that are not.
    const partWillDo = share.length > 0 && name !== "plan"
    return partWillDo || all.length < PAGE_SIZE ? share : undefined
  }

  private listsOf<Name extends CollectionName>(collection: Name): [ListKey, Row<Name>[]][] {
    return this.client
      .getQueriesData<Row<Name>[]>({})
      .map(([key, rows = []]): [ListKey, Row<Name>[]] => [key as ListKey, rows])
      .filter(([[name]]) => LISTS[name].collection === collection)
  }
}

import { skipToken, useQuery } from "@tanstack/react-query"
import { useEffect, useState } from "react"
import {
  type ListName,
  type ListParams,
  type ListRow,
  LONGEST_LIST,
  PAGE_SIZE,
} from "@domain/lists"
import { ALL_PROJECTS } from "@domain/values"
import { listKey } from "@/services/lists/ListCache"
import { useServer } from "./contexts"
import { useObserved } from "./useObserved"

const NO_ROWS: never[] = []

export interface Loaded<Row> {
  /** Undefined until the list has been loaded once, in this run or an earlier one. */
  rows: Row[] | undefined
  loadedAt: number | undefined
  /** The own server has no such list. `rows` is then empty. */
  unsupported?: boolean
}

/** A list from the cache, kept live for as long as the component shows. */
export function useList<Name extends ListName>(
  name: Name,
  params: ListParams<Name>,
): Loaded<ListRow<Name>> {
  const { lists } = useServer()
  const request = JSON.stringify(params)
  useEffect(() => lists.follow(name, JSON.parse(request)), [lists, name, request])

  const queryKey = listKey(name, params)
  const { data, dataUpdatedAt } = useQuery<ListRow<Name>[]>(
    { queryKey, queryFn: skipToken },
    lists.cache.client,
  )
  const unsupported = useObserved(() => lists.isUnsupported(name))
  if (unsupported) return { rows: NO_ROWS, loadedAt: 0, unsupported }
  if (data) return { rows: data, loadedAt: dataUpdatedAt }
  const rows = lists.cache.filterFromAllProjects(name, queryKey[1])
  return { rows, loadedAt: rows && lists.cache.loadedAt([name, ALL_PROJECTS]) }
}

export interface Paged<Row> extends Loaded<Row> {
  mayHaveMore: boolean
  loadMore: () => void
}

type PagedListName = "waiting" | "posted" | "unpublished" | "pictures" | "plan" | "messages"

export function usePagedList<Name extends PagedListName>(
  name: Name,
  params: Omit<ListParams<Name>, "limit"> & { scope: string },
): Paged<ListRow<Name>> {
  const { scope } = params
  const [lastGrowth, setGrowth] = useState<{ scope: string; limit: number; from?: number }>()
  const growth = lastGrowth?.scope === scope ? lastGrowth : undefined
  const limit = growth?.limit ?? PAGE_SIZE
  const list = useList(name, { ...params, limit } as ListParams<Name>)
  const isFull = (list.rows?.length ?? 0) >= limit
  const isGrowing = growth !== undefined && growth.from === list.loadedAt

  function loadMore(): void {
    // Each step reads the list anew. Doubling keeps all the steps within twice the last one.
    if (isFull) setGrowth({ scope, limit: Math.min(limit * 2, LONGEST_LIST), from: list.loadedAt })
  }
  return { ...list, mayHaveMore: isFull || isGrowing, loadMore }
}

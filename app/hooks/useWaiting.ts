import type { Draft } from "@domain/draft"
import { isUndecided } from "@domain/draftStates"
import { WEEK } from "@domain/figures"
import { useServer } from "./contexts"
import { useFigures } from "./useFigures"
import { type Paged, usePagedList } from "./useList"
import { useScope } from "./useProjects"

export interface Waiting extends Paged<Draft> {
  /** How many drafts it has in all, loaded or not. */
  total: number
  /** Some may be missing from `rows`. */
  partial: boolean
}

export function useWaiting(): Waiting {
  const scope = useScope()
  const list = usePagedList("waiting", { scope })
  const counted = useFigures(WEEK).figures?.pendingApprovals ?? 0
  const rows = list.rows?.filter(({ status }) => isUndecided(status))
  const borrowedFromAllProjects = useServer().lists.cache.loadedAt(["waiting", scope]) === 0
  return {
    ...list,
    rows,
    total: Math.max(rows?.length ?? 0, list.mayHaveMore ? counted : 0),
    partial: list.mayHaveMore || borrowedFromAllProjects,
  }
}

import type { Draft } from "@domain/draft"
import { isUndecided } from "@domain/draftStates"
import { WEEK } from "@domain/figures"
import { useFigures } from "./useFigures"
import { usePagedList, type Paged } from "./useList"
import { useScope } from "./useProjects"

/** The Waiting list, and how many drafts it has in all, loaded or not. */
export function useWaiting(): Paged<Draft> & { total: number } {
  const list = usePagedList("waiting", { scope: useScope() })
  const counted = useFigures(WEEK).figures?.pendingApprovals ?? 0
  const rows = list.rows?.filter(({ status }) => isUndecided(status))
  return { ...list, rows, total: Math.max(rows?.length ?? 0, list.mayHaveMore ? counted : 0) }
}

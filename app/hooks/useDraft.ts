import type { Draft } from "@domain/draft"
import { useServer } from "./contexts"
import { useList, type Loaded } from "./useList"

/** One draft, live. Until its own listener answers, it comes from the list that led to it. */
export function useDraft(id: string): Loaded<Draft> {
  const { rows, loadedAt } = useList("draft", { id })
  const freshest = useServer().lists.cache.find("drafts", id)
  return { rows: freshest && rows?.length !== 0 ? [freshest] : rows, loadedAt }
}

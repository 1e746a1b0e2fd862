import { useMemo } from "react"
import { figuresFor, type Figures, type Period } from "@domain/figures"
import { useToday } from "./useClock"
import { useList } from "./useList"
import { useScope } from "./useProjects"

export function useFigures(period: Period): { figures?: Figures; loadedAt?: number } {
  const { rows, loadedAt } = useList("stats", {})
  const scope = useScope()
  const today = useToday()
  const figures = useMemo(
    () => rows && figuresFor(rows, scope, today, period),
    [rows, scope, today, period],
  )
  return { figures, loadedAt }
}

import type { Draft } from "@domain/draft"
import { storyIdOf } from "@domain/story"
import type { Task } from "@domain/task"
import { hasKind, todaysTasks } from "@domain/todaysTasks"
import { dayIn } from "@domain/utils/days"
import { deviceDay, deviceMidnight } from "@/utils/deviceDays"
import { canBeStopped } from "@/utils/stories"
import { useNodpost } from "./contexts"
import { useClock, useToday } from "./useClock"
import { type Loaded, useList } from "./useList"
import { useObserved } from "./useObserved"
import { useProjects, useScope } from "./useProjects"

/** Applies the queued ticks to the server's tasks. */
export function useQueuedTicks(): (task: Task) => Task {
  const { ticks } = useNodpost().state
  const pending = useObserved(() => ticks.pending)
  return (task) => (task.id in pending ? { ...task, ...pending[task.id] } : task)
}

/** A task is dated in its project's time zone, where it may be tomorrow already. */
function useLatestDay(): string {
  const zones = [...new Set(useProjects()?.map(({ timeZone }) => timeZone))]
  return useClock((now) =>
    zones
      .map((zone) => dayIn(now, zone))
      .reduce((latest, day) => (day > latest ? day : latest), deviceDay(now)),
  )
}

export function useTodaysTasks(sortedAsDone?: Record<string, boolean>): Loaded<Task> {
  const today = useLatestDay()
  const midnight = deviceMidnight(useToday())
  const scope = useScope()
  const withTick = useQueuedTicks()
  const open = useList("openTasks", {})
  const done = useList("doneTasks", { since: midnight })
  if (!open.rows || !done.rows) return { ...open, rows: undefined }

  // A task that is on its way from one list to the other can be in both.
  const byId = new Map([...done.rows, ...open.rows].map((task) => [task.id, withTick(task)]))
  return { ...open, rows: todaysTasks([...byId.values()], scope, today, midnight, sortedAsDone) }
}

/** An approved draft keeps the flags that its owner accepted. A task marks one that has new ones. */
export function useIsInDoubt(): (draft: Draft) => boolean {
  const { rows = [] } = useList("openTasks", {})
  const checks = rows.filter((task) => hasKind(task, "checkApproved"))
  return (draft) =>
    canBeStopped(draft) &&
    checks.some(({ id, targetId }) => targetId === draft.id || id.endsWith(storyIdOf(draft)))
}

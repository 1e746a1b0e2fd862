import type { Task } from "./task"
import { sum } from "./utils/sum"
import { isInScope } from "./values"

/**
 * What is due or overdue, and what was ticked since `midnight`. The order ignores the ticks, so
 * that no row moves under the owner's thumb.
 */
export function todaysTasks(tasks: Task[], scope: string, today: string, midnight: string): Task[] {
  const place = (task: Task): string => `${task.dueDate} ${task.createdAt ?? ""} ${task.id}`
  return tasks
    .filter(({ projectId }) => isInScope(projectId, scope))
    .filter(({ done, doneAt = "", dueDate }) => (done ? doneAt >= midnight : dueDate <= today))
    .sort((one, other) => (place(one) < place(other) ? -1 : 1))
}

export function minutesLeft(tasks: Task[]): number {
  return sum(tasks, ({ done, minutes }) => (done ? 0 : minutes))
}

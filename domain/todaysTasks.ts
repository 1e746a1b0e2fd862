import type { Task, TaskKind } from "./task"
import { sum } from "./utils/sum"
import { isInScope } from "./values"

/** What is due now or has failed. */
const URGENT: TaskKind[] = [
  "postByHand",
  "postOrLetGo",
  "confirmSend",
  "checkApproved",
  "seeFailure",
  "reconnect",
]

export function hasKind({ id, kind }: Task, ...kinds: TaskKind[]): boolean {
  // A task of format 1 has its kind only in its id.
  return kinds.some((wanted) => (kind ? kind === wanted : id.startsWith(`${wanted}-`)))
}

/** What is due or overdue, and what was ticked since `midnight`: the urgent first, the done last. */
export function todaysTasks(
  tasks: Task[],
  scope: string,
  today: string,
  midnight: string,
  /** By id: whether a task is sorted as done, so that it doesn't move under the owner's thumb. */
  sortedAsDone: Record<string, boolean> = {},
): Task[] {
  function place(task: Task): string {
    const done = sortedAsDone[task.id] ?? task.done
    return [
      Number(done),
      Number(!hasKind(task, ...URGENT)),
      task.dueDate,
      task.createdAt,
      task.id,
    ].join(" ")
  }
  return tasks
    .filter(({ projectId }) => isInScope(projectId, scope))
    .filter(({ done, doneAt = "", dueDate }) => (done ? doneAt >= midnight : dueDate <= today))
    .map((task) => ({ task, place: place(task) }))
    .sort((one, other) => (one.place < other.place ? -1 : 1))
    .map(({ task }) => task)
}

export function minutesLeft(tasks: Task[]): number {
  return sum(tasks, ({ done, minutes }) => (done ? 0 : minutes))
}

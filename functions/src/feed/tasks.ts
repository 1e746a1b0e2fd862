import type { Project } from "@domain/project"
import { type Task, TASK_MINUTES, type TaskKind } from "@domain/task"
import { dayIn } from "@domain/utils/days"
import type { Translations } from "@domain/values"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import type { Writer } from "@functions/platform/store/store"

export interface NewTask extends Pick<
  Task,
  "targetType" | "targetId" | "channelCount" | "question"
> {
  kind: TaskKind
  /** The draft, channel or project it is about: each has at most one task of a kind. */
  subjectId: string
  project: Pick<Project, "id" | "timeZone" | "language">
  title: Translations
  /** Without it, those of its kind. */
  minutes?: number
}

export function taskId(kind: TaskKind, subjectId: string): string {
  return `${kind}-${subjectId}`
}

export function addTask(
  writer: Writer,
  { store, now }: Runtime,
  uid: string,
  added: NewTask,
): void {
  const { kind, subjectId, project, title, ...target } = added
  const task: Task = {
    id: taskId(kind, subjectId),
    projectId: project.id,
    kind,
    title: title[project.language],
    translations: title,
    minutes: TASK_MINUTES[kind],
    done: false,
    dueDate: dayIn(now(), project.timeZone),
    createdAt: now().toISOString(),
    ...target,
  }
  writer.set(store.doc(uid, "tasks", task.id), task, {})
}

/** Ticks a task for the owner. One that is done already keeps its time; a missing one is fine. */
export async function completeTask(
  { store, now }: Runtime,
  uid: string,
  id: string,
): Promise<void> {
  const task = await store.doc(uid, "tasks", id).get()
  if (task.get("done") !== false) return
  await tryConditionalWrite(task.ref.update({ done: true, doneAt: now().toISOString() }))
}

import type { Draft } from "@domain/draft"
import type { TaskKind } from "@domain/task"
import { addTask, completeTask, type NewTask, taskId } from "@functions/feed/tasks"
import type { Runtime } from "@functions/platform/runtime"
import type { Writer } from "@functions/platform/store/store"
import { STORY_TASKS } from "./storyTaskKinds"
import { storyTaskId } from "./storyTasks"

/** Adds a task that opens the draft. */
export function addDraftTask(
  writer: Writer,
  runtime: Runtime,
  uid: string,
  { id }: Draft,
  task: Pick<NewTask, "kind" | "project" | "title">,
): void {
  addTask(writer, runtime, uid, { ...task, subjectId: id, targetType: "draft", targetId: id })
}

/** Ticks the open tasks that lead to a draft, except its story's and those of the kinds named. */
export async function completeDraftTasks(
  runtime: Runtime,
  uid: string,
  draft: Draft,
  except: TaskKind[] = [],
): Promise<void> {
  const kept = [
    ...STORY_TASKS.map((task) => storyTaskId(task, draft)),
    ...except.map((kind) => taskId(kind, draft.id)),
  ]
  const tasks = await runtime.store.find(uid, "tasks", { filters: [["targetId", "==", draft.id]] })
  await Promise.all(
    tasks
      .filter(({ id, done, targetType }) => targetType === "draft" && !done && !kept.includes(id))
      .map(({ id }) => completeTask(runtime, uid, id)),
  )
}

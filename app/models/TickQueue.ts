import { getSnapshot, types } from "mobx-state-tree"
import type { Task } from "@domain/task"

export type QueuedTick = Pick<Task, "done" | "doneAt">

const TickModel = types.model("Tick", { done: types.boolean, doneAt: types.maybe(types.string) })

/** Each task's last tick, until the server has answered it. */
export const TickQueue = types
  .model("TickQueue", { byTask: types.map(TickModel) })
  .views((self) => ({
    get pending(): Record<string, QueuedTick> {
      return getSnapshot(self.byTask)
    },
  }))
  .actions((self) => ({
    tick(taskId: string, done: boolean): void {
      self.byTask.set(taskId, { done, doneAt: done ? new Date().toISOString() : undefined })
    },
    /** Keeps a tick that was made while the answered one was under way. */
    settle(taskId: string, answered: QueuedTick): void {
      if (self.byTask.get(taskId)?.doneAt === answered.doneAt) self.byTask.delete(taskId)
    },
  }))

import { getSnapshot, types } from "mobx-state-tree"
import type { Task } from "@domain/task"

export type QueuedTick = Pick<Task, "done" | "doneAt">

const TickModel = types.model("Tick", { done: types.boolean, doneAt: types.maybe(types.string) })

/** Each task's last tick, until the server has answered it. */
export const TickQueue = types
  .model("TickQueue", {
    byTask: types.map(TickModel),
    /** The tasks whose queued tick no call has carried yet. */
    untried: types.array(types.string),
  })
  .views((self) => ({
    get pending(): Record<string, QueuedTick> {
      return getSnapshot(self.byTask)
    },
  }))
  .actions((self) => ({
    /** Taking back a tick that never left sends nothing: the task may be finished by now. */
    tick(taskId: string, done: boolean): void {
      const queued = self.byTask.get(taskId)
      if (queued?.done === !done && self.untried.remove(taskId))
        return void self.byTask.delete(taskId)
      if (!queued) self.untried.push(taskId)
      self.byTask.set(taskId, { done, doneAt: done ? new Date().toISOString() : undefined })
    },
    markTried(taskId: string): void {
      self.untried.remove(taskId)
    },
    /** Keeps a tick that was made while the answered one was under way. */
    settle(taskId: string, answered: QueuedTick): void {
      if (self.byTask.get(taskId)?.doneAt === answered.doneAt) self.byTask.delete(taskId)
    },
  }))

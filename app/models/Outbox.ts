import { getSnapshot, types } from "mobx-state-tree"
import type { ChatMessage } from "@domain/message"
import type { Media } from "@domain/picture"

export interface Unsent extends Pick<
  ChatMessage,
  "id" | "projectId" | "text" | "sentAt" | "state" | "mediaUrls" | "media"
> {
  /** The task whose question it answers. */
  questionId?: string
}

const UnsentModel = types.model("Unsent", {
  id: types.identifier,
  projectId: types.string,
  text: types.string,
  sentAt: types.string,
  state: types.enumeration(["sending", "sent", "failed"]),
  mediaUrls: types.maybe(types.frozen<string[]>()),
  media: types.maybe(types.frozen<Media[]>()),
  questionId: types.maybe(types.string),
})

/** The owner's side of the chat that no list from the server shows yet. */
export const Outbox = types
  .model("Outbox", {
    /** The composer's text, by thread. */
    typed: types.map(types.string),
    unsent: types.map(UnsentModel),
  })
  .views((self) => ({
    get messages(): Record<string, Unsent> {
      return getSnapshot(self.unsent)
    },
  }))
  .actions((self) => ({
    type(thread: string, text: string): void {
      if (text) self.typed.set(thread, text)
      else self.typed.delete(thread)
    },
    post(message: Omit<Unsent, "sentAt" | "state">): void {
      self.unsent.put({ ...message, sentAt: new Date().toISOString(), state: "sending" })
    },
    mark(id: string, state: Unsent["state"]): void {
      const message = self.unsent.get(id)
      if (message) message.state = state
    },
    /** A call from before a restart or an expired session will never be answered. */
    failInterrupted(): void {
      for (const message of self.unsent.values()) {
        if (message.state === "sending") message.state = "failed"
      }
    },
    keepThreads(threads: string[]): void {
      for (const thread of [...self.typed.keys()]) {
        if (!threads.includes(thread)) self.typed.delete(thread)
      }
      for (const { id, projectId } of [...self.unsent.values()]) {
        if (!threads.includes(projectId)) self.unsent.delete(id)
      }
    },
    remove(ids: string[]): void {
      ids.forEach((id) => self.unsent.delete(id))
    },
  }))

import { types } from "mobx-state-tree"

export interface ToastMessage {
  text: string
  isError?: boolean
}

export const ToastStore = types
  .model("Toast", {})
  .volatile(() => ({ message: undefined as ToastMessage | undefined }))
  .actions((self) => ({
    say(text: string): void {
      self.message = { text }
    },
    warn(text: string): void {
      self.message = { text, isError: true }
    },
    clear(): void {
      self.message = undefined
    },
  }))

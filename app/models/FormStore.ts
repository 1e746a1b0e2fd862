import { types } from "mobx-state-tree"

/** What is typed into forms and sheets, until the server has taken it. */
export const FormStore = types
  .model("Forms", {
    /** By names such as `post.text`. */
    fields: types.map(types.string),
    /** By project: the channels that were last chosen for a post. */
    channels: types.map(types.frozen<string[]>()),
    lastCall: types.maybe(types.frozen<{ id: string; input: string }>()),
  })
  .views((self) => ({
    get unsentPosts(): number {
      return ["post.text", "reply.text"].filter((name) => self.fields.get(name)?.trim()).length
    },
  }))
  .actions((self) => ({
    write(name: string, text: string): void {
      self.fields.set(name, text)
    },
    /** Empties the fields of one form, such as `post`. */
    clear(form: string): void {
      for (const name of [...self.fields.keys()]) {
        if (name.startsWith(`${form}.`)) self.fields.delete(name)
      }
    },
    chooseChannels(projectId: string, channelIds: string[]): void {
      self.channels.set(projectId, channelIds)
    },
    /** The same input keeps its id, so that a repeated call makes nothing more. */
    beginCall(input: object, newId: string): string {
      const text = JSON.stringify(input)
      if (self.lastCall?.input !== text) self.lastCall = { id: newId, input: text }
      return self.lastCall.id
    },
    endCall(): void {
      self.lastCall = undefined
    },
  }))

import { randomUUID } from "node:crypto"
import { readConversation } from "@dev/standIns/model/chat/conversation"
import { startModel } from "@dev/standIns/model/startModel"
import { aChannel, aProject } from "../../support/rows"
import { World } from "../support/world"

/** An owner with an English bakery and a German caterer, and the stand-in model. */
export class ChatWorld extends World {
  model!: Awaited<ReturnType<typeof startModel>>

  async open() {
    this.model = await startModel()
    Object.assign(this.settings, this.model.settings)
    await this.addOwner()
    await this.put(
      "owner",
      "projects",
      aProject(),
      aProject({ id: "catering", name: "Lindner Catering", language: "de", channelIds: ["feed"] }),
    )
    await this.put("owner", "channels", aChannel(), aChannel({ id: "feed", projectId: "catering" }))
    return this
  }

  /** Returns the message's id. */
  async send(text: string, fields = {}) {
    const usual = { id: randomUUID(), projectId: "bakery", locale: "en", timeZone: "Europe/Berlin" }
    const message = { ...usual, text, ...fields }
    await this.call("owner", "sendMessage", message)
    return message.id
  }

  /** Sends a message, lets the agent work, and returns the thread's last message. */
  async ask(text: string, fields: Record<string, string> = {}) {
    await this.send(text, fields)
    await this.settle()
    return (await this.thread(fields.projectId)).at(-1)!
  }

  async thread(scope = "bakery") {
    return (await this.store.list("owner", "messages", { scope, limit: 50 })).reverse()
  }

  lastBriefing() {
    const { system, prompt } = this.model.requests.at(-1)!
    return readConversation(system, prompt).briefing
  }

  override async close() {
    await Promise.all([super.close(), this.model.close()])
  }
}

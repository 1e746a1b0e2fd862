import { randomUUID } from "node:crypto"
import { type MastodonStandIn, startMastodon } from "@dev/standIns/channels/startMastodon"
import { type StandInModel, startModel } from "@dev/standIns/model/startModel"
import type { CollectionName } from "@domain/collections"
import { type Place, PLACES } from "@domain/place"
import { nextMorning } from "@functions/agent/planning/morning"
import { requestJob } from "@functions/platform/jobs/job"
import { World } from "../support/world"

export const OWNER = "owner"

export const PLUMBER = {
  name: "Hartley Plumbing",
  description:
    "Family-run plumbers in Leeds. We install bathrooms, service boilers and fit radiators. A call-out costs £80. Open Monday to Friday, 8am to 6pm.",
  language: "en",
  timeZone: "Europe/Berlin",
}

export const BAKERY = {
  name: "Bäckerei Lindner",
  description:
    "Familienbäckerei in Leipzig. Wir backen Sauerteigbrot, Brötchen und Kuchen. Unser Mehl kommt aus der Region. Geöffnet Dienstag bis Samstag von 7 bis 18 Uhr.",
  language: "de",
  timeZone: "Europe/Berlin",
}

export async function aPhoto(width = 640) {
  const { default: sharp } = await import("sharp")
  return sharp({ create: { width, height: width, channels: 3, background: "#b85" } })
    .jpeg()
    .toBuffer()
}

/** A world with an owner, the stand-in model and a stand-in Mastodon. */
export class AgentWorld extends World {
  model!: StandInModel
  mastodon!: MastodonStandIn

  static async open() {
    const world = new AgentWorld()
    world.model = await startModel()
    world.mastodon = await startMastodon({}, { now: () => world.time })
    Object.assign(world.settings, world.model.settings)
    await world.addOwner(OWNER)
    return world
  }

  async addProject(details: object = PLUMBER) {
    return (await this.call(OWNER, "saveProject", details)).projectId
  }

  async addManual(projectId: string, name = "Instagram", audience = "social") {
    const channel = { projectId, type: "manual", name, audience }
    return (await this.call(OWNER, "connectChannel", channel)).channelId
  }

  async addMastodon(projectId: string, handle = "hartley") {
    const { token } = this.mastodon.addAccount({ handle })
    const channel = {
      projectId,
      type: "mastodon",
      name: "Mastodon",
      address: this.mastodon.url,
      token,
    }
    return (await this.call(OWNER, "connectChannel", channel)).channelId
  }

  /** One by-hand channel for each place. */
  async addPlaces(projectId: string, ...places: Place[]) {
    const channelIds = []
    for (const place of places) {
      const channel = { projectId, type: "manual", name: PLACES[place].name, place }
      channelIds.push((await this.call(OWNER, "connectChannel", channel)).channelId)
      this.advance(1)
    }
    return channelIds
  }

  /** Sends a chat message, to which the model gives this answer, and returns what is stored of it. */
  async tell(projectId: string, text: string, answer: object, fields = {}) {
    this.model.script("chat", { text: "All right.", ...answer })
    const message = { id: randomUUID(), projectId, text, locale: "en", timeZone: "Europe/Berlin" }
    await this.call(OWNER, "sendMessage", { ...message, ...fields })
    await this.settle()
    const thread = await this.store.list(OWNER, "messages", { scope: projectId, limit: 3 })
    return thread[thread.findIndex(({ id }) => id === message.id) - 1]!
  }

  async addPhoto(projectId: string, fields = {}) {
    const data = (await aPhoto()).toString("base64")
    return (await this.call(OWNER, "addPicture", { projectId, data, ...fields })).picture
  }

  /** A project on Mastodon, after the agent's first run. */
  async begin(details: object = PLUMBER) {
    const projectId = await this.addProject(details)
    await this.addMastodon(projectId)
    await this.settle()
    return projectId
  }

  async run(kind: "plan" | "replies", projectId: string) {
    const batch = this.store.db.batch()
    requestJob(batch, this.store, { uid: OWNER, kind, targetId: projectId }, this.time)
    await batch.commit()
    await this.settle()
  }

  async wakeUp() {
    this.time = nextMorning(PLUMBER, this.time)
    await this.settle()
  }

  all<Name extends CollectionName>(name: Name) {
    return this.store.find(OWNER, name)
  }

  project(id: string) {
    return this.store.require(OWNER, "projects", id)
  }

  draft(id: string) {
    return this.store.require(OWNER, "drafts", id)
  }

  waiting(scope = "all") {
    return this.store.list(OWNER, "waiting", { scope, limit: 100 })
  }

  plan() {
    return this.store.find(OWNER, "planItems", { order: ["at", "asc"] })
  }

  async feed(about = /./) {
    const lines = (await this.all("activity")).map(({ translations }) => translations?.en ?? "")
    return lines.filter((line) => about.test(line))
  }

  /** The briefs of the model's requests of that name. */
  briefs(name: string) {
    return this.model.requests
      .filter((request) => request.name === name)
      .map(({ prompt }) => JSON.parse(prompt.slice(0, prompt.indexOf("\n\n"))))
  }

  async approveAll() {
    for (const { id, revision } of await this.waiting()) {
      await this.call(OWNER, "approveDraft", { draftId: id, revision })
    }
  }

  override async close() {
    await Promise.all([super.close(), this.model.close(), this.mastodon.close()])
  }
}

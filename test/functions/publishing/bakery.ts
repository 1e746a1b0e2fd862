import { createHash } from "node:crypto"
import sharp from "sharp"
import { type MastodonStandIn, startMastodon } from "@dev/standIns/channels/startMastodon"
import {
  startWebhookReceiver,
  type WebhookStandIn,
} from "@dev/standIns/channels/startWebhookReceiver"
import { listen, type Running } from "@dev/standIns/listen"
import type { Channel, ChannelType } from "@domain/channel"
import type { OperationName } from "@domain/operations"
import { joinAttachments } from "@functions/drafts/attachments"
import {
  addStory,
  composeStory,
  type NewStory,
  type StoryPart,
} from "@functions/drafts/createStory"
import { readDraftContext } from "@functions/drafts/draftContext"
import type { PictureLink } from "@functions/pictures/loadPictures"
import { jobRef, jobsOf } from "@functions/platform/jobs/job"
import { aProject, someStats } from "../../support/rows"
import { World } from "../support/world"

export const OWNER = "owner"
/** The handle of the bakery's account, and the name of its hook. */
export const LINDNER = "lindner"
export const SENDING_TYPES = ["mastodon", "webhook"] as const

/** `pictures` lie on the website, as those of format 1 do. */
type DraftFields = Partial<Omit<NewStory, "parts"> & StoryPart & { pictures: PictureLink[] }>

/** One owner with one project, a website with a picture, and the stand-in channels. */
export class Bakery extends World {
  readonly project = aProject({ channelIds: [] })
  readonly picture = { status: 200, type: "image/png", content: "a loaf" }
  mastodon!: MastodonStandIn
  webhook!: WebhookStandIn
  website!: Running

  static async open({ lengthLimit }: { lengthLimit?: number } = {}) {
    const bakery = new Bakery()
    const { picture } = bakery
    bakery.mastodon = await startMastodon({}, { lengthLimit, now: () => bakery.time })
    bakery.webhook = await startWebhookReceiver()
    bakery.website = await listen((_request, response) =>
      response.writeHead(picture.status, { "content-type": picture.type }).end(picture.content),
    )
    await Promise.all([
      bakery.addOwner(OWNER),
      bakery.put(OWNER, "projects", bakery.project),
      bakery.put(OWNER, "stats", someStats()),
    ])
    return bakery
  }

  get pictures() {
    return [{ url: `${this.website.url}/loaf.png`, alt: "Ein Laib Brot & Brötchen" }]
  }

  ask<Name extends OperationName>(name: Name, input: object) {
    return this.call(OWNER, name, input)
  }

  /** The address and token of a new account or hook. */
  access(type: ChannelType, name = LINDNER) {
    if (type === "manual") return { address: `https://forum.example/${name}` }
    if (type === "mastodon") {
      return { address: this.mastodon.url, token: this.mastodon.addAccount({ handle: name }).token }
    }
    const { address, token } = this.webhook.addHook({ name })
    return { address, token }
  }

  /** Connects a channel, and keeps the agent from starting on it. */
  async connect(type: ChannelType, fields: object = this.access(type)) {
    const projectId = this.project.id
    const input = { projectId, type, name: "Town Square", ...fields }
    const { channelId } = await this.ask("connectChannel", input)
    await this.cancelAgentJobs()
    return this.store.require(OWNER, "channels", channelId)
  }

  cancelAgentJobs() {
    return Promise.all(
      (["plan", "replies"] as const).map((kind) =>
        jobRef(this.store, { uid: OWNER, kind, targetId: this.project.id }).delete(),
      ),
    )
  }

  /** Stores a waiting draft that is due now, unless told otherwise. */
  async write(channel: Channel, fields: DraftFields = {}) {
    const { id = "bread", text = `Fresh ${id} loaves.`, scheduledAt = this.time } = fields
    const { planItemId, linkTag, pictures = [], ...story } = fields
    const sha256 = createHash("sha256").update(this.picture.content).digest("hex")
    await this.writeStory({
      ...story,
      id,
      attachments:
        story.attachments ?? joinAttachments(pictures.map((link) => ({ ...link, sha256 }))),
      parts: [{ id, channel, text, scheduledAt, planItemId, linkTag }],
    })
    return this.draft(id)
  }

  async writeStory(story: Partial<NewStory> & Pick<NewStory, "parts">) {
    const context = await readDraftContext(this.runtime, OWNER, this.project.id)
    const drafts = composeStory(context, { id: "story", title: "Fresh bread", ...story })
    const batch = this.store.db.batch()
    addStory(batch, context, drafts)
    await batch.commit()
    await this.fire("followDraft")
    return drafts
  }

  async addPhoto(background = "#c84", uid = OWNER) {
    const photo = sharp({ create: { width: 600, height: 400, channels: 3, background } })
    const data = (await photo.jpeg().toBuffer()).toString("base64")
    return (await this.call(uid, "addPicture", { projectId: "bakery", data, alt: "A loaf" }))
      .picture
  }

  async approve(channel: Channel, fields: DraftFields = {}) {
    const { id, revision } = await this.write(channel, fields)
    await this.ask("approveDraft", { draftId: id, revision })
    return id
  }

  /** Writes, approves and lets the triggers run; answers with what became of the draft. */
  async publish(channel: Channel, fields: DraftFields = {}) {
    const id = await this.approve(channel, fields)
    await this.settle()
    return this.draft(id)
  }

  async wait(milliseconds: number) {
    this.advance(milliseconds)
    await this.settle()
  }

  draft(id = "bread") {
    return this.store.require(OWNER, "drafts", id)
  }

  openTasks() {
    return this.store.list(OWNER, "openTasks", {})
  }

  async feed() {
    return (await this.store.find(OWNER, "activity")).map(({ summary }) => summary).sort()
  }

  async jobs() {
    return (await jobsOf(this.store).get()).docs.map((job) => job.data())
  }

  sentTexts() {
    return [...this.mastodon.sent(), ...this.webhook.sent()].map(({ text }) => text)
  }

  override async close() {
    await Promise.all([this.mastodon, this.webhook, this.website].map((server) => server.close()))
    await super.close()
  }
}

export function expectRefusal(call: Promise<unknown>, details: object) {
  return expect(call).rejects.toMatchObject({ details })
}

export const UNCONFIRMED = { status: "approved", unconfirmedAt: expect.any(String) }

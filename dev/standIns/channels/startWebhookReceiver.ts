import { createHmac, randomBytes, randomUUID } from "node:crypto"
import express, { type Request } from "express"
import { z } from "zod"
import { html, page } from "../html"
import { listen, type ListenOptions, type Restorable } from "../listen"
import { Faults } from "./faults"
import { type ChannelStandIn, postCard, SentPosts, type ShownPost } from "./sentPosts"

export interface Hook {
  name: string
  /** What `connectChannel` takes as `address`. */
  address: string
  /** The signing secret. */
  token: string
  /** The page with what it received. */
  url: string
}

interface SavedWebhooks {
  hooks: Hook[]
  pastPosts: ShownPost[]
  sent: ShownPost[]
}

export interface WebhookStandIn extends ChannelStandIn, Restorable<SavedWebhooks> {
  addHook: (hook: { name: string; token?: string }) => Hook
  hooks: () => Hook[]
  /** A post that was there before; it doesn't count as sent. */
  addPost: (post: { name: string; text: string; postedAt: Date | string }) => ShownPost
}

const eventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("channel.test") }),
  z.object({
    type: z.literal("post.approved"),
    timestamp: z.iso.datetime(),
    data: z.object({
      text: z.string(),
      pictures: z.array(z.object({ url: z.string(), alt: z.string() })),
      inReplyTo: z.string().optional(),
    }),
  }),
])

/** An owner's automation. It remembers no ids, so it posts whatever it is sent. */
export async function startWebhookReceiver(place?: ListenOptions): Promise<WebhookStandIn> {
  const app = express()
  const running = await listen(app, place)
  const hooks = new Map<string, Hook>()
  const pastPosts: ShownPost[] = []

  const faults = new Faults()
  const sentPosts = new SentPosts()

  app.post("/hooks/:name", express.text({ type: "application/json" }), (request, response) => {
    const hook = hooks.get(request.params.name)
    if (!hook) return response.sendStatus(404)
    if (!isSignedFor(hook, request)) return response.sendStatus(401)
    if (faults.intercept(hook.name, response)) return

    const event = eventSchema.parse(JSON.parse(request.body))
    if (event.type === "channel.test") return response.json({ url: hook.url })
    const id = String(request.get("webhook-id"))
    const url = `${hook.url}/${id}`

    faults.answerPost(hook.name, response, () => {
      sentPosts.add({ ...event.data, id, url, name: hook.name, postedAt: event.timestamp })

      return { url }
    })
  })

  app.get(["/", "/hooks/:name{/:id}"], ({ params }, response) => {
    const title = String(params.name ?? "Stand-in webhooks")
    const posts = [...sentPosts.controls.sent(), ...pastPosts]
      .filter(({ name, id }) => name === (params.name ?? name) && id === (params.id ?? id))
      .sort((a, b) => b.postedAt.localeCompare(a.postedAt))
    const body = html`<h1>${title}</h1>
      ${posts.length ? posts.map(postCard) : html`<p>Nothing has arrived here.</p>`}`
    response.send(page(title, body))
  })

  return {
    ...running,
    ...faults.controls,
    ...sentPosts.controls,
    addHook({ name, token = `whsec_${randomBytes(24).toString("base64")}` }) {
      const path = pathOf(name)
      const hook = { name, token, address: running.url + path, url: running.publicUrl + path }
      hooks.set(name, hook)
      return hook
    },
    hooks: () => [...hooks.values()],
    addPost({ name, text, postedAt }) {
      const id = randomUUID()
      const url = `${running.publicUrl}${pathOf(name)}/${id}`
      const post = { id, url, name, text, postedAt: new Date(postedAt).toISOString(), pictures: [] }
      pastPosts.push(post)
      return post
    },
    save: () => ({ hooks: [...hooks.values()], pastPosts, sent: sentPosts.controls.sent() }),
    restore(saved) {
      for (const hook of saved.hooks) hooks.set(hook.name, hook)
      pastPosts.push(...saved.pastPosts)
      sentPosts.reset(saved.sent)
    },
    reset() {
      pastPosts.length = 0
      hooks.clear()

      faults.reset()
      sentPosts.reset()
    },
  }
}

function pathOf(name: string): string {
  return `/hooks/${encodeURIComponent(name)}`
}

/** Checked without the sender's library, and whatever the time, since tests move their clock. */
function isSignedFor({ token }: Hook, request: Request): boolean {
  const signature = createHmac("sha256", Buffer.from(token.replace("whsec_", ""), "base64"))
    .update([request.get("webhook-id"), request.get("webhook-timestamp"), request.body].join("."))
    .digest("base64")
  return request.get("webhook-signature") === `v1,${signature}`
}

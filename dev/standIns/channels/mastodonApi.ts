import express, { type Request, type Response, type Router } from "express"
import { Response as Body } from "undici"
import { z } from "zod"
import type { LengthRule } from "@domain/lengthRule"
import { textProblem } from "@domain/postLength"
import type { Faults } from "./faults"
import { accountEntity, holds, statusEntity } from "./mastodonEntities"
import type { Network, StandInAccount, StandInPost } from "./network"
import type { SentPosts } from "./sentPosts"

interface Parts {
  network: Network
  faults: Faults
  sentPosts: SentPosts
  lengthRule: LengthRule
}

const newStatusSchema = z.object({
  status: z.string(),
  spoiler_text: z.string().default(""),
  visibility: z.string().optional(),
  language: z.string().optional(),
  in_reply_to_id: z.string().optional(),
  media_ids: z.array(z.string()).default([]),
})

const caller = (response: Response): StandInAccount => response.locals.account
const notFound = (response: Response): Response =>
  response.status(404).json({ error: "Record not found" })

/** The part of Mastodon's API that Nodpost uses. Like snac, it ignores `Idempotency-Key`. */
export function mastodonApi(parts: Parts): Router {
  const { network, faults } = parts
  return express
    .Router()
    .use((request, response, next) => {
      const account = [...network.accounts.values()].find(
        ({ token }) => request.get("authorization") === `Bearer ${token}`,
      )
      if (!account) return void response.status(401).json({ error: "The access token is invalid" })
      response.locals.account = account
      if (!faults.intercept(account.handle, response)) next()
    })
    .use(reading(parts), uploading(parts), posting(parts))
    .use((_request, response) => notFound(response))
}

function reading({ network, lengthRule }: Parts): Router {
  const latest = (request: Request, wanted: (post: StandInPost) => boolean): StandInPost[] =>
    network
      .latest((post) => wanted(post) && Number(post.id) < Number(request.query.max_id ?? Infinity))
      .slice(0, Number(request.query.limit ?? 20))
  const statuses = {
    max_characters: lengthRule.limit,
    characters_reserved_per_url: lengthRule.linkLength,
  }

  return express
    .Router()
    .get("/v2/instance", (_request, response) => response.json({ configuration: { statuses } }))
    .get("/v1/apps/verify_credentials", (_request, response) =>
      response.json({ name: "Nodpost", scopes: caller(response).scopes }),
    )
    .get("/v1/accounts/verify_credentials", (_request, response) =>
      response.json(accountEntity(caller(response))),
    )
    .get("/v1/accounts/:id/statuses", (request, response) => {
      const posts = latest(request, ({ account }) => account.id === request.params.id)
      response.json(posts.map(statusEntity))
    })
    .get("/v1/statuses/:id", (request, response) => {
      const post = network.posts.get(request.params.id)
      return post ? response.json(statusEntity(post)) : notFound(response)
    })
    .get("/v1/notifications", (request, response) => {
      const posts = latest(request, ({ text }) => holds(text, `@${caller(response).handle}`))
      response.json(
        posts.map((post) => ({ id: post.id, type: "mention", status: statusEntity(post) })),
      )
    })
    .get("/v1/timelines/tag/:tag", (request, response) => {
      const posts = latest(
        request,
        ({ text, visibility }) => visibility === "public" && holds(text, `#${request.params.tag}`),
      )
      response.json(posts.map(statusEntity))
    })
    .get("/v2/search", (request, response) => {
      const posts = latest(request, ({ url }) => url === request.query.q)
      response.json({ accounts: [], hashtags: [], statuses: posts.map(statusEntity) })
    })
}

function uploading({ network }: Parts): Router {
  const form = express.raw({ type: "multipart/form-data", limit: "16mb" })
  return express
    .Router()
    .post("/v2/media", form, async (request, response) => {
      const headers = { "content-type": request.get("content-type") ?? "" }
      const fields = await new Body(request.body, { headers }).formData()
      const file = fields.get("file")
      if (!file || typeof file === "string") {
        return response.status(422).json({ error: "Validation failed: File can't be blank" })
      }
      const id = network.nextId()
      network.uploads.set(id, {
        url: `${network.publicUrl}/media/${id}`,
        alt: String(fields.get("description") ?? ""),
        mediaType: file.type,
        content: Buffer.from(await file.arrayBuffer()),
      })
      return response.status(202).json({ id, type: "image", url: null })
    })
    .get("/v1/media/:id", ({ params: { id } }, response) => {
      const upload = network.uploads.get(id)
      return upload ? response.json({ id, type: "image", url: upload.url }) : notFound(response)
    })
}

function posting({ network, faults, sentPosts, lengthRule }: Parts): Router {
  return express.Router().post("/v1/statuses", express.json(), (request, response) => {
    const fields = newStatusSchema.safeParse(request.body).data
    if (!fields || textProblem(fields.spoiler_text + fields.status, lengthRule)) {
      return response.status(422).json({ error: "Validation failed: Text is blank or too long" })
    }
    const {
      status: text,
      in_reply_to_id: inReplyToId,
      media_ids: mediaIds,
      spoiler_text: warning,
      ...settings
    } = fields
    if (inReplyToId && !network.posts.has(inReplyToId)) return notFound(response)

    const { handle } = caller(response)
    const pictures = mediaIds
      .flatMap((id) => network.uploads.get(id) ?? [])
      .map(({ url, alt }) => ({ url, alt }))
    return faults.answerPost(handle, response, () => {
      const post = network.addPost({
        ...settings,
        handle,
        text,
        inReplyToId,
        pictures,
        warning: warning || undefined,
      })
      sentPosts.add(post)
      return statusEntity(post)
    })
  })
}

import express, { type Router } from "express"
import { html, page } from "../html"
import type { Network } from "./network"
import { postCard } from "./sentPosts"

/** What a person sees at a post's or a profile's address. */
export function mastodonPages(network: Network): Router {
  return express
    .Router()
    .get("/", (_request, response) => {
      const posts = network.latest(({ visibility }) => visibility === "public")
      response.send(
        page(
          "Stand-in Mastodon",
          html`<h1>Stand-in Mastodon</h1>
            ${posts.map(postCard)}`,
        ),
      )
    })
    .get("/@:handle", ({ params }, response, next) => {
      const account = network.accounts.get(params.handle)
      if (!account) return next()
      const posts = network.latest(({ name }) => name === account.handle)
      const body = html`<h1>${account.displayName}</h1>
        <small>@${account.handle}</small>
        <p>${account.bio}</p>
        ${posts.map(postCard)}`
      response.send(page(account.displayName, body))
    })
    .get("/@:handle/:id", ({ params }, response, next) => {
      const post = network.posts.get(params.id)
      if (!post) return next()
      const { account, reactions, inReplyToId } = post
      const thread = network
        .latest((each) => each === post || each.id === inReplyToId || each.inReplyToId === post.id)
        .reverse()
      const body = html`<h1><a href="${account.url}">${account.displayName}</a></h1>
        ${thread.map(postCard)}
        <small>Reactions: ${reactions}</small>`
      response.send(page(account.displayName, body))
    })
    .get("/media/:id", ({ params }, response, next) => {
      const upload = network.uploads.get(params.id)
      if (!upload) return next()
      response.type(upload.mediaType).send(upload.content)
    })
}

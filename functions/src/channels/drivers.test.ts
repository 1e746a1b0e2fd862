import express, { type Express } from "express"
import { Webhook } from "standardwebhooks"
import { listen, type Running } from "@dev/standIns/listen"
import type { ChannelType } from "@domain/channel"
import { later, MINUTE_MS } from "@domain/utils/days"
import type { ChannelDependencies, OutgoingPost } from "./driver/driver"
import { DRIVERS } from "./drivers"

// How real servers differ from the stand-ins, each played by a few routes.
const now = new Date()
const dependencies: ChannelDependencies = {
  now: () => now,
  addresses: { permits: ({ range }) => range === "loopback", lookup: jest.fn() },
}
const token = `whsec_${"A".repeat(32)}`
const post: OutgoingPost = {
  id: "bread",
  kind: "post",
  text: "Brot & Butter",
  language: "de",
  pictures: [],
}

let app: Express
let server: Running
beforeEach(async () => {
  app = express().use(express.text({ type: "application/json" }))
  server = await listen(app)
})
afterEach(() => server.close())

const answer = (path: string, body: unknown, status = 200) =>
  app.all(path, (_request, response) => response.status(status).json(body))
const identify = (type: ChannelType, path = "") =>
  DRIVERS[type].identify(dependencies, { address: server.url + path, token })
const open = (type: ChannelType) =>
  DRIVERS[type].open(
    dependencies,
    { address: server.url, account: "", lengthRule: { limit: 9 } },
    token,
  )
const send = async (type: ChannelType, sent = post) => (await open(type).prepare(sent))!()

describe("a webhook", () => {
  test("is verified by the standard's library, and keeps its id when it is sent again", async () => {
    const received: unknown[] = []
    app.post("/", ({ body, headers }, response) => {
      received.push([headers["webhook-id"], new Webhook(token).verify(body, headers)])
      response.sendStatus(204)
    })
    await send("webhook")
    expect(await send("webhook")).toEqual({ postUrl: undefined })
    const event = { type: "post.approved", timestamp: now.toISOString(), data: post }
    expect(received).toEqual(Array(2).fill(["bread", event]))
  })

  test("gives the app no link but http(s), and drafts nothing of its path", async () => {
    answer("/{*any}", { url: "javascript:alert(1)" })
    expect(await send("webhook")).toEqual({ postUrl: undefined })
    const { account, url } = await identify("webhook", "/secret-path")
    expect(url).toBe(server.url)
    expect(account).not.toContain("secret-path")
  })

  test("isn't carried through a redirect", async () => {
    app.post("/", (_request, response) => response.redirect(307, "/elsewhere"))
    answer("/elsewhere", {})
    await expect(send("webhook")).rejects.toMatchObject({ details: { status: 307 } })
  })
})

describe("a Mastodon-API server", () => {
  const account = { id: "1", username: "lindner", acct: "lindner" }
  const status = {
    id: "7",
    account,
    url: null,
    uri: "https://social.example/7",
    content: "<p>Kaffee &amp; Kuchen</p>",
    visibility: "public",
    created_at: now.toISOString(),
  }
  const knowsToken = () => answer("/api/v1/accounts/verify_credentials", account)

  test("that answers an unknown token with 422 has refused it", async () => {
    answer("/api/v1/accounts/verify_credentials", {}, 422)
    await expect(identify("mastodon")).rejects.toMatchObject({ details: { cause: "token" } })
    await expect(send("mastodon")).rejects.toMatchObject({ kind: "token" })
  })

  test.each([
    [
      { configuration: { statuses: { max_characters: 900, characters_reserved_per_url: 32 } } },
      900,
      32,
    ],
    [{ max_toot_chars: 5000 }, 5000, 23],
    [{}, 500, 23],
  ])(
    "with only the older instance route states its limit: %j",
    async (instance, limit, linkLength) => {
      knowsToken()
      answer("/api/v1/instance", instance)
      expect((await identify("mastodon")).lengthRule).toEqual({ limit, linkLength })
    },
  )

  test("names the end of a rate limit as a time", async () => {
    const retryAt = later(now, 4 * MINUTE_MS)
    app.use((_request, response) =>
      response.set("x-ratelimit-reset", retryAt.toISOString()).sendStatus(429),
    )
    await expect(send("mastodon")).rejects.toMatchObject({
      kind: "unavailable",
      details: { retryAt },
    })
  })

  test("whose spam filter answers a reply without saving it hasn't confirmed it", async () => {
    knowsToken()
    answer("/api/v1/statuses/7", status)
    answer("/api/v1/statuses", { id: "8" })
    const sourcePost = { id: "7", author: "@anna", text: "", url: status.uri, postedAt: "" }
    await expect(send("mastodon", { ...post, sourcePost })).rejects.toMatchObject({
      kind: "unclear",
    })
  })

  test("that renders markdown and smileys still has its post found", async () => {
    knowsToken()
    const content = "Kund<i>innen & Bäcker</i>innen &#10084;&#65039; &#128578;<br>"
    answer("/api/v1/accounts/1/statuses", [{ ...status, content }])
    const text = "Kund*innen & Bäcker*innen <3 :-)"
    expect(await open("mastodon").findSent({ text }, now.toISOString())).toEqual([
      { remoteId: "7", postUrl: status.uri },
    ])
  })

  test("gets no half emoji into a post or an explanation", async () => {
    answer("/api/v1/timelines/tag/kaffee", [{ ...status, content: "Brot\ud83c" }])
    expect(await open("mastodon").hashtag("kaffee")).toMatchObject([{ text: "Brot" }])
    answer("/{*any}", { error: `x${"🍞".repeat(200)}` }, 400)
    const { details } = await send("mastodon").catch((problem) => problem)
    expect(details.words.isWellFormed()).toBe(true)
  })

  test("may list boosts and malformed posts, which hide no other", async () => {
    answer("/api/v1/timelines/tag/kaffee", [null, { id: 3 }, { ...status, reblog: status }, status])
    expect(await open("mastodon").hashtag("kaffee")).toMatchObject([
      { text: "Kaffee & Kuchen", url: status.uri },
    ])
  })
})

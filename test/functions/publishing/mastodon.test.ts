import type { Channel } from "@domain/channel"
import { HOUR_MS, later, MINUTE_MS } from "@domain/utils/days"
import { openChannel } from "@functions/channels/openChannel"
import { NOW } from "../../support/rows"
import { Bakery, LINDNER, OWNER, UNCONFIRMED } from "./bakery"

const REPLY =
  "@anna@social.example Ja, ab 7 Uhr!\n\nhttps://example.com/kaffee-und-kuchen/heute?b=k3&a=1"
let bakery: Bakery
let channel: Channel
beforeEach(async () => {
  bakery = await Bakery.open({ lengthLimit: 1000 })
  channel = await bakery.connect("mastodon")
})
afterEach(() => bakery.close())

const client = () => openChannel(bakery.runtime, OWNER, channel)
const annaAsks = (fields = {}) =>
  bakery.mastodon.addStrangerPost({
    handle: "anna@social.example",
    text: "@lindner Kaffee & Kuchen?",
    ...fields,
  })

async function publishAgain() {
  const { draftId } = await bakery.ask("draftAgain", { draftId: "bread" })
  await bakery.ask("approveDraft", { draftId, revision: 1 })
  await bakery.settle()
  return bakery.draft(draftId)
}

test("a server that allows 1,000 characters takes 800", async () => {
  expect(channel.lengthRule).toEqual({ limit: 1000, linkLength: 23 })
  await bakery.publish(channel, { text: "a".repeat(800) })
  expect(bakery.mastodon.sent()).toMatchObject([
    { text: "a".repeat(800), visibility: "public", language: "en" },
  ])
})

describe("reading", () => {
  test("mentions come as plain text, with what the agent needs to skip them", async () => {
    const { id, url } = annaAsks()
    annaAsks({ handle: "robot", bot: true })
    annaAsks({ handle: "shy", bio: "Please #NoBot" })
    annaAsks({ handle: "quiet", visibility: "direct" })
    annaAsks({ handle: LINDNER })
    annaAsks({ handle: "lindner@elsewhere.example" })
    const usual = { bot: false, nobot: false, private: false, own: false, postedAt: NOW }
    expect(await (await client()).mentions()).toMatchObject([
      usual,
      { ...usual, own: true },
      { ...usual, private: true },
      { ...usual, nobot: true },
      { ...usual, bot: true },
      { ...usual, id, url, author: "@anna@social.example", text: "@lindner Kaffee & Kuchen?" },
    ])
  })

  test("a hashtag's posts keep their lines and whole links", async () => {
    const text = "<3 #Brötchen\nhttps://example.com/a-path-of-more-than-thirty-characters\n\nWo?"
    annaAsks({ text })
    annaAsks({ text: "#Kuchen" })
    expect(await (await client()).hashtag("brötchen")).toMatchObject([{ text }])
  })

  test("reactions are counted", async () => {
    const { id } = bakery.mastodon.addPost({ handle: LINDNER, text: "Rye", reactions: 7 })
    expect(await (await client()).reactions(id)).toBe(7)
  })

  test("a token that is refused while reading asks for a reconnect, unless one came between", async () => {
    const outdated = await client()
    bakery.advance(MINUTE_MS)
    await bakery.connect("mastodon")
    await expect(outdated.mentions()).rejects.toMatchObject({ kind: "token" })
    expect(await bakery.openTasks()).toEqual([])

    bakery.mastodon.setFault(LINDNER, "refusedToken")
    await expect((await client()).mentions()).rejects.toMatchObject({ kind: "token" })
    expect(await bakery.openTasks()).toMatchObject([{ title: "Reconnect Town Square" }])
  })
})

describe("a reply", () => {
  test("goes under its post, and is no more public than that", async () => {
    const sourcePost = annaAsks({ visibility: "unlisted" })
    const draft = await bakery.publish(channel, { sourcePost, text: REPLY })
    expect(draft).toMatchObject({ kind: "reply", status: "posted" })
    expect(bakery.mastodon.sent()).toMatchObject([
      { text: REPLY, inReplyTo: sourcePost.url, visibility: "unlisted" },
    ])
  })

  test("that its author forbids fails alone, and leaves the channel connected", async () => {
    bakery.mastodon.failNextPosts(LINDNER, "forbids")
    const draft = await bakery.publish(channel, { sourcePost: annaAsks(), text: REPLY })
    expect(draft.failure?.translations.en).toContain("Replies are not allowed")
    expect((await bakery.store.require(OWNER, "channels", channel.id)).state).toBe("connected")
  })

  test("carries its post's content warning, which counts toward the length", async () => {
    const draft = await bakery.publish(channel, {
      sourcePost: annaAsks({ warning: "Food" }),
      text: REPLY,
    })
    expect(draft.lengthRule.limit).toBe(996)
    expect(bakery.mastodon.sent()).toMatchObject([{ text: REPLY, warning: "Food" }])
  })

  test("fails if its post was edited, and is drafted again with the new wording", async () => {
    const sourcePost = annaAsks()
    await bakery.approve(channel, { sourcePost, text: REPLY })
    bakery.mastodon.editPost(sourcePost.id, "Is your bread always stale?")
    await bakery.settle()
    expect((await bakery.draft()).failure?.reason).toBe("sourceChanged")
    expect(bakery.sentTexts()).toEqual([])
    expect(await publishAgain()).toMatchObject({
      status: "posted",
      sourcePost: { text: "Is your bread always stale?" },
    })
  })

  test("fails if its post is gone, and is drafted again as a post", async () => {
    const sourcePost = annaAsks()
    bakery.mastodon.deletePost(sourcePost.id)
    const draft = await bakery.publish(channel, { sourcePost, text: REPLY })
    expect(draft).toMatchObject({
      failure: { reason: "sourceGone" },
      sourcePost: { id: sourcePost.id },
    })
    expect(await publishAgain()).toMatchObject({ status: "posted", kind: "post" })
  })

  test("finds its post by address after the account has changed", async () => {
    const sourcePost = annaAsks()
    await bakery.approve(channel, { sourcePost, text: REPLY })
    await bakery.connect("mastodon", {
      ...bakery.access("mastodon", "other"),
      channelId: channel.id,
    })
    await bakery.settle()
    expect((await publishAgain()).sourcePost).not.toHaveProperty("id")
    expect(bakery.mastodon.sent()).toMatchObject([{ name: "other", inReplyTo: sourcePost.url }])
  })
})

describe("looking for the post", () => {
  test.each(["storesThen504", "storesThen503", "storesThenCutsOff", "storesThenGarbles"] as const)(
    "%s: one post, and the draft ends as posted",
    async (fault) => {
      bakery.mastodon.failNextPosts(LINDNER, fault)
      await bakery.publish(channel, { sourcePost: annaAsks(), text: REPLY })
      await bakery.wait(MINUTE_MS)
      expect(bakery.sentTexts()).toEqual([REPLY])
      const [{ id, url }] = bakery.mastodon.sent()
      expect(await bakery.draft()).toMatchObject({ status: "posted", remoteId: id, postUrl: url })
    },
  )

  test("finds one that the server stores after its 504, and outlasts an outage", async () => {
    bakery.mastodon.failNextPosts(LINDNER, "losesThen504")
    const { text } = await bakery.publish(channel)
    const { url } = bakery.mastodon.addPost({ handle: LINDNER, text })
    bakery.mastodon.setFault(LINDNER, "outage")
    await bakery.wait(30 * MINUTE_MS)
    bakery.mastodon.setFault(LINDNER)
    await bakery.wait(MINUTE_MS)
    expect(await bakery.draft()).toMatchObject({ status: "posted", postUrl: url })
  })

  test("gives up on a server that stays unreadable for an hour", async () => {
    bakery.mastodon.failNextPosts(LINDNER, "losesThen504")
    await bakery.publish(channel)
    bakery.mastodon.setFault(LINDNER, "outage")
    await bakery.wait(HOUR_MS)
    expect(await bakery.draft()).toMatchObject(UNCONFIRMED)
  })

  test("takes no older, differently worded or differently placed post for it", async () => {
    const sourcePost = annaAsks()
    const twin = { handle: LINDNER, text: REPLY, inReplyToId: sourcePost.id }
    bakery.mastodon.addPost({ ...twin, postedAt: later(NOW, -HOUR_MS) })
    bakery.mastodon.addPost({ ...twin, text: REPLY.replace("7", "8") })
    bakery.mastodon.addPost({ ...twin, inReplyToId: annaAsks().id })
    bakery.mastodon.failNextPosts(LINDNER, "losesThen504")
    await bakery.publish(channel, { sourcePost, text: REPLY })
    await bakery.wait(MINUTE_MS)
    expect(await bakery.draft()).toMatchObject(UNCONFIRMED)
  })
})

test("a server that is down behind its proxy is waited out, since nothing was sent", async () => {
  bakery.mastodon.setFault(LINDNER, "badGateway")
  await bakery.publish(channel)
  await bakery.wait(2 * HOUR_MS)
  bakery.mastodon.setFault(LINDNER)
  await bakery.wait(15 * MINUTE_MS)
  expect((await bakery.draft()).status).toBe("posted")
})

describe("pictures", () => {
  test("a website that is down is waited for, and a picture that is gone fails the draft", async () => {
    await bakery.approve(channel, { pictures: bakery.pictures })
    bakery.picture.status = 500
    await bakery.settle()
    expect((await bakery.draft()).status).toBe("approved")
    bakery.picture.status = 404
    await bakery.wait(MINUTE_MS)
    expect((await bakery.draft()).failure?.reason).toBe("pictureGone")
    expect(await publishAgain()).toMatchObject({ status: "posted", mediaUrls: [] })
  })

  test("an address that no longer serves a picture fails the draft", async () => {
    bakery.picture.type = "text/html"
    const draft = await bakery.publish(channel, { pictures: bakery.pictures })
    expect(draft.failure?.reason).toBe("pictureGone")
    expect(await publishAgain()).toMatchObject({ mediaUrls: [], media: [] })
  })
})

import { startWebhookReceiver } from "@dev/standIns/channels/startWebhookReceiver"
import { listen } from "@dev/standIns/listen"
import type { Channel } from "@domain/channel"
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/utils/days"
import { NOW } from "../../support/rows"
import { Bakery, expectRefusal, LINDNER, OWNER, UNCONFIRMED } from "./bakery"

const TEXT = "Fresh bread loaves."
const bread = { draftId: "bread" }
let bakery: Bakery
beforeEach(async () => void (bakery = await Bakery.open()))
afterEach(() => bakery.close())

test.each(["storesThen503", "storesThen408"])(
  "a webhook that %s gets one delivery, and the owner is asked",
  async (fault) => {
    const channel = await bakery.connect("webhook")
    bakery.webhook.setFault(LINDNER, fault)
    await bakery.publish(channel)
    for (const wait of [MINUTE_MS, HOUR_MS, DAY_MS]) await bakery.wait(wait)
    expect(bakery.sentTexts()).toEqual([TEXT])
    expect(await bakery.draft()).toMatchObject(UNCONFIRMED)
    expect(await bakery.openTasks()).toMatchObject([{ kind: "confirmSend" }])
  },
)

test("a webhook that takes no connection is tried again", async () => {
  await bakery.approve(await bakery.connect("webhook"))
  const [hook] = bakery.webhook.hooks()
  await bakery.webhook.close()
  await bakery.settle()
  bakery.webhook = await startWebhookReceiver({ port: Number(new URL(hook.address).port) })
  bakery.webhook.addHook(hook)
  await bakery.wait(MINUTE_MS)
  expect(bakery.sentTexts()).toEqual([TEXT])
})

test.each([
  ["confirmPosted", { status: "posted", postedAt: NOW }],
  ["confirmNotPosted", { status: "failed", failure: { reason: "didNotArrive" }, dismissed: false }],
])(
  "an unconfirmed post can't be stopped or sent again, and %s settles it",
  async (answer, ending) => {
    const channel = await bakery.connect("webhook")
    bakery.webhook.failNextPosts(LINDNER, "losesThen504")
    await bakery.publish(channel)
    await expectRefusal(bakery.ask(answer, bread), { reason: "invalid" })
    await bakery.wait(MINUTE_MS)
    await expectRefusal(bakery.ask("stopDraft", bread), { reason: "sending" })
    await expectRefusal(bakery.ask("editApproved", bread), { reason: "sending" })
    await expectRefusal(bakery.ask("draftAgain", bread), { reason: "handled" })
    await bakery.ask(answer, bread)
    await bakery.settle()
    expect(await bakery.draft()).toMatchObject(ending)
    expect(await bakery.openTasks()).toEqual([])
  },
)

describe("Mastodon stores the post and answers 503", () => {
  let channel: Channel
  beforeEach(async () => {
    channel = await bakery.connect("mastodon")
    bakery.mastodon.failNextPosts(LINDNER, "storesThen503")
    await bakery.approve(channel)
    await bakery.fire("runJob")
  })

  test("Stop is refused, and it is found", async () => {
    await expectRefusal(bakery.ask("stopDraft", bread), { reason: "sending" })
    await bakery.settle()
    expect((await bakery.draft()).status).toBe("posted")
    expect(bakery.sentTexts()).toEqual([TEXT])
  })

  test.each([
    ["is removed", () => bakery.ask("removeChannel", { channelId: channel.id })],
    ["stays down", () => bakery.mastodon.setFault(LINDNER, "outage")],
    [
      "gets another account with the same post",
      async () => {
        await bakery.connect("mastodon", {
          ...bakery.access("mastodon", "other"),
          channelId: channel.id,
        })
        bakery.mastodon.addPost({ handle: "other", text: TEXT })
      },
    ],
  ])("it is unconfirmed if the channel %s", async (_name, arrange) => {
    await arrange()
    await bakery.wait(DAY_MS)
    expect(await bakery.draft()).toMatchObject(UNCONFIRMED)
  })
})

test.each([
  ["Sourdough: €3.50", "rateLimit", { status: "posted" }, 2],
  ["Sourdough: €35.0", "losesThen504", UNCONFIRMED, 1],
])(
  "after “Sourdough: €35.0”, that post is no match for %j that meets %s",
  async (text, fault, ending, posts) => {
    const channel = await bakery.connect("mastodon")
    const first = await bakery.publish(channel, { id: "first", text: "Sourdough: €35.0" })
    bakery.mastodon.failNextPosts(LINDNER, fault)
    await bakery.publish(channel, { text })
    await bakery.wait(10 * MINUTE_MS)
    expect(await bakery.draft()).toMatchObject(ending)
    expect((await bakery.draft()).postUrl).not.toBe(first.postUrl)
    expect(bakery.sentTexts()).toHaveLength(posts)
  },
)

test("the owner's own post with another price is no match", async () => {
  const channel = await bakery.connect("mastodon")
  bakery.mastodon.addPost({ handle: LINDNER, text: "Sourdough: €35.0" })
  bakery.mastodon.failNextPosts(LINDNER, "losesThen504")
  await bakery.publish(channel, { text: "Sourdough: €3.50" })
  await bakery.wait(MINUTE_MS)
  expect(await bakery.draft()).toMatchObject(UNCONFIRMED)
})

test("one post is not credited to two uncertain drafts of the same text", async () => {
  const channel = await bakery.connect("mastodon")
  bakery.mastodon.failNextPosts(LINDNER, "losesThen504", "storesThen504")
  await bakery.publish(channel)
  await bakery.publish(channel, { id: "twin", text: TEXT })
  await bakery.wait(MINUTE_MS)
  expect(await bakery.draft()).toMatchObject(UNCONFIRMED)
})

test.each([
  ["the project is deleted", () => bakery.ask("deleteProject", { projectId: "bakery" })],
  ["the account is shut", () => bakery.store.account(OWNER).update({ status: "closing" })],
  ["the channel is removed", ({ id }) => bakery.ask("removeChannel", { channelId: id })],
  [
    "the channel gets another account",
    ({ id }) =>
      bakery.connect("mastodon", { ...bakery.access("mastodon", "other"), channelId: id }),
  ],
])("nothing goes out if %s while the job loads a picture", async (_name, interrupt) => {
  const channel = await bakery.connect("mastodon")
  const interrupted = jest.fn(() => interrupt(channel))
  const slowSite = await listen(async (_request, response) => {
    await interrupted()
    response.writeHead(200, { "content-type": "image/png" }).end(bakery.picture.content)
  })
  await bakery.approve(channel, { pictures: [{ url: slowSite.url, alt: "" }] })
  await bakery.settle()
  await slowSite.close()
  expect(interrupted).toHaveBeenCalledTimes(1)
  expect(bakery.sentTexts()).toEqual([])
})

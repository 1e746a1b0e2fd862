import type { Channel } from "@domain/channel"
import { DAY_MS, later } from "@domain/utils/days"
import { NOW } from "../../support/rows"
import { Bakery, expectRefusal, LINDNER, OWNER } from "./bakery"

let bakery: Bakery
let channels: Record<string, Channel>
beforeEach(async () => {
  bakery = await Bakery.open()
  channels = { hook: await bakery.connect("webhook"), toot: await bakery.connect("mastodon") }
  const shared = { text: "Out of the oven.", scheduledAt: later(NOW, DAY_MS) }
  await bakery.writeStory({
    parts: Object.entries(channels).map(([id, channel]) => ({ id, channel, ...shared })),
  })
})
afterEach(() => bakery.close())

const waiting = () => bakery.store.list(OWNER, "waiting", { scope: "bakery", limit: 9 })

describe("a story that failed on a channel", () => {
  const addAgain = () =>
    bakery.ask("addStoryChannel", { draftId: "hook", channelId: channels.toot.id })
  const draftAgain = () => bakery.ask("draftAgain", { draftId: "toot" })
  beforeEach(async () => {
    bakery.mastodon.failNextPosts(LINDNER, "rejects")
    await bakery.ask("approveDraft", { draftId: "toot", revision: 1, now: true })
    await bakery.settle()
  })

  test("is no longer unpublished there once that channel is added again", async () => {
    const added = await addAgain()
    await bakery.settle()
    expect((await bakery.draft("toot")).dismissed).toBe(true)
    expect(await bakery.openTasks()).toMatchObject([{ kind: "reviewPost", channelCount: 2 }])
    expect(await bakery.store.find(OWNER, "planItems")).toHaveLength(2)
    expect(await draftAgain()).toEqual(added)
  })

  test("gets one new draft there from Draft again and Also post on… at once", async () => {
    const [added, again] = await Promise.all([addAgain(), draftAgain()])
    expect(again).toEqual(added)
    expect(await waiting()).toHaveLength(2)
  })
})

test("Draft again moves a removed channel's post only to a channel that lacks the story", async () => {
  for (const draftId of ["hook", "toot"]) await bakery.ask("approveDraft", { draftId, revision: 1 })
  await bakery.ask("removeChannel", { channelId: channels.hook.id })
  await expectRefusal(bakery.ask("draftAgain", { draftId: "hook" }), { cause: "noChannelLeft" })
  const { id: channelId } = await bakery.connect("manual")
  await bakery.ask("draftAgain", { draftId: "hook" })
  expect(await waiting()).toMatchObject([{ channelId }])
})

test("Edit counts as an outside call, since its copy can be sent, and Stop never does", async () => {
  await bakery.ask("approveDraft", { draftId: "hook", revision: 1 })
  await bakery.store.account(OWNER).update({ "allowances.outsideCallsPerDay": 0 })
  await expectRefusal(bakery.ask("editApproved", { draftId: "hook" }), {
    allowance: "outsideCallsPerDay",
  })
  await bakery.ask("stopDraft", { draftId: "hook" })
  expect(await bakery.draft("hook")).toMatchObject({ failure: { reason: "stopped" } })
  expect(await waiting()).toMatchObject([{ id: "toot" }])
})

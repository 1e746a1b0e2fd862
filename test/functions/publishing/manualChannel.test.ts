import { randomUUID } from "node:crypto"
import type { Channel } from "@domain/channel"
import { DAY_MS, HOUR_MS, later } from "@domain/utils/days"
import { NOW } from "../../support/rows"
import { Bakery, expectRefusal, OWNER } from "./bakery"

const bread = { draftId: "bread" }
let bakery: Bakery
let channel: Channel
beforeEach(async () => {
  bakery = await Bakery.open()
  channel = await bakery.connect("manual", { name: "Instagram" })
})
afterEach(() => bakery.close())

test("a due post becomes a task, and stays approved until the owner has posted it", async () => {
  await bakery.publish(channel)
  await bakery.wait(2 * DAY_MS)
  expect(await bakery.draft()).toMatchObject({ status: "approved", handedOverAt: NOW })
  expect(await bakery.openTasks()).toMatchObject([
    { title: "Post “Fresh bread” on Instagram", targetType: "draft", targetId: "bread" },
  ])

  await bakery.ask("confirmPosted", bread)
  await bakery.settle()
  const postedAt = bakery.time.toISOString()
  expect(await bakery.draft()).toMatchObject({ status: "posted", postedAt })
  expect(await bakery.openTasks()).toEqual([])
  await expectRefusal(bakery.ask("confirmPosted", bread), { reason: "handled", status: "posted" })
})

test("the approval's event doesn't tick the task, even if it comes after the handover", async () => {
  await bakery.write(channel)
  await bakery.settle()
  await bakery.ask("approveDraft", { ...bread, revision: 1 })
  await bakery.fire("runJob")
  await bakery.fire("followDraft")
  expect(await bakery.openTasks()).toMatchObject([{ id: "postByHand-bread" }])
})

test("the owner can decide against a post that was handed over", async () => {
  await bakery.publish(channel)
  await bakery.ask("stopDraft", bread)
  await bakery.settle()
  expect((await bakery.draft()).status).toBe("failed")
  expect(await bakery.openTasks()).toEqual([])
})

test("a post can be confirmed ahead of its time, but not before its approval", async () => {
  await bakery.write(channel, { scheduledAt: later(NOW, HOUR_MS) })
  await expectRefusal(bakery.ask("confirmPosted", bread), { reason: "handled", status: "waiting" })
  await bakery.ask("approveDraft", { ...bread, revision: 1 })
  await bakery.ask("confirmPosted", bread)
  await bakery.wait(HOUR_MS)
  expect(await bakery.openTasks()).toEqual([])
})

test("a post that is still open after three days is asked about once", async () => {
  await bakery.publish(channel)
  await bakery.wait(3 * DAY_MS)
  expect(await bakery.openTasks()).toMatchObject([
    { title: "Post “Fresh bread” on Instagram, or let it go?" },
  ])
  expect(await bakery.jobs()).toEqual([])
})

test("a second channel of the same name is a second channel, and a repeated call is not", async () => {
  const second = { id: randomUUID(), name: "Instagram", address: " instagram.com/lindner " }
  const added = await bakery.connect("manual", second)
  expect(await bakery.connect("manual", second)).toEqual(added)
  expect(added.url).toBe("https://instagram.com/lindner")
  expect(added.linkTag).not.toBe(channel.linkTag)
  expect(await bakery.store.find(OWNER, "channels")).toHaveLength(2)
})

test("a channel keeps its rules until it gets a place, which its waiting drafts then follow", async () => {
  await bakery.write(channel, { text: "a".repeat(459) })
  const approve = () => bakery.ask("approveDraft", { ...bread, revision: 1 })
  await bakery.connect("manual", { channelId: channel.id, place: "bluesky" })
  await expectRefusal(approve(), { reason: "tooLong", limit: 300 })
  await bakery.connect("manual", { channelId: channel.id, place: "instagram" })
  await expectRefusal(approve(), { reason: "pictureNeeded" })
})

test("places are added in one step, once", async () => {
  const channels = ["facebook", "forum"].map((place) => ({ id: randomUUID(), place, name: place }))
  for (let call = 0; call < 2; call++)
    await bakery.ask("addPlaces", { projectId: "bakery", channels })
  const stored = await bakery.store.find(OWNER, "channels", { order: ["place", "asc"] })
  expect(stored).toMatchObject([
    { type: "manual", audience: "social", lengthRule: { limit: 63_206 } },
    { type: "manual", audience: "community" },
  ])
})

test("removing the channel leaves a post that was handed over to the owner's word", async () => {
  await bakery.publish(channel)
  await bakery.ask("removeChannel", { channelId: channel.id })
  expect((await bakery.draft()).status).toBe("approved")
  await bakery.ask("confirmPosted", bread)
  expect((await bakery.draft()).status).toBe("posted")
})

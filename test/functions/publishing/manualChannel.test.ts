import { randomUUID } from "node:crypto"
import type { Channel } from "@domain/channel"
import { DAY_MS, HOUR_MS, later } from "@domain/utils/days"
import { MOST_CRASHES } from "@functions/entry/dispatch/runJob"
import { jobRef } from "@functions/platform/jobs/job"
import { NOW } from "../../support/rows"
import { Bakery, expectRefusal, OWNER, UNCONFIRMED } from "./bakery"

const bread = { draftId: "bread" }
const BREAD_JOB = { uid: OWNER, kind: "publish", targetId: "bread" } as const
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
  expect(await bakery.openTasks()).toMatchObject([{ kind: "postByHand" }])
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

test("a story's channels that are due on one day share a task, and then a question", async () => {
  const dueIn = { googleBusiness: 0, linkedin: HOUR_MS, facebook: 0, x: 2 * DAY_MS }
  const parts = []
  for (const [place, wait] of Object.entries(dueIn)) {
    const channel = await bakery.connect("manual", { name: place, place })
    parts.push({ id: place, channel, text: "Rye.", scheduledAt: later(NOW, wait) })
  }
  for (const { id } of await bakery.writeStory({ parts }))
    await bakery.ask("approveDraft", { draftId: id, revision: 1 })
  await bakery.wait(HOUR_MS)
  expect(await bakery.openTasks()).toMatchObject([
    {
      title: "Post “Fresh bread” on facebook, googleBusiness, linkedin",
      targetId: "facebook",
      minutes: 6,
    },
  ])

  await bakery.ask("confirmPosted", { draftId: "facebook" })
  await bakery.wait(2 * DAY_MS)
  expect(await bakery.openTasks()).toMatchObject([
    {
      title: "Post “Fresh bread” on googleBusiness, linkedin",
      targetId: "googleBusiness",
      minutes: 4,
    },
    { title: "Post “Fresh bread” on x" },
  ])

  await bakery.wait(DAY_MS)
  expect(await bakery.openTasks()).toMatchObject([
    { title: "Post “Fresh bread” on x" },
    { title: "Post “Fresh bread” on googleBusiness, linkedin, or let it go?", minutes: 1 },
  ])
  for (const draftId of ["googleBusiness", "linkedin", "x"])
    await bakery.ask("stopDraft", { draftId })
  await bakery.settle()
  expect(await bakery.openTasks()).toEqual([])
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

test("a post is handed over however late its job runs", async () => {
  await bakery.approve(channel)
  await bakery.wait(2 * DAY_MS)
  expect(await bakery.openTasks()).toMatchObject([{ kind: "postByHand" }])
})

describe.each([
  ["channelRemoved", () => bakery.ask("removeChannel", { channelId: channel.id })],
  ["pictureChanged", () => (bakery.picture.content = "something else")],
  ["tooLate", () => (bakery.picture.status = 503)],
  ["crashed", () => jobRef(bakery.store, BREAD_JOB).update({ attempts: MOST_CRASHES })],
])("a post that can't be handed over (%s) may have been posted early", (reason, hinder) => {
  beforeEach(async () => {
    await bakery.approve(channel, { scheduledAt: later(NOW, HOUR_MS), pictures: bakery.pictures })
    await hinder()
    await bakery.wait(2 * DAY_MS)
    expect(await bakery.draft()).toMatchObject(UNCONFIRMED)
    expect(await bakery.openTasks()).toMatchObject([{ kind: "confirmSend" }])
  })

  test("so it is posted if the owner says yes", async () => {
    await bakery.ask("confirmPosted", bread)
    const { status, failure } = await bakery.draft()
    expect({ status, failure }).toEqual({ status: "posted" })
  })

  test("and fails for that reason if they say no", async () => {
    await bakery.ask("confirmNotPosted", bread)
    expect(await bakery.draft()).toMatchObject({
      status: "failed",
      failure: { reason },
      dismissed: false,
    })
  })
})

import type { Channel } from "@domain/channel"
import { DAY_MS, HOUR_MS, later } from "@domain/utils/days"
import { moveDraft } from "@functions/drafts/moveDraft"
import { latestRewriteRequest } from "@functions/drafts/rewriteRequests"
import { NOW } from "../../support/rows"
import { Bakery, expectRefusal, OWNER } from "./bakery"

const IN_AN_HOUR = later(NOW, HOUR_MS).toISOString()
const bread = { draftId: "bread" }
const seen = { ...bread, revision: 1 }
const REVIEWS = [
  ["approveDraft", seen],
  ["rewriteDraft", { ...seen, wish: "shorter" }],
  ["dropDraft", bread],
] as const

let bakery: Bakery
let channel: Channel
beforeEach(async () => {
  bakery = await Bakery.open()
  channel = await bakery.connect("mastodon")
})
afterEach(() => bakery.close())

describe("approveDraft", () => {
  test("says when the post goes out, and nothing goes out before", async () => {
    await bakery.write(channel, { scheduledAt: IN_AN_HOUR })
    expect(await bakery.ask("approveDraft", seen)).toEqual({ goesOutAt: IN_AN_HOUR })
    await bakery.wait(HOUR_MS - 1)
    expect(await bakery.draft()).toMatchObject({ status: "approved", revision: 1, approvedAt: NOW })
    expect(bakery.sentTexts()).toEqual([])
    await bakery.wait(1)
    expect(bakery.sentTexts()).toEqual(["Fresh bread loaves."])
  })

  test.each([
    ["Post now", IN_AN_HOUR, true],
    ["a draft whose time has just passed", later(NOW, -HOUR_MS), undefined],
    ["a late draft, once the owner has said so", later(NOW, -3 * DAY_MS), true],
  ])("%s goes out without the schedule", async (_name, scheduledAt, now) => {
    await bakery.write(channel, { scheduledAt })
    expect(await bakery.ask("approveDraft", { ...seen, now })).toEqual({ goesOutAt: NOW })
    await bakery.fire("runJob")
    expect(bakery.sentTexts()).toEqual(["Fresh bread loaves."])
  })

  test("a late draft is refused whatever the phone's clock says, but a reply has a day", async () => {
    const sourcePost = bakery.mastodon.addStrangerPost({ handle: "anna", text: "Rye?" })
    await bakery.write(channel)
    await bakery.write(channel, { id: "reply", sourcePost })
    bakery.advance(DAY_MS)
    await expectRefusal(bakery.ask("approveDraft", seen), { reason: "late" })
    await bakery.ask("approveDraft", { draftId: "reply", revision: 1 })
    await bakery.settle()
    expect(bakery.sentTexts()).toEqual(["Fresh reply loaves."])
  })

  test("an edit is a new revision that keeps the agent's text and the flags it still earns", async () => {
    const flags = [
      { type: "price", text: "3 €" },
      { type: "date", text: "9 May" },
    ] as const
    await bakery.write(channel, { text: "Bread for 3 € on 9 May" })
    expect((await bakery.draft()).flags).toMatchObject(flags)
    await bakery.ask("approveDraft", { ...seen, text: "Bread on 9 May" })
    expect(await bakery.draft()).toMatchObject({
      revision: 2,
      text: "Bread on 9 May",
      agentText: "Bread for 3 € on 9 May",
      flags: [flags[1]],
    })
  })

  test("refuses empty and over-long text, and takes what just fits", async () => {
    const before = await bakery.write(channel)
    const approve = (text: string) => bakery.ask("approveDraft", { ...seen, text })
    const fits = `${"a".repeat(476)} ${"https://example.com/".padEnd(100, "x")}`
    await expectRefusal(approve(" \n"), { reason: "emptyText" })
    await expectRefusal(approve(""), { reason: "emptyText" })
    await expectRefusal(approve(`a${fits}`), { reason: "tooLong", field: "text", limit: 500 })
    expect(await bakery.draft()).toEqual(before)

    await approve(fits)
    await bakery.settle()
    expect(bakery.sentTexts()).toEqual([fits])
  })
})

describe("rewriteDraft", () => {
  test("starts from the owner's edit, even an over-long one, and keeps the trimmed wish", async () => {
    await bakery.write(channel)
    const text = "a".repeat(600)
    await bakery.ask("rewriteDraft", { ...seen, text, wish: " shorter " })
    expect(await bakery.draft()).toMatchObject({ status: "rewriting", text, revision: 2 })
    expect(await bakery.jobs()).toMatchObject([{ kind: "rewrite", targetId: "bread", dueAt: NOW }])
    expect(await latestRewriteRequest(bakery.store, OWNER, "bread")).toEqual({
      draftId: "bread",
      projectId: "bakery",
      wish: "shorter",
      createdAt: NOW,
    })
  })

  test("a second wish replaces the first, and the note of its failure", async () => {
    await bakery.write(channel)
    await bakery.ask("rewriteDraft", { ...seen, wish: "shorter" })
    const rewriteFailure = { de: "Nein", en: "No" }
    await moveDraft(bakery.runtime, { uid: OWNER }, "bread", "endRewrite", () => ({
      rewriteFailure,
    }))
    await bakery.ask("rewriteDraft", { ...seen, wish: "warmer" })
    expect((await latestRewriteRequest(bakery.store, OWNER, "bread"))?.wish).toBe("warmer")
    expect((await bakery.draft()).rewriteFailure).toBeUndefined()
  })

  test("a wish has 1 to 200 characters", async () => {
    await bakery.write(channel)
    const rewrite = (wish: string) => bakery.ask("rewriteDraft", { ...seen, wish })
    await expectRefusal(rewrite("  "), { reason: "invalid", field: "wish" })
    await expectRefusal(rewrite("a".repeat(201)), { reason: "tooLong", field: "wish", limit: 200 })
    await expect(rewrite("a".repeat(200))).resolves.toEqual({})
  })
})

test("nobody approves or rewrites a revision that they haven't seen", async () => {
  const before = { ...(await bakery.write(channel)), revision: 2 }
  await bakery.put(OWNER, "drafts", before)
  for (const [name, input] of REVIEWS.slice(0, 2)) {
    await expectRefusal(bakery.ask(name, input), { reason: "changed", status: "waiting" })
  }
  expect(await bakery.draft()).toEqual(before)
  expect(await bakery.jobs()).toEqual([])
})

test("a draft that is no longer waiting says what became of it", async () => {
  const draft = await bakery.write(channel)
  for (const status of ["rewriting", "approved", "dropped", "posted", "failed"]) {
    await bakery.put(OWNER, "drafts", { ...draft, status, revision: 2 })
    for (const [name, input] of REVIEWS) {
      await expectRefusal(bakery.ask(name, input), { reason: "handled", status })
    }
  }
})

test.each([0, 1, 2])("twenty racing calls have one winner (order %i)", async (first) => {
  await bakery.write(channel)
  const calls = Array.from({ length: 20 }, (_, index) => REVIEWS[(first + index) % 3])
  const results = await Promise.allSettled(calls.map(([name, input]) => bakery.ask(name, input)))

  const winners = calls.filter((_, index) => results[index].status === "fulfilled")
  expect(winners).toHaveLength(1)
  const [status, ...jobs] = {
    approveDraft: ["approved", "publish"],
    rewriteDraft: ["rewriting", "rewrite"],
    dropDraft: ["dropped"],
  }[winners[0][0]]
  expect((await bakery.draft()).status).toBe(status)
  expect((await bakery.jobs()).map(({ kind }) => kind)).toEqual(jobs)
  const refusals = results.flatMap((each) =>
    each.status === "rejected" ? each.reason.details : [],
  )
  expect(refusals).toEqual(Array(19).fill({ reason: "handled", status }))
})

test("no operation reaches another owner's draft or channel", async () => {
  const before = await bakery.write(channel)
  const stranger = await bakery.addOwner("stranger")
  const others = [
    "stopDraft",
    "confirmPosted",
    "confirmNotPosted",
    "draftAgain",
    "editApproved",
    "dismissDraft",
  ] as const
  const revising = [
    ["reviseDraft", { ...seen, text: "Mine" }],
    ["addStoryChannel", { ...bread, channelId: channel.id }],
  ]
  for (const [name, input] of [
    ...REVIEWS,
    ...revising,
    ...others.map((name) => [name, bread] as const),
  ]) {
    await expectRefusal(bakery.call(stranger, name, input), { reason: "notFound" })
    const climbing = { ...input, draftId: "../../owner/drafts/bread" }
    await expectRefusal(bakery.call(stranger, name, climbing), { field: "draftId" })
  }
  const channelId = channel.id
  const reconnect = { channelId, projectId: "bakery", type: "mastodon", name: "Mine" }
  await expectRefusal(bakery.call(stranger, "removeChannel", { channelId }), { reason: "notFound" })
  await expectRefusal(bakery.call(stranger, "connectChannel", reconnect), { reason: "notFound" })
  expect(await bakery.draft()).toEqual(before)
})

describe("stopDraft", () => {
  test("fails an approved post as stopped by the owner, and makes no task", async () => {
    await bakery.approve(channel, { scheduledAt: IN_AN_HOUR })
    await bakery.ask("stopDraft", bread)
    await bakery.wait(HOUR_MS)
    expect(await bakery.draft()).toMatchObject({
      status: "failed",
      failure: {
        reason: "stopped",
        translations: { en: "Stopped by you", de: "Von dir gestoppt" },
      },
    })
    expect(bakery.sentTexts()).toEqual([])
    expect(await bakery.openTasks()).toEqual([])
  })

  test("is refused once sending has begun, and for a post that is out", async () => {
    bakery.mastodon.failNextPosts("lindner", "storesThen504")
    await bakery.approve(channel)
    await bakery.fire("runJob")
    await expectRefusal(bakery.ask("stopDraft", bread), { reason: "sending" })
    await bakery.settle()
    await expectRefusal(bakery.ask("stopDraft", bread), { reason: "handled", status: "posted" })
  })
})

test("only a manual channel's post can be confirmed by hand", async () => {
  await bakery.approve(channel, { scheduledAt: IN_AN_HOUR })
  await expectRefusal(bakery.ask("confirmPosted", bread), { reason: "invalid" })
  expect((await bakery.draft()).status).toBe("approved")
})

describe("draftAgain", () => {
  test("makes one new waiting draft, however often it is tapped", async () => {
    bakery.mastodon.failNextPosts("lindner", "rejects")
    await bakery.publish(channel, { linkTag: "k3x9qa", pictures: bakery.pictures })
    await bakery.wait(DAY_MS)
    const taps = await Promise.all([1, 2, 3].map(() => bakery.ask("draftAgain", bread)))
    const { draftId } = await bakery.ask("draftAgain", bread)
    await bakery.settle()

    expect(taps).toEqual(Array(3).fill({ draftId }))
    expect(await bakery.store.find(OWNER, "drafts")).toHaveLength(2)
    expect(await bakery.draft()).toMatchObject({ status: "failed", redraftedAs: draftId })
    expect(await bakery.draft(draftId)).toMatchObject({
      status: "waiting",
      text: "Fresh bread loaves.",
      linkTag: "k3x9qa",
      mediaUrls: [bakery.pictures[0].url],
      scheduledAt: bakery.time.toISOString(),
    })
    expect(await bakery.openTasks()).toMatchObject([{ targetId: draftId }])
    expect(bakery.sentTexts()).toEqual([])

    await bakery.ask("approveDraft", { draftId, revision: 1 })
    await bakery.settle()
    expect(bakery.sentTexts()).toEqual(["Fresh bread loaves."])
  })

  test("is only for a failed draft, and keeps a time that is still ahead", async () => {
    await bakery.approve(channel, { scheduledAt: IN_AN_HOUR })
    await expectRefusal(bakery.ask("draftAgain", bread), { reason: "handled", status: "approved" })
    await bakery.ask("stopDraft", bread)
    const { draftId } = await bakery.ask("draftAgain", bread)
    expect((await bakery.draft(draftId)).scheduledAt).toBe(IN_AN_HOUR)
  })
})

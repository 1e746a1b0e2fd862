import type { DocumentSnapshot } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import { DAY_MS } from "@domain/utils/days"
import { mirrorToPlan } from "@functions/drafts/mirrors/mirrorToPlan"
import { moveDraft } from "@functions/drafts/moveDraft"
import { followDraft } from "@functions/entry/followDraft"
import { deleteExpiredRows } from "@functions/feed/deleteExpiredRows"
import { announceDraft } from "@functions/push/announceDraft"
import { aDraft, aPlanItem, aTask, NOW } from "../../support/rows"
import { Bakery, LINDNER, OWNER } from "./bakery"

jest.mock("@functions/push/announceDraft", () => ({ announceDraft: jest.fn() }))

const seen = { draftId: "bread", revision: 1 }
const planned = { planItemId: "thursday", scheduledAt: aPlanItem().at }
let bakery: Bakery
let channel: Channel
beforeEach(async () => {
  jest.mocked(announceDraft).mockClear()
  bakery = await Bakery.open()
  channel = await bakery.connect("mastodon")
  await bakery.put(OWNER, "planItems", aPlanItem())
})
afterEach(() => bakery.close())

const planItem = () => bakery.store.require(OWNER, "planItems", "thursday")
const stats = () => bakery.store.require(OWNER, "stats", "bakery")
const snapshot = () => bakery.store.doc(OWNER, "drafts", "bread").get()
const deliver = (before: DocumentSnapshot, after: DocumentSnapshot) =>
  followDraft(bakery.runtime, { before, after, params: { uid: OWNER, draftId: "bread" } })

test("tasks, plan and counts follow a draft from waiting to posted", async () => {
  await bakery.write(channel, planned)
  await bakery.put(OWNER, "tasks", aTask({ id: "any-id", targetId: "bread" }))
  expect(await planItem()).toMatchObject({ status: "waiting", draftId: "bread" })
  expect(await stats()).toMatchObject({ pendingApprovals: 1, postsPublished: 0 })
  expect(await bakery.openTasks()).toMatchObject([{}, { title: "Review “Fresh bread”" }])

  await bakery.ask("approveDraft", { ...seen, now: true })
  await bakery.fire("followDraft")
  expect(await planItem()).toMatchObject({ draftStatus: "approved", at: NOW, time: "09:00" })
  expect(await bakery.openTasks()).toEqual([])

  await bakery.settle()
  expect(await planItem()).toMatchObject({ status: "posted", draftStatus: "posted" })
  expect(await stats()).toMatchObject({ pendingApprovals: 0, postsPublished: 1 })
})

test("a draft is announced when it is new; a rewrite keeps its task open, a drop ends it", async () => {
  await bakery.write(channel, planned)
  for (const move of ["rewrite", "endRewrite"] as const) {
    await moveDraft(bakery.runtime, { uid: OWNER }, "bread", move)
    await bakery.fire("followDraft")
    expect(await bakery.openTasks()).toHaveLength(1)
  }
  await bakery.ask("dropDraft", { draftId: "bread" })
  await bakery.settle()
  expect(await bakery.openTasks()).toEqual([])
  expect((await planItem()).draftStatus).toBe("dropped")
  expect(announceDraft).toHaveBeenCalledTimes(1)
})

test("old events that come late undo nothing", async () => {
  bakery.mastodon.setFault(LINDNER, "rejects")
  const missing = await snapshot()
  const overtaken = await bakery.write(channel, planned)
  const waiting = await snapshot()
  await bakery.ask("approveDraft", { ...seen, now: true })
  const approved = await snapshot()
  await bakery.settle()

  await deliver(waiting, approved)
  await deliver(missing, waiting)
  await mirrorToPlan(bakery.runtime, OWNER, overtaken)
  expect((await planItem()).draftStatus).toBe("failed")
  expect(await bakery.openTasks()).toMatchObject([{ id: "seeFailure-bread" }])
  expect(announceDraft).toHaveBeenCalledTimes(1)

  const { draftId } = await bakery.ask("draftAgain", { draftId: "bread" })
  await bakery.settle()
  await deliver(approved, await snapshot())
  expect(await planItem()).toMatchObject({ draftId, draftStatus: "waiting" })
})

test("a draft that is stored as history, or deleted, sets nothing off", async () => {
  await bakery.put(
    OWNER,
    "drafts",
    aDraft({ id: "bread", status: "posted", postedAt: NOW, ...planned }),
  )
  await bakery.settle()
  const stored = await snapshot()
  await stored.ref.delete()
  await deliver(stored, await snapshot())
  expect(await planItem()).toEqual(aPlanItem())
  expect((await stats()).postsPublished).toBe(0)
  expect(announceDraft).not.toHaveBeenCalled()
})

test("a draft that has outlived its plan item returns to the plan when it is approved", async () => {
  await bakery.write(channel, planned)
  bakery.advance(100 * DAY_MS)
  await deleteExpiredRows(bakery.runtime, OWNER)
  await bakery.ask("approveDraft", { ...seen, now: true })
  await bakery.settle()
  expect(await planItem()).toMatchObject({ status: "posted", at: bakery.time.toISOString() })
})

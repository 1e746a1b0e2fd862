import { Query } from "firebase-admin/firestore"
import { STATS_DAYS } from "@domain/stats"
import { DAY_MS, daysFrom, HOUR_MS, later, MINUTE_MS, SECOND_MS } from "@domain/utils/days"
import { countDrafts } from "@functions/figures/countDrafts"
import { worker } from "@functions/figures/figuresJob"
import { type Job, jobRef } from "@functions/platform/jobs/job"
import { aChannel, aDraft, aPlanItem, aTask, NOW, someStats } from "../../support/rows"
import { WebsiteWorld } from "./website"

const job: Job = { uid: "owner", kind: "figures", targetId: "bakery" }
const MIDNIGHT = "2027-01-07T23:00:00.000Z"

let world: WebsiteWorld
beforeEach(async () => {
  world = await new WebsiteWorld().open()
})
afterEach(() => world.close())

const nextRun = async () => (await jobRef(world.store, job).get()).get("dueAt")
const stats = () => world.store.require("owner", "stats", "bakery")

describe("the figures job", () => {
  test("sleeps until midnight, unless visits come within a minute of each other", async () => {
    expect((await stats()).firstVisitAt).toBeUndefined()
    await world.visit()
    expect(await stats()).toMatchObject({ firstVisitAt: NOW })
    expect(await nextRun()).toBe(MIDNIGHT)

    await world.visit({ visitor: 2 })
    await world.settle()
    world.advance(40 * SECOND_MS)
    await world.visit({ visitor: 3, instance: 1 })
    expect(await nextRun()).toBe("2027-01-07T08:01:00.000Z")

    expect((await world.statsAfter(20 * SECOND_MS)).visitorsDaily).toMatchObject([{ count: 3 }])
    expect(await nextRun()).toBe(MIDNIGHT)
  })

  test("deletes done tasks, plan items and feed lines after 90 days, and no post or chat", async () => {
    for (const [id, days] of [
      ["old", 91],
      ["recent", 88],
    ] as const) {
      const at = later(NOW, -days * DAY_MS).toISOString()
      const dueDate = at.slice(0, 10)
      await world.put(
        "owner",
        "tasks",
        aTask({ id, dueDate, done: true }),
        aTask({ id: `${id}-open`, dueDate }),
      )
      await world.put("owner", "planItems", aPlanItem({ id, at }))
      const line = { id, at, projectId: "bakery", summary: "Planned" }
      const message = { id, sentAt: at, projectId: "bakery", role: "user", text: "Hello" }
      await world.put("owner", "activity", line)
      await world.put("owner", "drafts", aDraft({ id, status: "posted", postedAt: at }))
      await world.put("owner", "messages", message)
    }
    await world.statsAfter(DAY_MS)
    const left = async (name) =>
      (await world.store.collection("owner", name).get()).docs.map(({ id }) => id)
    expect(
      await Promise.all(["tasks", "planItems", "activity", "drafts", "messages"].map(left)),
    ).toEqual([
      ["old-open", "recent", "recent-open"],
      ["recent"],
      ["recent"],
      ["old", "recent"],
      ["old", "recent"],
    ])
  })

  test("has counted every visit a minute later, however they are spaced", async () => {
    const times: number[] = []
    for (const [visitor, seconds] of [0, 3, 46, 4, 6, 2, 59, 1, 61, 300, 49, 5, 60].entries()) {
      const { visitorsDaily } = await world.statsAfter(seconds * SECOND_MS)
      const overdue = times.filter((time) => time <= world.time.getTime() - MINUTE_MS)
      expect(visitorsDaily[0]?.count ?? 0).toBeGreaterThanOrEqual(overdue.length)
      await world.visit({ visitor, instance: visitor % 2 })
      times.push(world.time.getTime())
    }
    expect((await world.statsAfter(MINUTE_MS)).visitorsDaily).toMatchObject([{ count: 13 }])
  })

  test("counts a visit whose write landed behind newer ones", async () => {
    for (const visitor of [1, 2]) await world.visit({ visitor })
    await world.statsAfter(30 * SECOND_MS)
    await world.site
      .collection("visits")
      .add({ at: NOW, day: "2027-01-07", source: "search", expiresAt: world.time })
    expect((await world.statsAfter(MINUTE_MS)).visitorsDaily).toMatchObject([{ count: 3 }])
  })

  test("counts nothing twice when it repeats or races", async () => {
    await Promise.all([1, 2, 3].map((visitor) => world.visit({ visitor })))
    await Promise.all([1, 2, 3].map(() => worker.run(world.runtime, job)))
    expect((await world.statsAfter(MINUTE_MS)).visitorsDaily).toMatchObject([{ count: 3 }])
  })

  test("reads the new visits, not the day's", async () => {
    await Promise.all(Array.from({ length: 30 }, (_, visitor) => world.visit({ visitor })))
    await world.statsAfter(HOUR_MS)
    const streams = jest.spyOn(Query.prototype, "stream")
    await world.visit({ visitor: 99 })
    expect((await world.statsAfter(0)).visitorsDaily).toMatchObject([{ count: 31 }])
    const read = await Promise.all(streams.mock.contexts.map((query) => query.get()))
    expect(read.map((found) => found.size)).toEqual([1])
  })

  test("adds to the days that Stats holds, and keeps 56 of them", async () => {
    const visitorsDaily = daysFrom("2026-11-13", STATS_DAYS).map((date, at) => ({
      date,
      count: 10,
      sources: { search: 10 },
      posts: at === 0 ? { old: 1 } : { recent: 1 },
    }))
    const creditedPosts = ["old", "recent"].map((id) => ({ id, title: id, channel: "", at: NOW }))
    await world.put("owner", "stats", someStats({ visitorsDaily, creditedPosts }))
    await world.visit()

    const today = await world.statsAfter(MINUTE_MS)
    expect(today.visitorsDaily.slice(0, -1)).toEqual(visitorsDaily.slice(0, -1))
    expect(today.visitorsDaily.at(-1)).toMatchObject({ date: "2027-01-07", count: 11 })
    expect(today.sources.map((source) => source.count)).toEqual([70, 0, 1, 0, 0])

    const tomorrow = await world.statsAfter(DAY_MS)
    expect(tomorrow.visitorsDaily).toEqual(today.visitorsDaily.slice(1))
    expect(tomorrow.sources.map((source) => source.count)).toEqual([60, 0, 1, 0, 0])
    expect(tomorrow.creditedPosts).toMatchObject([{ id: "recent" }])
  })

  test("says so in the feed when it keeps crashing, and tries again later", async () => {
    expect(await worker.giveUp(world.runtime, job)).toEqual(new Date("2027-01-07T09:00:00Z"))
    expect(await world.store.find("owner", "activity")).toMatchObject([
      { summary: expect.stringContaining("figures") },
    ])
  })
})

describe("the draft counts", () => {
  const count = () => countDrafts(world.runtime, "owner", "bakery")

  test("agree with Waiting and with the week's Posted, and roll over at midnight", async () => {
    const drafts = [
      { status: "waiting" },
      { status: "rewriting" },
      { status: "approved" },
      { status: "dropped" },
      { status: "failed" },
      { status: "waiting", projectId: "catering" },
      { status: "posted", postedAt: NOW, projectId: "catering" },
      { status: "posted", postedAt: NOW, kind: "reply" },
      { status: "posted", postedAt: NOW, kind: "community" },
      // The last moment before the week in Berlin, and its first.
      { status: "posted", postedAt: "2026-12-31T22:59:59.999Z" },
      { status: "posted", postedAt: "2026-12-31T23:00:00.000Z" },
    ] as const
    await world.put("owner", "drafts", ...drafts.map((one, at) => aDraft({ ...one, id: `d${at}` })))
    await count()
    const counts = { postsPublished: 2, repliesSent: 1, pendingApprovals: 2 }
    expect(await stats()).toMatchObject({ ...counts, periodStart: "2027-01-01" })

    world.time = new Date(MIDNIGHT)
    await worker.run(world.runtime, job)
    expect(await stats()).toMatchObject({ ...counts, postsPublished: 1, periodStart: "2027-01-02" })
  })

  test("give each channel's posts in both periods", async () => {
    await world.put(
      "owner",
      "channels",
      aChannel({ id: "a" }),
      aChannel({ id: "b", name: "Forum" }),
    )
    const posted = (id: string, days: number, fields = {}) =>
      aDraft({
        id,
        channelId: "a",
        status: "posted",
        postedAt: later(NOW, -days * DAY_MS).toISOString(),
        ...fields,
      })
    await world.put(
      "owner",
      "drafts",
      posted("1", 0),
      posted("2", 10),
      posted("3", 30),
      posted("4", 0, { kind: "reply" }),
    )
    await count()
    await world.put("owner", "drafts", posted("5", 0, { channelId: "b", kind: "community" }))
    await count()
    expect((await stats()).channels).toEqual([
      { id: "a", name: "Mastodon", posts: { 7: 1, 28: 2 } },
      { id: "b", name: "Forum", posts: { 7: 1, 28: 1 } },
    ])
  })

  test("end right when changes and counts race", async () => {
    await Promise.all(
      Array.from({ length: 10 }, async (_, at) => {
        for (const status of ["waiting", at % 2 ? "dropped" : "rewriting"] as const) {
          await world.put("owner", "drafts", aDraft({ id: `d${at}`, status }))
          await count()
        }
      }),
    )
    expect((await stats()).pendingApprovals).toBe(5)
  })

  test("bring back no Stats that were deleted", async () => {
    await world.put("owner", "drafts", aDraft())
    await world.store.doc("owner", "stats", "bakery").delete()
    await count()
    expect(await world.store.list("owner", "stats", {})).toEqual([])
  })
})

import fc from "fast-check"
import { aDraft, someStats } from "../test/support/rows"
import { figuresFor, figureValue, PERIODS, postVisitors } from "./figures"
import { FIGURE_NAMES } from "./message"
import { daysFrom, shiftDay } from "./utils/days"

const TODAY = "2027-01-07"

/** A project whose daily counts end today. */
const site = (id: string, counts: number[], fields = {}) =>
  someStats({
    id,
    projectId: id,
    visitorsDaily: daysFrom(shiftDay(TODAY, 1 - counts.length), counts.length).map((date, at) => ({
      date,
      count: counts[at],
      sources: { search: Math.floor(counts[at] / 2), direct: Math.floor(counts[at] / 3) },
    })),
    ...fields,
  })
const week = (count: number) => Array(7).fill(count)

test("all projects are summed by date, also where they began on different days", () => {
  const stats = [site("bakery", [9, 1, 2, 3, 4, 5, 6, 7]), site("catering", [10, 0, 30])]
  const { total, days } = figuresFor(stats, "all", TODAY, 7)
  expect(days.map((day) => day.count)).toEqual([1, 2, 3, 4, 15, 6, 37])
  expect(days[0].date).toBe("2027-01-01")
  expect(total).toBe(68)
  expect(figuresFor(stats, "catering", TODAY, 7).total).toBe(40)
})

test("a day without an entry is zero, also after Stats were last written", () => {
  const { days } = figuresFor([site("bakery", [4])], "bakery", "2027-01-09", 7)
  expect(days.map((day) => day.count)).toEqual([0, 0, 0, 0, 4, 0, 0])
})

test("the days and the five sources always add up to the total", () => {
  const projects = fc.array(fc.array(fc.nat(500), { maxLength: 56 }), { maxLength: 4 })
  const add = (parts: { count: number }[]) => parts.reduce((sum, part) => sum + part.count, 0)
  fc.assert(
    fc.property(projects, fc.constantFrom(...PERIODS), (counts, period) => {
      const stats = counts.map((daily, index) => site(`p${index}`, daily))
      const { total, days, sources } = figuresFor(stats, "all", TODAY, period)
      expect([days.length, sources.length]).toEqual([period, 5])
      expect([add(days), add(sources)]).toEqual([total, total])
    }),
    { seed: 7 },
  )
})

describe("the change from the period before", () => {
  const steady = site("bakery", [...week(10), ...week(12)])
  const changeOf = (...stats: (typeof steady)[]) => figuresFor(stats, "all", TODAY, 7).change

  test("is a fraction, up or down", () => {
    expect(changeOf(steady)).toBeCloseTo(0.2)
    expect(changeOf(site("bakery", [...week(10), ...week(0)]))).toBe(-1)
  })

  test("is absent where a website began to report too late to compare", () => {
    expect(changeOf(site("bakery", [10, ...week(10)]))).toBeUndefined()
    expect(changeOf(steady, site("catering", [50]))).toBeUndefined()
    expect(figuresFor([steady], "all", TODAY, 28).change).toBeUndefined()
  })

  test("is absent after a period without visitors", () => {
    const firstVisitAt = "2026-01-01T00:00:00Z"
    expect(changeOf(site("bakery", week(3), { firstVisitAt }))).toBeUndefined()
    expect(changeOf(site("bakery", [6, 0, ...week(2)], { firstVisitAt }))).toBe(1)
  })

  test("doesn't run low in the morning, since it compares whole days", () => {
    const usual = [5, 10, 10, 10, 10, 20, 40]
    expect(changeOf(site("bakery", [...usual, ...usual.slice(0, -1), 1]))).toBe(0)
  })

  test("is absent across a change of website", () => {
    const changed = { ...steady, websiteChangedAt: "2027-01-03T10:00:00.000Z" }
    expect(figuresFor([changed], "all", TODAY, 7)).toMatchObject({
      reported: false,
      total: 84,
      change: undefined,
    })
    expect(changeOf({ ...changed, firstVisitAt: "2027-01-03T11:00:00.000Z" })).toBeUndefined()
  })

  test("ignores a project without a website", () => {
    expect(changeOf(steady, site("catering", []))).toBeCloseTo(0.2)
  })
})

test("a quiet website has reported, and one without any visit has not", () => {
  const stats = [site("quiet", [], { firstVisitAt: "2026-01-01T00:00:00Z" }), site("new", [])]
  const reported = ["quiet", "new", "all"].map((id) => figuresFor(stats, id, TODAY, 7).reported)
  expect(reported).toEqual([true, false, true])
})

test("what worked is the period's five best posts", () => {
  const stats = someStats({
    creditedPosts: [..."abcdefg"].map((id) => ({
      id,
      title: id,
      channel: "Mastodon",
      at: "2026-12-20T09:00:00Z",
    })),
    visitorsDaily: [
      { date: "2026-12-20", count: 90, posts: { g: 90 } },
      { date: "2027-01-06", count: 21, posts: { a: 1, b: 2, c: 3, d: 4, e: 5, f: 6 } },
      { date: TODAY, count: 9, posts: { a: 9 } },
    ],
  })
  const best = (period: 7 | 28) =>
    figuresFor([stats], "bakery", TODAY, period).posts.map((post) => post.id + post.visitors)
  expect(best(7)).toEqual(["a10", "f6", "e5", "d4", "c3"])
  expect(best(28)).toEqual(["g90", "a10", "f6", "e5", "d4"])
})

test("each figure card has its number", () => {
  const counts = { postsPublished: 3, repliesSent: 2, pendingApprovals: 1 }
  const figures = figuresFor([site("a", [4], counts), site("b", [5], counts)], "all", TODAY, 7)
  expect(FIGURE_NAMES.map((name) => figureValue(figures, name))).toEqual([9, 6, 4, 2])
})

test("a phone that is a day behind the project sees the project's today", () => {
  const { total, days } = figuresFor([site("bakery", [1, 2, 30])], "all", "2027-01-06", 7)
  expect([total, days.at(-1)]).toEqual([33, { date: TODAY, count: 30 }])
})

test("a channel has its posts, and the visitors of its posts and its profile", () => {
  const channels = [
    { id: "insta", name: "Instagram", posts: { 7: 3, 28: 9 } },
    { id: "insta2", name: "Instagram", posts: { 7: 1, 28: 2 } },
    { id: "masto", name: "Mastodon", posts: { 7: 2, 28: 5 } },
  ]
  const post = { title: "", at: "2027-01-05T09:00:00Z" }
  const stats = someStats({
    channels,
    creditedPosts: [
      { ...post, id: "a", channel: "Instagram", channelId: "insta" },
      { ...post, id: "ofFormat1", channel: "Mastodon" },
    ],
    visitorsDaily: [
      { date: TODAY, count: 20, posts: { a: 1, ofFormat1: 8 }, profiles: { insta: 4 } },
    ],
  })
  const shown = (row: typeof stats, period: 7 | 28) =>
    figuresFor([row], "all", TODAY, period).channels.map(({ id, posts, visitors }) => [
      id,
      posts,
      visitors,
    ])
  expect(shown(stats, 7)).toEqual([
    ["masto", 2, 8],
    ["insta", 3, 5],
    ["insta2", 1, 0],
  ])
  expect(shown(someStats({ channels }), 28)[0]).toEqual(["insta", 9, undefined])
})

describe("a post's visitors", () => {
  const linked = {
    id: "a",
    linkTag: "k3x",
    text: "See https://lindner.example/?np=k3x",
    postedAt: "2027-01-05T09:00:00.000Z",
  }
  const counting = someStats({ firstVisitAt: "2026-06-01T00:00:00.000Z" })

  test("are summed, and zero where nobody followed its link", () => {
    const visitorsDaily = ["2027-01-06", TODAY].map((date) => ({ date, count: 5, posts: { a: 2 } }))
    expect(postVisitors([someStats({ visitorsDaily })], aDraft(linked))).toBe(4)
    expect(postVisitors([counting], aDraft(linked))).toBe(0)
  })

  test.each([
    ["without a link", counting, { text: "No link" }],
    ["where links can't be tapped", counting, { place: "instagram" }],
    ["beyond the days kept", counting, { postedAt: "2026-11-01T09:00:00.000Z" }],
    ["without the visitor line", someStats(), {}],
    ["before the visitor line", someStats({ firstVisitAt: "2027-01-07T07:00:00.000Z" }), {}],
  ] as const)("are unknown %s", (_, stats, fields) => {
    expect(postVisitors([stats], aDraft({ ...linked, ...fields }))).toBeUndefined()
  })
})

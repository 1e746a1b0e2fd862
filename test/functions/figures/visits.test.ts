import { setTimeout } from "node:timers/promises"
import { DocumentReference, WriteBatch } from "firebase-admin/firestore"
import { figuresFor } from "@domain/figures"
import { HOUR_MS, MINUTE_MS } from "@domain/utils/days"
import { deleteSite, SITE_CACHE_MS } from "@functions/figures/sites"
import { aChannel, aDraft, aProject, NOW } from "../../support/rows"
import { BROWSER, HOME, WebsiteWorld } from "./website"

jest.mock("node:timers/promises", () => ({ setTimeout: jest.fn() }))

let world: WebsiteWorld
beforeEach(async () => {
  world = await new WebsiteWorld().open()
})
afterEach(() => world.close())

const counted = async () => (await world.statsAfter(MINUTE_MS)).visitorsDaily

describe("a visitor", () => {
  test("counts once a day, by the source of their first page", async () => {
    await world.visit({ referrer: "https://www.google.de/" })
    await world.visit({ url: "https://www.lindner.example/bread", referrer: HOME, instance: 1 })
    await world.visit({ visitor: 2 })
    await world.visit({ visitor: 2, headers: { "user-agent": BROWSER.replace("18_1", "17_6") } })
    expect(await counted()).toEqual([
      { date: "2027-01-07", count: 3, sources: { search: 1, direct: 2 }, posts: {} },
    ])
  })

  test("counts again after midnight in the project's zone, under another hash", async () => {
    world.time = new Date("2027-01-07T22:59:59Z")
    await world.visit()
    world.advance(2000)
    await world.visit()
    expect((await counted()).map((day) => [day.date, day.count])).toEqual([
      ["2027-01-07", 1],
      ["2027-01-08", 1],
    ])
  })

  test("counts for each project that they visit", async () => {
    await world.save(aProject({ id: "catering", siteKey: "catering-site", website: HOME }), true)
    await world.visit()
    await world.visit({ site: "catering-site" })
    await counted()
    const stats = await world.store.list("owner", "stats", {})
    expect(stats.map((project) => project.visitorsDaily[0].count)).toEqual([1, 1])
  })

  test("can't become several with a forged X-Forwarded-For", async () => {
    for (const forged of ["", "10.0.0.1, ", "10.0.0.2, 10.0.0.3,"]) {
      await world.visit({ headers: { "x-forwarded-for": `${forged}198.51.100.7` } })
    }
    expect(await counted()).toMatchObject([{ count: 1 }])
  })

  test.each([
    ["an IPv4 address", () => "198.51.100.7"],
    ["an IPv6 /64", (at: number) => `2001:db8::${at}`],
  ])("is one of at most 50 a day from %s", async (_, addressOf) => {
    await Promise.all(
      Array.from({ length: 4 }, async (__, instance) => {
        for (let at = instance; at < 60; at += 4) {
          const headers = {
            "x-forwarded-for": addressOf(at),
            "user-agent": BROWSER.replace("18_1", `18_${at}`),
          }
          await world.visit({ headers, instance })
        }
      }),
    )
    await world.visit()
    expect(await counted()).toMatchObject([{ count: 51 }])
    expect(await world.storedVisits()).toHaveLength(51)
  })

  test("is neither counted nor stored past the site's allowance, until the next day", async () => {
    await world.store.account("owner").update({ "allowances.visitorsPerDay": 3 })
    for (const visitor of [1, 2, 3, 4]) await world.visit({ visitor })
    expect(await counted()).toMatchObject([{ count: 3, allowanceReached: 3 }])
    await world.visit({ visitor: 5 })
    expect(await world.storedVisits()).toHaveLength(4)

    world.advance(24 * HOUR_MS)
    await world.visit()
    const figures = figuresFor([await world.statsAfter(0)], "all", "2027-01-08", 7)
    expect(figures).toMatchObject({
      total: 4,
      allowanceReached: { date: "2027-01-07", allowance: 3 },
    })
  })

  test("leaves no address, browser or page behind, and the day's salt goes at midnight", async () => {
    await world.visit({ url: `${HOME}secret-page`, referrer: "https://forum.example/thread" })
    const stored = [...(await world.storedVisits()), await world.site.get()]
    expect(JSON.stringify(stored.map((doc) => [doc.id, doc.data()]))).not.toMatch(
      /db8:|iPhone|secret-page|forum/,
    )
    await world.statsAfter(14 * HOUR_MS)
    expect((await world.site.get()).get("salt")).toBeDefined()
    await world.statsAfter(HOUR_MS)
    expect((await world.site.get()).get("salt")).toBeUndefined()
  })
})

test.each([
  ["a crawler", { headers: { "user-agent": "Mozilla/5.0 (compatible; Googlebot/2.1)" } }, 204],
  ["a monitor", { headers: { "user-agent": "Mozilla/5.0+(compatible; UptimeRobot/2.0)" } }, 204],
  ["a caller without a browser", { headers: { "user-agent": undefined } }, 204],
  ["a page on another host", { url: "https://lindner.example.evil.example/" }, 204],
  ["a page on a subdomain", { url: "https://staging.lindner.example/" }, 204],
  ["an unknown key", { site: "nobody" }, 404],
  ["a key that is a path", { site: "bakery-site/visits/x" }, 400],
  ["a page that is no address", { url: "lindner" }, 400],
  ["a referrer that is no text", { referrer: {} }, 400],
  ["broken JSON", { request: { rawBody: Buffer.from("{site") } }, 400],
  ["no body", { request: { rawBody: undefined } }, 400],
  ["a body over 4 KB", { url: HOME + "ä".repeat(2100) }, 413],
  ["a GET", { request: { method: "GET" } }, 405],
])("%s writes nothing", async (_, visit, status) => {
  const writes = jest.spyOn(WriteBatch.prototype, "commit")
  const reads = jest.spyOn(DocumentReference.prototype, "get")
  expect([await world.visit(visit), await world.visit(visit)]).toEqual([status, status])
  expect(writes).not.toHaveBeenCalled()
  expect(reads).toHaveBeenCalledTimes([204, 404].includes(status) ? 1 : 0)
})

test("a busy site's visit costs one write, and no read", async () => {
  await world.visit()
  await world.visit({ visitor: 3 })
  const commits = jest.spyOn(WriteBatch.prototype, "commit")
  const reads = jest.spyOn(DocumentReference.prototype, "get")
  await world.visit({ visitor: 2, url: `${HOME}?np=k3x9qa` })
  expect(reads).not.toHaveBeenCalled()
  expect(commits).toHaveBeenCalledTimes(1)
  expect(await commits.mock.results[0].value).toHaveLength(1)
})

test("2,000 parallel visits from 500 visitors give 500, while the job is counting", async () => {
  let arriving = true
  const burst = Promise.all(
    Array.from({ length: 2000 }, (_, at) => world.visit({ visitor: at >> 2, instance: at % 4 })),
  ).finally(() => (arriving = false))
  while (arriving) {
    await world.save(world.project)
    await world.settle()
  }
  expect(new Set(await burst)).toEqual(new Set([204]))
  expect(await counted()).toMatchObject([{ count: 500, sources: { direct: 500 } }])
})

describe("a tagged link", () => {
  const posted = aDraft({ status: "posted", postedAt: NOW, linkTag: "k3x9qa" })
  const url = `${HOME}?np=k3x9qa`

  test("counts as social and is credited to its post, whatever the referrer", async () => {
    await world.put("owner", "drafts", posted, { ...posted, id: "first-try", status: "failed" })
    await world.visit({ url })
    await world.visit({ url, visitor: 2, referrer: "https://mail.google.com/" })
    expect(await world.statsAfter(MINUTE_MS)).toMatchObject({
      visitorsDaily: [{ count: 2, sources: { social: 2 }, posts: { dough: 2 } }],
      creditedPosts: [{ id: "dough", title: "Overnight dough", channel: "Mastodon", at: NOW }],
    })
  })

  test("is credited once for each visitor, also for one who was here earlier", async () => {
    await world.put("owner", "drafts", posted)
    await world.visit({ url })
    await world.visit({ visitor: 2 })
    await counted()
    for (const visitor of [1, 1, 2, 2]) await world.visit({ url, visitor })
    expect(await counted()).toMatchObject([
      { count: 2, sources: { social: 1, direct: 1 }, posts: { dough: 2 } },
    ])
  })

  test("of a channel's profile is credited to that channel", async () => {
    const profile = aChannel({ id: "insta", name: "Instagram", linkTag: "bio" })
    await world.put("owner", "channels", profile, {
      ...profile,
      id: "x",
      projectId: "catering",
      linkTag: "foreign",
    })
    await world.visit({ url: `${HOME}?np=bio` })
    await world.visit({ url: `${HOME}?np=foreign`, visitor: 2 })
    const stats = await world.statsAfter(MINUTE_MS)
    expect(stats.visitorsDaily).toMatchObject([{ sources: { social: 1, direct: 1 } }])
    expect(figuresFor([stats], "all", "2027-01-07", 7).channels).toMatchObject([
      { name: "Instagram", visitors: 1 },
    ])
  })

  test("adds nothing to Stats when it is forged, another project's or not yet public", async () => {
    const foreign = { ...posted, id: "soup", projectId: "catering", linkTag: "foreign" }
    const dropped = aDraft({ id: "buns", status: "dropped", linkTag: "dropped" })
    await world.put("owner", "drafts", posted, foreign, dropped)
    const forged = Array.from({ length: 35 }, (_, at) => `forged${at}`)
    const tags = [...forged, "foreign", "dropped", "__proto__", "a/../b", "x".repeat(900), "k3x9qa"]
    await Promise.all(
      tags.map((tag, visitor) => world.visit({ url: `${HOME}?np=${tag}`, visitor })),
    )
    expect(await counted()).toEqual([
      { date: "2027-01-07", count: 41, sources: { direct: 40, social: 1 }, posts: { dough: 1 } },
    ])
  })
})

test("a changed or removed website takes effect within seconds", async () => {
  await world.visit()
  await world.save({ ...world.project, website: "https://www.brot.example/" })
  world.advance(SITE_CACHE_MS)
  await world.visit({ visitor: 2 })
  await world.visit({ visitor: 3, url: "https://brot.example/" })
  await world.save({ ...world.project, website: undefined })
  world.advance(SITE_CACHE_MS)
  await world.visit({ visitor: 4, url: "https://brot.example/" })
  expect(await counted()).toMatchObject([{ count: 2 }])
})

test("a changed website has not reported, whatever the former one still sends", async () => {
  const reportingSince = async () => (await world.statsAfter(MINUTE_MS)).firstVisitAt
  await world.visit()
  await world.save({ ...world.project, website: "https://www.lindner.example/shop" })
  expect(await reportingSince()).toBe(NOW)

  await world.visit({ visitor: 2 })
  await world.save({ ...world.project, website: "https://brot.example/" })
  await world.visit({ visitor: 3 })
  expect(await reportingSince()).toBeUndefined()
  const at = world.time.toISOString()
  await world.visit({ visitor: 4, url: "https://brot.example/" })
  expect(await reportingSince()).toBe(at)
})

test("forgetting a site leaves nothing, not even a visit that arrived meanwhile", async () => {
  await world.visit()
  const pause = jest.mocked(setTimeout).mockImplementationOnce(async () => {
    expect((await world.site.get()).exists).toBe(false)
    expect(await world.visit({ visitor: 2 })).toBe(204)
  })
  await deleteSite(world.runtime, "owner", world.project)
  expect(pause.mock.lastCall[0]).toBeGreaterThan(SITE_CACHE_MS)

  world.advance(SITE_CACHE_MS)
  expect(await world.visit({ visitor: 3 })).toBe(404)
  world.advance(24 * HOUR_MS)
  await world.settle()
  expect(await world.storedVisits()).toEqual([])
  expect((await world.store.db.listCollections()).map(({ id }) => id)).toEqual(["users"])
  expect(await world.store.list("owner", "stats", {})).toEqual([])
})

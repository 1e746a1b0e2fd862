import { randomUUID } from "node:crypto"
import { groupByStory } from "@domain/story"
import { DAY_MS, HOUR_MS, later } from "@domain/utils/days"
import { listen } from "../../../dev/standIns/listen"
import { aChannel } from "../../support/rows"
import { AgentWorld, aPhoto, OWNER, PLUMBER } from "./agentWorld"

jest.mock("firebase-functions/logger")

const BODY = "Bleed your radiators before the cold comes."

let world: AgentWorld
let projectId: string
let channelIds: string[]

beforeEach(async () => {
  world = await AgentWorld.open()
})
afterEach(() => world.close())

async function begin(places, details = {}) {
  projectId = await world.addProject({ ...PLUMBER, website: "https://hartley.example", ...details })
  channelIds = await world.addPlaces(projectId, ...places)
  await world.settle()
}
const inChannelOrder = (rows) =>
  rows.sort((a, b) => channelIds.indexOf(a.channelId) - channelIds.indexOf(b.channelId))
const stories = async () => groupByStory(await world.waiting()).map(inChannelOrder)
const story = async (id) => inChannelOrder(await world.store.list(OWNER, "story", { id }))
const textsOf = (drafts) => drafts.map(({ text }) => text)
const saveRhythms = async (...rhythms) => {
  await world.call(OWNER, "saveStrategy", {
    projectId,
    rhythms: rhythms.map((rhythm, index) => ({ channelId: channelIds[index], ...rhythm })),
  })
  await world.settle()
}

describe("a planned story", () => {
  test("takes one call and one task, and is fitted to each place", async () => {
    world.model.script("post", {
      text: `${BODY} https://hartley.example #Leeds #Boilers`,
      poster: "Bleed your radiators",
    })
    await begin(["instagram", "facebook", "threads"])
    const [first, second] = await stories()
    const link = ({ linkTag }) => `https://hartley.example/?np=${linkTag}`

    expect(textsOf(first)).toEqual([
      `${BODY}\n\n#Leeds #Boilers`,
      `${BODY}\n\n${link(first[1])}`,
      `${BODY}\n\n${link(first[2])}\n\n#Leeds`,
    ])
    expect(first[1].linkTag).not.toBe(first[2].linkTag)
    expect(first).toMatchObject(
      Array(3).fill({ flags: [], media: [{ alt: "Bleed your radiators", poster: {} }] }),
    )
    expect(second).toHaveLength(3)
    expect(world.briefs("post")).toHaveLength(2)
    expect((await world.all("tasks")).filter(({ kind }) => kind === "reviewPost")).toHaveLength(2)
    expect(groupByStory(await world.plan()).map((items) => items.length)).toEqual([3, 3, 3, 3])
  })

  test("is asked for again only where it is too long", async () => {
    const long = `${BODY} ${"It takes a key, a cloth and a few quiet minutes. ".repeat(5)}`.trim()
    world.model.script("post", { text: long })
    world.model.script("rewrite", { text: BODY })
    await begin(["facebook", "x"])
    expect(textsOf((await stories())[0])).toEqual([long, BODY])
    expect(world.briefs("rewrite")).toHaveLength(1)
  })

  test("takes in a channel that is added later, with no further call", async () => {
    await begin(["facebook"])
    const calls = world.model.requests.length
    await world.addPlaces(projectId, "instagram", "googleBusiness")
    await world.settle()
    expect((await stories()).map((drafts) => drafts.length)).toEqual([3, 3])
    expect(world.model.requests).toHaveLength(calls)
  })

  test("spans two days where the rhythms would make more than five a week", async () => {
    await begin(["facebook", "threads"])
    await saveRhythms(
      { weekdays: [1, 3, 5], time: "09:00" },
      { weekdays: [0, 2, 4, 6], time: "09:00" },
    )
    world.time = new Date("2027-01-18T04:00:00Z")
    await world.settle()
    const week = (await world.plan()).filter(({ date }) => date >= "2027-01-18")
    expect([week.length, groupByStory(week).length]).toEqual([7, 4])
  })

  test("can be written early, or skipped for good", async () => {
    await begin(["facebook", "threads"])
    const [[early], [skipped]] = groupByStory(await world.plan()).slice(2)
    world.model.script("post", { text: BODY })
    const { draftIds } = await world.call(OWNER, "writePlanItem", { planItemId: early.id })
    await world.call(OWNER, "skipPlanItem", { planItemId: skipped.id })
    await world.settle()

    expect(await story(early.storyId)).toMatchObject(
      draftIds.map((id) => ({
        id,
        status: "waiting",
        text: BODY,
        scheduledAt: early.at,
        topic: early.topic,
      })),
    )
    expect(
      (await world.call(OWNER, "writePlanItem", { planItemId: early.id })).draftIds.sort(),
    ).toEqual([...draftIds].sort())
    await expect(world.call(OWNER, "skipPlanItem", { planItemId: early.id })).rejects.toMatchObject(
      { details: { reason: "handled" } },
    )

    world.time = later(skipped.at, -DAY_MS)
    await world.settle()
    expect((await world.plan()).filter(({ date }) => date === skipped.date)).toMatchObject(
      Array(2).fill({ draftStatus: "dropped" }),
    )
    expect(await story(skipped.storyId)).toEqual([])
  })

  test("that is skipped while it is being written stays skipped", async () => {
    world.model.script("post", async () => {
      await world.call(OWNER, "skipPlanItem", { planItemId: (await world.plan())[0].id })
      return { text: BODY }
    })
    await begin(["facebook"])
    expect(textsOf(await world.waiting())).toEqual([expect.not.stringContaining(BODY)])
  })

  test("that the owner moved far ahead doesn't hold up the plan", async () => {
    await begin(["facebook"])
    const draft = (await world.waiting())[1]
    await world.call(OWNER, "reviseDraft", {
      draftId: draft.id,
      revision: 1,
      scheduledAt: "2027-03-01T08:00:00Z",
    })
    await world.wakeUp()
    await world.wakeUp()
    expect((await world.plan()).map(({ date }) => date.slice(5))).toEqual([
      "01-08",
      "01-11",
      "01-13",
      "01-15",
      "03-01",
    ])
  })

  test("is rewritten for all its channels in one call", async () => {
    world.model.script("post", { text: `${BODY} It is quick and easy. #Leeds` })
    await begin(["facebook", "threads"])
    const [[named, sibling]] = await stories()
    world.model.script("rewrite", { text: BODY })
    await world.call(OWNER, "rewriteDraft", {
      draftId: named.id,
      revision: 1,
      wish: "shorter",
      siblings: [{ draftId: sibling.id, revision: 1 }],
    })
    await world.settle()

    expect(await story(named.storyId)).toMatchObject(
      [BODY, `${BODY}\n\n#Leeds`].map((text) => ({ text, status: "waiting", revision: 2 })),
    )
    expect(world.briefs("rewrite")).toHaveLength(1)
  })
})

describe("waiting drafts that the owner didn't move follow", () => {
  const OWNERS_TIME = "2027-01-09T15:00:00.000Z"
  const timesOf = async (drafts) =>
    Promise.all(drafts.map(async ({ id }) => (await world.draft(id)).scheduledAt))
  let drafts

  beforeEach(async () => {
    await begin(["facebook"])
    drafts = await world.waiting()
    await world.call(OWNER, "reviseDraft", {
      draftId: drafts[1].id,
      revision: 1,
      scheduledAt: OWNERS_TIME,
    })
  })

  test("a new rhythm", async () => {
    await saveRhythms({ weekdays: [1, 2], time: "17:30" })
    expect(await timesOf(drafts)).toEqual(["2027-01-11T16:30:00.000Z", OWNERS_TIME])
    expect((await world.draft(drafts[0].id)).revision).toBe(2)
    expect((await world.plan()).map(({ date, time }) => `${date} ${time}`)).toEqual([
      "2027-01-09 16:00",
      "2027-01-11 17:30",
      "2027-01-12 17:30",
    ])
  })

  test("a new time zone", async () => {
    await world.call(OWNER, "saveProject", { ...PLUMBER, projectId, timeZone: "America/New_York" })
    await world.settle()
    expect(await timesOf(drafts)).toEqual(["2027-01-08T14:00:00.000Z", OWNERS_TIME])
  })
})

describe("a story's picture", () => {
  test("is one that the agent may use, and then rests", async () => {
    projectId = await world.addProject()
    const picture = await world.addPhoto(projectId, { alt: "A new boiler", inLibrary: true })
    await world.addPhoto(projectId, { alt: "A private photo" })
    world.model.script("post", { text: BODY, picture: 1 })
    await world.addPlaces(projectId, "facebook")
    await world.settle()

    expect(world.briefs("post").map(({ pictures }) => pictures)).toEqual([
      [{ number: 1, shows: "A new boiler" }],
      [],
    ])
    expect((await world.waiting()).map(({ mediaUrls }) => mediaUrls)).toEqual([[picture.url], []])
  })

  test("for news in chat is one whose description fits its title", async () => {
    await begin(["instagram"])
    const picture = await world.addPhoto(projectId, { alt: "Our blue van", inLibrary: true })
    const { cards } = await world.tell(projectId, "We have new taps and a blue van", {
      stories: [
        { title: "New taps", text: "We have new taps." },
        { title: "The blue van", text: "We have a blue van." },
      ],
    })
    expect(await Promise.all(cards.map(({ refId }) => world.draft(refId)))).toMatchObject([
      { media: [{ poster: { words: "New taps" } }] },
      { mediaUrls: [picture.url] },
    ])
  })

  test("from the website is stored, and one that is gone gives way to a poster that claims nothing", async () => {
    const files = { "/a.jpg": await aPhoto(), "/b.jpg": await aPhoto(700) }
    const page = `<p>${PLUMBER.description}</p><img src="/a.jpg" alt="A tiled bathroom"><img src="/b.jpg" alt="An old radiator">`
    const site = await listen(({ url }, response) =>
      response
        .setHeader("content-type", files[url] ? "image/jpeg" : "text/html")
        .end(files[url] ?? page),
    )
    const choosing = (shown, answer) => async () => ({
      ...answer,
      picture: world
        .briefs("post")
        .at(-1)
        .pictures.find(({ shows }) => shows === shown).number,
    })
    world.model.script("post", choosing("A tiled bathroom", { text: BODY }), () => {
      delete files["/b.jpg"]
      return choosing("An old radiator", {
        text: "A dripping tap wastes water.",
        poster: "Taps for £5",
      })()
    })
    await begin(["instagram"], { website: site.url }).finally(site.close)

    const [stored, poster] = await world.waiting()
    expect(stored.media).toMatchObject([{ alt: "A tiled bathroom", pictureId: expect.any(String) }])
    expect(poster).toMatchObject({ flags: [], media: [{ poster: { words: poster.title } }] })
  })
})

describe("createPost", () => {
  const id = randomUUID()
  const create = (fields) =>
    world.call(OWNER, "createPost", { id, projectId, channelIds, ...fields })

  beforeEach(async () => {
    projectId = await world.addProject()
    await world.call(OWNER, "setProjectActive", { projectId, active: false })
    channelIds = await world.addPlaces(projectId, "instagram", "facebook")
  })

  test.each([
    ["fresh taps from Italy", "Fresh taps from Italy"],
    ["iPhone repairs", "iPhone repairs"],
  ])("gives %j the title %j", async (text, title) => {
    const { draftIds } = await create({ text })
    expect(await world.draft(draftIds[0])).toMatchObject({ text, title })
  })

  test("takes the owner's words as typed, with no call and no flag, and only once", async () => {
    const text = "**Half price** tomorrow:  taps for £9! Call 0113 496 0000 #deal"
    const results = await Promise.all([create({ text }), create({ text })])
    results.push(await create({ text: "Another text" }))
    await world.settle()

    const drafts = await story(id)
    expect(results).toEqual(Array(3).fill({ draftIds: drafts.map((draft) => draft.id) }))
    expect(drafts).toMatchObject(
      Array(2).fill({ text, status: "waiting", flags: [], onApproval: true }),
    )
    expect(world.model.requests).toEqual([])
  })

  test("has the agent write from a few words and a photo, and name the day", async () => {
    const [text, scheduledAt] = [
      "open day the day after tomorrow, taps £9",
      "2027-01-08T10:00:00.000Z",
    ]
    const picture = await world.addPhoto(projectId)
    const written = "Our open day is on Saturday, with taps for £9."
    world.model.script(
      "news",
      { text: "Our open day is the day after tomorrow." },
      { text: written },
    )
    await create({ text, scheduledAt, agentWrites: true, pictureIds: [picture.id] })
    expect(await story(id)).toMatchObject(
      Array(2).fill({ status: "rewriting", writing: true, text }),
    )
    await world.settle()

    expect(world.briefs("news")[0]).toMatchObject({
      news: "open day Saturday 9 January, taps £9",
      day: "Friday 2027-01-08",
    })
    expect(await story(id)).toMatchObject(
      Array(2).fill({
        status: "waiting",
        text: written,
        flags: [],
        scheduledAt,
        media: [{ pictureId: picture.id, alt: text }],
      }),
    )
  })

  test("keeps the owner's words when the model fails", async () => {
    world.model.script("news", "", "")
    await create({ text: "new van", agentWrites: true })
    await world.settle()
    const drafts = await story(id)
    expect(drafts).toMatchObject(
      Array(2).fill({
        status: "waiting",
        text: "new van",
        rewriteFailure: { en: expect.stringContaining("isn't written yet") },
      }),
    )
    expect(drafts[0].writing).toBeUndefined()
  })

  test("refuses bad input, and another project's channel or picture", async () => {
    await world.put(OWNER, "channels", aChannel())
    const picture = await world.addPhoto(await world.addProject({ ...PLUMBER, name: "Other" }))
    const cases = [
      [{ text: " \u200b" }, { reason: "emptyText" }],
      [
        { text: "x".repeat(2201), channelIds: [channelIds[0]] },
        { reason: "tooLong", limit: 2200 },
      ],
      [
        { text: "x".repeat(4001), agentWrites: true },
        { reason: "tooLong", limit: 4000 },
      ],
      [{ scheduledAt: later(world.time, -HOUR_MS).toISOString() }, { cause: "timePassed" }],
      [{ scheduledAt: "2028-06-01T00:00:00Z" }, { cause: "timeTooFar" }],
      [{ channelIds: ["social"] }, { reason: "notFound" }],
      [{ pictureIds: [picture.id] }, { reason: "notFound" }],
    ]
    for (const [fields, details] of cases)
      await expect(create({ text: "Hello", ...fields })).rejects.toMatchObject({ details })
    expect(await world.all("drafts")).toEqual([])
  })
})

import { HOUR_MS, later, MINUTE_MS } from "@domain/days"
import { draftNews } from "@functions/agent/draftNews"
import { memoryRef } from "@functions/agent/memory"
import { aDraft } from "../../support/rows"
import { Agency, BAKERY, OWNER } from "./agency"

jest.mock("firebase-functions/logger")

let agency: Agency
beforeEach(async () => {
  agency = await Agency.open()
})
afterEach(() => agency.close())

const everything = () =>
  Promise.all(
    (["drafts", "planItems", "tasks", "activity"] as const).map((name) => agency.all(name)),
  )

test.each([
  ["Saturday just before midnight", "2027-01-09T22:55:00Z"],
  ["Sunday noon", "2027-01-10T11:00:00Z"],
  ["Tuesday before dawn", "2027-01-12T02:00:00Z"],
])("a first channel brings drafts at once on %s", async (_, time) => {
  agency.time = new Date(time)
  await agency.addManual(await agency.addProject(BAKERY))
  await agency.settle()
  const [drafts, plan] = await everything()
  expect(drafts.length).toBeGreaterThanOrEqual(2)
  for (const draft of drafts) {
    expect(draft).toMatchObject({ status: "waiting", flags: [], reason: expect.any(String) })
    expect(draft.scheduledAt > later(time, HOUR_MS).toISOString()).toBe(true)
    expect(plan).toContainEqual(
      expect.objectContaining({ draftId: draft.id, at: draft.scheduledAt, reason: draft.reason }),
    )
  }
})

test("a community added later gets a rhythm and a draft that doesn't advertise", async () => {
  const projectId = await agency.begin({ ...BAKERY, website: "lindner.example" })
  const { rhythms } = (await agency.project(projectId)).strategy
  await agency.call(OWNER, "saveStrategy", { projectId, rhythms })
  agency.model.script(
    "post",
    { text: "Kauft bei https://lindner.example" },
    { text: "Brot hält im Tontopf länger. #Leipzig" },
  )
  const channelId = await agency.addManual(projectId, "Forum", "community")
  await agency.settle()

  expect((await agency.project(projectId)).strategy.rhythms).toEqual([
    ...rhythms,
    { channelId, weekdays: [2], time: "18:00" },
  ])
  expect((await agency.waiting()).filter((draft) => draft.channelId === channelId)).toMatchObject([
    { kind: "community", text: "Brot hält im Tontopf länger." },
  ])
  expect(await agency.plan()).toContainEqual(
    expect.objectContaining({ channelId, date: "2027-01-12" }),
  )
})

test("a second run adds nothing, not even in a slot that was dropped or posted early", async () => {
  const projectId = await agency.begin()
  const [dropped, early] = await agency.waiting()
  await agency.call(OWNER, "dropDraft", { draftId: dropped.id })
  await agency.call(OWNER, "approveDraft", { draftId: early.id, revision: 1, now: true })
  await agency.settle()
  const [before, calls] = [await everything(), agency.model.requests.length]

  agency.advance(14 * HOUR_MS)
  await agency.run("plan", projectId)
  expect(await everything()).toEqual(before)
  expect(agency.model.requests).toHaveLength(calls)
})

test.each([
  ["2027-03-25T04:00:00Z", "2027-03-27T08:00:00.000Z", "2027-03-29T07:00:00.000Z"],
  ["2027-10-28T04:00:00Z", "2027-10-30T07:00:00.000Z", "2027-11-01T08:00:00.000Z"],
])("09:00 stays 09:00 across the clock change after %s", async (time, saturday, monday) => {
  agency.time = new Date(time)
  await agency.begin()
  const plan = await agency.plan()
  expect(new Set(plan.map((item) => item.time))).toEqual(new Set(["09:00"]))
  expect(plan.map(({ at }) => at)).toEqual(expect.arrayContaining([saturday, monday]))
})

test("a faulty text is asked for once more, with the reason", async () => {
  agency.model.script(
    "post",
    { text: "Pipes. ".repeat(100) },
    '<think>{"a"}</think>```json\n{"text":"**Pipes** matter."}\n```',
  )
  await agency.begin()
  expect((await agency.waiting())[0].text).toBe("Pipes matter.")
  expect(agency.model.requests.filter(({ name }) => name === "post")[1].prompt).toMatch(
    /699 characters, and the channel allows 500/,
  )
})

test("after two faults there is no draft, until the next morning's try", async () => {
  agency.model.script("post", '{"text": "Our boil', { text: '{"text": "Our boilers' })
  const projectId = await agency.begin()
  await agency.run("plan", projectId)
  const [item] = await agency.plan()
  expect(item.draftId).toBeUndefined()
  expect(await agency.feed(/couldn't write/)).toEqual([
    `I couldn't write a usable draft for “${item.title}” today.`,
  ])
  await agency.wakeUp()
  expect((await agency.plan())[0]).toMatchObject({ id: item.id, status: "waiting" })
})

test("while the model is down the feed says so once, and the work is done when it is back", async () => {
  agency.model.down = true
  const projectId = await agency.begin()
  for (let minute = 0; minute < 8; minute++) {
    agency.advance(MINUTE_MS)
    await agency.settle()
  }
  expect(agency.model.requests).toHaveLength(5)
  expect((await agency.project(projectId)).agent).toMatchObject({
    step: "delayed",
    problem: { de: expect.stringContaining("nicht erreichbar") },
  })

  agency.model.down = false
  agency.advance(HOUR_MS)
  await agency.settle()
  expect(await agency.waiting()).not.toEqual([])
  expect(await agency.feed(/can't be reached/)).toHaveLength(1)
  expect((await agency.project(projectId)).agent).not.toHaveProperty("problem")
})

test("with a slow model the work goes on in a new run, before the function times out", async () => {
  agency.model.script("post", async () => {
    agency.advance(3 * MINUTE_MS)
    return { text: "Good things take time." }
  })
  await agency.addManual(await agency.addProject())
  await agency.fire("runJob")
  expect(await agency.waiting()).toHaveLength(1)
  await agency.fire("runJob")
  expect(await agency.waiting()).toHaveLength(2)
})

test("a used-up allowance is named, and the work goes on the next day", async () => {
  await agency.store.account(OWNER).update({ "allowances.modelCallsPerDay": 3 })
  await agency.begin()
  expect(agency.model.requests).toHaveLength(3)
  expect(await agency.feed(/allowance of model calls \(3\) is used up/)).toHaveLength(1)
  expect(await agency.waiting()).toHaveLength(1)
  await agency.wakeUp()
  expect(await agency.waiting()).toHaveLength(2)
})

test("a missing setting is named, and nothing is made up", async () => {
  delete agency.settings.MODEL_URL
  await agency.begin()
  expect(await agency.feed(/lacks the setting MODEL_URL/)).toHaveLength(1)
  expect(await agency.all("drafts")).toEqual([])
})

test("a paused project is left alone until it is resumed", async () => {
  const projectId = await agency.begin()
  await agency.call(OWNER, "setProjectActive", { projectId, active: false })
  const before = await everything()
  agency.mastodon.addStrangerPost({ handle: "anna", text: "@hartley Do you fit radiators?" })
  await agency.wakeUp()
  expect(await everything()).toEqual(before)

  await agency.call(OWNER, "setProjectActive", { projectId, active: true })
  await agency.settle()
  expect(await agency.waiting()).toHaveLength(before[0].length + 1)
})

test.each(["strategy", "ideas", "post"])(
  "a project deleted during the %s call leaves nothing",
  async (name) => {
    const projectId = await agency.addProject()
    await agency.addManual(projectId)
    agency.model.script(name, async () => {
      await agency.call(OWNER, "deleteProject", { projectId })
      await agency.fire("runJob")
      return "The second request gets a sound answer."
    })
    await agency.settle()
    expect(await everything()).toEqual([[], [], [], []])
    expect((await memoryRef(agency.store, OWNER, projectId).get()).exists).toBe(false)
  },
)

describe("news", () => {
  const closed = {
    id: "closed",
    title: "Closed",
    ownerWords: "we are closed on sunday, tell people",
    beforeDay: "2027-01-10",
  }

  test("a sound text costs no call, joins the plan, and is drafted once", async () => {
    const news = { ...closed, projectId: await agency.begin(), text: "We're **closed** on Sunday." }
    const calls = agency.model.requests.length
    const outcomes = await Promise.all([1, 2].map(() => draftNews(agency.runtime, OWNER, news)))
    const draft = {
      id: "closed",
      text: "We're closed on Sunday.",
      flags: [],
      scheduledAt: "2027-01-07T11:00:00.000Z",
    }
    expect(outcomes).toMatchObject([{ draft }, { draft }])
    expect(agency.model.requests).toHaveLength(calls)
    expect(await agency.plan()).toContainEqual(
      expect.objectContaining({ draftId: "closed", time: "12:00" }),
    )
  })

  test("late on the eve it is due at once, and a faulty text gets one more try", async () => {
    const news = { ...closed, projectId: await agency.begin(), text: "Closed on [day]." }
    agency.time = new Date("2027-01-09T21:00:00Z")
    agency.model.script("news", { text: "Closed on Sunday, back on 11 January." }, { text: "" })
    expect(await draftNews(agency.runtime, OWNER, news)).toMatchObject({
      draft: {
        scheduledAt: agency.time.toISOString(),
        flags: [{ type: "date", text: "11 January" }],
      },
    })
    expect(await draftNews(agency.runtime, OWNER, { ...news, id: "again" })).toEqual({
      problem: "unwritable",
    })
    expect(agency.briefs("news")).toHaveLength(2)
  })

  test("without a channel there is none", async () => {
    const news = { ...closed, projectId: await agency.addProject() }
    expect(await draftNews(agency.runtime, OWNER, news)).toEqual({ problem: "noChannel" })
  })

  test("with seven drafts waiting, only news and answers to mentions are written", async () => {
    const projectId = await agency.addProject()
    await agency.put(
      OWNER,
      "drafts",
      ...[..."abcdefg"].map((id) => aDraft({ id, projectId, title: "Old" })),
    )
    await agency.addMastodon(projectId)
    await agency.settle()
    agency.mastodon.addStrangerPost({ handle: "anna", text: "@hartley Do you fit radiators?" })
    agency.mastodon.addStrangerPost({ handle: "ben", text: "Who services boilers? #Leeds" })
    await agency.wakeUp()
    await draftNews(agency.runtime, OWNER, { ...closed, projectId })

    const titles = (await agency.waiting()).map(({ title }) => title)
    expect(titles.filter((title) => title !== "Old")).toEqual(["Reply to @anna", "Closed"])
    expect(await agency.plan()).not.toEqual([])
  })
})

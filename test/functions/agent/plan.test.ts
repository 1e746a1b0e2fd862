import { HOUR_MS, later, MINUTE_MS } from "@domain/utils/days"
import { memoryRef } from "@functions/agent/run/memory"
import { aDraft } from "../../support/rows"
import { AgentWorld, BAKERY, OWNER } from "./agentWorld"

jest.mock("firebase-functions/logger")

let world: AgentWorld
beforeEach(async () => {
  world = await AgentWorld.open()
})
afterEach(() => world.close())

const everything = () =>
  Promise.all(
    (["drafts", "planItems", "tasks", "activity"] as const).map((name) => world.all(name)),
  )

test.each([
  ["Saturday just before midnight", "2027-01-09T22:55:00Z"],
  ["Sunday noon", "2027-01-10T11:00:00Z"],
  ["Tuesday before dawn", "2027-01-12T02:00:00Z"],
])("a first channel brings drafts at once on %s", async (_, time) => {
  world.time = new Date(time)
  await world.addManual(await world.addProject(BAKERY))
  await world.settle()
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
  const projectId = await world.begin({ ...BAKERY, website: "lindner.example" })
  const { rhythms } = (await world.project(projectId)).strategy
  await world.call(OWNER, "saveStrategy", { projectId, rhythms })
  world.model.script(
    "post",
    { text: "Kauft bei https://lindner.example" },
    { text: "Brot hält im Tontopf länger. #Leipzig" },
  )
  const channelId = await world.addManual(projectId, "Forum", "community")
  await world.settle()

  expect((await world.project(projectId)).strategy.rhythms).toEqual([
    ...rhythms,
    { channelId, weekdays: [2], time: "18:00" },
  ])
  expect((await world.waiting()).filter((draft) => draft.channelId === channelId)).toMatchObject([
    { kind: "community", text: "Brot hält im Tontopf länger." },
  ])
  expect(await world.plan()).toContainEqual(
    expect.objectContaining({ channelId, date: "2027-01-12" }),
  )
})

test("a second run adds nothing, not even in a slot that was dropped or posted early", async () => {
  const projectId = await world.begin()
  const [dropped, early] = await world.waiting()
  await world.call(OWNER, "dropDraft", { draftId: dropped.id })
  await world.call(OWNER, "approveDraft", { draftId: early.id, revision: 1, now: true })
  await world.settle()
  // This run counts the new post's reactions.
  await world.run("plan", projectId)
  const [before, calls] = [await everything(), world.model.requests.length]

  world.advance(14 * HOUR_MS)
  await world.run("plan", projectId)
  expect(await everything()).toEqual(before)
  expect(world.model.requests).toHaveLength(calls)
})

test.each([
  ["2027-03-25T04:00:00Z", "2027-03-27T08:00:00.000Z", "2027-03-29T07:00:00.000Z"],
  ["2027-10-28T04:00:00Z", "2027-10-30T07:00:00.000Z", "2027-11-03T08:00:00.000Z"],
])("09:00 stays 09:00 across the clock change after %s", async (time, before, after) => {
  world.time = new Date(time)
  await world.begin()
  const plan = await world.plan()
  expect(new Set(plan.map((item) => item.time))).toEqual(new Set(["09:00"]))
  expect(plan.map(({ at }) => at)).toEqual(expect.arrayContaining([before, after]))
})

test("a faulty text is asked for once more, with the reason", async () => {
  world.model.script(
    "post",
    { text: "Pipes. ".repeat(100) },
    '<think>{"a"}</think>```json\n{"text":"**Pipes** matter."}\n```',
  )
  await world.begin()
  expect((await world.waiting())[0].text).toBe("Pipes matter.")
  expect(world.model.requests.filter(({ name }) => name === "post")[1].prompt).toMatch(
    /699 characters, and the channel allows 500/,
  )
})

test("after two faults there is no draft, until the next morning's try", async () => {
  world.model.script("post", '{"text": "Our boil', { text: '{"text": "Our boilers' })
  const projectId = await world.begin()
  await world.run("plan", projectId)
  const [item] = await world.plan()
  expect(item.draftId).toBeUndefined()
  expect(await world.feed(/couldn't write/)).toEqual([
    `I couldn't write a usable draft for “${item.title}” today.`,
  ])
  await world.wakeUp()
  expect((await world.plan())[0]).toMatchObject({ id: item.id, status: "waiting" })
})

test("while the model is down the feed says so once, and the work is done when it is back", async () => {
  world.model.down = true
  const projectId = await world.begin()
  for (let minute = 0; minute < 8; minute++) {
    world.advance(MINUTE_MS)
    await world.settle()
  }
  expect(world.model.requests).toHaveLength(5)
  expect((await world.project(projectId)).agent).toMatchObject({
    step: "delayed",
    problem: { de: expect.stringContaining("nicht erreichbar") },
  })

  world.model.down = false
  world.advance(HOUR_MS)
  await world.settle()
  expect(await world.waiting()).not.toEqual([])
  expect(await world.feed(/can't be reached/)).toHaveLength(1)
  expect((await world.project(projectId)).agent).not.toHaveProperty("problem")
})

test("with a slow model the work goes on in a new run, before the function times out", async () => {
  world.model.script("post", async () => {
    world.advance(3 * MINUTE_MS)
    return { text: "Good things take time." }
  })
  await world.addManual(await world.addProject())
  await world.fire("runJob")
  expect(await world.waiting()).toHaveLength(1)
  await world.fire("runJob")
  expect(await world.waiting()).toHaveLength(2)
})

test("a used-up allowance is named, and the work goes on the next day", async () => {
  await world.store.account(OWNER).update({ "allowances.modelCallsPerDay": 3 })
  await world.begin()
  expect(world.model.requests).toHaveLength(3)
  expect(await world.feed(/allowance of model calls \(3\) is used up/)).toHaveLength(1)
  expect(await world.waiting()).toHaveLength(1)
  await world.wakeUp()
  expect(await world.waiting()).toHaveLength(2)
})

test("a missing setting is named, and nothing is made up", async () => {
  delete world.settings.MODEL_URL
  await world.begin()
  expect(await world.feed(/lacks the setting MODEL_URL/)).toHaveLength(1)
  expect(await world.all("drafts")).toEqual([])
})

test("a paused project is left alone until it is resumed", async () => {
  const projectId = await world.begin()
  await world.call(OWNER, "setProjectActive", { projectId, active: false })
  const before = await everything()
  world.mastodon.addStrangerPost({ handle: "anna", text: "@hartley Do you fit radiators?" })
  await world.wakeUp()
  expect(await everything()).toEqual(before)

  await world.call(OWNER, "setProjectActive", { projectId, active: true })
  await world.settle()
  expect(await world.waiting()).toHaveLength(before[0].length + 1)
})

test.each(["strategy", "ideas", "post"])(
  "a project deleted during the %s call leaves nothing",
  async (name) => {
    const projectId = await world.addProject()
    await world.addManual(projectId)
    world.model.script(name, async () => {
      await world.call(OWNER, "deleteProject", { projectId })
      await world.fire("runJob")
      return "The second request gets a sound answer."
    })
    await world.settle()
    expect(await everything()).toEqual([[], [], [], []])
    expect((await memoryRef(world.store, OWNER, projectId).get()).exists).toBe(false)
  },
)

describe("the pile of waiting drafts", () => {
  async function beginWith(...pile) {
    const projectId = await world.addProject()
    await world.put(
      OWNER,
      "drafts",
      ...pile.map((fields, index) =>
        aDraft({ id: `old-${index}`, projectId, title: "Old", ...fields }),
      ),
    )
    await world.addMastodon(projectId)
    await world.settle()
    return projectId
  }
  const newTitles = async () =>
    (await world.waiting()).map(({ title }) => title).filter((title) => title !== "Old")

  test("with seven stories in it, only news and answers to mentions are written", async () => {
    const projectId = await beginWith(...Array(7).fill({}))
    world.mastodon.addStrangerPost({ handle: "anna", text: "@hartley Do you fit radiators?" })
    world.mastodon.addStrangerPost({ handle: "ben", text: "Who services boilers? #Leeds" })
    await world.wakeUp()
    await world.tell(projectId, "closed on Sunday, tell people", {
      stories: [{ title: "Closed", text: "We are closed on Sunday." }],
    })

    expect(await newTitles()).toEqual(["Reply to @anna", "Closed"])
    expect(await world.plan()).not.toEqual([])
  })

  test.each([
    ["thirty replies", Array(30).fill({ kind: "reply" })],
    ["two stories on four channels", [..."aaaabbbb"].map((storyId) => ({ storyId }))],
  ])("%s don't stop the planned posts", async (_, pile) => {
    await beginWith(...pile)
    expect(await newTitles()).toHaveLength(2)
  })
})

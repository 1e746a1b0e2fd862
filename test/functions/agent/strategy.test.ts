import express from "express"
import { listen, type Running } from "@dev/standIns/listen"
import { clockIn } from "@domain/utils/days"
import { AgentWorld, aPhoto, OWNER, PLUMBER } from "./agentWorld"

jest.mock("firebase-functions/logger")

const PROPOSAL = {
  facts: ["A call-out costs £80."],
  audience: "Homeowners in Leeds",
  tone: "Plain",
  topics: ["Boilers", "Bathrooms", "Radiators"],
  hashtags: ["#Leeds", "home repair"],
  postsPerWeek: [3],
  times: ["8:30"],
}

let world: AgentWorld
let site: Running
let isRepaired = false
beforeAll(async () => {
  const home = `<title>Home</title><script>track()</script><h1>Welcome</h1>
    <a href="/prices">Prices</a><img src="/logo.png" alt="Our logo"><img src="/plain.png">
    <img src="boiler.png" alt="A new boiler &amp; its pipes">`
  site = await listen(
    express()
      .get("/", (_, response) => response.send(home))
      .get("/prices", (_, response) => response.send("<p>A yearly check costs £95 all in.</p>"))
      .get("/shaky", (_, response) =>
        response.status(isRepaired ? 200 : 500).send("We also unblock old drains."),
      )
      .get("/:name.png", async ({ params }, response) =>
        response.send(await aPhoto(params.name === "plain" ? 147 : 640)),
      ),
  )
})
afterAll(() => site.close())
beforeEach(async () => {
  world = await AgentWorld.open()
})
afterEach(() => world.close())

test("the strategy draws on the description and the website, and becomes a task", async () => {
  world.model.script("strategy", PROPOSAL)
  world.model.script("facts", { facts: ["A yearly check costs £95 all in."] })
  const { strategy, agent } = await world.project(
    await world.begin({ ...PLUMBER, website: site.url }),
  )
  expect(world.briefs("strategy")[0].websiteText).toBe(
    "Welcome\nPrices\nA yearly check costs £95 all in.",
  )
  expect(strategy?.facts).toEqual(
    expect.arrayContaining(["A call-out costs £80.", "A yearly check costs £95 all in."]),
  )
  expect(agent).toMatchObject({ step: "idle", websiteUnreadable: false })
  expect(await world.all("tasks")).toContainEqual(
    expect.objectContaining({ targetType: "web", targetId: "strategy", minutes: 5 }),
  )
})

test("a picture that is large enough is attached where the model picks it, and then rests", async () => {
  world.model.script(
    "post",
    { text: "A new boiler went in today.", picture: 1 },
    { text: "Taps drip.", picture: 1 },
  )
  await world.begin({ ...PLUMBER, website: site.url })
  const [first, second] = await world.waiting()
  expect(world.briefs("post")[0].pictures).toEqual([
    { number: 1, shows: "A new boiler & its pipes" },
  ])
  const [stored] = await world.all("pictures")
  expect(stored.sourceUrl).toBe(`${site.url}/boiler.png`)
  expect(first).toMatchObject({
    mediaUrls: [stored.url],
    media: [{ alt: "A new boiler & its pipes" }],
  })
  expect(second.mediaUrls).toEqual([])
})

test("a website that can't be read is reported once, blocks nothing, and is used when it is back", async () => {
  const projectId = await world.begin({ ...PLUMBER, website: `${site.url}/shaky` })
  expect((await world.project(projectId)).agent.websiteUnreadable).toBe(true)
  expect(await world.waiting()).not.toEqual([])
  await world.wakeUp()
  isRepaired = true
  world.model.down = true
  await world.wakeUp()
  world.model.down = false
  world.model.script("facts", { facts: ["We also unblock old drains."] })
  await world.wakeUp()
  expect(world.briefs("strategy").at(-1).websiteText).toBe("We also unblock old drains.")
  expect(await world.project(projectId)).toMatchObject({
    strategy: { facts: expect.arrayContaining(["We also unblock old drains."]) },
    agent: { websiteUnreadable: false },
  })
  expect(await world.feed(/couldn't read your website/)).toHaveLength(1)
})

test("the model's strategy is tidied, and a fact that it invented is left out", async () => {
  world.model.script("strategy", {
    ...PROPOSAL,
    facts: [...PROPOSAL.facts, "A new boiler costs £999.", "Open on Sundays."],
    topics: ["**Boilers**", "boilers", "Bathrooms"],
    postsPerWeek: [21],
  })
  expect((await world.project(await world.begin())).strategy).toMatchObject({
    facts: PROPOSAL.facts,
    topics: ["Boilers", "Bathrooms"],
    hashtags: ["Leeds", "homerepair"],
    rhythms: [{ weekdays: [1, 2, 4, 5, 6], time: "08:30" }],
  })
})

test("the progress shows while the agent works", async () => {
  const projectId = await world.addProject()
  const steps = []
  const noting = (answer) => async () => {
    steps.push((await world.project(projectId)).agent.step)
    return answer
  }
  world.model.script("strategy", noting(PROPOSAL))
  world.model.script("post", noting({ text: "Bleed your radiators." }))
  await world.addManual(projectId)
  await world.settle()
  expect(steps).toEqual(["writingStrategy", "writingDrafts"])
})

test("a new description renews the strategy, but not what the owner sets, even meanwhile", async () => {
  const projectId = await world.begin()
  await world.call(OWNER, "saveStrategy", { projectId, tone: "Dry" })
  await world.call(OWNER, "saveProject", {
    ...PLUMBER,
    projectId,
    description: "We fit heat pumps.",
  })
  world.model.script("strategy", async () => {
    await world.call(OWNER, "saveStrategy", { projectId, audience: "Landlords" })
    return { ...PROPOSAL, topics: ["Heat pumps", "Insulation", "Grants"] }
  })
  await world.settle()
  expect(await world.project(projectId)).toMatchObject({
    strategy: {
      tone: "Dry",
      audience: "Landlords",
      topics: ["Heat pumps", "Insulation", "Grants"],
    },
    agent: { ownerSet: ["tone", "audience"] },
  })
})

test("in another time zone, the undrafted plan keeps its time of day", async () => {
  const projectId = await world.begin()
  const timeZone = "Asia/Tokyo"
  await world.call(OWNER, "saveProject", { ...PLUMBER, projectId, timeZone })
  await world.run("plan", projectId)
  const [{ time }] = (await world.project(projectId)).strategy.rhythms
  const undrafted = (await world.plan()).filter(({ draftId }) => !draftId)
  expect(new Set(undrafted.map(({ at }) => clockIn(at, timeZone)))).toEqual(new Set([time]))
})

test("saveStrategy moves the plan, leaves the drafts' texts alone and completes the task", async () => {
  const projectId = await world.begin()
  const drafts = await world.waiting()
  const changes = {
    topics: [" Drains ", "Taps", "Showers"],
    hashtags: [" #Leeds "],
    rhythms: [{ channelId: drafts[0].channelId, weekdays: [2, 3, 5, 6], time: "16:00" }],
  }
  await world.call(OWNER, "saveStrategy", { projectId, ...changes })
  await world.settle()

  expect((await world.project(projectId)).strategy?.hashtags).toEqual(["Leeds"])
  expect((await world.plan()).filter(({ draftId }) => !draftId)).toMatchObject([
    { date: "2027-01-12", time: "16:00", topic: "Drains" },
    { date: "2027-01-13", time: "16:00", topic: "Taps" },
  ])
  expect(await world.waiting()).toMatchObject(drafts.map(({ id, text }) => ({ id, text })))
  expect((await world.all("tasks")).find(({ targetId }) => targetId === "strategy")?.done).toBe(
    true,
  )
})

test("saveStrategy names the part at fault and changes nothing", async () => {
  const projectId = await world.begin()
  const before = await world.project(projectId)
  const [rhythm] = before.strategy.rhythms
  for (const [changes, field] of [
    [{ topics: [] }, "topics"],
    [{ hashtags: ["two words"] }, "hashtags.0"],
    [{ rhythms: [{ ...rhythm, channelId: "someone-elses" }] }, "rhythms"],
    [{ rhythms: [rhythm, rhythm] }, "rhythms"],
  ]) {
    await expect(
      world.call(OWNER, "saveStrategy", { projectId, ...changes }),
    ).rejects.toMatchObject({
      details: { reason: "invalid", field },
    })
  }
  await expect(
    world.call(await world.addOwner("other"), "saveStrategy", {
      projectId,
      tone: "Rude",
    }),
  ).rejects.toMatchObject({ details: { reason: "notFound" } })
  expect(await world.project(projectId)).toEqual(before)
})

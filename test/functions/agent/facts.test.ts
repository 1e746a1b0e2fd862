import { MINUTE_MS } from "@domain/utils/days"
import { openFormat1 } from "../formats/format1World"
import { AgentWorld, OWNER, PLUMBER } from "./agentWorld"
import { servePages } from "./websitePages"

jest.mock("firebase-functions/logger")

const service = (pounds: number) => `A boiler service costs £${pounds}.`
const callOut = (pounds: number) => `A call-out costs £${pounds}.`
const DRAINS = "We also unblock old drains."
const PARKING = "We bring our own dust sheets."
const STRATEGY = {
  audience: "Homeowners",
  tone: "Plain",
  topics: ["Boilers", "Taps", "Drains"],
  hashtags: [],
  postsPerWeek: [3],
  times: ["9:00"],
}

let world: AgentWorld
let site: Awaited<ReturnType<typeof servePages>>
let projectId: string

const project = () => world.project(projectId)

async function origins() {
  const { strategy, agent } = await project()
  return Object.fromEntries(strategy.facts.map((fact, at) => [fact, agent.factOrigins[at].origin]))
}

async function edit(change: (facts: string[]) => string[]) {
  const factsBefore = (await project()).strategy.facts
  await world.call(OWNER, "saveStrategy", { projectId, facts: change(factsBefore), factsBefore })
}

/** Changes the price list, and has the model read it rightly. */
function setPrice(pounds: number) {
  site.pages["/prices"] = `<h2>Prices</h2><p>Boiler service</p><p>£${pounds}</p>`
  world.model.script("facts", { facts: [service(pounds)] })
}

async function settle(keep: string) {
  const [{ id: conflictId }] = (await project()).agent.factConflicts
  await world.call(OWNER, "settleFactConflict", { projectId, conflictId, keep })
}

const openQuestions = async () =>
  (await world.all("tasks")).filter(({ kind, done }) => kind === "settleFact" && !done)

describe("with a website", () => {
  const details = (pounds: number) => ({
    ...PLUMBER,
    description: callOut(pounds),
    website: site.url,
  })

  beforeEach(async () => {
    world = await AgentWorld.open()
    site = await servePages({
      "/": `<meta name="theme-color" content="#0f766e"><p>${DRAINS}</p><a href="/prices">Prices</a>`,
      "/prices": "<h2>Prices</h2><p>Boiler service</p><p>£90</p>",
    })
    world.model.script("facts", { facts: [DRAINS, service(90), "A new boiler costs £999."] })
    world.model.script("strategy", { ...STRATEGY, facts: [callOut(80), DRAINS] })
    world.model.script("post", { text: `Stay warm. ${service(90)}` })
    projectId = await world.begin(details(80))
  })
  afterEach(() => Promise.all([world.close(), site.close()]))

  test("each fact has its origin, and an unchanged site costs no model call", async () => {
    await world.wakeUp()
    expect(await project()).toMatchObject({
      color: "#0f766e",
      strategy: { facts: [callOut(80), DRAINS, service(90)] },
      agent: {
        factOrigins: [
          { origin: "description" },
          { origin: "website", url: `${site.url}/` },
          { origin: "website", url: `${site.url}/prices` },
        ],
      },
    })
    expect(world.briefs("facts")).toHaveLength(1)
    expect(await world.feed(/fact/)).toEqual([])
  })

  test("a new price on the website replaces the old, which a waiting draft is then flagged for", async () => {
    setPrice(120)
    await world.wakeUp()
    expect(Object.keys(await origins())).toEqual([callOut(80), DRAINS, service(120)])
    expect(world.briefs("facts")[1]).toMatchObject({
      websiteText: "Prices, Boiler service £120",
      knownFacts: [service(90)],
    })
    expect(await world.feed(/fact/)).toEqual([expect.stringMatching(/£90.*£120/)])
    expect(await world.waiting()).toContainEqual(
      expect.objectContaining({ revision: 2, flags: [expect.objectContaining({ text: "£90" })] }),
    )
  })

  test("an old price goes even while the model is down, but not while its page is", async () => {
    site.pages["/prices"] = 503
    await world.wakeUp()
    expect(await origins()).toHaveProperty([service(90)])
    setPrice(120)
    world.model.down = true
    await world.wakeUp()
    expect(Object.keys(await origins())).toEqual([callOut(80), DRAINS])
  })

  test("the owner's fact stays while the others follow the description and the website's removal", async () => {
    await edit((facts) => [...facts, PARKING])
    world.model.script("strategy", { ...STRATEGY, facts: [callOut(85)] })
    await world.call(OWNER, "saveProject", { ...details(85), projectId, website: "" })
    await world.settle()
    expect(await origins()).toEqual({ [PARKING]: "owner", [callOut(85)]: "description" })
  })

  test("a deleted fact doesn't return, even in other words", async () => {
    await edit((facts) => facts.filter((fact) => fact !== DRAINS))
    site.pages["/"] += "<p>We fit taps.</p>"
    world.model.script("facts", { facts: ["We unblock old drains too.", "We fit taps."] })
    await world.wakeUp()
    expect(Object.keys(await origins())).toEqual([callOut(80), service(90), "We fit taps."])
  })

  test("an edit from a stale form undoes no other", async () => {
    const factsBefore = (await project()).strategy.facts
    await edit((facts) => [PARKING, ...facts.slice(1)])
    await world.call(OWNER, "saveStrategy", {
      projectId,
      facts: [...factsBefore, "We fit taps."],
      factsBefore,
    })
    expect(Object.keys(await origins())).toEqual([PARKING, DRAINS, service(90), "We fit taps."])
  })

  test("a task asks where the website disagrees with the owner, once for each price", async () => {
    await edit((facts) => facts.map((fact) => fact.replace("£90", "£95")))
    expect(await openQuestions()).toEqual([])
    setPrice(120)
    await world.wakeUp()
    expect(await openQuestions()).toMatchObject([
      { title: expect.stringMatching(/£95.*£120/), targetId: "facts" },
    ])
    expect(await origins()).not.toHaveProperty([service(120)])

    const [{ id: conflictId }] = (await project()).agent.factConflicts
    await expect(
      world.call(await world.addOwner("other"), "settleFactConflict", {
        projectId,
        conflictId,
        keep: "source",
      }),
    ).rejects.toMatchObject({ details: { reason: "notFound" } })
    await settle("own")
    await world.wakeUp()
    expect(await openQuestions()).toEqual([])
    expect(Object.keys(await origins())).toEqual([callOut(80), DRAINS, service(95)])

    setPrice(130)
    await world.wakeUp()
    await settle("source")
    expect(Object.keys(await origins())).toEqual([callOut(80), DRAINS, service(130)])
    expect(await openQuestions()).toEqual([])
  })

  test("only a source that changes after a note is in conflict with it", async () => {
    world.advance(MINUTE_MS)
    const { noteId } = await world.call(OWNER, "saveNote", {
      projectId,
      kind: "news",
      text: service(100),
    })
    await world.wakeUp()
    expect(await openQuestions()).toEqual([])
    setPrice(120)
    await world.wakeUp()
    expect((await project()).agent.factConflicts).toMatchObject([
      { noteId, sourceText: service(120) },
    ])
    expect(await openQuestions()).toHaveLength(1)
    await settle("source")
    expect(await world.all("notes")).toEqual([])
    expect(await origins()).toHaveProperty([service(120)], "website")
  })

  test("the feed says once that the description and the website disagree", async () => {
    site.pages["/"] += `<h2>Fees</h2><p>${callOut(99)}</p>`
    world.model.script("facts", { facts: [callOut(99)] })
    await world.wakeUp()
    await world.wakeUp()
    expect(await world.feed(/description says.*£80.*£99/)).toHaveLength(1)
  })
})

test("format 1's facts get their origins, and none is lost", async () => {
  const opened = await openFormat1()
  world = opened.world
  try {
    projectId = (await world.all("projects")).find(({ strategy }) => strategy).id
    world.model.script("facts", { facts: [] })
    await world.wakeUp()
    expect(await origins()).toEqual({
      "We're family-run plumbers in Leeds.": "description",
      "We install bathrooms, service boilers and fit radiators.": "description",
      "A call-out costs £80.": "description",
      "Open Monday to Friday, 8am to 6pm.": "description",
      "A yearly check costs £95 all in.": "website",
      "We park for free in Leeds.": "owner",
    })
  } finally {
    await opened.close()
  }
})
